import { findForm } from './formKeywords';
import type { MedicationForm } from '../../medications/medication';

// One stored form covers several products, such as a cream and an ointment. As with a release form,
// a name states its variant unless that is the usual one: a cream, eye drops or a pressurised inhaler.

const POWDER_DEVICES = [
  'Accuhaler',
  'Breezhaler',
  'Ciphaler',
  'Easyhaler',
  'Ellipta',
  'Genuair',
  'Handihaler',
  'Spiromax',
  'Turbuhaler',
];
const DEVICES = [...POWDER_DEVICES, 'Autohaler', 'Rapihaler', 'Respimat'];

/** A script by ingredient names only the kind of device. */
const DEVICES_BY_KIND = new Map([
  ['powder inhaler', POWDER_DEVICES],
  ['inhalation solution', ['Respimat']],
]);

/** The first match wins. */
const VARIANT_PATTERNS: Partial<Record<MedicationForm, [variant: string, RegExp][]>> = {
  inhaler: [
    ...DEVICES.map((device): [string, RegExp] => [device, new RegExp(`\\b${device}\\b`, 'i')]),
    ['Autohaler', /\bbreath[ -]act/i],
    ['powder inhaler', /\b(powder|pwdr?|dpi|caps?|capsules?)\b/i],
    ['inhalation solution', /^(?!.*pressuri[sz]ed).*\b(solution|soln)\b/i],
  ],
  drops: [
    ['eye/ear drops', /\beye\b.{1,5}\bear\b|\bear\b.{1,5}\beye\b/i],
    ['ear drops', /\bear\b/i],
    ['nasal drops', /\b(nasal|nose)\b/i],
    // These come as eye drops and as ear drops of one strength, so neither is the usual one.
    ['eye drops', /^(?=.*\b(ciprofloxacin|ciloxan|framycetin|soframycin)\b).*\beye\b/i],
  ],
  cream: [
    ['eye ointment', /\beye oint/i],
    ['ear ointment', /\bear oint/i],
    ['nasal ointment', /\b(nasal|nose) oint/i],
    ['eye gel', /\beye gel\b/i],
    ['ointment', /\boint(ment)?\b/i],
    ['gel', /\bgel\b/i],
    ['lotion', /\blotion\b/i],
  ],
};

/** Returns the variant of `form` that a description or a name states, or null for the usual one. */
export function findFormVariant(text: string, form = findForm(text)): string | null {
  const patterns = form && VARIANT_PATTERNS[form];
  return patterns?.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** Adds the variant that `description` states to `name`, before any bracket. */
export function appendFormVariant(name: string, description: string): string {
  const form = findForm(description);
  const variant = findFormVariant(description, form);
  return variant === null || findFormVariant(name, form) === variant
    ? name
    : name.replace(/ \(|$/, ` ${variant}$&`);
}

export function isSameFormVariant(left: string | null, right: string | null): boolean {
  const isKindOf = (kind: string | null, device: string | null) =>
    DEVICES_BY_KIND.get(kind ?? '')?.includes(device ?? '') ?? false;
  return left === right || isKindOf(left, right) || isKindOf(right, left);
}
