import type { LucideIcon } from 'lucide-react-native';
import Diff from 'lucide-react-native/icons/diff';
import Hash from 'lucide-react-native/icons/hash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CorrectionForm } from './CorrectionForm';
import type { SegmentProps } from './SegmentProps';
import { getStoredDate } from '../../domain/stock/historyChanges';
import type { StockEvent } from '../../domain/stock/stockEvent';
import { formatDate, formatDateWithYear } from '../../shared/format/formatDate';
import { formatNumber } from '../../shared/format/formatQuantity';
import { joinDetails } from '../../shared/format/formatText';
import type { Tone } from '../../shared/theme/themes';
import { ListRow } from '../../shared/ui/ListRow';
import { MedicationSheet } from '../medication/MedicationSheet';

const APPEARANCES: Record<StockEvent['kind'], { icon: LucideIcon; tone: Tone }> = {
  recount: { icon: Hash, tone: 'accent' },
  pickup: { icon: ShoppingBag, tone: 'success' },
  collection: { icon: Hourglass, tone: 'owing' },
  adjust: { icon: Diff, tone: 'warning' },
};

function getSign({ kind, quantity }: StockEvent): string {
  if (kind === 'recount') {
    return '';
  }
  return quantity < 0 ? '−' : '+';
}

type StockEventRowProps = SegmentProps & { event: StockEvent };

export function StockEventRow({ summary, event, today, isEditable }: StockEventRowProps) {
  const { t } = useTranslation('medicationDetail', { keyPrefix: 'history' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const title = t(`kinds.${event.kind}`);
  const date = formatDate(getStoredDate(summary, event), today);
  const useByDate = event.kind === 'adjust' ? null : event.useByDate;

  return (
    <>
      <ListRow
        {...APPEARANCES[event.kind]}
        title={title}
        subtitle={joinDetails(
          date,
          event.kind === 'pickup' && event.isAlreadyCounted && t('alreadyCounted'),
          event.excludedFromRecountId && t('notCounted'),
          useByDate && t('useBy', { date: formatDateWithYear(useByDate) }),
        )}
        value={getSign(event) + formatNumber(Math.abs(event.quantity), summary.medication.unit)}
        onPress={isEditable ? () => setIsSheetOpen(true) : undefined}
      />
      <MedicationSheet
        isOpen={isSheetOpen}
        title={joinDetails(title, date)}
        medication={summary.medication}
        onClose={closeSheet}
      >
        <CorrectionForm summary={summary} event={event} today={today} onClose={closeSheet} />
      </MedicationSheet>
    </>
  );
}
