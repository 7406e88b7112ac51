import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { describeRow } from './describeRow';
import { MedicationRowActions } from './MedicationRowActions';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { radius, spacing } from '../../shared/theme/scales';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Divider } from '../../shared/ui/Divider';
import { MedicationAvatar } from '../../shared/ui/MedicationAvatar';
import { PressableScale } from '../../shared/ui/PressableScale';
import { WholeWordText } from '../../shared/ui/WholeWordText';
import { STATUS_ICON_COLUMN_WIDTH, StatusLine } from '../medication/StatusLine';

const AVATAR_SIZE = 40;
const AVATAR_COLUMN_WIDTH = AVATAR_SIZE + spacing.md;
/** With less room beside them, the actions move below the statuses. */
const MIN_STATUS_WIDTH = 120;
const MIN_INDENTED_WINDOW_WIDTH = 360;

type MedicationSummaryRowProps = {
  summary: MedicationSummary;
  today: CalendarDate;
  /** The rows of a section form one card, so its ends are rounded. */
  isFirst: boolean;
  isLast: boolean;
  onOpen: (medicationId: string) => void;
};

function MedicationSummaryRowView({
  summary,
  today,
  isFirst,
  isLast,
  onOpen,
}: MedicationSummaryRowProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasAvatar = !useIsLargeText();
  const indent = hasAvatar ? AVATAR_COLUMN_WIDTH : 0;
  const isIndented = hasAvatar && width >= MIN_INDENTED_WINDOW_WIDTH;
  const { medication, attentionReasons } = summary;
  const { title, headline, lines, badges, sentence } = describeRow(summary, today);
  const isShort = attentionReasons.includes('reorder') || attentionReasons.includes('unsupplied');

  return (
    <View
      testID="medication-row"
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      {!isFirst && <Divider />}
      <PressableScale
        aria-label={sentence}
        onPress={() => onOpen(medication.id)}
        style={styles.summary}
      >
        {hasAvatar && <MedicationAvatar medication={medication} size={AVATAR_SIZE} />}
        <View style={styles.growing}>
          <View style={styles.titleLine}>
            <WholeWordText
              variant="subheading"
              maxWidth={width - 2 * (spacing.md + spacing.lg) - indent}
              style={styles.growing}
            >
              {title}
            </WholeWordText>
            <View style={[styles.headline, { columnGap: spacing.xs * fontScale }]}>
              {headline.qualifier ? (
                <AppText variant="caption" color="textSecondary">
                  {headline.qualifier}
                </AppText>
              ) : null}
              <AppText variant="rowFigure" color={isShort ? 'danger' : 'text'}>
                {headline.figure}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {headline.caption}
              </AppText>
            </View>
          </View>
          {lines.map(line => (
            <AppText key={line} variant="secondary" color="textSecondary">
              {line}
            </AppText>
          ))}
        </View>
      </PressableScale>
      <View style={[styles.footer, isIndented && styles.indentedFooter]}>
        <View
          style={[
            styles.statuses,
            isIndented && styles.indentedStatuses,
            { minWidth: MIN_STATUS_WIDTH * Math.min(fontScale, 2) },
          ]}
        >
          {badges.map(badge => (
            <StatusLine key={badge.label} {...badge} />
          ))}
        </View>
        <MedicationRowActions summary={summary} today={today} />
      </View>
    </View>
  );
}

/** A summary keeps its identity until its own records change, so an edit renders one row. */
export const MedicationSummaryRow = memo(MedicationSummaryRowView);

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
    backgroundColor: colors.surface,
  },
  firstRow: { paddingTop: 2, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: {
    paddingBottom: spacing.sm,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  summary: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.sm },
  growing: { flex: 1 },
  statuses: { flex: 1, paddingVertical: 2 },
  titleLine: {
    marginTop: -3,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    maxWidth: '100%',
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  indentedFooter: { paddingLeft: AVATAR_COLUMN_WIDTH },
  // A status's icon sits in the avatar's column, so its text aligns with the lines above.
  indentedStatuses: { marginLeft: -STATUS_ICON_COLUMN_WIDTH },
}));
