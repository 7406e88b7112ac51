import { intersection, union } from 'es-toolkit/array';
import { z } from 'zod';

import { type CalendarDate, fromEpochDay } from '../../domain/calendar/calendarDate';
import { MAX_UNITS } from '../../domain/limits';
import { isContainerForm, type Medication } from '../../domain/medications/medication';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { MAX_QUANTITY } from '../../domain/quantity/quantity';
import { type Slot, slotSchema } from '../../domain/schedules/schedule';
import { listPackSlots } from '../../domain/stock/countQueries';
import { getOpenQuantity, listUseByDates } from '../../domain/stock/stockBatch';
import type { StockCount } from '../../domain/stock/stockChanges';
import { formatDateInput, formatUseByInput } from '../../shared/format/formatDate';
import {
  formatContainer,
  formatNumber,
  formatQuantityInput,
  parseSupply,
  type SupplyUnits,
} from '../../shared/format/formatQuantity';
import {
  allowBlank,
  allowContainers,
  createIntegerInput,
  createPastDateInput,
  ignoreUnless,
  optionalUseByInput,
  quantityInput,
} from '../../shared/forms/inputSchemas';
import { i18n } from '../../shared/i18n/i18n';

/** A stock count as typed: `total` for tablets and liquids, or containers of `usesPerUnit` and a remainder. */
export type CountValues = {
  total: string;
  unopenedCount: string;
  openQuantity: string;
  openedDate: string;
  takenSlots: Slot[];
  useByDate: string;
};

const BLANK_QUANTITIES = { total: '', unopenedCount: '', openQuantity: '' };

export type CountingRules = SupplyUnits & {
  isDiscardedAfterOpening: boolean;
};

export function getCountingRules(medication: Medication): CountingRules {
  return { ...medication, isDiscardedAfterOpening: medication.discardAfterDays !== null };
}

/** Returns the slots that an earlier count or fill of today marked as taken. */
function listKnownTakenSlots(summary: MedicationSummary): Slot[] {
  const today = fromEpochDay(summary.balance.level.day);
  return intersection(summary.takenPackSlots, listPackSlots(summary, today));
}

/** Prefills the count with the pack stock that the app has derived. */
export function createCountValues(summary: MedicationSummary | null): CountValues {
  if (!summary) {
    return { ...BLANK_QUANTITIES, openedDate: '', takenSlots: [], useByDate: '' };
  }
  const { packQuantity, usageModel, balance } = summary;
  const { unit, usesPerUnit } = summary.medication;
  // After a pickup of part of a container, the remainder is no longer what the open one holds.
  const openQuantity =
    getOpenQuantity(balance.level.batches) || (usesPerUnit && packQuantity % usesPerUnit);
  const hasOpenedDate = usageModel.discardRule && openQuantity;
  return {
    total: formatQuantityInput(packQuantity, unit),
    unopenedCount: usesPerUnit
      ? String(Math.floor(Math.max(0, packQuantity - (openQuantity ?? 0)) / usesPerUnit))
      : '',
    openQuantity: formatQuantityInput(openQuantity, unit),
    openedDate: hasOpenedDate ? formatDateInput(fromEpochDay(balance.level.openedDay)) : '',
    takenSlots: listKnownTakenSlots(summary),
    useByDate: formatUseByInput(listUseByDates(balance.level.batches)[0]?.useByDate ?? null),
  };
}

/** As `createCountValues`, for a form that states the expected quantity instead of prefilling it. */
export function createBlankCountValues(
  summary: MedicationSummary,
  takenSlots: readonly Slot[],
): CountValues {
  const values = createCountValues(summary);
  return { ...values, ...BLANK_QUANTITIES, takenSlots: union(values.takenSlots, takenSlots) };
}

export function hasCountedQuantity({ total, unopenedCount, openQuantity }: CountValues): boolean {
  return `${total}${unopenedCount}${openQuantity}`.trim() !== '';
}

/** True when the count includes a part-used container that has a discard date. */
export function isOpenedDateNeeded(values: CountValues, rules: CountingRules): boolean {
  const quantity =
    parseSupply(isContainerForm(rules.form) ? values.openQuantity : values.total, rules) ?? 0;
  return rules.isDiscardedAfterOpening && quantity % (rules.usesPerUnit || Infinity) > 0;
}

export function createCountSchema(
  values: CountValues,
  rules: CountingRules,
  today: CalendarDate,
): z.ZodType<StockCount, CountValues> {
  const hasContainers = isContainerForm(rules.form);
  const containerSize = rules.usesPerUnit ?? 0;
  const unopenedInput = createIntegerInput(0, MAX_UNITS);
  const container = formatContainer(rules.form, 1);
  const openInput = quantityInput.pipe(
    z.number().max(containerSize || Infinity, i18n.t('stock:count.openTooLarge', { container })),
  );

  return z
    .object({
      total: ignoreUnless(!hasContainers, allowContainers(quantityInput, rules)),
      unopenedCount: ignoreUnless(
        hasContainers,
        values.openQuantity.trim() ? allowBlank(unopenedInput) : unopenedInput,
      ),
      openQuantity: ignoreUnless(hasContainers, allowBlank(openInput)),
      openedDate: ignoreUnless(isOpenedDateNeeded(values, rules), createPastDateInput(today)),
      takenSlots: z.array(slotSchema),
      useByDate: optionalUseByInput,
    })
    .transform(({ total, unopenedCount, openQuantity, ...fields }, context) => {
      const packQuantity = total ?? (unopenedCount ?? 0) * containerSize + (openQuantity ?? 0);
      if (packQuantity > MAX_QUANTITY) {
        const message = i18n.t('errors.stockAboveLimit', { maxUnits: formatNumber(MAX_QUANTITY) });
        context.addIssue({ code: 'custom', path: ['unopenedCount'], message });
      }
      return { packQuantity, ...fields };
    });
}
