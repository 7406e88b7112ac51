import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SegmentProps } from './SegmentProps';
import type { Owing } from '../../domain/stock/owing';
import { isPickupDateRequired } from '../../domain/stock/pickupQueries';
import type { CollectionDraft } from '../../domain/stock/stockChanges';
import { useAction } from '../../features/actions/useAction';
import { collectOwing, removeOwing } from '../../features/stock/stockThunks';
import { useStockAction } from '../../features/stock/useStockAction';
import { formatShortDate } from '../../shared/format/formatDate';
import { formatQuantity } from '../../shared/format/formatQuantity';
import { Button } from '../../shared/ui/Button';
import { ListRow } from '../../shared/ui/ListRow';
import { MedicationSheet } from '../medication/MedicationSheet';
import { CollectionForm } from '../pickup/CollectionForm';

type OwingRowProps = SegmentProps & { owing: Owing };

export function OwingRow({ summary, owing, today, isEditable }: OwingRowProps) {
  const { t, i18n } = useTranslation('medicationDetail', { keyPrefix: 'owing' });
  const { medication } = summary;
  const { runUndoableAction } = useAction();
  const { runStockAction } = useStockAction(medication.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const quantity = formatQuantity(owing.quantity, medication.unit);
  const closeSheet = () => setIsSheetOpen(false);
  const markCollected = () =>
    isPickupDateRequired(summary, today) ? setIsSheetOpen(true) : saveCollection();

  function saveCollection(draft?: CollectionDraft) {
    const message = t('collected', {
      quantity: formatQuantity((draft ?? owing).quantity, medication.unit),
    });
    runStockAction(collectOwing(owing, draft), message, closeSheet);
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
        <CollectionForm
          summary={summary}
          owing={owing}
          submitLabel={i18n.t('actions.save')}
          onSubmit={saveCollection}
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
