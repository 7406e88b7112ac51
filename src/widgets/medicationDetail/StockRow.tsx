import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SegmentProps } from './SegmentProps';
import { isContainerForm } from '../../domain/medications/medication';
import { ONE_UNIT } from '../../domain/quantity/quantity';
import { createCountValues } from '../../features/stock/countValues';
import { useStockAdjustment } from '../../features/stock/useStockAdjustment';
import { formatShortDate } from '../../shared/format/formatDate';
import { formatQuantity } from '../../shared/format/formatQuantity';
import { joinDetails } from '../../shared/format/formatText';
import { IconButton } from '../../shared/ui/IconButton';
import { ListRow } from '../../shared/ui/ListRow';
import { formatBoxSplit } from '../medication/describeForecast';
import { StockSheet } from '../stock/StockSheet';

export function StockRow({ summary, today, isEditable }: SegmentProps) {
  const { t } = useTranslation('medicationDetail', { keyPrefix: 'stock' });
  const { medication, packQuantity, totalQuantity } = summary;
  const applyAdjustment = useStockAdjustment(medication);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const countedDate = summary.balance.recount?.date ?? today;
  const count = createCountValues(summary);
  const breakdown = isContainerForm(medication.form)
    ? t('containers', { unopened: count.unopenedCount, open: count.openQuantity })
    : formatBoxSplit(summary);

  return (
    <>
      <ListRow
        label={joinDetails(
          t('inStock'),
          countedDate === today
            ? t('countedToday')
            : t('countedOn', { date: formatShortDate(countedDate, today) }),
        )}
        title={formatQuantity(totalQuantity, medication.unit)}
        subtitle={breakdown ?? undefined}
        actionHint={isEditable ? t('modes.set') : undefined}
        onPress={isEditable ? () => setIsSheetOpen(true) : undefined}
        actions={
          isEditable && (
            <>
              <IconButton
                isRepeatable
                icon={Minus}
                variant="accent"
                label={t('removeOne')}
                isDisabled={packQuantity === 0}
                onPress={() => applyAdjustment(-Math.min(ONE_UNIT, packQuantity))}
              />
              <IconButton
                isRepeatable
                icon={Plus}
                variant="accent"
                label={t('addOne')}
                onPress={() => applyAdjustment(ONE_UNIT)}
              />
            </>
          )
        }
      />
      <StockSheet isOpen={isSheetOpen} summary={summary} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
