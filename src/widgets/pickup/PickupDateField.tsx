import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { addDays, type CalendarDate } from '../../domain/calendar/calendarDate';
import { parseCalendarDate } from '../../domain/calendar/parseCalendarDate';
import { formatDateInput, formatRelativeDate } from '../../shared/format/formatDate';
import { type Binding, useTextBinding } from '../../shared/forms/FormField';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { DateField } from '../../shared/ui/DateField';

type PickupDateFieldProps = { today: CalendarDate; isRequired: boolean };

/** When the date has no default, chips keep the two usual answers to one tap. */
export function PickupDateField<Values extends FieldValues, Output>({
  control,
  name,
  today,
  isRequired,
}: Binding<Values, Output, string> & PickupDateFieldProps) {
  const { t } = useTranslation('pickup');
  const binding = useTextBinding({ control, name });
  const recentDates = [today, addDays(today, -1)];
  return (
    <>
      {isRequired && (
        <ChipGroup
          label={t('dateQuestion')}
          options={recentDates.map(date => ({
            value: date,
            label: formatRelativeDate(date, today),
          }))}
          value={parseCalendarDate(binding.value)}
          onChange={date => binding.onChangeText(formatDateInput(date))}
        />
      )}
      <DateField
        {...binding}
        label={t('date')}
        hint={isRequired ? t('dateHint') : undefined}
        maxDate={today}
      />
    </>
  );
}
