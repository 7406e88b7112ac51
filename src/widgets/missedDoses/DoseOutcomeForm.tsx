import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { previewChanges } from '../../domain/medications/previewChanges';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { MissedDose } from '../../domain/missedDoses/findMissedDose';
import { isUncountedDose, planDoseOutcome } from '../../domain/missedDoses/planDoseOutcome';
import { useAction } from '../../features/actions/useAction';
import { recordDoseOutcome } from '../../features/missedDoses/doseOutcomeThunks';
import { DOSE_ANSWERS, useDoseOutcomeForm } from '../../features/missedDoses/useDoseOutcomeForm';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatDate } from '../../shared/format/formatDate';
import { formatQuantity } from '../../shared/format/formatQuantity';
import { explainMissedDose, formatFollowingDose } from '../../shared/format/formatShortage';
import { FormDateField, FormSwitch } from '../../shared/forms/FormField';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { FieldFrame } from '../../shared/ui/FieldFrame';
import { OptionRow } from '../../shared/ui/OptionRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { useAppSelector } from '../../store/hooks';
import { ForecastLine } from '../medication/ForecastLine';

type DoseOutcomeFormProps = {
  summary: MedicationSummary;
  missedDose: MissedDose;
  onSaved: () => void;
};

export function DoseOutcomeForm({ summary, missedDose, onSaved }: DoseOutcomeFormProps) {
  const { t, i18n } = useTranslation('shortage', { keyPrefix: 'question' });
  const today = useAppSelector(selectToday);
  const { runUndoableAction, isPending } = useAction();
  const { medication, records, leadDays } = summary;
  const { form, dateRange, draft } = useDoseOutcomeForm(medication.id, missedDose, today);
  const { field, fieldState } = useController({ control: form.control, name: 'answer' });

  const preview =
    draft &&
    previewChanges(records, context => planDoseOutcome(summary, draft, context), today, leadDays);
  const saveOutcome = form.handleSubmit(validDraft => {
    const { takenDate } = validDraft;
    const message = takenDate
      ? t('savedDate', { date: formatDate(takenDate, today) })
      : t('savedSkipped');
    runUndoableAction(recordDoseOutcome(validDraft), message, onSaved);
  });

  return (
    <>
      <FieldFrame
        label={explainMissedDose(missedDose, today)}
        errorMessage={fieldState.error?.message}
      >
        <View role="radiogroup" aria-label={t('title')}>
          <RowGroup isPlain>
            {DOSE_ANSWERS.map(answer => (
              <OptionRow
                key={answer}
                role="radio"
                title={t(`answers.${answer}`)}
                isSelected={answer === field.value}
                onPress={() => field.onChange(answer)}
              />
            ))}
          </RowGroup>
        </View>
      </FieldFrame>
      {field.value === 'otherDate' && (
        <FormDateField
          control={form.control}
          name="otherDate"
          label={t('date')}
          hint={t('dateHint')}
          {...dateRange}
        />
      )}
      {draft?.takenDate && isUncountedDose(summary, draft.takenDate) && (
        <FormSwitch
          control={form.control}
          name="isFromStock"
          title={t('isFromStock')}
          subtitle={t('isFromStockDetail', {
            quantity: formatQuantity(missedDose.quantity, medication.unit),
          })}
        />
      )}
      {preview && (
        <View>
          <AppText variant="secondaryStrong" align="center">
            {formatFollowingDose(preview, draft, today)}
          </AppText>
          <ForecastLine summary={preview} today={today} dateKind="runOut" />
        </View>
      )}
      <AppText variant="caption" color="textSecondary">
        {t('noAdvice')}
      </AppText>
      <Button label={i18n.t('actions.save')} isLoading={isPending} onPress={saveOutcome} />
    </>
  );
}
