import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CourseFields } from './CourseFields';
import { DoseGroupFields } from './DoseGroupFields';
import { FrequencyPicker } from './FrequencyPicker';
import { PastDoseQuestion } from './PastDoseQuestion';
import { RecurrenceFields } from './RecurrenceFields';
import { parseCalendarDate } from '../../domain/calendar/parseCalendarDate';
import { canBePrimed } from '../../domain/medications/medication';
import {
  type DoseContext,
  findUnchangedRegimen,
  isLastDoseRequired,
} from '../../features/doses/doseContext';
import { findPastDose } from '../../features/doses/findPastDose';
import { useDoseFormContext } from '../../features/doses/useDoseForm';
import { formatRelativeDate } from '../../shared/format/formatDate';
import { formatUnit } from '../../shared/format/formatQuantity';
import { FormDateField, FormTextField } from '../../shared/forms/FormField';
import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { Disclosure } from '../../shared/ui/Disclosure';
import { WrapRow } from '../../shared/ui/WrapRow';

type DoseCardProps = {
  context: DoseContext;
  /** Shows the start date before the saved dose is edited. */
  isStartDateShown?: boolean;
};

/** Every dose field. It renders inside the `FormProvider` of a form that has `DoseFormValues`. */
export function DoseCard({ context, isStartDateShown }: DoseCardProps) {
  const { t } = useTranslation('doses', { keyPrefix: 'form' });
  const { control } = useDoseFormContext();
  const [dose, { unit }] = useWatch({ control, name: ['dose', 'dosageForm'] });
  const { errors } = useFormState({ control });
  const { mode, defaultStartDate, today } = context;
  const isRegular = dose.frequency !== 'asNeeded';
  const pastDose = findPastDose(dose, context);
  const quantityProps = { control, inputMode: 'decimal', suffix: formatUnit(unit) } as const;

  return (
    <Card style={styles.card}>
      <WrapRow style={styles.header}>
        <View>
          <AppText role="heading" variant="subheading">
            {t('title')}
          </AppText>
          {isRegular && (
            <AppText variant="caption" color="textSecondary">
              {t('unitHint', { unit: formatUnit(unit) })}
            </AppText>
          )}
        </View>
        <FrequencyPicker startDate={defaultStartDate} />
      </WrapRow>
      <RecurrenceFields
        frequency={dose.frequency}
        hasLastDose={isLastDoseRequired(dose, unit, context)}
      />
      {pastDose && <PastDoseQuestion pastDose={pastDose} today={today} />}
      {isRegular && (
        <DoseGroupFields name="dose.groups" startDate={defaultStartDate} today={today} />
      )}
      {isRegular && dose.hasExtraDoses && (
        <FormTextField
          {...quantityProps}
          name="dose.asNeededAmount"
          label={t('extraAmount')}
          hint={t('extraHint')}
        />
      )}
      {isRegular && canBePrimed(unit) && (
        <FormTextField
          {...quantityProps}
          name="dose.primingAmount"
          label={t('primingAmount')}
          hint={t('primingHint')}
          placeholder="0"
        />
      )}
      {!isRegular && (
        <>
          <FormTextField
            {...quantityProps}
            name="dose.asNeededAmount"
            label={t('asNeededAmount')}
            hint={t('asNeededHint')}
            placeholder="1"
          />
          <FormTextField {...quantityProps} name="lowStockLevel" label={t('lowStockLevel')} />
        </>
      )}
      {mode !== 'add' && (isStartDateShown || !findUnchangedRegimen(dose, unit, context)) && (
        <FormDateField
          control={control}
          name="dose.startDate"
          label={t(`startDate.${mode}`)}
          hint={mode === 'change' ? t('startDateHint') : undefined}
          placeholder={formatRelativeDate(defaultStartDate, today)}
          minDate={context.minStartDate}
          maxDate={context.maxStartDate}
        />
      )}
      {isRegular && (
        <Disclosure
          label={t('course')}
          isInitiallyOpen={
            mode === 'newCourse' || dose.laterSteps.length > 0 || dose.endDate !== ''
          }
          hasError={Boolean(errors.dose?.laterSteps ?? errors.dose?.endDate)}
        >
          <CourseFields
            startDate={parseCalendarDate(dose.startDate) ?? defaultStartDate}
            today={today}
          />
        </Disclosure>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.md },
  header: { justifyContent: 'space-between', marginVertical: -spacing.xs },
});
