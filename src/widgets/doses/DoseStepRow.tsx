import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';

import type { AppliedStep } from '../../domain/schedules/listAppliedSteps';
import type { Schedule } from '../../domain/schedules/schedule';
import { isScheduleRemovable } from '../../domain/schedules/scheduleChanges';
import { formatDate } from '../../shared/format/formatDate';
import { formatCurrentDoses, formatDoses } from '../../shared/format/formatDoses';
import { joinDetails } from '../../shared/format/formatText';
import { ListRow } from '../../shared/ui/ListRow';
import type { SegmentProps } from '../medicationDetail/SegmentProps';

type DoseStepRowProps = SegmentProps & { step: AppliedStep };

function getTitleKey({ schedule, startDate }: AppliedStep, schedules: readonly Schedule[]) {
  if (startDate !== schedule.startDate) {
    return 'laterStep';
  }
  return isScheduleRemovable(schedules, schedule) ? 'change' : 'first';
}

/** A dose in History. Tapping corrects the schedule that it belongs to. */
export function DoseStepRow({ summary, step, today, isEditable }: DoseStepRowProps) {
  const { t } = useTranslation('doses', { keyPrefix: 'history' });
  const navigation = useNavigation();
  const { schedule, startDate, doses } = step;
  const { id: scheduleId, medicationId } = schedule;
  const { unit } = summary.medication;
  const titleKey = getTitleKey(step, summary.records.schedules);

  return (
    <ListRow
      icon={CalendarCheck}
      tone="neutral"
      title={t(titleKey)}
      subtitle={joinDetails(
        formatDate(startDate, today),
        titleKey === 'laterStep'
          ? formatDoses(doses, unit)
          : formatCurrentDoses(schedule, unit, today),
      )}
      onPress={
        isEditable ? () => navigation.navigate('Dose', { medicationId, scheduleId }) : undefined
      }
    />
  );
}
