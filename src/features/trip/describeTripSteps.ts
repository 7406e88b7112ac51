import { partition, uniqBy } from 'es-toolkit/array';

import { addDays, type CalendarDate } from '../../domain/calendar/calendarDate';
import type { Medication } from '../../domain/medications/medication';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { isAsNeeded } from '../../domain/schedules/regimen';
import type { SupplySource } from '../../domain/trip/listTripSupplies';
import type { TripItem } from '../../domain/trip/planTrip';
import type { TripStep } from '../../domain/trip/planTripSteps';
import { formatDate, formatShortDate } from '../../shared/format/formatDate';
import { formatQuantity, formatSupply } from '../../shared/format/formatQuantity';
import { formatShortage } from '../../shared/format/formatShortage';
import { formatList, joinDetails } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'trip');

/** The section of a source's first step. Its later steps are ordinary pickups. */
const SECTION_KEYS = {
  owing: 'collect',
  script: 'collect',
  purchase: 'collect',
  newScript: 'newScript',
  earlySupply: 'earlySupply',
  unknownScript: 'unknown',
  unknownQuantity: 'unknown',
} as const satisfies Record<SupplySource, string>;

export type TripRow = {
  sectionKey: (typeof SECTION_KEYS)[SupplySource] | 'pack';
  summary: MedicationSummary;
  instruction: string;
  detail?: string;
};

function formatAction({ source, quantity, supplyCount }: TripStep, { unit }: Medication): string {
  if (source === 'owing') {
    return t('actions.owing', { quantity: formatQuantity(quantity, unit) });
  }
  if (source === 'earlySupply') {
    return t('actions.earlySupply');
  }
  return supplyCount === null ? t('actions.more') : t('actions.supplies', { count: supplyCount });
}

function formatDeadline(action: string, date: CalendarDate, today: CalendarDate): string {
  return t(date === today ? 'byToday' : 'byDate', { action, date: formatDate(date, today) });
}

/** Says why the steps are needed. An as-needed medication has no amount to be short by. */
function formatNeed(item: TripItem, today: CalendarDate): string {
  const { summary, steps, packQuantity, shortQuantity, lastPickupDate } = item;
  const { medication, regimen, runOutDate } = summary;
  if (isAsNeeded(regimen)) {
    const useBy = runOutDate && t('useBy', { date: formatDate(addDays(runOutDate, -1), today) });
    return formatShortage(summary, today) ?? useBy ?? t('low');
  }
  if (steps.length === 1 || packQuantity === 0) {
    return t('shortBy', { quantity: formatSupply(shortQuantity, medication) });
  }
  const action = t('actions.inHand', { quantity: formatQuantity(packQuantity, medication.unit) });
  return formatDeadline(action, lastPickupDate, today);
}

/** Describes a step that takes more than a visit to the pharmacy. */
function describeBlockedStep(
  summary: MedicationSummary,
  step: TripStep,
  today: CalendarDate,
): TripRow {
  const { source, date, allowedDate } = step;
  const action = formatAction(step, summary.medication);
  return {
    sectionKey: SECTION_KEYS[source],
    summary,
    instruction: formatDeadline(
      source === 'newScript' ? t('onNewScript', { action }) : action,
      date,
      today,
    ),
    detail:
      source === 'unknownScript' || source === 'unknownQuantity'
        ? t(source)
        : allowedDate && t('allowedFrom', { date: formatDate(allowedDate, today) }),
  };
}

/** Several usual pickups share one instruction. */
function listPickupInstructions(
  steps: readonly TripStep[],
  medication: Medication,
  today: CalendarDate,
): string[] {
  const usualSteps = steps.filter(step => step.isUsual && step.supplyCount === 1);
  const dates = formatList(usualSteps.map(step => formatShortDate(step.date, today)));
  return steps.flatMap(step => {
    if (usualSteps.length < 2 || !usualSteps.includes(step)) {
      return formatDeadline(formatAction(step, medication), step.date, today);
    }
    return step === usualSteps[0] ? t('usualPickups', { dates }) : [];
  });
}

export function describeTripSteps(item: TripItem, today: CalendarDate): TripRow[] {
  const { summary, steps } = item;
  const firstSteps = uniqBy(steps, step => step.source);
  const [blockedSteps, pickupSteps] = partition(
    steps,
    step =>
      step.source === 'earlySupply' ||
      (SECTION_KEYS[step.source] !== 'collect' && firstSteps.includes(step)),
  );
  const rows = [
    ...listPickupInstructions(pickupSteps, summary.medication, today).map(
      (instruction): TripRow => ({ sectionKey: 'collect', summary, instruction }),
    ),
    ...blockedSteps.map(step => describeBlockedStep(summary, step, today)),
  ];
  return rows.map(row =>
    row === rows.at(-1)
      ? { ...row, detail: joinDetails(formatNeed(item, today), row.detail) }
      : row,
  );
}
