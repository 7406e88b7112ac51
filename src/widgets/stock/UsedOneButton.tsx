import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';

import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { findAsNeededAmount } from '../../domain/schedules/regimen';
import { useStockAdjustment } from '../../features/stock/useStockAdjustment';
import { Button } from '../../shared/ui/Button';
import { InlineButton } from '../../shared/ui/InlineButton';

type UsedOneButtonProps = { summary: MedicationSummary; isInline?: boolean };

/** Removes one as-needed dose from the stock. Renders nothing for a regimen that has none. */
export function UsedOneButton({ summary, isInline }: UsedOneButtonProps) {
  const { medication, regimen, packQuantity } = summary;
  const { t } = useTranslation('medicationDetail', { keyPrefix: 'stock' });
  const applyAdjustment = useStockAdjustment(medication);
  const amount = findAsNeededAmount(regimen);
  if (amount === null) {
    return null;
  }
  const props = {
    icon: Minus,
    label: t('usedOne'),
    accessibleName: t('usedOneOf', { name: medication.name }),
    isDisabled: packQuantity === 0,
    onPress: () => applyAdjustment(-Math.min(amount, packQuantity)),
  };
  return isInline ? <InlineButton {...props} /> : <Button isSmall variant="secondary" {...props} />;
}
