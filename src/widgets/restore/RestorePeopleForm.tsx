import { useTranslation } from 'react-i18next';

import { PeopleFields } from './PeopleFields';
import type { PeopleQuestions, PersonAnswer } from '../../domain/household/peopleQuestions';
import { usePeopleForm } from '../../features/restore/usePeopleForm';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';

type RestorePeopleFormProps = {
  questions: PeopleQuestions;
  isPending: boolean;
  onSubmit: (answers: readonly PersonAnswer[]) => void;
};

export function RestorePeopleForm({ questions, isPending, onSubmit }: RestorePeopleFormProps) {
  const { t } = useTranslation(['transfer', 'backup']);
  const form = usePeopleForm(questions, 'restore', answers => onSubmit(answers.people));
  return (
    <>
      <Banner tone="accent" message={t('people.restoreIntro')} />
      <PeopleFields form={form} />
      {form.errorMessage ? <Banner tone="danger" message={form.errorMessage} /> : null}
      <Button
        label={t('backup:restore.confirm')}
        isLoading={isPending}
        onPress={form.submitAnswers}
      />
    </>
  );
}
