import { toCalendarDate } from '../../src/domain/calendar/calendarDate';
import type { PersonDetails } from '../../src/domain/profiles/profile';

/** The phone numbers are among those that the ACMA reserves for fiction. */
export const SAMPLE_PERSON_DETAILS: PersonDetails = {
  fullName: 'Margaret Citizen',
  birthDate: toCalendarDate('1944-05-03'),
  allergies: 'penicillin (rash)',
  contacts: [{ name: 'Anna Citizen', role: 'Daughter', phone: '0491 570 156' }],
  prescribers: [{ name: 'Dr Example', role: 'GP', phone: '02 5550 1234' }],
  pharmacyName: 'Example Pharmacy',
  pharmacyPhone: '02 5550 4321',
};
