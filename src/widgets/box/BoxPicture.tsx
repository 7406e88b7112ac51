import { View } from 'react-native';

import { formatWeekday } from './formatBoxText';
import type { BoxLayout } from '../../domain/box/box';
import { listWeekDates } from '../../domain/box/boxCycle';
import { DAYS_PER_WEEK } from '../../domain/calendar/calendarDate';
import type { Hue } from '../../domain/records/fieldSchemas';
import { type Slot, SLOTS } from '../../domain/schedules/schedule';
import { radius, spacing } from '../../shared/theme/scales';
import { HUE_COLORS } from '../../shared/theme/themes';
import { createThemedStyles, useTheme } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { GradientFill } from '../../shared/ui/GradientFill';

const SLOT_HUES: Record<Slot, Hue> = {
  morning: 'orange',
  midday: 'teal',
  evening: 'blue',
  bedtime: 'violet',
};

type BoxPictureProps = { layout: BoxLayout };

/** A decorative miniature of the box: one line of compartments per weekday, grouped by week. */
export function BoxPicture({ layout }: BoxPictureProps) {
  const styles = useStyles();
  const { gradients } = useTheme();
  const slots = SLOTS.filter(slot => layout.slots.includes(slot));
  const dayDirection = layout.isTransposed ? styles.vertical : styles.horizontal;

  const weeks = Array.from({ length: layout.lengthDays / DAYS_PER_WEEK }, (_, weekIndex) => (
    <View key={weekIndex} style={[styles.week, dayDirection]}>
      {slots.map(slot => (
        <View
          key={slot}
          style={[styles.compartment, { backgroundColor: HUE_COLORS[SLOT_HUES[slot]].shade }]}
        />
      ))}
    </View>
  ));

  return (
    <View aria-hidden style={styles.frame}>
      <GradientFill colors={gradients.brand} direction="horizontal" />
      <View style={[styles.tray, layout.isTransposed ? styles.horizontal : styles.vertical]}>
        {listWeekDates(layout.startDate).map(date => (
          <View key={date} style={[styles.day, dayDirection]}>
            <AppText
              variant="gridLabel"
              align="center"
              maxFontSizeMultiplier={1}
              style={styles.label}
            >
              {formatWeekday(date)}
            </AppText>
            {weeks}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { height: 190, padding: spacing.sm, borderRadius: radius.card, overflow: 'hidden' },
  tray: {
    flex: 1,
    gap: 3,
    padding: spacing.md,
    borderRadius: radius.inset,
    backgroundColor: colors.surface,
  },
  horizontal: { flexDirection: 'row' },
  vertical: { flexDirection: 'column' },
  day: { flex: 1, gap: spacing.sm },
  label: { width: 36, alignSelf: 'center' },
  week: { flex: 1, gap: 2 },
  compartment: { flex: 1, borderRadius: 6 },
}));
