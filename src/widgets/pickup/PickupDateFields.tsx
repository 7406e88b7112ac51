import { useTranslation } from 'react-i18next';

import { PickupDateField } from './PickupDateField';
import { RecountQuestion } from './RecountQuestion';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { parseCalendarDate } from '../../domain/calendar/parseCalendarDate';
import type { DoseUnit } from '../../domain/medications/medication';
import type { PickupForm } from '../../features/pickup/usePickupForm';
import { formatQuantity } from '../../shared/format/formatQuantity';
import { FormSwitch } from '../../shared/forms/FormField';

type PickupDateFieldsProps = { pickup: PickupForm; unit: DoseUnit; today: CalendarDate };

/** The pickup's date, and how it relates to the latest recount. */
export function PickupDateFields({
  pickup: { form, values, recount, isDateRequired },
  unit,
  today,
}: PickupDateFieldsProps) {
  const { t } = useTranslation('pickup');
  const date = parseCalendarDate(values.date);

  return (
    <>
      <PickupDateField
        control={form.control}
        name="date"
        today={today}
        isRequired={isDateRequired}
      />
      {recount && date === recount.date && recount.quantity > 0 && (
        <FormSwitch
          control={form.control}
          name="isAlreadyCounted"
          title={t('alreadyCounted')}
          subtitle={t('alreadyCountedDetail', { quantity: formatQuantity(recount.quantity, unit) })}
        />
      )}
      {recount && date && date < recount.date && (
        <RecountQuestion
          recount={recount}
          unit={unit}
          today={today}
          isIncluded={values.isInLaterRecount}
          onChange={isIncluded => form.setValue('isInLaterRecount', isIncluded)}
        />
      )}
    </>
  );
}
