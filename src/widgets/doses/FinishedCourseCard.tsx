import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { Medication } from '../../domain/medications/medication';
import { useAction } from '../../features/actions/useAction';
import { archiveMedication } from '../../features/medications/medicationThunks';
import { formatDate } from '../../shared/format/formatDate';
import { spacing } from '../../shared/theme/scales';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';

type FinishedCourseCardProps = {
  medication: Medication;
  finishedDate: CalendarDate;
  today: CalendarDate;
};

export function FinishedCourseCard({ medication, finishedDate, today }: FinishedCourseCardProps) {
  const { t } = useTranslation(['doses', 'medicationDetail']);
  const navigation = useNavigation();
  const { runUndoableAction } = useAction();
  const { id: medicationId, name } = medication;

  function archiveCourse() {
    runUndoableAction(
      archiveMedication(medicationId),
      t('medicationDetail:actions.archived', { name }),
      navigation.goBack,
    );
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon={CircleCheck}
        tone="success"
        title={t('finishedCourse.title', { date: formatDate(finishedDate, today) })}
        subtitle={t('finishedCourse.message')}
      />
      <Button
        isSmall
        variant="secondary"
        icon={Archive}
        label={t('finishedCourse.archive')}
        onPress={archiveCourse}
      />
      <Button
        isSmall
        variant="secondary"
        icon={RotateCcw}
        label={t('finishedCourse.restart')}
        onPress={() => navigation.navigate('Dose', { medicationId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingTop: spacing.xs } });
