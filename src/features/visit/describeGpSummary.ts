import { formatBookBy, formatPrescriber, formatRenewalReason } from './formatRenewal';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { Pause } from '../../domain/schedules/pause';
import type { ResolvedScript } from '../../domain/scripts/script';
import {
  getRepeatsLeft,
  hasEndedEarly,
  listCollectableScripts,
} from '../../domain/scripts/scriptQueries';
import type { Renewal } from '../../domain/visit/assessRenewal';
import type { Visit } from '../../domain/visit/prepareVisit';
import { formatDateWithYear, formatShortDate } from '../../shared/format/formatDate';
import { formatCurrentDoses, formatDoses } from '../../shared/format/formatDoses';
import { formatMedicationName, joinDetails } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'visit', 'summary');

export type RenewalEntry = { name: string; dose: string; reason: string; bookBy: string };

type ScriptEntry = { repeats: string; expiry: string };

export type MedicationEntry = {
  name: string;
  dose: string;
  /** Pauses, later steps and the end of a course. */
  doseNotes: string[];
  /** The current script, then any queued ones. */
  scripts: ScriptEntry[];
};

/** The wording of the GP summary, which its text and PDF forms share. It holds no code or link. */
export type GpSummary = {
  title: string;
  /** Null while the profile has its default name, which would tell a doctor nothing. */
  personName: string | null;
  dateLine: string;
  renewalsHeading: string;
  prescriberGroups: { prescriber: string; renewals: RenewalEntry[] }[];
  medicationsHeading: string;
  medications: MedicationEntry[];
  disclaimer: string;
};

function formatPause({ startDate, endDate }: Pause, today: CalendarDate): string {
  const start = formatShortDate(startDate, today);
  return endDate
    ? t('pausedBetween', { start, end: formatShortDate(endDate, today) })
    : t('pausedSince', { start });
}

function listDoseNotes(summary: MedicationSummary, today: CalendarDate): string[] {
  const { medication, regimen, currentPause } = summary;
  const stepNotes = regimen.laterSteps.map(step =>
    t('laterStep', {
      date: formatShortDate(step.startDate, today),
      doses: formatDoses(step.doses, medication.unit),
    }),
  );
  return [
    ...(currentPause ? [formatPause(currentPause, today)] : []),
    ...stepNotes,
    ...(regimen.endDate ? [t('courseEnd', { date: formatShortDate(regimen.endDate, today) })] : []),
  ];
}

function describeScript(script: ResolvedScript, today: CalendarDate): ScriptEntry {
  const isUnused = script.isFirstSupplyPending && !hasEndedEarly(script);
  const count = getRepeatsLeft(script);
  const repeats = t(isUnused ? 'firstSupplyAndRepeats' : 'repeatsLeft', { count });
  const date = formatDateWithYear(script.expiryDate);
  return {
    repeats: script.state === 'queued' ? t('queuedScript', { repeats }) : repeats,
    expiry: t(script.expiryDate < today ? 'expired' : 'expires', { date }),
  };
}

function describeScripts(summary: MedicationSummary, today: CalendarDate): ScriptEntry[] {
  if (!summary.medication.isPrescription) {
    return [{ repeats: t('nonPrescription'), expiry: '' }];
  }
  if (!summary.currentScript) {
    return [{ repeats: formatRenewalReason({ kind: 'noScript' }, today), expiry: '' }];
  }
  const [, ...queuedScripts] = listCollectableScripts(summary.scripts);
  return [summary.currentScript, ...queuedScripts].map(script => describeScript(script, today));
}

function describeMedication(summary: MedicationSummary, today: CalendarDate): MedicationEntry {
  return {
    name: formatMedicationName(summary.medication),
    dose: formatCurrentDoses(summary.regimen, summary.medication.unit, today),
    doseNotes: listDoseNotes(summary, today),
    scripts: describeScripts(summary, today),
  };
}

function describeRenewal(renewal: Renewal, visit: Visit): RenewalEntry {
  return {
    name: formatMedicationName(renewal.medication),
    dose: formatCurrentDoses(renewal.regimen, renewal.medication.unit, visit.today),
    reason: formatRenewalReason(renewal.reason, visit.today),
    bookBy: formatBookBy(renewal, visit),
  };
}

export function describeGpSummary(profileName: string, visit: Visit): GpSummary {
  const { today, appointmentDate, currentSummaries } = visit;
  const personName = profileName === i18n.t('primaryProfileName') ? null : profileName;
  return {
    title: personName ? t('titleWithName', { name: personName }) : t('title'),
    personName,
    dateLine: joinDetails(
      appointmentDate && t('appointment', { date: formatDateWithYear(appointmentDate) }),
      t('prepared', { date: formatDateWithYear(today) }),
    ),
    renewalsHeading: t('renewals', { count: visit.renewalCount }),
    prescriberGroups: visit.prescriberGroups.map(group => ({
      prescriber: formatPrescriber(group.prescriber),
      renewals: group.renewals.map(renewal => describeRenewal(renewal, visit)),
    })),
    medicationsHeading: t('medications', { count: currentSummaries.length }),
    medications: currentSummaries.map(summary => describeMedication(summary, today)),
    disclaimer: `${t('source')} ${i18n.t('notMedicalAdvice')}`,
  };
}
