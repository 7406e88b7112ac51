import {
  createPersonDetailsSchema,
  getPersonDetailsValues,
  type PersonDetailsValues,
} from './personDetailsForm';
import { TODAY } from '../../../test/dates';
import { createProfile } from '../../../test/factories';
import { EMPTY_PERSON_DETAILS } from '../../domain/profiles/profile';

function parseValues(values: Partial<PersonDetailsValues>) {
  return createPersonDetailsSchema(TODAY).safeParse({
    ...getPersonDetailsValues(createProfile()),
    ...values,
  });
}

describe('createPersonDetailsSchema', () => {
  it('accepts an empty form', () => {
    expect(parseValues({}).data).toEqual(EMPTY_PERSON_DETAILS);
  });

  it.each([
    ['3/5/44', '1944-05-03'],
    ['3 May 1944', '1944-05-03'],
    ['3.5.19', '2019-05-03'],
  ])('reads birth date %s as %s', (birthDate, expected) => {
    expect(parseValues({ birthDate }).data?.birthDate).toBe(expected);
  });

  it('rejects a four-digit birth year in the future', () => {
    expect(parseValues({ birthDate: '3/5/2044' }).success).toBe(false);
  });

  it('separates allergies that are on their own lines', () => {
    expect(parseValues({ allergies: 'penicillin,\r\nlatex\n\ncodeine\n' }).data?.allergies).toBe(
      'penicillin, latex, codeine',
    );
  });

  it('drops a blank contact', () => {
    expect(parseValues({ contacts: [{ name: ' ', role: '', phone: '' }] }).data?.contacts).toEqual(
      [],
    );
  });

  it('requires the name of a contact that has a phone number', () => {
    const { error } = parseValues({ contacts: [{ name: '', role: '', phone: '0491 570 156' }] });

    expect(error?.issues[0]?.path).toEqual(['contacts', 0, 'name']);
  });
});
