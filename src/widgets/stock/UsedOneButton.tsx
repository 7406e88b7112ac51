import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';

import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { ONE_UNIT } from '../../domain/quantity/quantity';
import { useStockAdjustment } from '../../features/stock/useStockAdjustment';
import { Button } from '../../shared/ui/Button';

type UsedOneButtonProps = { summary: MedicationSummary };

export function UsedOneButton({ summary: { medication, packQuantity } }: UsedOneButtonProps) {
  const { t } = useTranslation('cardDetail', { keyPrefix: 'stock' });
  const applyAdjustment = useStockAdjustment(medication);
  return (
    <Button
      isSmall
      variant="secondary"
      icon={Minus}
      label={t('usedOne')}
      accessibleName={t('usedOneOf', { name: medication.name })}
      isDisabled={packQuantity === 0}
      onPress={() => applyAdjustment(-Math.min(ONE_UNIT, packQuantity))}
    />
  );
}
