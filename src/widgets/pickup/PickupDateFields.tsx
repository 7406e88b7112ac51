import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { parseCalendarDate } from '../../domain/calendar/parseCalendarDate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { PickupForm } from '../../features/pickup/usePickupForm';
import { formatDate } from '../../shared/format/formatDate';
import { formatQuantity } from '../../shared/format/formatQuantity';
import { FormDateField, FormSwitch } from '../../shared/forms/FormField';
import { Banner } from '../../shared/ui/Banner';

type PickupDateFieldsProps = {
  pickup: PickupForm;
  summary: MedicationSummary;
  today: CalendarDate;
};

/** The pickup's date, and how it relates to the latest recount. */
export function PickupDateFields({
  pickup: { form, values },
  summary,
  today,
}: PickupDateFieldsProps) {
  const { t } = useTranslation('pickup');
  const { recount } = summary.balance;
  const date = parseCalendarDate(values.date) ?? today;

  return (
    <>
      <FormDateField control={form.control} name="date" label={t('date')} maxDate={today} />
      {recount && date === recount.date && (
        <FormSwitch
          control={form.control}
          name="isAlreadyCounted"
          title={t('alreadyCounted')}
          subtitle={t('alreadyCountedDetail', {
            quantity: formatQuantity(recount.quantity, summary.medication.unit),
          })}
        />
      )}
      {recount && date < recount.date && (
        <Banner
          tone="accent"
          message={t('beforeRecount', { date: formatDate(recount.date, today) })}
        />
      )}
    </>
  );
}
