import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import DateTimePicker from 'react-native-ui-datepicker';
import type { CalendarComponents } from 'react-native-ui-datepicker';

import { AppText } from './AppText';
import { IconCircle } from './IconCircle';
import { type CalendarDate, getLocalDate } from '../../domain/calendar/calendarDate';
import { minHeight, radius, spacing, typography } from '../theme/scales';
import { useIsLargeText } from '../theme/useIsLargeText';
import { createThemedStyles } from '../theme/useTheme';

const MONDAY = 1;
const WEEKDAY_ROW_HEIGHT = 28;
const MAX_WEEK_COUNT = 6;
const DAY_HEIGHT = minHeight.input;
// Seven columns cannot hold larger text.
const MAX_FONT_SCALE = 1.4;

const COMPONENTS: CalendarComponents = {
  IconPrev: <IconCircle icon={ChevronLeft} />,
  IconNext: <IconCircle icon={ChevronRight} />,
  Weekday: weekday => (
    <AppText variant="gridLabel" color="textSecondary">
      {weekday.name.short}
    </AppText>
  ),
  Day: day => (
    <AppText
      variant={day.isSelected ? 'bodyStrong' : 'body'}
      color={day.isSelected ? 'textInverse' : 'text'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {day.text}
    </AppText>
  ),
};

export type CalendarProps = {
  value: CalendarDate | null;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
};

export function Calendar({ value, minDate, maxDate, onSelect }: CalendarProps) {
  const { calendar, ...partStyles } = useStyles();
  const monthFormat = useIsLargeText() ? 'short' : 'full';
  return (
    <DateTimePicker
      mode="single"
      date={value ?? undefined}
      minDate={minDate}
      maxDate={maxDate}
      monthCaptionFormat={monthFormat}
      monthsFormat={monthFormat}
      firstDayOfWeek={MONDAY}
      weekdaysHeight={WEEKDAY_ROW_HEIGHT}
      containerHeight={WEEKDAY_ROW_HEIGHT + MAX_WEEK_COUNT * DAY_HEIGHT}
      components={COMPONENTS}
      style={calendar}
      styles={partStyles}
      onChange={({ date }) => date && onSelect(getLocalDate(new Date(date.valueOf())))}
    />
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => {
  const selector = {
    minHeight: minHeight.touchTarget,
    minWidth: minHeight.touchTarget,
    justifyContent: 'center',
  } as const;
  const selectorLabel = { ...typography.subheading, color: colors.text };
  const optionLabel = { ...typography.body, color: colors.text };
  const currentOption = { borderRadius: radius.pill, backgroundColor: tints.accent };
  return {
    // The negative margin gives each of the seven columns 44 points in a 320-point sheet.
    calendar: { marginHorizontal: -spacing.lg },
    header: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
    month_selector: selector,
    year_selector: selector,
    month_selector_label: selectorLabel,
    year_selector_label: selectorLabel,
    month: selector,
    year: selector,
    month_label: optionLabel,
    year_label: optionLabel,
    selected_month: currentOption,
    selected_year: currentOption,
    today: currentOption,
    selected: { borderRadius: radius.pill, backgroundColor: colors.accent },
    disabled: { opacity: 0.35 },
  };
});
