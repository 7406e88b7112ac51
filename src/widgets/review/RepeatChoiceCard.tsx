import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MatchNotice } from './MatchNotice';
import { pickChangedFields } from '../../domain/collections';
import type { RepeatCandidate } from '../../domain/medications/findRepeatTarget';
import { isActiveMedication, type Medication } from '../../domain/medications/medication';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import type { ReviewContext } from '../../features/review/reviewSchema';
import { createReviewValues, type ReviewValues } from '../../features/review/reviewValues';
import type { RepeatChoice } from '../../features/review/useRepeatTarget';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { joinDetails } from '../../shared/format/formatText';
import { spacing } from '../../shared/theme/scales';
import { Card } from '../../shared/ui/Card';
import { MedicationHeading } from '../../shared/ui/MedicationHeading';
import { OptionRow } from '../../shared/ui/OptionRow';
import { RowGroup } from '../../shared/ui/RowGroup';

type RepeatChoiceCardProps = {
  candidate: RepeatCandidate;
  target: RepeatChoice;
  context: ReviewContext;
};

function getUpdateDetailKey(medication: Medication, { dose, count }: Partial<ReviewValues>) {
  if (!isActiveMedication(medication)) {
    return 'restores';
  }
  if (dose) {
    return count ? 'changesBoth' : 'changesDose';
  }
  return count ? 'changesStock' : 'keepsBoth';
}

export function RepeatChoiceCard({
  candidate,
  target: { decision, chooseDecision, profileId },
  context,
}: RepeatChoiceCardProps) {
  const { t } = useTranslation('review', { keyPrefix: 'target' });
  const { medication } = candidate.summary;
  const ownerLabel = useOwnerLabel(medication.profileId);
  const newOwnerLabel = useOwnerLabel(profileId);
  const { control } = useReviewFormContext();
  const [dose, count] = useWatch({ control, name: ['dose', 'count'] });
  const edits = context.summary
    ? pickChangedFields({ dose, count }, createReviewValues(context))
    : {};

  return (
    <Card style={styles.card}>
      <MedicationHeading
        medication={medication}
        subtitle={joinDetails(ownerLabel ?? t('alreadySaved'), medication.prescriber)}
      />
      <MatchNotice candidate={candidate} />
      <RowGroup isPlain>
        <OptionRow
          role="radio"
          title={t('update')}
          subtitle={t(`updateDetails.${getUpdateDetailKey(medication, edits)}`)}
          isSelected={decision === 'update'}
          onPress={() => chooseDecision('update')}
        />
        <OptionRow
          role="radio"
          title={t('create')}
          subtitle={profileId === medication.profileId ? undefined : newOwnerLabel}
          isSelected={decision === 'create'}
          onPress={() => chooseDecision('create')}
        />
      </RowGroup>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingBottom: spacing.xs } });
