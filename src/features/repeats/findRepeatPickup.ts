import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { getSupplyQuantity } from '../../domain/medications/getSupplyQuantity';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { findUnrecordedScript } from '../../domain/scripts/scriptQueries';
import { findLatestRecount } from '../../domain/stock/pickupQueries';
import type { PickupDraft } from '../../domain/stock/planPickup';
import type { Recount } from '../../domain/stock/stockEvent';
import { createSupplyInput, positiveQuantityInput } from '../../shared/forms/inputSchemas';

export type PickupAnswers = {
  date: CalendarDate;
  /** Typed only when the quantity per supply is unknown. */
  quantityText?: string;
  isInRecount?: boolean;
};

/** The unrecorded pickup that a new code implies. */
export type RepeatPickup = {
  isQuantityKnown: boolean;
  quantityError: string | undefined;
  /** The latest recount, if it may already include the pickup. */
  recount: Recount | null;
  /** Null until every question has a valid answer. */
  draft: PickupDraft | null;
};

/** `summary` must already hold the new script. */
export function findRepeatPickup(
  summary: MedicationSummary,
  answers: PickupAnswers | undefined,
  today: CalendarDate,
): RepeatPickup | null {
  const script = findUnrecordedScript(summary.scripts);
  if (!script) {
    return null;
  }
  const supplyQuantity = script.quantity ?? getSupplyQuantity(summary);
  const isQuantityKnown = supplyQuantity !== null;
  if (!answers) {
    return { isQuantityKnown, quantityError: undefined, recount: null, draft: null };
  }

  const { date, quantityText = '', isInRecount } = answers;
  const typedQuantity = createSupplyInput(positiveQuantityInput, summary.medication).safeParse(
    quantityText,
  );
  const receivedQuantity = supplyQuantity ?? typedQuantity.data;
  const latestRecount = findLatestRecount(summary, today);
  const recount = latestRecount && latestRecount.date >= date ? latestRecount : null;
  const pickup = {
    isQuantityKnown,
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
