import { z } from 'zod';

import type { PeopleQuestions, PersonAnswer } from '../../domain/household/peopleQuestions';
import { PRIMARY_PROFILE_ID, type Profile } from '../../domain/profiles/profile';
import type { JoinAnswers } from '../../domain/sync/planJoin';
import { createTextInput } from '../../shared/forms/inputSchemas';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'transfer', 'people');

const fieldsSchema = z.object({
  people: z.array(
    z.object({
      incomingId: z.string(),
      /** A number is an index into the candidates. */
      choice: z.union([z.number(), z.enum(['new', 'omitted'])]).nullable(),
      name: createTextInput(),
    }),
  ),
  ownName: createTextInput(),
});

export type PeopleFormValues = z.input<typeof fieldsSchema>;
export type PeopleFormMode = 'restore' | 'join';

export function isDefaultName({ name }: Profile): boolean {
  return name === i18n.t('primaryProfileName');
}

/** No choice is preselected, because a wrong one mixes two people's medications. */
export function getInitialPeopleValues({ people }: PeopleQuestions): PeopleFormValues {
  return {
    people: people.map(({ profile }) => ({
      incomingId: profile.id,
      choice: null,
      name: isDefaultName(profile) ? '' : profile.name,
    })),
    ownName: '',
  };
}

/** On the other devices, the default name would read as their own user. */
export function isOwnNameRequired(
  { candidates }: PeopleQuestions,
  mode: PeopleFormMode,
  people: PeopleFormValues['people'],
): boolean {
  const ownIndex = candidates.findIndex(
    profile => profile.id === PRIMARY_PROFILE_ID && isDefaultName(profile),
  );
  return (
    mode === 'join' &&
    ownIndex >= 0 &&
    people.every(({ choice }) => choice !== null && choice !== ownIndex)
  );
}

export function createPeopleFormSchema(questions: PeopleQuestions, mode: PeopleFormMode) {
  const { candidates, localProfiles } = questions;
  return fieldsSchema.transform(({ people, ownName }, context): JoinAnswers => {
    const addIssue = (message: string, ...path: (string | number)[]) =>
      context.addIssue({ code: 'custom', message, path });
    const usedNames = localProfiles.map(({ name }) => name.toLowerCase());
    function claimName(name: string, ...path: (string | number)[]): string {
      if (name === '' || usedNames.includes(name.toLowerCase())) {
        addIssue(
          i18n.t(name ? 'form.nameDuplicate' : 'form.nameRequired', { ns: 'profiles' }),
          ...path,
        );
      }
      usedNames.push(name.toLowerCase());
      return name;
    }

    const answers = people.map(({ incomingId, choice, name }, index): PersonAnswer => {
      const candidate = typeof choice === 'number' && candidates[choice];
      if (choice === null) {
        addIssue(t('choiceRequired'), 'people', index, 'choice');
      } else if (candidate && people.findIndex(other => other.choice === choice) < index) {
        addIssue(t('choiceDuplicate'), 'people', index, 'choice');
      }
      if (choice === 'new') {
        return { incomingId, kind: 'new', name: claimName(name, 'people', index, 'name') };
      }
      return candidate
        ? { incomingId, kind: 'existing', localId: candidate.id }
        : { incomingId, kind: 'omitted' };
    });
    return {
      people: answers,
      ownName: isOwnNameRequired(questions, mode, people)
        ? claimName(ownName, 'ownName')
        : undefined,
    };
  });
}
