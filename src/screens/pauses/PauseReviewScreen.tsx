import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../features/actions/useAction';
import { selectMedicationList } from '../../features/medicationList/selectMedicationList';
import { completePauseReview } from '../../features/pauses/pauseThunks';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { DiscardEditsGuard } from '../../shared/forms/DiscardEditsGuard';
import { useCloseOnSave } from '../../shared/forms/useCloseOnSave';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Screen } from '../../shared/ui/Screen';
import { useAppSelector } from '../../store/hooks';
import { type PauseReviewAnswer, PauseReviewCard } from '../../widgets/pauses/PauseReviewCard';

export function PauseReviewScreen({ route }: StackScreenProps<'PauseReview'>) {
  const { profileId } = route.params;
  const { t } = useTranslation(['medicationList', 'common']);
  const navigation = useNavigation();
  const { productGroups, today } = useAppSelector(state => selectMedicationList(state, profileId));
  const { runUndoableAction, isPending } = useAction();
  const [answers, setAnswers] = useState(new Map<string, PauseReviewAnswer>());
  const summaries = productGroups.flat();
  const answeredIds = summaries
    .map(({ medication }) => medication.id)
    .filter(id => answers.has(id));
  const stoppedIds = answeredIds.filter(id => answers.get(id) === 'stopped');
  const { isSaved, closeAsSaved } = useCloseOnSave();

  function saveReview() {
    const message = t('pauseReview.saved', { count: stoppedIds.length });
    runUndoableAction(completePauseReview(profileId, stoppedIds), message, closeAsSaved);
  }

  const footer = (
    <>
      <AppText variant="secondaryStrong" color="textSecondary" align="center">
        {t('pauseReview.progress', { current: answeredIds.length, total: summaries.length })}
      </AppText>
      <Button label={t('common:actions.done')} isLoading={isPending} onPress={saveReview} />
    </>
  );

  return (
    <Screen title={t('pauseReview.title')} subtitle={useOwnerLabel(profileId)} footer={footer}>
      <Banner tone="accent" message={t('pauseReview.introduction')} />
      {summaries.map(summary => (
        <PauseReviewCard
          key={summary.medication.id}
          summary={summary}
          today={today}
          answer={answers.get(summary.medication.id)}
          onAnswer={answer =>
            setAnswers(current => new Map(current).set(summary.medication.id, answer))
          }
        />
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('pauseReview.add')}
        onPress={() => navigation.navigate('Add')}
      />
      <DiscardEditsGuard hasUnsavedEdits={stoppedIds.length > 0 && !isSaved} />
    </Screen>
  );
}
