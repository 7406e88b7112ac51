import type { Household } from './household';
import type { HouseholdMatch } from './matchHouseholds';
import { MAX_PROFILES } from '../limits';
import type { Profile } from '../profiles/profile';
import { listOwnedRecords } from '../records/recordIndex';
import { RuleError } from '../RuleError';

export type UnknownPerson = { profile: Profile; medicationNames: string[] };

export type PeopleQuestions = {
  /** The incoming profiles that the user must identify. */
  people: UnknownPerson[];
  /** The local profiles that one of them can be. */
  candidates: Profile[];
  localProfiles: Profile[];
};

export type PersonAnswer = { incomingId: string } & (
  { kind: 'existing'; localId: string } | { kind: 'new'; name: string } | { kind: 'omitted' }
);

export function createPeopleQuestions(
  incoming: Household,
  local: Household,
  { pairs }: HouseholdMatch,
): PeopleQuestions {
  return {
    people: incoming.profiles
      .filter(({ id }) => pairs.every(pair => pair.incomingId !== id))
      .map(profile => ({
        profile,
        medicationNames: listOwnedRecords(incoming.index, 'medications', profile.id)
          .map(({ name }) => name)
          .sort(),
      })),
    candidates: local.profiles.filter(({ id }) => pairs.every(pair => pair.localId !== id)),
    localProfiles: local.profiles,
  };
}

/** A sync can add a question, or delete a candidate, while the user is answering. */
export function findAnswers(
  { people, candidates }: PeopleQuestions,
  answers: readonly PersonAnswer[],
): PersonAnswer[] | null {
  const validAnswers = people
    .flatMap(({ profile }) => answers.find(answer => answer.incomingId === profile.id) ?? [])
    .filter(
      answer => answer.kind !== 'existing' || candidates.some(({ id }) => id === answer.localId),
    );
  return validAnswers.length === people.length ? validAnswers : null;
}

/** Throws unless `answers` identify everyone in `questions` within the profile limit. */
export function resolveAnswers(questions: PeopleQuestions, answers: readonly PersonAnswer[]) {
  const validAnswers = findAnswers(questions, answers);
  if (!validAnswers) {
    throw new RuleError('recordMissing', 'answers must identify every person in questions');
  }
  const newPeople = validAnswers.filter(answer => answer.kind === 'new');
  const profileCount = questions.localProfiles.length + newPeople.length;
  if (newPeople.length > 0 && profileCount > MAX_PROFILES) {
    throw new RuleError(
      'profileLimit',
      `profileCount must be at most ${MAX_PROFILES}, received ${profileCount}`,
    );
  }
  return { newPeople, answeredPairs: validAnswers.filter(answer => answer.kind === 'existing') };
}
