import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, type CalendarDate } from '../../domain/calendar/calendarDate';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatDate, formatRelativeDate } from '../../shared/format/formatDate';
import { Card } from '../../shared/ui/Card';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { DateSheet } from '../../shared/ui/DateSheet';
import { FieldFrame } from '../../shared/ui/FieldFrame';
import { useAppSelector } from '../../store/hooks';

type PickupDateCardProps = {
  /** Null until the user chooses, when the date has no default. */
  date: CalendarDate | null;
  hasError: boolean;
  onChange: (date: CalendarDate) => void;
};

/** The one date of every pickup in a run. */
export function PickupDateCard({ date, hasError, onChange }: PickupDateCardProps) {
  const { t } = useTranslation(['pharmacyRun', 'pickup']);
  const today = useAppSelector(selectToday);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const recentDates = [today, addDays(today, -1)];
  const otherDate = date && !recentDates.includes(date) ? date : null;

  return (
    <Card>
      <FieldFrame
        hint={date ? undefined : t('review.dateHint')}
        errorMessage={hasError ? t('pickup:dateRequired') : undefined}
      >
        <ChipGroup<CalendarDate | 'other'>
          label={t('pickup:dateQuestion')}
          options={[
            ...recentDates.map(value => ({ value, label: formatRelativeDate(value, today) })),
            {
              value: 'other',
              label: otherDate ? formatDate(otherDate, today) : t('review.otherDate'),
            },
          ]}
          value={otherDate ? 'other' : date}
          onChange={value => (value === 'other' ? setIsCalendarOpen(true) : onChange(value))}
        />
      </FieldFrame>
      <DateSheet
        isOpen={isCalendarOpen}
        title={t('pickup:date')}
        value={date}
        maxDate={today}
        onSelect={onChange}
        onClose={() => setIsCalendarOpen(false)}
      />
    </Card>
  );
}
