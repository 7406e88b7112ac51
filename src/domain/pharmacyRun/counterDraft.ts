import { getExpectedQuantity } from './pharmacyRunQueries';
import type { PharmacyRunItem } from './planPharmacyRun';
import type { CalendarDate } from '../calendar/calendarDate';
import type { MedicationSummary } from '../medications/summarizeMedication';
import type { Quantity } from '../quantity/quantity';
import type { ChangeContext, RecordChange } from '../records/recordChange';
import { RuleError } from '../RuleError';
import { findActiveScript, findUnrecordedScript } from '../scripts/scriptQueries';
import { isPickupDateRequired } from '../stock/pickupQueries';
import { type PickupDraft, planPickup } from '../stock/planPickup';
import { planOwingCollection } from '../stock/stockChanges';

/** What will be recorded for one item of a pharmacy run. */
export type CounterDraft = Omit<PickupDraft, 'scriptId' | 'date' | 'receivedQuantity'> & {
  itemId: string;
  /** Null for a pickup. */
  owingId: string | null;
  /** The script that the user confirmed. Null means the one that is active when this is recorded. */
  scriptId: string | null;
  /** Null until the user enters it, when the card records no quantity per supply. */
  receivedQuantity: Quantity | null;
  /** Null means today, unless `isPickupDateRequired`. */
  date: CalendarDate | null;
  isIncluded: boolean;
  /** The medication's pickups on arrival. */
  initialPickupCount: number;
};

function countPickups({ stockEvents }: MedicationSummary): number {
  return stockEvents.filter(event => event.kind === 'pickup').length;
}

export function createCounterDraft(item: PharmacyRunItem, isIncluded: boolean): CounterDraft {
  return {
    itemId: item.id,
    medicationId: item.summary.medication.id,
    owingId: item.owing?.id ?? null,
    scriptId: null,
    receivedQuantity: getExpectedQuantity(item),
    owedQuantity: 0,
    supplyCount: 1,
    date: null,
    useByDate: null,
    isAlreadyCounted: false,
    isIncluded,
    initialPickupCount: countPickups(item.summary),
  };
}

/** Returns what the user must enter before `draft` can be recorded, or null. */
export function findMissingInput(
  draft: CounterDraft,
  summary: MedicationSummary,
  today: CalendarDate,
): 'script' | 'quantity' | 'date' | null {
  const { medication, scripts } = summary;
  const isScriptAmbiguous = medication.isPrescription && findUnrecordedScript(scripts) !== null;
  if (isScriptAmbiguous && !draft.owingId && !draft.scriptId) {
    return 'script';
  }
  if (draft.receivedQuantity === null) {
    return 'quantity';
  }
  return draft.date === null && isPickupDateRequired(summary, today) ? 'date' : null;
}

/** True once the pickup or collection exists, whether this run, another screen or a sync wrote it. */
export function isDraftRecorded(
  { owingId, initialPickupCount }: CounterDraft,
  summary: MedicationSummary,
): boolean {
  return owingId
    ? !summary.openOwings.some(owing => owing.id === owingId)
    : countPickups(summary) > initialPickupCount;
}

export function planCounterDraft(
  summary: MedicationSummary,
  draft: CounterDraft,
  context: ChangeContext,
): RecordChange[] {
  const { owingId, receivedQuantity, useByDate } = draft;
  const date = draft.date ?? context.today;
  if (owingId) {
    const owing = summary.openOwings.find(({ id }) => id === owingId);
    if (!owing) {
      throw new RuleError('recordMissing', `no open owing has id ${owingId}`);
    }
    // Another device may have collected part of the owing since the draft was created.
    const quantity = Math.min(receivedQuantity ?? Infinity, owing.quantity);
    return [planOwingCollection(summary, owing, context, { quantity, date, useByDate })];
  }
  if (receivedQuantity === null) {
    throw new TypeError(`receivedQuantity of item ${draft.itemId} must be a number, received null`);
  }
  const activeScript = summary.medication.isPrescription ? findActiveScript(summary.scripts) : null;
  const scriptId = draft.scriptId ?? activeScript?.id ?? null;
  return planPickup(summary, { ...draft, scriptId, receivedQuantity, date }, context);
}
