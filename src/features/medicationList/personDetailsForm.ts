import { z } from 'zod';

import { addMonths, type CalendarDate } from '../../domain/calendar/calendarDate';
import { parseCalendarDate } from '../../domain/calendar/parseCalendarDate';
import { MAX_NOTE_LENGTH, MAX_PHONE_LENGTH } from '../../domain/limits';
import type { Profile } from '../../domain/profiles/profile';
import { formatDateInput } from '../../shared/format/formatDate';
import { allowBlank, createPastDateInput, createTextInput } from '../../shared/forms/inputSchemas';
import { i18n } from '../../shared/i18n/i18n';
import { pharmacyFormSchema } from '../pharmacyRun/pharmacyFormSchema';

const t = i18n.getFixedT(null, 'medicationList', 'details');

const MONTHS_PER_CENTURY = 1200;

/** A contact's number is only printed, so it may hold an extension or a second number. */
const phoneInput = createTextInput(MAX_PHONE_LENGTH).refine(
  text => text === '' || /\d/.test(text.normalize('NFKC')),
  t('phoneInvalid'),
);

const contactsInput = z
  .array(
    z
      .object({ name: createTextInput(), role: createTextInput(), phone: phoneInput })
      .refine(({ name, role, phone }) => name !== '' || (role === '' && phone === ''), {
        path: ['name'],
        message: t('nameRequired'),
      }),
  )
  .transform(contacts => contacts.filter(contact => contact.name !== ''));

/** `parseCalendarDate` reads "3/5/44" as 2044, and a birth date is never in the future. */
function resolveCentury(text: string, today: CalendarDate): string {
  const date = parseCalendarDate(text);
  return date && date > today && !/\d{4}/.test(text)
    ? formatDateInput(addMonths(date, -MONTHS_PER_CENTURY))
    : text;
}

export function createPersonDetailsSchema(today: CalendarDate) {
  return z.object({
    fullName: createTextInput(),
    birthDate: z
      .string()
      .overwrite(text => resolveCentury(text, today))
      .pipe(allowBlank(createPastDateInput(today))),
    // Allergies that are pasted one to a line must not run together.
    allergies: z
      .string()
      .overwrite(text => text.trim().replace(/[,;]? *[\r\n]\s*/g, ', '))
      .pipe(createTextInput(MAX_NOTE_LENGTH)),
    contacts: contactsInput,
    prescribers: contactsInput,
    pharmacyName: createTextInput(),
    pharmacyPhone: pharmacyFormSchema.shape.pharmacyPhone,
  });
}

export type PersonDetailsValues = z.input<ReturnType<typeof createPersonDetailsSchema>>;

export function getPersonDetailsValues(profile: Profile): PersonDetailsValues {
  const { fullName, allergies, contacts, prescribers, pharmacyName, pharmacyPhone } = profile;
  const birthDate = formatDateInput(profile.birthDate);
  return { fullName, birthDate, allergies, contacts, prescribers, pharmacyName, pharmacyPhone };
}
