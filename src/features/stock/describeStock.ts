import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { Quantity } from '../../domain/quantity/quantity';
import type { StockCount } from '../../domain/stock/stockChanges';
import { formatNumber, formatQuantity } from '../../shared/format/formatQuantity';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'stock', 'result');

/** "60 tablets in stock" */
export function describeStock({
  medication,
  packQuantity,
  boxedQuantity,
}: MedicationSummary): string {
  return t(boxedQuantity > 0 ? 'inPacks' : 'inStock', {
    quantity: formatQuantity(packQuantity, medication.unit),
  });
}

/** Returns the part of `count` that is past its use-by or discard date in the resulting `summary`. */
export function getUnusableQuantity(count: StockCount, summary: MedicationSummary): Quantity {
  return Math.max(0, count.packQuantity - summary.packQuantity);
}

export function describeCountResult(count: StockCount, summary: MedicationSummary): string {
  const { unit } = summary.medication;
  const counted = formatQuantity(count.packQuantity, unit);
  const unusableQuantity = getUnusableQuantity(count, summary);
  return unusableQuantity > 0
    ? t('countedPastDate', {
        counted,
        unusable: formatNumber(unusableQuantity, unit),
        stock: describeStock(summary),
      })
    : t('counted', { quantity: counted });
}
