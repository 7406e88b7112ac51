import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { getSupplyQuantity } from '../../domain/medications/getSupplyQuantity';
import { previewChanges } from '../../domain/medications/previewChanges';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { ChangeContext, RecordChange } from '../../domain/records/recordChange';
import { findUnrecordedScript } from '../../domain/scripts/scriptQueries';
import { countSuppliesUntil } from '../../domain/scripts/supply';
import { findLatestRecount } from '../../domain/stock/pickupQueries';
import { type PickupDraft, planPickup } from '../../domain/stock/planPickup';
import type { Recount } from '../../domain/stock/stockEvent';
import { createSupplyInput, positiveQuantityInput } from '../../shared/forms/inputSchemas';

export type PickupAnswers = {
  date: CalendarDate;
  /** Typed only when the quantity per supply is unknown. */
  quantityText?: string;
  isInRecount?: boolean;
};

/** An unrecorded pickup that a new code implies. */
export type RepeatPickup = {
  /** This pickup and the unrecorded ones after it. */
  unrecordedCount: number;
  answers: PickupAnswers | undefined;
  isQuantityKnown: boolean;
  quantityError: string | undefined;
  /** The latest recount, if it may already include the pickup. */
  recount: Recount | null;
  /** Null until every question has a valid answer. */
  draft: PickupDraft | null;
};

function findRepeatPickup(
  summary: MedicationSummary,
  answers: PickupAnswers | undefined,
  today: CalendarDate,
): RepeatPickup | null {
  const script = findUnrecordedScript(summary.scripts);
  if (!script) {
    return null;
  }
  const supplyQuantity = script.quantity ?? getSupplyQuantity(summary);
  const question = {
    unrecordedCount: Math.max(1, countSuppliesUntil(script, summary.currentScript ?? script)),
    answers,
    isQuantityKnown: supplyQuantity !== null,
  };
  if (!answers) {
    return { ...question, quantityError: undefined, recount: null, draft: null };
  }

  const { date, quantityText = '', isInRecount } = answers;
  const typedQuantity = createSupplyInput(positiveQuantityInput, summary.medication).safeParse(
    quantityText,
  );
  const receivedQuantity = supplyQuantity ?? typedQuantity.data;
  const latestRecount = findLatestRecount(summary, today);
  const recount = latestRecount && latestRecount.date >= date ? latestRecount : null;
  const pickup = {
    ...question,
    quantityError: typedQuantity.error?.issues[0]?.message,
    recount,
  };
  if (receivedQuantity === undefined || (recount && isInRecount === undefined)) {
    return { ...pickup, draft: null };
  }

  const draft: PickupDraft = {
    medicationId: summary.medication.id,
    scriptId: script.id,
    date,
    receivedQuantity,
    owedQuantity: 0,
    supplyCount: 1,
    useByDate: null,
    isAlreadyCounted: recount?.date === date && isInRecount === true,
    excludedFromRecountId: recount && recount.date > date && !isInRecount ? recount.id : undefined,
  };
  return { ...pickup, draft };
}

/**
 * Lists the completely answered pickups and the one that follows them, because a supply is derived
 * only once the one before it is used. `summary` must already hold the new script.
 */
export function listRepeatPickups(
  summary: MedicationSummary,
  [answers, ...laterAnswers]: readonly PickupAnswers[],
  leadDays: number,
  context: ChangeContext,
): RepeatPickup[] {
  const { today } = context;
  const pickup = findRepeatPickup(summary, answers, today);
  if (!pickup) {
    return [];
  }
  const { draft } = pickup;
  const nextSummary =
    draft &&
    previewChanges(summary.records, () => planPickup(summary, draft, context), today, leadDays);
  return nextSummary
    ? [pickup, ...listRepeatPickups(nextSummary, laterAnswers, leadDays, context)]
    : [pickup];
}

/** Plans each pickup on top of the one before it, so that the two are not merged as copies. */
export function planRepeatPickups(
  summary: MedicationSummary,
  [pickup, ...laterPickups]: readonly RepeatPickup[],
  leadDays: number,
  context: ChangeContext,
): RecordChange[] {
  if (!pickup?.draft) {
    return [];
  }
  const changes = planPickup(summary, pickup.draft, context);
  const nextSummary =
    previewChanges(summary.records, () => changes, context.today, leadDays) ?? summary;
  return [...changes, ...planRepeatPickups(nextSummary, laterPickups, leadDays, context)];
}
