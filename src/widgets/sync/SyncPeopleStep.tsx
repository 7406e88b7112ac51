import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PeopleQuestions } from '../../domain/household/peopleQuestions';
import type { JoinAnswers } from '../../domain/sync/planJoin';
import { usePeopleForm } from '../../features/restore/usePeopleForm';
import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Screen } from '../../shared/ui/Screen';
import { PeopleFields } from '../restore/PeopleFields';

type SyncPeopleStepProps = {
  questions: PeopleQuestions;
  isPending: boolean;
  onSubmit: (answers: JoinAnswers) => void;
  onBack: () => void;
};

export function SyncPeopleStep({ questions, isPending, onSubmit, onBack }: SyncPeopleStepProps) {
  const { t } = useTranslation(['transfer', 'sync']);
  const form = usePeopleForm(questions, 'join', onSubmit);
  return (
    <Screen title={t('join.title')} onBack={onBack}>
      <AppText color="textSecondary" style={styles.intro}>
        {t('join.intro')}
      </AppText>
      <PeopleFields form={form} />
      <Banner tone="accent" message={t('join.note')} />
      {form.errorMessage ? <Banner tone="danger" message={form.errorMessage} /> : null}
      <Button
        label={t('sync:join.submit')}
        isLoading={isPending}
        style={styles.button}
        onPress={form.submitAnswers}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: spacing.sm },
  // The button is not pinned, so that the user passes every question and the note to reach it.
  button: { marginTop: 'auto' },
});
