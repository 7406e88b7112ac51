import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { PAUSE_REVIEW_ANSWERS, type PauseReviewAnswer } from '../../domain/schedules/pause';
import { describeMedication } from '../../features/documents/describeMedication';
import { listDoseLines } from '../../features/documents/listDoseLines';
import { formatMedicationName } from '../../shared/format/formatText';
import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { Chip } from '../../shared/ui/Chip';
import { Columns } from '../../shared/ui/Columns';
import { MedicationHeading } from '../../shared/ui/MedicationHeading';
import { WrapRow } from '../../shared/ui/WrapRow';

type PauseReviewCardProps = {
  summary: MedicationSummary;
  today: CalendarDate;
  answer: PauseReviewAnswer | undefined;
  onAnswer: (answer: PauseReviewAnswer) => void;
};

export function PauseReviewCard({ summary, today, answer, onAnswer }: PauseReviewCardProps) {
  const { t } = useTranslation('medicationList', { keyPrefix: 'pauseReview' });
  const navigation = useNavigation();
  const { medication } = summary;
  const medicationId = medication.id;
  const name = formatMedicationName(medication);
  // A hospital's list names the ingredient, and the saved name may be a brand.
  const { title } = describeMedication(medication);
  const lines = [...(title === name ? [] : [title]), ...listDoseLines(summary, today)];
  const editDose = () => navigation.navigate('Dose', { medicationId });

  function selectAnswer(value: PauseReviewAnswer) {
    onAnswer(value);
    if (value === 'changed') {
      editDose();
    }
  }

  return (
    <Card style={styles.card}>
      <MedicationHeading medication={medication} subtitle={lines.join('\n')} />
      <WrapRow role="radiogroup" aria-label={name}>
        {PAUSE_REVIEW_ANSWERS.map(value => (
          <Chip
            key={value}
            role="radio"
            isStretched
            label={t(`answers.${value}`)}
            accessibleName={t('answerName', { answer: t(`answers.${value}`), name })}
            isSelected={value === answer}
            onPress={() => selectAnswer(value)}
          />
        ))}
      </WrapRow>
      {answer === 'changed' && (
        <Columns>
          <Button isSmall variant="secondary" label={t('changeDose')} onPress={editDose} />
          <Button
            isSmall
            variant="secondary"
            label={t('changeStrength')}
            onPress={() => navigation.navigate('Review', { mode: 'edit', medicationId })}
          />
        </Columns>
      )}
      {answer === 'stopped' && (
        <AppText variant="secondary" color="textSecondary">
          {t('stoppedHint')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md, padding: spacing.lg } });
