import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { CalendarDay } from './CalendarDay';
import { IconButton } from './IconButton';
import { TodayContext } from './TodayContext';
import {
  addDays,
  addMonths,
  type CalendarDate,
  getLaterDate,
  WEEKDAYS,
} from '../../domain/calendar/calendarDate';
import { getMonthStart, listMonthWeeks } from '../../domain/calendar/listMonthWeeks';
import { formatDatePattern } from '../format/formatDate';
import { minHeight, spacing } from '../theme/scales';

const MAX_WEEK_COUNT = 6;

export type CalendarProps = {
  value: CalendarDate | null;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
};

/** One month at a time. A screen reader hears each day as its full date. */
export function Calendar({ value, minDate, maxDate, onSelect }: CalendarProps) {
  const { t } = useTranslation();
  const today = useContext(TodayContext);
  const isOutOfRange = (date: CalendarDate) => date < (minDate ?? date) || date > (maxDate ?? date);
  const initialDate = value && !isOutOfRange(value) ? value : getLaterDate(today, minDate ?? today);
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDate));
  const nextMonthStart = addMonths(monthStart, 1);

  return (
    <>
      <View style={styles.row}>
        <IconButton
          isRepeatable
          icon={ChevronLeft}
          variant="accent"
          label={t('dates.previousMonth')}
          isDisabled={isOutOfRange(addDays(monthStart, -1))}
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <View aria-live="polite" collapsable={false} style={styles.column}>
          <AppText variant="subheading" align="center">
            {formatDatePattern(monthStart, 'MMMM yyyy')}
          </AppText>
        </View>
        <IconButton
          isRepeatable
          icon={ChevronRight}
          variant="accent"
          label={t('dates.nextMonth')}
          isDisabled={isOutOfRange(nextMonthStart)}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </View>
      <View style={styles.grid}>
        <View aria-hidden style={styles.row}>
          {WEEKDAYS.map(weekday => (
            <AppText
              key={weekday}
              variant="gridLabel"
              color="textSecondary"
              align="center"
              style={styles.column}
            >
              {t(`weekdays.${weekday}`)}
            </AppText>
          ))}
        </View>
        <View role="radiogroup" style={styles.weeks}>
          {listMonthWeeks(monthStart).map((week, weekIndex) => (
            <View key={weekIndex} style={styles.row}>
              {week.map((date, columnIndex) => (
                <View key={columnIndex} style={styles.column}>
                  {date && (
                    <CalendarDay
                      key={date}
                      date={date}
                      isToday={date === today}
                      isSelected={date === value}
                      isDisabled={isOutOfRange(date)}
                      onPress={() => onSelect(date)}
                    />
                  )}
                </View>
              ))}
            </View>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1, alignItems: 'center' },
  // The negative margin gives each of the seven columns 44 points in a 320-point sheet.
  grid: { gap: spacing.sm, marginHorizontal: -spacing.lg },
  // A constant height keeps the month buttons in place.
  weeks: { height: MAX_WEEK_COUNT * minHeight.touchTarget, justifyContent: 'space-between' },
});
