import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { normalizeStrength } from '../../domain/medications/matchMedication';
import type { Medication } from '../../domain/medications/medication';
import type { RepeatTarget } from '../../features/review/useRepeatTarget';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { joinDetails } from '../../shared/format/formatText';
import { spacing } from '../../shared/theme/scales';
import { Banner } from '../../shared/ui/Banner';
import { Card } from '../../shared/ui/Card';
import { MedicationHeading } from '../../shared/ui/MedicationHeading';
import { OptionRow } from '../../shared/ui/OptionRow';
import { RowGroup } from '../../shared/ui/RowGroup';

type RepeatChoiceCardProps = { candidate: Medication; target: RepeatTarget };

export function RepeatChoiceCard({
  candidate,
  target: { decision, chooseDecision },
}: RepeatChoiceCardProps) {
  const { t } = useTranslation('review', { keyPrefix: 'target' });
  const strength = useWatch({ control: useReviewFormContext().control, name: 'strength' }).trim();
  const isOtherStrength =
    strength !== '' &&
    candidate.strength !== '' &&
    normalizeStrength(strength) !== normalizeStrength(candidate.strength);

  return (
    <Card style={styles.card}>
      <MedicationHeading
        medication={candidate}
        subtitle={joinDetails(t('alreadySaved'), candidate.prescriber)}
      />
      {isOtherStrength && (
        <Banner
          tone="warning"
          message={t('otherStrength', {
            scriptStrength: strength,
            cardStrength: candidate.strength,
          })}
        />
      )}
      <RowGroup isPlain>
        <OptionRow
          role="radio"
          title={t('update')}
          subtitle={t(candidate.archivedDate ? 'restoreDetail' : 'updateDetail')}
          isSelected={decision === 'update'}
          onPress={() => chooseDecision('update')}
        />
        <OptionRow
          role="radio"
          title={t('create')}
          isSelected={decision === 'create'}
          onPress={() => chooseDecision('create')}
        />
      </RowGroup>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingBottom: spacing.xs } });
