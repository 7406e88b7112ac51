import type { DoseOutcome } from './doseOutcome';
import type { MissedDose } from './findMissedDose';
import { addDays, type CalendarDate, toEpochDay } from '../calendar/calendarDate';
import { MAX_INTERVAL_DAYS } from '../limits';
import type { MedicationRecords } from '../medications/medicationRecords';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { getDoseOutcomeId } from '../records/derivedIds';
import {
  type ChangeContext,
  deleteRecord,
  putRecord,
  type RecordChange,
} from '../records/recordChange';
import { RuleError } from '../RuleError';
import { isPausedOn } from '../schedules/pause';
import { deriveStock } from '../stock/deriveStock';
import { planAdjustment } from '../stock/stockChanges';

export type DoseOutcomeDraft = Pick<DoseOutcome, 'medicationId' | 'dueDate' | 'takenDate'> & {
  /** Whether a dose for which `isUncountedDose` holds came from the present stock. */
  isFromStock: boolean;
};

/** A dose can move to any date after the dose before it, up to the longest interval ahead. */
export function getTakenDateRange({ dueDate, spacingDays }: MissedDose, today: CalendarDate) {
  return { minDate: addDays(dueDate, 1 - spacingDays), maxDate: addDays(today, MAX_INTERVAL_DAYS) };
}

/**
 * True if the stock would not fall by a dose taken on `takenDate`, which is in a pause or before the
 * stock arrived. Only the user knows whether it came from that stock or from, say, a hospital's.
 */
export function isUncountedDose(summary: MedicationSummary, takenDate: CalendarDate): boolean {
  const { missedDose, balance, usageModel, stockEvents, pauses, packQuantity } = summary;
  const takenDay = toEpochDay(takenDate);
  if (
    !missedDose ||
    packQuantity < missedDose.quantity ||
    takenDay >= balance.level.day ||
    takenDate < (balance.recount?.date ?? takenDate)
  ) {
    return false;
  }
  const earlierEvents = stockEvents.filter(event => event.date <= takenDate);
  return (
    pauses.some(pause => isPausedOn(pause, takenDate)) ||
    deriveStock(usageModel, earlierEvents, takenDay).level.quantity === 0
  );
}

/** Rejects if `dueDate` is no longer the missed dose, for example because another device answered. */
export function planDoseOutcome(
  summary: MedicationSummary,
  { isFromStock, ...outcome }: DoseOutcomeDraft,
  context: ChangeContext,
): RecordChange[] {
  const { medicationId, dueDate, takenDate } = outcome;
  const { missedDose } = summary;
  if (missedDose?.dueDate !== dueDate) {
    throw new RuleError('recordChanged', `no missed dose has dueDate ${dueDate}`);
  }
  const id = getDoseOutcomeId(medicationId, dueDate);
  const change = putRecord('doseOutcomes', { ...outcome, id, recordedDate: context.today });
  // The adjustment shares the derived id, so the answers of two devices deduct one dose.
  return isFromStock && takenDate && isUncountedDose(summary, takenDate)
    ? [change, planAdjustment(summary, -missedDose.quantity, { ...context, createId: () => id })]
    : [change];
}

/** Also removes the adjustment that the answer made, if any. */
export function planDoseOutcomeRemoval(
  { stockEvents }: MedicationRecords,
  id: string,
): RecordChange[] {
  return [
    deleteRecord('doseOutcomes', id),
    ...stockEvents.filter(event => event.id === id).map(() => deleteRecord('stockEvents', id)),
  ];
}
