import { z } from 'zod';

import { calendarDateSchema } from '../calendar/calendarDate';
import { MAX_DISCARD_DAYS, MAX_NOTE_LENGTH } from '../limits';
import { positiveQuantitySchema, type Quantity, quantitySchema } from '../quantity/quantity';
import {
  idSchema,
  leadDaysSchema,
  nameSchema,
  optionalNameSchema,
  timestampSchema,
} from '../records/fieldSchemas';
import { snoozeSchema } from '../reminders/snooze';

export const MEDICATION_FORMS = [
  'tablet',
  'liquid',
  'pen',
  'injection',
  'inhaler',
  'drops',
  'cream',
  'patch',
  'other',
] as const;
export type MedicationForm = (typeof MEDICATION_FORMS)[number];

export const DOSE_UNITS = [
  'tablet',
  'capsule',
  'mL',
  'puff',
  'drop',
  'unit',
  'dose',
  'application',
  'patch',
  'injection',
  'sachet',
  'spray',
  'suppository',
] as const;
export type DoseUnit = (typeof DOSE_UNITS)[number];

/** The units that each form can be counted in. The first is the default. */
export const UNITS_BY_FORM: Record<MedicationForm, readonly [DoseUnit, ...DoseUnit[]]> = {
  tablet: ['tablet', 'capsule'],
  liquid: ['mL'],
  pen: ['unit', 'dose'],
  injection: ['injection', 'mL'],
  inhaler: ['puff'],
  drops: ['drop'],
  cream: ['application'],
  patch: ['patch'],
  other: ['dose', 'sachet', 'spray', 'suppository'],
};

export const AVATAR_SHAPES = [
  'round',
  'oval',
  'capsule',
  'squircle',
  'triangle',
  'diamond',
  'pentagon',
  'hexagon',
] as const;
export type AvatarShape = (typeof AVATAR_SHAPES)[number];

export const AVATAR_HUES = [
  'white',
  'cream',
  'amber',
  'orange',
  'pink',
  'red',
  'brown',
  'grey',
  'green',
  'teal',
  'blue',
  'violet',
] as const;
export type AvatarHue = (typeof AVATAR_HUES)[number];

const avatarSchema = z.object({ shape: z.enum(AVATAR_SHAPES), hue: z.enum(AVATAR_HUES) });
export type Avatar = z.infer<typeof avatarSchema>;

const medicationDetailsSchema = z.object({
  name: nameSchema,
  /** The active ingredient, or several joined by `+`. Empty when it is unknown. */
  ingredient: optionalNameSchema,
  strength: optionalNameSchema,
  form: z.enum(MEDICATION_FORMS),
  unit: z.enum(DOSE_UNITS),
  /** Dose units in one container. Null for loose stock, such as a liquid that keeps once opened. */
  usesPerUnit: positiveQuantitySchema.nullable(),
  /** Null means the current script's quantity per supply. */
  unitsPerPack: positiveQuantitySchema.nullable(),
  prescriber: optionalNameSchema,
  isPrescription: z.boolean(),
  /** Overrides the lead days in the settings. */
  leadDays: leadDaysSchema.nullable(),
  /** An as-needed medication is due for reorder at or below this stock. */
  lowStockLevel: quantitySchema.nullable(),
  /** Days that a container is usable once opened. It applies only with `usesPerUnit`. */
  discardAfterDays: z.int().min(1).max(MAX_DISCARD_DAYS).nullable(),
  note: z.string().max(MAX_NOTE_LENGTH),
});

export const medicationSchema = medicationDetailsSchema.extend({
  id: idSchema,
  profileId: idSchema,
  /** Other names, such as brands, under which a script matches this medication. */
  aliases: z.array(nameSchema),
  /** Null until the user chooses one, since any default would read as the tablet's appearance. */
  avatar: avatarSchema.nullable(),
  isExcludedFromBox: z.boolean(),
  /** Such as "with food". Typed by the user, and never read from a script. */
  directions: optionalNameSchema,
  /** What the medication is for, in the user's words. */
  purpose: optionalNameSchema,
  snoozes: z.array(snoozeSchema),
  /** The prescription whose renewal warning is hidden until its book-by date is near. */
  deferredPrescriptionId: idSchema.nullable(),
  /** Null while the medication is active. No doses are counted from this date on. */
  archivedDate: calendarDateSchema.nullable(),
  /** The medication that was kept when this one was last archived. Null if it was stopped. */
  duplicateOfId: idSchema.nullable(),
  /** Medications of the same product that the user keeps beside this one on purpose. */
  separateMedicationIds: z.array(idSchema),
  createdAt: timestampSchema,
});

/** The fields that the user edits in Review. */
export type MedicationDetails = z.infer<typeof medicationDetailsSchema> &
  Pick<Medication, 'directions' | 'purpose'>;
export type Medication = z.infer<typeof medicationSchema>;

export function isActiveMedication(medication: Medication): boolean {
  return medication.archivedDate === null;
}

/** The person still takes it, under the medication that was kept. */
export function isArchivedDuplicate(medication: Medication): boolean {
  return !isActiveMedication(medication) && medication.duplicateOfId !== null;
}

export function getPackSize({ unitsPerPack, usesPerUnit }: Medication): Quantity | null {
  return unitsPerPack ?? usesPerUnit;
}

/** A drop or an application has no exact size, so these forecasts are estimates. */
export function isApproximateForm(form: MedicationForm): boolean {
  return form === 'drops' || form === 'cream';
}

/** These forms are counted as unopened containers plus what is left in the open one. */
export function isContainerForm(form: MedicationForm): boolean {
  return form === 'pen' || form === 'inhaler' || isApproximateForm(form);
}

export function canBePrimed(unit: DoseUnit): boolean {
  return unit === 'unit' || unit === 'dose' || unit === 'puff' || unit === 'spray';
}
