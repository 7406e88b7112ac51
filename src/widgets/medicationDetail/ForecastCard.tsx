import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SegmentProps } from './SegmentProps';
import { StockChart } from './StockChart';
import { addDays, type CalendarDate, countDaysBetween } from '../../domain/calendar/calendarDate';
import type { Forecast } from '../../domain/forecast/forecastMedication';
import { formatDate } from '../../shared/format/formatDate';
import { explainShortage } from '../../shared/format/formatShortage';
import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { StatRow } from '../../shared/ui/StatRow';
import { WrapRow } from '../../shared/ui/WrapRow';
import { BadgeList } from '../medication/BadgeList';
import { getHeadline, listChartStats } from '../medication/describeForecast';
import { listBadges } from '../medication/listBadges';
import { ShortageActions } from '../stock/ShortageActions';
import { UsedOneButton } from '../stock/UsedOneButton';

function countChartDays(forecast: Forecast, today: CalendarDate): number {
  if (forecast.kind === 'runsOut') {
    return forecast.daysLeft;
  }
  return forecast.kind === 'coversCourse' ? countDaysBetween(today, forecast.endDate) + 1 : 0;
}

export function ForecastCard({ summary, today, isEditable }: SegmentProps) {
  const { t } = useTranslation('medicationDetail', { keyPrefix: 'forecast' });
  const { forecast, totalQuantity } = summary;
  const { qualifier, figure, caption } = getHeadline(summary);
  const dayCount = countChartDays(forecast, today);
  const stats = listChartStats(summary, today);
  const explanation = explainShortage(summary, today);

  return (
    <Card style={styles.card}>
      <WrapRow style={styles.header}>
        <WrapRow accessible style={styles.headline}>
          {qualifier ? <AppText color="textSecondary">{qualifier}</AppText> : null}
          <AppText
            variant="figureLarge"
            color={summary.attentionReasons.includes('reorder') ? 'danger' : 'text'}
          >
            {figure}
          </AppText>
          <AppText color="textSecondary">{caption}</AppText>
        </WrapRow>
        <BadgeList badges={listBadges(summary, today)} />
      </WrapRow>
      {dayCount > 0 && totalQuantity > 0 && (
        <StockChart
          result={summary}
          dayCount={dayCount}
          label={t('chartLabel', { date: formatDate(addDays(today, dayCount), today) })}
        />
      )}
      {stats.length > 0 && <StatRow stats={stats} />}
      {explanation ? (
        <AppText variant="secondary" color="textSecondary">
          {explanation}
        </AppText>
      ) : null}
      <ShortageActions summary={summary} />
      {isEditable && totalQuantity > 0 && <UsedOneButton summary={summary} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { justifyContent: 'space-between' },
  headline: { alignItems: 'baseline', rowGap: 0 },
});
