import { AppText } from './AppText';
import { PressableScale } from './PressableScale';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { formatDatePattern } from '../format/formatDate';
import { minHeight, radius } from '../theme/scales';
import { createThemedStyles } from '../theme/useTheme';

type CalendarDayProps = {
  date: CalendarDate;
  isToday: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function CalendarDay({ date, isToday, isSelected, isDisabled, onPress }: CalendarDayProps) {
  const styles = useStyles();
  const unselectedColor = isToday ? 'accent' : 'text';
  return (
    <PressableScale
      role="radio"
      aria-label={formatDatePattern(date, 'EEEE d MMMM yyyy')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
    >
      <AppText
        variant="gridFigure"
        color={isSelected ? 'textInverse' : unselectedColor}
        style={!isToday && !isSelected && styles.regularWeight}
      >
        {formatDatePattern(date, 'd')}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  day: {
    width: minHeight.touchTarget,
    height: minHeight.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  today: { backgroundColor: tints.accent },
  selected: { backgroundColor: colors.accent },
  regularWeight: { fontWeight: '400' },
}));
