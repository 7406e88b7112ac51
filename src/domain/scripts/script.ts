import { z } from 'zod';

import type { CodeCheck } from './codeCheck';
import { supplySchema } from './supply';
import { addMonths, type CalendarDate, calendarDateSchema } from '../calendar/calendarDate';
import { MAX_CODE_LENGTH, MAX_INTERVAL_DAYS, MAX_LINK_LENGTH, MAX_REPEATS } from '../limits';
import { positiveQuantitySchema } from '../quantity/quantity';
import { idSchema, optionalNameSchema, timestampSchema } from '../records/fieldSchemas';

export const DEFAULT_VALIDITY_MONTHS = 12;
/** A Schedule 8 script lasts 6 months. */
export const VALIDITY_MONTHS = [6, DEFAULT_VALIDITY_MONTHS];

export const SCRIPT_LOCATIONS = ['phone', 'paper', 'pharmacy', 'activeScriptList'] as const;
export type ScriptLocation = (typeof SCRIPT_LOCATIONS)[number];

export const codeSchema = z.string().min(1).max(MAX_CODE_LENGTH);
export const linkSchema = z.string().min(1).max(MAX_LINK_LENGTH);
const repeatCountSchema = z.int().min(0).max(MAX_REPEATS);

export const scriptDetailsSchema = z.object({
  source: z.enum(['link', 'scan', 'manual']),
  code: codeSchema.nullable(),
  link: linkSchema.nullable(),
  /** The code is a paper repeat's barcode: the pharmacy also needs the paper. */
  isPaperRepeat: z.boolean(),
  prescriber: optionalNameSchema,
  scriptDate: calendarDateSchema,
  /** The last date on which the script is usable. */
  expiryDate: calendarDateSchema,
  repeatsTotal: repeatCountSchema,
  repeatsLeft: repeatCountSchema,
  /** An original that was never dispensed has one supply on top of its repeats. */
  isFirstSupplyPending: z.boolean(),
  /** Dose units per supply. */
  quantity: positiveQuantitySchema.nullable(),
  /** Where the script is kept. */
  location: z.enum(SCRIPT_LOCATIONS),
  /** The minimum number of days from one supply to the next, if the script sets one. */
  supplyIntervalDays: z.int().min(1).max(MAX_INTERVAL_DAYS).nullable(),
});

/** What the user saved for one supply of a prescription. */
export const scriptSchema = scriptDetailsSchema.extend({
  id: idSchema,
  medicationId: idSchema,
  ...supplySchema.shape,
  /** The state as last saved. `resolveScripts` applies pickups and expiry to it. */
  savedState: z.enum(['active', 'queued', 'superseded']),
  savedDate: calendarDateSchema,
  /** When two devices each saved an active script, the later one is the active one. */
  activatedAt: timestampSchema,
  /** The supply that this script replaced, whose pickup may still be unrecorded. */
  supersededSupplyId: idSchema.nullable(),
  /** The latest `location` of a profile is the default for its next script. */
  locationSavedAt: timestampSchema,
});

/** The fields that the user edits in Review. */
export type ScriptDetails = z.infer<typeof scriptDetailsSchema>;
export type Script = z.infer<typeof scriptSchema>;

/** `invalid`: eRx reported that the code cannot be used, for a reason other than a supply. */
export type ScriptState = Script['savedState'] | 'dispensed' | 'exhausted' | 'expired' | 'invalid';

/** One supply of a prescription. Without a saved script of its own, it has no code. */
export type ResolvedScript = Script & {
  state: ScriptState;
  /** The record that holds its details: its own, or else that of an earlier supply. */
  savedScript: Script;
  /** True if this supply or a later one was dispensed, even if no pickup of it is recorded. */
  isUsed: boolean;
  pickupDate: CalendarDate | null;
  /** The latest check of its code. Null once its pickup is recorded. */
  check: CodeCheck | null;
};

type SupplyCounts = Pick<ScriptDetails, 'repeatsLeft' | 'isFirstSupplyPending'>;

export function getDefaultExpiryDate(scriptDate: CalendarDate): CalendarDate {
  return addMonths(scriptDate, DEFAULT_VALIDITY_MONTHS);
}

export function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\u200b-\u200f]/g, '')
    .toUpperCase();
}

/** Returns how many more times an undispensed script can be collected. A code allows at least one. */
export function countSupplies(script: SupplyCounts & Pick<ScriptDetails, 'code'>): number {
  const supplyCount = script.repeatsLeft + (script.isFirstSupplyPending ? 1 : 0);
  return script.code === null ? supplyCount : Math.max(1, supplyCount);
}

/** The first supply of an original uses no repeat. */
export function countRepeatsAfterPickup(script: SupplyCounts, supplyCount: number): number {
  return Math.max(0, script.repeatsLeft + (script.isFirstSupplyPending ? 1 : 0) - supplyCount);
}

export function hasOwnRecord(supply: ResolvedScript): boolean {
  return supply.savedScript.supplyNumber === supply.supplyNumber;
}
