import { compact } from 'es-toolkit/array';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { Renewal, RenewalReason } from '../../domain/visit/assessRenewal';
import { isBookingOverdue, type Visit } from '../../domain/visit/prepareVisit';
import { formatShortDate } from '../../shared/format/formatDate';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'visit');

/** "No repeats left" or "Script expires 20 Feb". */
export function formatRenewalReason(reason: RenewalReason, today: CalendarDate): string {
  return 'expiryDate' in reason
    ? t(`reasons.${reason.kind}`, { date: formatShortDate(reason.expiryDate, today) })
    : t(`reasons.${reason.kind}`);
}

/** The script's own reason, then what a trip needs: "New script needed for the 25 Jan trip". */
export function listRenewalReasons({ reason, tripTask }: Renewal, today: CalendarDate): string[] {
  const tripReason =
    tripTask &&
    t(tripTask.source === 'earlySupply' ? 'reasons.tripEarlySupply' : 'reasons.tripScript', {
      date: formatShortDate(tripTask.trip.startDate, today),
    });
  return compact([reason && formatRenewalReason(reason, today), tripReason]);
}

export function formatPrescriber(prescriber: string): string {
  return prescriber || t('unknownPrescriber');
}

/** "Book by 26 Jan", "Book now", or an empty string if there is no book-by date. */
export function formatBookBy(renewal: Renewal, visit: Visit): string {
  if (!renewal.bookByDate) {
    return '';
  }
  return isBookingOverdue(renewal, visit)
    ? t('bookNow')
    : t('bookBy', { date: formatShortDate(renewal.bookByDate, visit.today) });
}
