import { View } from 'react-native';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { isAsNeeded } from '../../domain/schedules/regimen';
import { formatCurrentDoses, formatNextDose } from '../../shared/format/formatDoses';
import { joinDetails } from '../../shared/format/formatText';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { AppText } from '../../shared/ui/AppText';
import { ForecastLine } from '../medication/ForecastLine';

type DosePreviewProps = { summary: MedicationSummary; today: CalendarDate };

/** Reads a typed dose back above its forecast. Large text leaves room only for the forecast. */
export function DosePreview({ summary, today }: DosePreviewProps) {
  const { medication, regimen, timeline, missedDose } = summary;
  const isLargeText = useIsLargeText();
  return (
    <View>
      {!isLargeText && !isAsNeeded(regimen) && (
        <AppText variant="secondary" color="textSecondary" align="center" numberOfLines={2}>
          {joinDetails(
            formatCurrentDoses(regimen, medication.unit, today),
            !missedDose && formatNextDose(timeline, today),
          )}
        </AppText>
      )}
      <ForecastLine summary={summary} today={today} dateKind="reorder" />
    </View>
  );
}
