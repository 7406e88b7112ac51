import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  createPeopleFormSchema,
  getInitialPeopleValues,
  isOwnNameRequired,
  type PeopleFormMode,
} from './createPeopleFormSchema';
import type { PeopleQuestions } from '../../domain/household/peopleQuestions';
import { MAX_PROFILES } from '../../domain/limits';
import type { JoinAnswers } from '../../domain/sync/planJoin';

/** The form in which the user identifies the people of a backup or of the devices that they join. */
export function usePeopleForm(
  questions: PeopleQuestions,
  mode: PeopleFormMode,
  onSubmit: (answers: JoinAnswers) => void,
) {
  const { t } = useTranslation('transfer', { keyPrefix: 'people' });
  const { control, formState, handleSubmit, watch } = useForm({
    resolver: zodResolver(createPeopleFormSchema(questions, mode)),
    defaultValues: getInitialPeopleValues(questions),
  });
  const people = watch('people');
  const newCount = people.filter(({ choice }) => choice === 'new').length;
  const profileCount = questions.localProfiles.length + newCount;
  const isOverLimit = newCount > 0 && profileCount > MAX_PROFILES;
  // A choice takes no focus, so its own error can be off screen.
  const hasChoiceError =
    people.length > 1 && people.some((_person, index) => formState.errors.people?.[index]?.choice);

  return {
    questions,
    mode,
    control,
    hasNewPerson: newCount > 0,
    isOwnNameRequired: isOwnNameRequired(questions, mode, people),
    errorMessage: isOverLimit
      ? t(`${mode}Limit`, { profileCount, maxProfiles: MAX_PROFILES })
      : hasChoiceError && t('incomplete'),
    submitAnswers: handleSubmit(answers => {
      if (!isOverLimit) {
        onSubmit(answers);
      }
    }),
  };
}

export type PeopleForm = ReturnType<typeof usePeopleForm>;
