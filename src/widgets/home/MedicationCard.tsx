import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SupplyBar } from './SupplyBar';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { findAsNeededAmount } from '../../domain/schedules/regimen';
import { formatCurrentDoses, formatNextDose } from '../../shared/format/formatDoses';
import { formatMedicationName, joinDetails } from '../../shared/format/formatText';
import { spacing } from '../../shared/theme/scales';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { MedicationAvatar } from '../../shared/ui/MedicationAvatar';
import { PressableScale } from '../../shared/ui/PressableScale';
import { StatRow } from '../../shared/ui/StatRow';
import { BadgeList } from '../medication/BadgeList';
import {
  formatBoxSplit,
  formatHeadline,
  formatUseBy,
  getHeadline,
  listDateStats,
  listScriptStats,
} from '../medication/describeForecast';
import { listBadges } from '../medication/listBadges';
import { ShortageActions } from '../stock/ShortageActions';
import { UsedOneButton } from '../stock/UsedOneButton';

type MedicationCardProps = {
  summary: MedicationSummary;
  today: CalendarDate;
  onOpen: (medicationId: string) => void;
};

function MedicationCardView({ summary, today, onOpen }: MedicationCardProps) {
  const isLargeText = useIsLargeText();
  const { medication, forecast } = summary;
  const doses = joinDetails(
    formatCurrentDoses(summary.regimen, medication.unit, today),
    !summary.missedDose && formatNextDose(summary.timeline, today),
  );
  const headline = getHeadline(summary);
  const stats = [...listDateStats(summary, today), ...listScriptStats(summary, today)];
  const badges = listBadges(summary, today);
  const stockDetails = joinDetails(formatUseBy(summary, today), formatBoxSplit(summary));
  const tone = summary.attentionReasons.includes('reorder') ? 'danger' : 'accent';

  const sentence = [
    formatMedicationName(medication),
    formatHeadline(headline),
    ...badges.map(badge => badge.label),
    ...stats.map(stat => `${stat.label} ${stat.value}`),
    doses,
    stockDetails,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card style={styles.card}>
      <PressableScale
        aria-label={sentence}
        onPress={() => onOpen(medication.id)}
        style={styles.content}
      >
        <View style={isLargeText ? styles.stack : styles.row}>
          <View style={[styles.row, !isLargeText && styles.growing]}>
            {!isLargeText && <MedicationAvatar medication={medication} />}
            <View style={styles.growing}>
              <AppText variant="subheading">{medication.name}</AppText>
              <AppText variant="secondary" color="textSecondary">
                {joinDetails(medication.strength, doses)}
              </AppText>
            </View>
          </View>
          <View style={isLargeText ? styles.baselineRow : styles.headline}>
            <View style={styles.baselineRow}>
              {headline.qualifier ? (
                <AppText variant="caption" color="textSecondary">
                  {headline.qualifier}
                </AppText>
              ) : null}
              <AppText variant="figure" color={tone}>
                {headline.figure}
              </AppText>
            </View>
            <AppText variant="caption" color="textSecondary">
              {headline.caption}
            </AppText>
          </View>
        </View>
        {forecast.kind === 'runsOut' && (
          <SupplyBar daysLeft={forecast.daysLeft} leadDays={summary.leadDays} tone={tone} />
        )}
        {/* TalkBack would stop on each stat again after the sentence. */}
        <View aria-hidden>
          <StatRow stats={stats} />
        </View>
        {stockDetails ? (
          <AppText variant="caption" color="textSecondary">
            {stockDetails}
          </AppText>
        ) : null}
        <BadgeList badges={badges} />
      </PressableScale>
      <ShortageActions summary={summary} style={styles.quickAction} />
      {findAsNeededAmount(summary.regimen) !== null && summary.totalQuantity > 0 && (
        <View style={styles.quickAction}>
          <UsedOneButton summary={summary} />
        </View>
      )}
    </Card>
  );
}

/** A summary keeps its identity until its own records change, so an edit renders one card. */
export const MedicationCard = memo(MedicationCardView);

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  content: { gap: spacing.md, padding: spacing.lg },
  quickAction: { padding: spacing.lg, paddingTop: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { gap: spacing.sm },
  growing: { flex: 1 },
  headline: { alignItems: 'flex-end' },
  baselineRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: spacing.xs },
});
