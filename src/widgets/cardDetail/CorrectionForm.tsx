import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { SegmentProps } from './SegmentProps';
import { getLaterDate } from '../../domain/calendar/calendarDate';
import type { StockEvent } from '../../domain/stock/stockEvent';
import { useAction } from '../../features/actions/useAction';
import { correctStockEvent, removeStockEvent } from '../../features/stock/stockThunks';
import { formatDateInput } from '../../shared/format/formatDate';
import { formatQuantityInput, formatUnit } from '../../shared/format/formatQuantity';
import { FormDateField, FormTextField } from '../../shared/forms/FormField';
import { createPastDateInput, quantityInput } from '../../shared/forms/inputSchemas';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';

type CorrectionFormProps = Omit<SegmentProps, 'isEditable'> & {
  event: StockEvent;
  onClose: () => void;
};

export function CorrectionForm({ summary, event, today, onClose }: CorrectionFormProps) {
  const { t } = useTranslation(['cardDetail', 'common']);
  const { unit } = summary.medication;
  const { runUndoableAction, isPending } = useAction();
  const isRemoval = event.quantity < 0;
  const isRecount = event.kind === 'recount';
  const { control, handleSubmit } = useForm({
    defaultValues: {
      quantity: formatQuantityInput(Math.abs(event.quantity), unit),
      date: formatDateInput(event.date),
    },
    resolver: zodResolver(
      z.object({
        quantity: quantityInput,
        date: createPastDateInput(getLaterDate(today, event.date)),
      }),
    ),
  });

  const saveCorrection = handleSubmit(({ quantity, date }) => {
    const correction = { quantity: isRemoval ? -quantity : quantity, date };
    runUndoableAction(correctStockEvent(event, correction), t('history.corrected'), onClose);
  });

  return (
    <>
      <FormTextField
        control={control}
        name="quantity"
        label={t(isRemoval ? 'history.quantityRemoved' : 'history.quantity')}
        hint={isRecount && summary.records.box ? t('history.countedHint') : undefined}
        inputMode="decimal"
        selectTextOnFocus
        suffix={formatUnit(unit)}
      />
      {/* A recount's date is fixed, because no doses are known from before the card was saved. */}
      {!isRecount && (
        <FormDateField control={control} name="date" label={t('history.date')} maxDate={today} />
      )}
      <Button label={t('common:actions.save')} isLoading={isPending} onPress={saveCorrection} />
      <Button
        variant="danger"
        label={t('history.remove')}
        onPress={() => runUndoableAction(removeStockEvent(event), t('history.removed'), onClose)}
      />
      {event.kind === 'pickup' && event.supply !== null && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('history.removePickupHint')}
        </AppText>
      )}
    </>
  );
}
