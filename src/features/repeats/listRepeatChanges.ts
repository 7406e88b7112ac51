import { compact } from 'es-toolkit/array';

import type { RepeatMatch } from './repeatRow';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { normalizePrescriber } from '../../domain/medications/matchMedication';
import { getRepeatsLeft } from '../../domain/scripts/scriptQueries';
import { formatDate } from '../../shared/format/formatDate';
import { formatQuantity } from '../../shared/format/formatQuantity';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'importing', 'repeats.changes');

/** Describes the repeats of a new script against those that its medication shows now. */
export function describeRepeatCount({ summary: { currentScript }, details }: RepeatMatch): string {
  const count = details.repeatsLeft;
  const previous = currentScript ? getRepeatsLeft(currentScript) : count;
  return previous === count ? t('sameRepeats', { count }) : t('repeats', { previous, next: count });
}

/** Describes what a new script changes besides the repeats and the code. */
export function listRepeatChanges(
  { summary, details, isBrandChanged }: RepeatMatch,
  today: CalendarDate,
): string[] {
  const { medication, currentScript } = summary;
  const { expiryDate, quantity, prescriber, isFirstSupplyPending } = details;
  const isOtherPrescriber =
    normalizePrescriber(prescriber) !== normalizePrescriber(medication.prescriber);
  return compact([
    isBrandChanged && t('brand'),
    isFirstSupplyPending && t('original'),
    expiryDate !== currentScript?.expiryDate &&
      t(expiryDate < today ? 'expired' : 'expiry', { date: formatDate(expiryDate, today) }),
    quantity !== null &&
      quantity !== currentScript?.quantity &&
      t('quantity', { quantity: formatQuantity(quantity, medication.unit) }),
    isOtherPrescriber && t('prescriber', { prescriber }),
  ]);
}
