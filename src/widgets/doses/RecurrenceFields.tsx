import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { type Frequency, isIntervalFrequency } from '../../features/doses/doseValues';
import { useDoseFormContext } from '../../features/doses/useDoseForm';
import { FormDateField, FormTextField } from '../../shared/forms/FormField';
import { Columns } from '../../shared/ui/Columns';
import { TodayContext } from '../../shared/ui/TodayContext';

type RecurrenceFieldsProps = { frequency: Frequency; hasLastDose: boolean };

/** The length and the date of an interval or a cycle. Other frequencies have neither. */
export function RecurrenceFields({ frequency, hasLastDose }: RecurrenceFieldsProps) {
  const { t } = useTranslation('doses', { keyPrefix: 'form' });
  const { control } = useDoseFormContext();
  const today = useContext(TodayContext);

  if (frequency === 'cycle') {
    return (
      <>
        <Columns>
          <FormTextField
            control={control}
            name="dose.onDays"
            label={t('onDays')}
            inputMode="numeric"
          />
          <FormTextField
            control={control}
            name="dose.offDays"
            label={t('offDays')}
            inputMode="numeric"
          />
        </Columns>
        <FormDateField
          control={control}
          name="dose.firstDate"
          label={t('cycleDate')}
          hint={t('cycleDateHint')}
        />
      </>
    );
  }
  if (!isIntervalFrequency(frequency)) {
    return null;
  }
  const dateName = hasLastDose ? 'lastDoseDate' : 'firstDate';
  return (
    <>
      <FormTextField
        control={control}
        name="dose.intervalCount"
        label={t('intervalCount')}
        inputMode="numeric"
        suffix={t(`intervalUnits.${frequency}`)}
      />
      <FormDateField
        key={dateName}
        control={control}
        name={`dose.${dateName}`}
        label={t(dateName)}
        hint={t(`${dateName}Hint`)}
        maxDate={hasLastDose ? today : undefined}
      />
    </>
  );
}
