import { z } from 'zod';

import { calendarDateSchema } from '../calendar/calendarDate';
import { MAX_CONTACTS, MAX_NOTE_LENGTH, MAX_PHONE_LENGTH } from '../limits';
import {
  type Hue,
  hueSchema,
  idSchema,
  nameSchema,
  optionalNameSchema,
  timestampSchema,
} from '../records/fieldSchemas';

/** A constant, so that two fresh installs share one primary profile when they sync. */
export const PRIMARY_PROFILE_ID = 'primary';

/** As the user typed it. Empty when it is unknown. */
const phoneSchema = z.string().max(MAX_PHONE_LENGTH);

const contactSchema = z.object({
  name: nameSchema,
  /** A relationship or a specialty, such as "daughter" or "GP". */
  role: optionalNameSchema,
  phone: phoneSchema,
});

/** What the medication list prints about the person. Empty text means not recorded. */
const personDetailsSchema = z.object({
  fullName: optionalNameSchema,
  birthDate: calendarDateSchema.nullable(),
  allergies: z.string().max(MAX_NOTE_LENGTH),
  contacts: z.array(contactSchema).max(MAX_CONTACTS),
  prescribers: z.array(contactSchema).max(MAX_CONTACTS),
  pharmacyName: optionalNameSchema,
  pharmacyPhone: phoneSchema,
});

export const profileSchema = personDetailsSchema.extend({
  id: idSchema,
  /** The household's label for the person, such as "Mum". */
  name: nameSchema,
  hue: hueSchema,
  createdAt: timestampSchema,
});

export type Contact = z.infer<typeof contactSchema>;
export type PersonDetails = z.infer<typeof personDetailsSchema>;
export type Profile = z.infer<typeof profileSchema>;

export const EMPTY_PERSON_DETAILS: PersonDetails = {
  fullName: '',
  birthDate: null,
  allergies: '',
  contacts: [],
  prescribers: [],
  pharmacyName: '',
  pharmacyPhone: '',
};

/** One for each profile, far apart on the colour wheel. */
const DISTINCT_HUES = ['violet', 'orange', 'teal', 'pink', 'green'] as const;

/** Returns a hue that none of `profiles` has, so that people are easy to tell apart. */
export function chooseProfileHue(profiles: readonly Profile[]): Hue {
  return (
    DISTINCT_HUES.find(hue => profiles.every(profile => profile.hue !== hue)) ?? DISTINCT_HUES[0]
  );
}
