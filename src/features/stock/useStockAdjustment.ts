import { useTranslation } from 'react-i18next';

import { adjustStock } from './stockThunks';
import { useStockAction } from './useStockAction';
import type { Medication } from '../../domain/medications/medication';
import type { Quantity } from '../../domain/quantity/quantity';
import { formatQuantity } from '../../shared/format/formatQuantity';

/** Returns a function that adjusts the stock by `delta` and offers to undo it. */
export function useStockAdjustment({ id, unit }: Medication) {
  const { t } = useTranslation('medicationDetail', { keyPrefix: 'stock' });
  const { runStockAction } = useStockAction(id);

  return function applyAdjustment(delta: Quantity, onSuccess?: () => void) {
    const message = t(delta > 0 ? 'added' : 'removed', {
      quantity: formatQuantity(Math.abs(delta), unit),
    });
    runStockAction(adjustStock(id, delta), message, onSuccess);
  };
}
