import { union, xor } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';

import type { SegmentProps } from './SegmentProps';
import { previewChanges } from '../../domain/medications/previewChanges';
import { listPackSlots } from '../../domain/stock/countQueries';
import { planStockEventCorrection } from '../../domain/stock/historyChanges';
import type { StockEvent } from '../../domain/stock/stockEvent';
import { describeStock } from '../../features/stock/describeStock';
import { correctStockEvent, removeStockEvent } from '../../features/stock/stockThunks';
import { useCorrectionForm } from '../../features/stock/useCorrectionForm';
import { useStockAction } from '../../features/stock/useStockAction';
import { FormDateField } from '../../shared/forms/FormField';
import { FormQuantityField } from '../../shared/forms/FormQuantityField';
import { FormUseByField } from '../../shared/forms/FormUseByField';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { RecountQuestion } from '../pickup/RecountQuestion';
import { TakenSlotChips } from '../stock/TakenSlotChips';

type CorrectionFormProps = Omit<SegmentProps, 'isEditable'> & {
  event: StockEvent;
  onClose: () => void;
};

export function CorrectionForm({ summary, event, today, onClose }: CorrectionFormProps) {
  const { t } = useTranslation(['medicationDetail', 'common', 'stock']);
  const { medication } = summary;
  const { runStockAction, isPending } = useStockAction(medication.id);
  const { form, values, recount, correction } = useCorrectionForm(summary, event, today);
  const { control, formState } = form;
  const isRecount = event.kind === 'recount';
  const preview =
    correction &&
    previewChanges(
      summary.records,
      context => planStockEventCorrection(summary, event.id, correction, context),
      today,
      summary.leadDays,
    );

  const saveCorrection = form.handleSubmit(validCorrection =>
    runStockAction(correctStockEvent(event, validCorrection), t('history.corrected'), onClose),
  );

  return (
    <>
      <FormQuantityField
        control={control}
        name="quantity"
        medication={medication}
        label={t(event.quantity < 0 ? 'history.quantityRemoved' : 'history.quantity')}
        hint={isRecount && summary.records.box ? t('history.countedHint') : undefined}
      />
      {/* A recount's date is fixed, because no doses are known from before the medication was saved. */}
      {isRecount ? (
        <TakenSlotChips
          label={event.date === today ? undefined : t('stock:count.takenThatDay')}
          slots={union(listPackSlots(summary, event.date), event.takenSlots)}
          takenSlots={values.takenSlots}
          onToggle={slot => form.setValue('takenSlots', xor(values.takenSlots, [slot]))}
        />
      ) : (
        <FormDateField control={control} name="date" label={t('history.date')} maxDate={today} />
      )}
      {recount && (
        <RecountQuestion
          recount={recount}
          unit={medication.unit}
          today={today}
          isIncluded={values.isInRecount}
          errorMessage={formState.errors.isInRecount?.message}
          onChange={isIncluded => form.setValue('isInRecount', isIncluded)}
        />
      )}
      {event.kind !== 'adjust' && <FormUseByField control={control} name="useByDate" />}
      {preview && (
        <AppText variant="secondaryStrong" color="accent" align="center">
          {t('stock:result.preview', { stock: describeStock(preview) })}
        </AppText>
      )}
      <Button label={t('common:actions.save')} isLoading={isPending} onPress={saveCorrection} />
      <Button
        variant="danger"
        label={t('history.remove')}
        onPress={() => runStockAction(removeStockEvent(event), t('history.removed'), onClose)}
      />
      {isRecount && event.strengthChange && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('history.removeStrengthHint', event.strengthChange)}
        </AppText>
      )}
      {event.kind === 'pickup' && event.supply !== null && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('history.removePickupHint')}
        </AppText>
      )}
    </>
  );
}
