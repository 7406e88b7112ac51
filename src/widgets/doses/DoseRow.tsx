import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NON_DAILY_SPACING_DAYS } from '../../domain/schedules/recurrence';
import {
  formatCurrentDoses,
  formatNextDose,
  listCourseLines,
} from '../../shared/format/formatDoses';
import { formatQuantity } from '../../shared/format/formatQuantity';
import { ListRow } from '../../shared/ui/ListRow';
import type { SegmentProps } from '../medicationDetail/SegmentProps';

/** The current dose and what is to come. Tapping opens the Dose screen. */
export function DoseRow({ summary, today, isEditable }: SegmentProps) {
  const { t } = useTranslation('doses');
  const navigation = useNavigation();
  const { regimen, timeline, missedDose } = summary;
  const { id: medicationId, unit } = summary.medication;
  const lines = [
    !missedDose && formatNextDose(timeline, today, NON_DAILY_SPACING_DAYS),
    ...listCourseLines(regimen, unit, today),
    regimen.primingAmount > 0 &&
      t('phrase.priming', { quantity: formatQuantity(regimen.primingAmount, unit) }),
  ];

  return (
    <ListRow
      label={t('form.title')}
      title={formatCurrentDoses(regimen, unit, today)}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={isEditable ? () => navigation.navigate('Dose', { medicationId }) : undefined}
    />
  );
}
