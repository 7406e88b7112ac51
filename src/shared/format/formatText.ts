import type { Medication } from '../../domain/medications/medication';
import { i18n } from '../i18n/i18n';

/** "Mon, Wed and Fri" */
export function formatList(items: readonly string[]): string {
  const last = items.at(-1) ?? '';
  return items.length < 2
    ? last
    : i18n.t('listEnd', { start: items.slice(0, -1).join(', '), last });
}

/** "40 mg · 1 at bedtime". Empty parts are skipped. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "Atorvastatin 40 mg" */
export function formatMedicationName({
  name,
  strength,
}: Pick<Medication, 'name' | 'strength'>): string {
  return `${name} ${strength}`.trim();
}

/** A longer word, joined to its number, could exceed a line of large text and break in the middle. */
const NUMBER_BEFORE_SHORT_WORD = /(\b\d+|[½¼¾]) (?=[a-z]{1,9}\b)/gi;
const SIGN_BEFORE_NUMBER = /([+−]) (?=\d)/g;
const WEEKDAY_BEFORE_SHORT_DATE = /\b(Mon|Tue|Wed|Thu|Fri|Sat|Sun) (?=\d+ [A-Z][a-z]{2}\b)/g;

/** No-break spaces keep a number on the line of its sign and unit, and "Thu 28 Jan" on one line. */
export function bindNumbers(text: string): string {
  return text
    .replace(WEEKDAY_BEFORE_SHORT_DATE, '$1\u00A0')
    .replace(SIGN_BEFORE_NUMBER, '$1\u00A0')
    .replace(NUMBER_BEFORE_SHORT_WORD, '$1\u00A0');
}
