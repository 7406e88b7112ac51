import {
  createPeopleFormSchema,
  getInitialPeopleValues,
  type PeopleFormMode,
  type PeopleFormValues,
} from './createPeopleFormSchema';
import { getRestoreQuestions } from './restoreThunks';
import { VERSION_1_BACKUP } from '../../../test/backups';
import { createMumDevice } from '../../../test/households';
import { parseBackup } from '../../domain/backup/parseBackup';
import type { PeopleQuestions } from '../../domain/household/peopleQuestions';

let questions: PeopleQuestions;

beforeAll(async () => {
  const device = await createMumDevice();
  questions = device.dispatch(getRestoreQuestions(parseBackup(VERSION_1_BACKUP)))!;
});

type PersonFields = Partial<PeopleFormValues['people'][number]>;

function listInvalidPaths(mode: PeopleFormMode, ...fields: PersonFields[]): string[] {
  const values = getInitialPeopleValues(questions);
  const people = values.people.map((person, index) => ({ ...person, ...fields[index] }));
  const { error } = createPeopleFormSchema(questions, mode).safeParse({ ...values, people });
  return error?.issues.map(issue => issue.path.join('.')) ?? [];
}

describe('createPeopleFormSchema', () => {
  it('accepts an existing person and a new one', () => {
    expect(listInvalidPaths('join', { choice: 0 }, { choice: 'new' })).toEqual([]);
  });

  it('requires a choice for each person', () => {
    expect(listInvalidPaths('restore')).toEqual(['people.0.choice', 'people.1.choice']);
  });

  it('rejects one candidate for two people', () => {
    expect(listInvalidPaths('restore', { choice: 0 }, { choice: 0 })).toEqual(['people.1.choice']);
  });

  it.each(['', ' me '])('rejects the name "%s" for a new person', name => {
    expect(listInvalidPaths('restore', { choice: 'new', name }, { choice: 'omitted' })).toEqual([
      'people.0.name',
    ]);
  });

  it('requires ownName when a profile with the default name joins as a new person', () => {
    expect(listInvalidPaths('join', { choice: 'new', name: 'Alex' }, { choice: 'new' })).toEqual([
      'ownName',
    ]);
  });
});
