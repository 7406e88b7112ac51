import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PauseReviewAnswer } from '../../domain/schedules/pause';
import { useAction } from '../../features/actions/useAction';
import { selectMedicationList } from '../../features/medicationList/selectMedicationList';
import { selectPauseReviewAnswers } from '../../features/pauses/pauseSelectors';
import { completePauseReview, savePauseReviewAnswers } from '../../features/pauses/pauseThunks';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { DiscardEditsGuard } from '../../shared/forms/DiscardEditsGuard';
import { useCloseOnSave } from '../../shared/forms/useCloseOnSave';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Screen } from '../../shared/ui/Screen';
import { useAppSelector } from '../../store/hooks';
import { PauseReviewCard } from '../../widgets/pauses/PauseReviewCard';

export function PauseReviewScreen({ route }: StackScreenProps<'PauseReview'>) {
  const { profileId } = route.params;
  const { t } = useTranslation(['medicationList', 'common']);
  const navigation = useNavigation();
  const { productGroups, today } = useAppSelector(state => selectMedicationList(state, profileId));
  const { runUndoableAction, isPending } = useAction();
  const { runAction } = useAction();
  const savedAnswers = useAppSelector(state => selectPauseReviewAnswers(state, profileId));
  const [answers, setAnswers] = useState(savedAnswers);
  const summaries = productGroups.flat();
  const answeredIds = summaries.map(({ medication }) => medication.id).filter(id => answers[id]);
  const stoppedIds = answeredIds.filter(id => answers[id] === 'stopped');
  const hasUnsavedStop = stoppedIds.some(id => savedAnswers[id] !== 'stopped');
  const { isSaved, closeAsSaved } = useCloseOnSave();

  function saveAnswer(medicationId: string, answer: PauseReviewAnswer) {
    const nextAnswers = { ...answers, [medicationId]: answer };
    setAnswers(nextAnswers);
    runAction(savePauseReviewAnswers(profileId, nextAnswers));
  }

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
          answer={answers[summary.medication.id]}
          onAnswer={answer => saveAnswer(summary.medication.id, answer)}
        />
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('pauseReview.add')}
        onPress={() => navigation.navigate('Add')}
      />
      <DiscardEditsGuard hasUnsavedEdits={hasUnsavedStop && !isSaved} />
    </Screen>
  );
}
