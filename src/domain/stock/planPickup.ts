import { listKnownPickupIds } from './groupPickups';
import { assertStockWithinLimit, createEventFields, planOwing } from './stockChanges';
import type { CalendarDate } from '../calendar/calendarDate';
import type { MedicationSummary } from '../medications/summarizeMedication';
import type { Quantity } from '../quantity/quantity';
import { type ChangeContext, putRecord, type RecordChange } from '../records/recordChange';
import { getUndispensedScript } from '../scripts/scriptQueries';

export type PickupDraft = {
  medicationId: string;
  /** Null for a pickup without a script, which only adds stock. */
  scriptId: string | null;
  date: CalendarDate;
  receivedQuantity: Quantity;
  owedQuantity: Quantity;
  supplyCount: number;
  isAlreadyCounted: boolean;
  /** The recount after `date`, if the user said that it did not include this pickup. */
  excludedFromRecountId?: string;
  useByDate: CalendarDate | null;
};

/** Writes no script: `resolveScripts` derives the dispensed state and the successor from the pickup. */
export function planPickup(
  summary: MedicationSummary,
  draft: PickupDraft,
  context: ChangeContext,
): RecordChange[] {
  const { scriptId, date, owedQuantity, excludedFromRecountId } = draft;
  const script = scriptId === null ? null : getUndispensedScript(summary.scripts, scriptId);
  assertStockWithinLimit(summary.totalQuantity + draft.receivedQuantity);

  const pickup = putRecord('stockEvents', {
    ...createEventFields(summary, context, date),
    kind: 'pickup',
    quantity: draft.receivedQuantity,
    useByDate: draft.useByDate,
    supply: script,
    code: script?.code ?? null,
    supplyCount: draft.supplyCount,
    isAlreadyCounted: draft.isAlreadyCounted,
    ...(excludedFromRecountId && { excludedFromRecountId }),
    knownPickupIds: listKnownPickupIds(summary.records.stockEvents, date),
  });
  if (owedQuantity === 0) {
    return [pickup];
  }
  return [
    pickup,
    planOwing(summary, { pickupId: pickup.id, quantity: owedQuantity, date }, context),
  ];
}
