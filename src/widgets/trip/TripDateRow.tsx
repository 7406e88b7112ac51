import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, type CalendarDate } from '../../domain/calendar/calendarDate';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatDate } from '../../shared/format/formatDate';
import { DateSheet } from '../../shared/ui/DateSheet';
import { ListRow } from '../../shared/ui/ListRow';
import { useAppSelector } from '../../store/hooks';

const MAX_DAYS_AHEAD = 730;

type TripDateRowProps = {
  icon: LucideIcon;
  label: string;
  date: CalendarDate | null;
  minDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
};

export function TripDateRow({ icon, label, date, minDate, onSelect }: TripDateRowProps) {
  const { t } = useTranslation('trip');
  const today = useAppSelector(selectToday);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        title={date ? formatDate(date, today) : t('chooseDate')}
        onPress={() => setIsSheetOpen(true)}
      />
      <DateSheet
        isOpen={isSheetOpen}
        title={label}
        value={date}
        minDate={minDate}
        maxDate={addDays(today, MAX_DAYS_AHEAD)}
        onSelect={onSelect}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
