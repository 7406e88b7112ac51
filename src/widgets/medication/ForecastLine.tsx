import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCourseSurplus } from './describeForecast';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { isApproximateForm } from '../../domain/medications/medication';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { formatDate } from '../../shared/format/formatDate';
import { formatShortage } from '../../shared/format/formatShortage';
import { joinDetails } from '../../shared/format/formatText';
import { AppText } from '../../shared/ui/AppText';

type ForecastLineProps = {
  summary: MedicationSummary;
  today: CalendarDate;
  dateKind: 'reorder' | 'runOut';
};

/** The live line above a form's Save button: "Lasts 18 days · reorder Thu 21 Jan". */
export function ForecastLine({ summary, today, dateKind }: ForecastLineProps) {
  const { t } = useTranslation('review', { keyPrefix: 'forecast' });
  const { medication, forecast } = summary;

  function formatForecastDate(runOutDate: CalendarDate, reorderDate: CalendarDate): string {
    if (dateKind === 'runOut' && runOutDate > today) {
      return t('runsOutOn', { date: formatDate(runOutDate, today) });
    }
    return reorderDate <= today
      ? t('reorderNow')
      : t('reorderOn', { date: formatDate(reorderDate, today) });
  }

  function formatForecast(): string {
    switch (forecast.kind) {
      case 'runsOut':
        return joinDetails(
          forecast.runOutDate < today
            ? formatShortage(summary, today)
            : t(isApproximateForm(medication.form) ? 'lastsAbout' : 'lasts', {
                count: forecast.daysLeft,
              }),
          formatForecastDate(forecast.runOutDate, forecast.reorderDate),
        );
      case 'coversCourse':
        return formatCourseSurplus(forecast.spareQuantity, medication.unit);
      default:
        return t(forecast.kind);
    }
  }

  return (
    <View aria-live="polite" collapsable={false}>
      <AppText variant="secondaryStrong" color="accent" align="center">
        {formatForecast()}
      </AppText>
    </View>
  );
}
