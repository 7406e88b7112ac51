import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { Quantity } from '../../domain/quantity/quantity';
import { formatShortDate } from '../../shared/format/formatDate';
import { formatNumber } from '../../shared/format/formatQuantity';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'medicationDetail', 'history.balance');

/** "Counted 28 on 10 Jan, + 30 picked up, − 15 used in doses = 43" */
export function formatBalance(
  { balance, medication: { unit } }: MedicationSummary,
  today: CalendarDate,
): string {
  const { recount, level, adjustedQuantity } = balance;
  const formatTerm = (
    key: 'received' | 'added' | 'removed' | 'found' | 'used' | 'discarded' | 'expired',
    quantity: Quantity,
  ) => (quantity > 0 ? t(key, { quantity: formatNumber(quantity, unit) }) : null);

  const terms = [
    recount &&
      t('counted', {
        quantity: formatNumber(recount.quantity, unit),
        date: formatShortDate(recount.date, today),
      }),
    formatTerm('received', balance.receivedQuantity),
    formatTerm('added', adjustedQuantity),
    formatTerm('removed', -adjustedQuantity),
    formatTerm('found', balance.foundQuantity),
    formatTerm('used', balance.usedQuantity),
    formatTerm('discarded', level.discardedQuantity),
    formatTerm('expired', level.expiredQuantity),
  ];
  return t('total', {
    terms: terms.filter(Boolean).join(', '),
    quantity: formatNumber(level.quantity, unit),
  });
}
