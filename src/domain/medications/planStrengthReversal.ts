import { planSupplyReplacement } from './planSupplyReplacement';
import type { MedicationSummary } from './summarizeMedication';
import { findFillItem } from '../box/boxContents';
import { type ChangeContext, putRecord, type RecordChange } from '../records/recordChange';
import { RuleError } from '../RuleError';
import { findLatestSchedule } from '../schedules/regimen';
import { getActivationTimestamp } from '../scripts/scriptChanges';
import type { PreviousSupplies, Recount } from '../stock/stockEvent';

const NO_SUPPLIES: PreviousSupplies = { scripts: [], owings: [], retainedIds: [] };

/** Later events and boxed tablets are of the new strength, and would count as the previous one. */
function assertStrengthUnused(
  { medication, records, stockEvents }: MedicationSummary,
  recountId: string,
): void {
  const isBoxed = records.fills.some(
    fill => findFillItem(fill, medication.id)?.strengthChangeId === recountId,
  );
  if (isBoxed || stockEvents.at(-1)?.id !== recountId) {
    throw new RuleError('strengthInUse', `a stock event or a fill follows recount ${recountId}`);
  }
}

/** A script stays as it is if it was deleted or given another code, and an owing if its pickup was deleted. */
function planSupplyRestoration(
  { records }: MedicationSummary,
  { scripts, owings }: PreviousSupplies,
  context: ChangeContext,
): RecordChange[] {
  const activatedAt = getActivationTimestamp(records.scripts, context);
  return [
    ...scripts.flatMap(({ id, code, savedState }) =>
      records.scripts
        .filter(script => script.id === id && script.code === code)
        .map(script => putRecord('scripts', { ...script, savedState, activatedAt })),
    ),
    ...owings
      .filter(({ pickupId }) => !pickupId || records.stockEvents.some(({ id }) => id === pickupId))
      .map(owing => putRecord('owings', owing)),
  ];
}

/** Only the user knows which strength a dose that starts with or after `recount` is for. */
function planDoseCheck({ records }: MedicationSummary, recount: Recount): RecordChange[] {
  const schedule = findLatestSchedule(records.schedules);
  return schedule && schedule.startDate >= recount.date
    ? [putRecord('schedules', { ...schedule, hasStrengthConflict: true })]
    : [];
}

/**
 * Returns the changes that accompany the removal of the stock event with `eventId`. Without the first
 * count of a new strength the previous stock counts again, so its strength, scripts and owings return.
 */
export function planStrengthReversal(
  summary: MedicationSummary,
  eventId: string,
  context: ChangeContext,
): RecordChange[] {
  const event = summary.stockEvents.find(({ id }) => id === eventId);
  if (event?.kind !== 'recount' || !event.strengthChange) {
    return [];
  }
  assertStrengthUnused(summary, eventId);
  const { strengthChange, previousSupplies = NO_SUPPLIES } = event;
  return [
    putRecord('medications', { ...summary.medication, strength: strengthChange.previousStrength }),
    ...planSupplyReplacement(summary, previousSupplies.retainedIds, null, context),
    ...planSupplyRestoration(summary, previousSupplies, context),
    ...planDoseCheck(summary, event),
  ];
}
