import { countDueSupplies, getExpectedQuantity, getScriptReadiness } from './pharmacyRunQueries';
import type { PharmacyRunItem } from './planPharmacyRun';
import type { CalendarDate } from '../calendar/calendarDate';
import type { MedicationSummary } from '../medications/summarizeMedication';
import type { Quantity } from '../quantity/quantity';
import type { ChangeContext, RecordChange } from '../records/recordChange';
import { RuleError } from '../RuleError';
import { findActiveScript, findUnrecordedScript, findUsableScript } from '../scripts/scriptQueries';
import { findLatestRecount } from '../stock/pickupQueries';
import { type PickupDraft, planPickup } from '../stock/planPickup';
import { planOwingCollection } from '../stock/stockChanges';
import type { Recount } from '../stock/stockEvent';

/** What will be recorded for one item of a pharmacy run. */
export type CounterDraft = Pick<
  PickupDraft,
  'medicationId' | 'owedQuantity' | 'supplyCount' | 'useByDate'
> & {
  itemId: string;
  /** Null for a pickup. */
  owingId: string | null;
  /** The script that the user confirmed. Null means the one that is active when this is recorded. */
  scriptId: string | null;
  /** Null until the user enters it, when the medication records no quantity per supply. */
  receivedQuantity: Quantity | null;
  /** Whether the latest recount included the pickup. Null until the user answers. */
  isInRecount: boolean | null;
  isIncluded: boolean;
  /** The medication's pickups on arrival. */
  initialPickupCount: number;
  /** There was a code to show on arrival. */
  hasInitialCode: boolean;
};

function countPickups({ stockEvents }: MedicationSummary): number {
  return stockEvents.filter(event => event.kind === 'pickup').length;
}

/** The barcode of a paper repeat is of no use once the pharmacy holds the script. */
export function hasCodeToShow(summary: MedicationSummary): boolean {
  const readiness = getScriptReadiness(summary);
  const isHeldByUser = readiness === 'codeReady' || readiness === 'paperRepeat';
  return isHeldByUser && findUsableScript(summary.scripts) !== null;
}

export function createCounterDraft(item: PharmacyRunItem, isIncluded: boolean): CounterDraft {
  return {
    itemId: item.id,
    medicationId: item.summary.medication.id,
    owingId: item.owing?.id ?? null,
    scriptId: null,
    receivedQuantity: getExpectedQuantity(item),
    owedQuantity: 0,
    supplyCount:
      !item.owing && findActiveScript(item.summary.scripts) ? countDueSupplies(item.summary) : 1,
    useByDate: null,
    isInRecount: null,
    isIncluded,
    initialPickupCount: countPickups(item.summary),
    hasInitialCode: !item.owing && hasCodeToShow(item.summary),
  };
}

/** Returns what the user must enter before `draft` can be recorded, or null. */
export function findMissingInput(
  draft: CounterDraft,
  { medication, scripts }: MedicationSummary,
): 'script' | 'quantity' | null {
  const isScriptAmbiguous = medication.isPrescription && findUnrecordedScript(scripts) !== null;
  if (isScriptAmbiguous && !draft.owingId && !draft.scriptId) {
    return 'script';
  }
  return draft.receivedQuantity === null ? 'quantity' : null;
}

/** Without an answer, a recount includes a pickup of an earlier `date`, and not one of its own. */
export function isDraftInRecount(
  draft: CounterDraft,
  recount: Recount,
  date: CalendarDate,
): boolean {
  return draft.isInRecount ?? date < recount.date;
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
  date: CalendarDate,
  context: ChangeContext,
): RecordChange[] {
  const { owingId, receivedQuantity, useByDate } = draft;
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
  const recount = findLatestRecount(summary, context.today);
  const isInRecount = recount !== null && isDraftInRecount(draft, recount, date);
  return planPickup(
    summary,
    {
      ...draft,
      scriptId,
      receivedQuantity,
      date,
      isAlreadyCounted: isInRecount && date === recount.date,
      excludedFromRecountId:
        recount && !isInRecount && date < recount.date ? recount.id : undefined,
    },
    context,
  );
}
