import {
  formatBookBy,
  formatPrescriber,
  formatRenewalReason,
  listRenewalReasons,
} from './formatRenewal';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { Profile } from '../../domain/profiles/profile';
import type { ResolvedScript } from '../../domain/scripts/script';
import {
  getRepeatsLeft,
  hasEndedEarly,
  listCollectableScripts,
} from '../../domain/scripts/scriptQueries';
import type { Renewal } from '../../domain/visit/assessRenewal';
import type { Visit } from '../../domain/visit/prepareVisit';
import { formatDateWithYear } from '../../shared/format/formatDate';
import { joinDetails } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';
import { describeChangesSection } from '../documents/describeChange';
import { describeFrame, formatMedicationHeading } from '../documents/describeFrame';
import { describeMedication } from '../documents/describeMedication';
import type { DocumentCell, DocumentEntry, TableDocument } from '../documents/ExportDocument';
import { listDoseLines } from '../documents/listDoseLines';

const t = i18n.getFixedT(null, 'visit', 'summary');

function listScriptLines(script: ResolvedScript, today: CalendarDate): string[] {
  const isUnused = script.isFirstSupplyPending && !hasEndedEarly(script);
  const count = getRepeatsLeft(script);
  const repeats = t(isUnused ? 'firstSupplyAndRepeats' : 'repeatsLeft', { count });
  const date = formatDateWithYear(script.expiryDate);
  return [
    script.state === 'queued' ? t('queuedScript', { repeats }) : repeats,
    t(script.expiryDate < today ? 'expired' : 'expires', { date }),
  ];
}

/** The current script, then any queued ones. */
function describeScripts(summary: MedicationSummary, today: CalendarDate): DocumentCell {
  if (!summary.medication.isPrescription) {
    return [t('nonPrescription')];
  }
  if (!summary.currentScript) {
    return [formatRenewalReason({ kind: 'noScript' }, today)];
  }
  const [, ...queuedScripts] = listCollectableScripts(summary.scripts);
  return [summary.currentScript, ...queuedScripts].flatMap(script =>
    listScriptLines(script, today),
  );
}

function describeCurrentMedication(summary: MedicationSummary, today: CalendarDate): DocumentEntry {
  const { title, brands, directions, purpose } = describeMedication(summary.medication);
  const doseLines = [...listDoseLines(summary, today), directions];
  return { rows: [[[title, brands, purpose], doseLines, describeScripts(summary, today)]] };
}

function describeRenewal(renewal: Renewal, visit: Visit): DocumentEntry {
  const { title, brands } = describeMedication(renewal.summary.medication);
  const reasons = listRenewalReasons(renewal, visit.today);
  const doseLines = listDoseLines(renewal.summary, visit.today);
  return { rows: [[[title, brands], doseLines, [...reasons, formatBookBy(renewal, visit)]]] };
}

export function describeGpSummary(profile: Profile, visit: Visit): TableDocument {
  const { today, appointmentDate, currentSummaries } = visit;
  const frame = describeFrame('summary', profile, today);
  const columns = [
    { heading: formatMedicationHeading(frame.person), widthPercent: 34 },
    { heading: i18n.t('documents:columns.dose'), widthPercent: 39 },
    { heading: t('scriptColumn'), widthPercent: 27 },
  ];
  const renewalsSection = {
    heading: t('renewals', { count: visit.renewalCount }),
    isHighlighted: true,
    tables: visit.prescriberGroups.map(({ prescriber, renewals }) => ({
      caption: formatPrescriber(prescriber),
      columns,
      entries: renewals.map(renewal => describeRenewal(renewal, visit)),
    })),
  };
  const unassessedEntries = visit.unassessedSummaries.map(summary =>
    describeCurrentMedication(summary, today),
  );
  const unassessedSection = {
    heading: t('unassessed', { count: unassessedEntries.length }),
    tables: [{ columns, entries: unassessedEntries }],
  };
  const hasUnassessed = unassessedEntries.length > 0;
  const entries = currentSummaries.map(summary => describeCurrentMedication(summary, today));
  const medicationsSection = {
    heading: i18n.t('documents:medicationCount', { count: entries.length }),
    tables: [{ columns, entries }],
  };

  return {
    ...frame,
    kind: 'tables',
    dateLine: joinDetails(
      frame.dateLine,
      appointmentDate && t('appointment', { date: formatDateWithYear(appointmentDate) }),
    ),
    sections: [
      ...(hasUnassessed && visit.renewalCount === 0 ? [] : [renewalsSection]),
      ...(hasUnassessed ? [unassessedSection] : []),
      medicationsSection,
      describeChangesSection(frame.person, visit.changes, today),
    ],
  };
}
