import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { formatDatePattern } from '../../shared/format/formatDate';
import { minHeight, radius, spacing } from '../../shared/theme/scales';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { PressableScale } from '../../shared/ui/PressableScale';

type DayStripProps = {
  dates: CalendarDate[];
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
};

export function DayStrip({ dates, value, onChange }: DayStripProps) {
  const { t } = useTranslation('medicationList');
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('chart.day')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {dates.map(date => {
        const isSelected = date === value;
        return (
          <PressableScale
            key={date}
            role="radio"
            aria-label={formatDatePattern(date, 'EEEE d MMMM')}
            aria-checked={isSelected}
            onPress={() => onChange(date)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <AppText variant="captionStrong" color={isSelected ? 'textInverse' : 'textSecondary'}>
              {formatDatePattern(date, 'EEE')}
            </AppText>
            <AppText variant="heading" color={isSelected ? 'textInverse' : 'text'}>
              {formatDatePattern(date, 'd')}
            </AppText>
          </PressableScale>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  days: { flexGrow: 1, gap: spacing.xs },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: minHeight.input,
    padding: spacing.sm,
    borderRadius: radius.inset,
    backgroundColor: colors.surface,
  },
  selectedDay: { backgroundColor: colors.accent },
}));
