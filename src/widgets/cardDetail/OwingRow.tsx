import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SegmentProps } from './SegmentProps';
import type { Quantity } from '../../domain/quantity/quantity';
import type { Owing } from '../../domain/stock/owing';
import { useAction } from '../../features/actions/useAction';
import { collectOwing, removeOwing } from '../../features/stock/stockThunks';
import { formatShortDate } from '../../shared/format/formatDate';
import { formatQuantity } from '../../shared/format/formatQuantity';
import { Button } from '../../shared/ui/Button';
import { ListRow } from '../../shared/ui/ListRow';
import { MedicationSheet } from '../medication/MedicationSheet';
import { QuantityForm } from '../stock/QuantityForm';

type OwingRowProps = SegmentProps & { owing: Owing };

export function OwingRow({ summary: { medication }, owing, today, isEditable }: OwingRowProps) {
  const { t } = useTranslation('cardDetail', { keyPrefix: 'owing' });
  const { runUndoableAction } = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const quantity = formatQuantity(owing.quantity, medication.unit);
  const closeSheet = () => setIsSheetOpen(false);
  const markCollected = () => collectQuantity(owing.quantity);

  function collectQuantity(collectedQuantity: Quantity) {
    const message = t('collected', {
      quantity: formatQuantity(collectedQuantity, medication.unit),
    });
    runUndoableAction(collectOwing(owing, { quantity: collectedQuantity }), message, closeSheet);
  }

  return (
    <>
      <ListRow
        label={t('since', { date: formatShortDate(owing.date, today) })}
        title={quantity}
        onPress={isEditable ? () => setIsSheetOpen(true) : undefined}
        actions={
          isEditable && (
            <Button
              isSmall
              variant="secondary"
              label={t('markCollected')}
              onPress={markCollected}
            />
          )
        }
      />
      <MedicationSheet
        isOpen={isSheetOpen}
        title={t('sheetTitle', { quantity })}
        medication={medication}
        onClose={closeSheet}
      >
        <QuantityForm
          label={t('collectedQuantity')}
          hint={t('collectedQuantityHint')}
          unit={medication.unit}
          onSubmit={collectQuantity}
        />
        <Button
          variant="danger"
          label={t('remove')}
          onPress={() => runUndoableAction(removeOwing(owing), t('removed'))}
        />
      </MedicationSheet>
    </>
  );
}
