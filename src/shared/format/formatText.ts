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

/** A no-break space keeps each number on the line of its unit or month. */
export function bindNumbers(text: string): string {
  return text.replace(/\b(\d+) /g, '$1\u00A0');
}
