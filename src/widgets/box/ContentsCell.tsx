import { useTranslation } from 'react-i18next';

import { formatCellLabel } from './formatBoxText';
import { GridCell } from './GridCell';
import type { BoxCell } from '../../domain/box/boxGrid';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { formatNumber, formatQuantity } from '../../shared/format/formatQuantity';
import { joinDetails } from '../../shared/format/formatText';
import { SLOT_APPEARANCES } from '../../shared/ui/domainIcons';

type ContentsCellProps = { cell: BoxCell; today: CalendarDate; onPress: () => void };

/** A cell with the total count of its tablets. */
export function ContentsCell({ cell, today, onPress }: ContentsCellProps) {
  const { t } = useTranslation('box');
  const { status, slot, quantity, isDifferent } = cell;
  if (status === 'past' || status === 'unused') {
    return <GridCell accessibleName={formatCellLabel(cell, t(`grid.status.${status}`), today)} />;
  }

  const isEmpty = quantity === 0;
  const contents = joinDetails(
    isEmpty ? t('grid.emptyCell') : formatQuantity(quantity, 'tablet'),
    isDifferent && t(cell.items.some(item => item.isExpired) ? 'cell.expired' : 'grid.different'),
  );
  return (
    <GridCell
      accessibleName={formatCellLabel(cell, contents, today)}
      text={isEmpty && !isDifferent ? '–' : formatNumber(quantity)}
      tone={isEmpty ? undefined : SLOT_APPEARANCES[slot].tone}
      isFlagged={isDifferent}
      onPress={onPress}
    />
  );
}
