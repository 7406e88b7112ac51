import { useTranslation } from 'react-i18next';

import { type BoxCell, type CellItem, isDifferentItem } from '../../domain/box/boxGrid';
import { type CalendarDate, getWeekday } from '../../domain/calendar/calendarDate';
import { formatShortDate } from '../../shared/format/formatDate';
import { formatNumber, formatQuantity } from '../../shared/format/formatQuantity';
import { joinDetails } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';
import { AppText } from '../../shared/ui/AppText';
import { MedicationRow } from '../../shared/ui/MedicationRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Sheet } from '../../shared/ui/Sheet';

function formatCellTitle({ date, slot }: BoxCell): string {
  return i18n.t('cell.title', {
    ns: 'box',
    weekday: i18n.t(`weekdayNames.${getWeekday(date)}`),
    slot: i18n.t(`slots.${slot}`),
  });
}

function formatDifference({
  medication,
  removal,
  amount,
  scheduledAmount,
  isExpired,
}: CellItem): string {
  if (isExpired) {
    return i18n.t('cell.expired', { ns: 'box' });
  }
  if (scheduledAmount === 0) {
    return i18n.t(removal === 'replaced' ? 'cell.replaced' : 'cell.unscheduled', { ns: 'box' });
  }
  return i18n.t(amount === 0 ? 'cell.missing' : 'cell.different', {
    ns: 'box',
    quantity: formatQuantity(scheduledAmount, medication.unit),
  });
}

type CellItemRowProps = { item: CellItem };

function CellItemRow({ item }: CellItemRowProps) {
  const isDifferent = isDifferentItem(item);
  const tone = isDifferent ? 'danger' : undefined;
  return (
    <MedicationRow
      medication={item.medication}
      subtitle={joinDetails(isDifferent && formatDifference(item), item.medication.note)}
      tone={tone}
      trailing={
        <AppText variant="heading" color={tone}>
          {formatNumber(item.amount)}
        </AppText>
      }
    />
  );
}

type CellContentsSheetProps = { cell: BoxCell | null; today: CalendarDate; onClose: () => void };

export function CellContentsSheet({ cell, today, onClose }: CellContentsSheetProps) {
  const { t } = useTranslation('box');
  const items = cell?.items ?? [];
  return (
    <Sheet
      isOpen={cell !== null}
      title={cell ? formatCellTitle(cell) : ''}
      subtitle={
        cell ? joinDetails(formatShortDate(cell.date, today), t(`grid.status.${cell.status}`)) : ''
      }
      onClose={onClose}
    >
      {items.length === 0 ? (
        <AppText color="textSecondary">{t('cell.empty')}</AppText>
      ) : (
        <RowGroup isPlain>
          {items.map(item => (
            <CellItemRow key={item.medication.id} item={item} />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
