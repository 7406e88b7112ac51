import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { getStoredDate } from '../../domain/stock/historyChanges';
import { findRecentPickup } from '../../domain/stock/pickupQueries';
import { formatDate } from '../../shared/format/formatDate';
import { formatQuantity } from '../../shared/format/formatQuantity';
import { Banner } from '../../shared/ui/Banner';

type RecentPickupBannerProps = { summary: MedicationSummary; today: CalendarDate };

export function RecentPickupBanner({ summary, today }: RecentPickupBannerProps) {
  const { t } = useTranslation('pickup', { keyPrefix: 'recent' });
  const pickup = findRecentPickup(summary, today);
  return pickup ? (
    <Banner
      tone="warning"
      title={t('title')}
      message={t('message', {
        quantity: formatQuantity(pickup.quantity, summary.medication.unit),
        date: formatDate(getStoredDate(summary, pickup), today),
      })}
    />
  ) : null;
}
