import { z } from 'zod';

import { type CalendarDate, fromEpochDay } from '../../domain/calendar/calendarDate';
import { MAX_UNITS } from '../../domain/limits';
import { isContainerForm, type Medication } from '../../domain/medications/medication';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { parseQuantity } from '../../domain/quantity/parseQuantity';
import { MAX_QUANTITY } from '../../domain/quantity/quantity';
import type { StockCount } from '../../domain/stock/stockChanges';
import { formatDateInput } from '../../shared/format/formatDate';
import { formatNumber, formatQuantityInput } from '../../shared/format/formatQuantity';
import {
  allowBlank,
  createIntegerInput,
  createPastDateInput,
  ignoreUnless,
  quantityInput,
} from '../../shared/forms/inputSchemas';
import { i18n } from '../../shared/i18n/i18n';

/** A stock count as typed: a total, or unopened containers plus what is left in the open one. */
export type CountValues = {
  total: string;
  unopenedCount: string;
  openQuantity: string;
  openedDate: string;
};

export type CountingRules = Pick<Medication, 'form' | 'unit' | 'usesPerUnit'> & {
  isDiscardedAfterOpening: boolean;
};

export function getCountingRules(medication: Medication): CountingRules {
  return { ...medication, isDiscardedAfterOpening: medication.discardAfterDays !== null };
}

/** Prefills the count with the pack stock that the app has derived. */
export function createCountValues(summary: MedicationSummary | null): CountValues {
  if (!summary) {
    return { total: '', unopenedCount: '', openQuantity: '', openedDate: '' };
  }
  const { packQuantity, usageModel, balance } = summary;
  const { unit, usesPerUnit } = summary.medication;
  const openQuantity = usesPerUnit ? packQuantity % usesPerUnit : null;
  const hasOpenedDate = usageModel.discardRule && openQuantity;
  return {
    total: formatQuantityInput(packQuantity, unit),
    unopenedCount: usesPerUnit ? String(Math.floor(packQuantity / usesPerUnit)) : '',
    openQuantity: formatQuantityInput(openQuantity, unit),
    openedDate: hasOpenedDate ? formatDateInput(fromEpochDay(balance.level.openedDay)) : '',
  };
}

/** True when the count includes a part-used container that has a discard date. */
export function isOpenedDateNeeded(values: CountValues, rules: CountingRules): boolean {
  const quantity =
    parseQuantity(isContainerForm(rules.form) ? values.openQuantity : values.total) ?? 0;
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
  const container = i18n.t(`containers.${rules.form}`, { count: 1 });
  const openInput = quantityInput.pipe(
    z.number().max(containerSize || Infinity, i18n.t('review:stock.openTooLarge', { container })),
  );

  return z
    .object({
      total: ignoreUnless(!hasContainers, quantityInput),
      unopenedCount: ignoreUnless(
        hasContainers,
        values.openQuantity.trim() ? allowBlank(unopenedInput) : unopenedInput,
      ),
      openQuantity: ignoreUnless(hasContainers, allowBlank(openInput)),
      openedDate: ignoreUnless(isOpenedDateNeeded(values, rules), createPastDateInput(today)),
    })
    .transform(({ total, unopenedCount, openQuantity, openedDate }, context) => {
      const packQuantity = total ?? (unopenedCount ?? 0) * containerSize + (openQuantity ?? 0);
      if (packQuantity > MAX_QUANTITY) {
        const message = i18n.t('errors.stockAboveLimit', { maxUnits: formatNumber(MAX_QUANTITY) });
        context.addIssue({ code: 'custom', path: ['unopenedCount'], message });
      }
      return { packQuantity, takenSlots: [], openedDate, useByDate: null };
    });
}
