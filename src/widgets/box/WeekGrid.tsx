import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatWeekday } from './formatBoxText';
import { MIN_TRANSPOSED_WIDTH } from './GridCard';
import { CELL_INSET } from './GridCell';
import { listWeekDates } from '../../domain/box/boxCycle';
import { listGridSlots } from '../../domain/box/boxGrid';
import type { BoxModel } from '../../domain/box/boxModel';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { Slot } from '../../domain/schedules/schedule';
import { formatDatePattern } from '../../shared/format/formatDate';
import { radius, spacing } from '../../shared/theme/scales';
import { useMaxFontScales } from '../../shared/theme/useMaxFontScales';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { SLOT_APPEARANCES } from '../../shared/ui/domainIcons';
import { FontScaleLimit } from '../../shared/ui/FontScaleLimit';
import { Icon } from '../../shared/ui/Icon';

const CELL_GAP = 2 * CELL_INSET;

// Each cell's accessible name includes its day and slot, so screen readers skip the labels.

type DayLabelProps = { date: CalendarDate; isToday: boolean; hasDate: boolean };

function DayLabel({ date, isToday, hasDate }: DayLabelProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.dayLabel, isToday && styles.todayLabel]}>
      <AppText variant="gridLabel" color={isToday ? 'textInverse' : 'text'}>
        {formatWeekday(date)}
      </AppText>
      {hasDate && (
        <AppText
          variant="gridLabel"
          color={isToday ? 'textInverse' : 'textSecondary'}
          style={styles.lightText}
        >
          {formatDatePattern(date, 'd')}
        </AppText>
      )}
    </View>
  );
}

type SlotLabelProps = { slot: Slot; isInline?: boolean };

function SlotLabel({ slot, isInline }: SlotLabelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxScales = useMaxFontScales();
  const { icon, tone } = SLOT_APPEARANCES[slot];
  return (
    <View aria-hidden style={[styles.slotLabel, isInline && styles.inlineSlotLabel]}>
      <Icon icon={icon} color={tone} size={20} />
      <FontScaleLimit maxScale={maxScales.columnLabel}>
        <AppText variant="gridLabel" color="textSecondary" style={styles.lightText}>
          {t(`slots.${slot}`)}
        </AppText>
      </FontScaleLimit>
    </View>
  );
}

type WeekGridProps = {
  model: BoxModel;
  startDate: CalendarDate;
  /** False when the grid represents several weeks. */
  hasDates?: boolean;
  renderCell: (date: CalendarDate, slot: Slot) => ReactNode;
};

/** Lays one week out like the physical box. */
export function WeekGrid({ model, startDate, hasDates = true, renderCell }: WeekGridProps) {
  const styles = useStyles();
  const dates = listWeekDates(startDate);
  const slots = listGridSlots(model);
  const renderDayLabel = (date: CalendarDate) => (
    <DayLabel date={date} hasDate={hasDates} isToday={hasDates && date === model.today} />
  );

  function renderColumns<Key extends string>(keys: Key[], renderColumn: (key: Key) => ReactNode) {
    return keys.map(key => (
      <View key={key} style={styles.column}>
        {renderColumn(key)}
      </View>
    ));
  }

  if (model.box.isTransposed) {
    return (
      <View style={[styles.grid, styles.transposedGrid]}>
        <View style={styles.row}>{renderColumns(dates, renderDayLabel)}</View>
        {slots.map(slot => (
          <View key={slot} style={styles.grid}>
            <SlotLabel slot={slot} isInline />
            <View style={styles.row}>{renderColumns(dates, date => renderCell(date, slot))}</View>
          </View>
        ))}
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <View style={styles.dayLabel} />
        {renderColumns(slots, slot => (
          <SlotLabel slot={slot} />
        ))}
      </View>
      {dates.map(date => (
        <View key={date} style={styles.row}>
          {renderDayLabel(date)}
          {renderColumns(slots, slot => renderCell(date, slot))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { gap: CELL_GAP },
  // In a narrow window this extends into the card's padding.
  transposedGrid: { alignSelf: 'center', width: '100%', minWidth: MIN_TRANSPOSED_WIDTH },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  dayLabel: {
    minWidth: 39,
    marginHorizontal: CELL_INSET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.cell,
  },
  todayLabel: { backgroundColor: colors.text },
  slotLabel: { alignItems: 'center', gap: 2 },
  inlineSlotLabel: {
    flexDirection: 'row',
    gap: spacing.xs,
    marginTop: spacing.xs,
    paddingLeft: spacing.sm,
  },
  lightText: { fontWeight: '500' },
}));
