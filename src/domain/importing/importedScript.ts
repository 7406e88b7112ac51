import type { CalendarDate } from '../calendar/calendarDate';
import type { IncomingScript } from '../medications/findRepeatTarget';
import { inferIngredient } from '../medications/matching/inferIngredient';
import type { MedicationForm } from '../medications/medication';
import type { Quantity } from '../quantity/quantity';

/** The fields that an importer recognised. An uncertain field is absent. */
export type ImportedFields = {
  name?: string;
  strength?: string;
  form?: MedicationForm;
  /** Dose units per supply. Absent when the source counts packs or devices. */
  quantity?: Quantity;
  /** Actuations in one inhaler. */
  usesPerUnit?: Quantity;
  repeatsTotal?: number;
  repeatsLeft?: number;
  isFirstSupplyPending?: boolean;
  prescriber?: string;
  scriptDate?: CalendarDate;
  expiryDate?: CalendarDate;
  code?: string;
  link?: string;
  isPaperRepeat?: boolean;
};

/** What an importer passes to Review. */
export type ImportedScript = {
  source: 'link' | 'scan';
  fields: ImportedFields;
  /** The page could not be read, so `fields` holds only what the link itself gives. */
  hasParseFailed: boolean;
};

/** Returns what matching needs to know about an imported script. */
export function toIncomingScript(fields: ImportedFields): IncomingScript {
  const { name = '', strength = '', prescriber = '' } = fields;
  return { ...fields, name, strength, prescriber, ingredient: inferIngredient(name) };
}

/** Removes the undefined fields, so that spreading the result overwrites nothing with them. */
export function omitAbsentFields(fields: ImportedFields): ImportedFields {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}
