import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CellContentsSheet } from './CellContentsSheet';
import { ContentsCell } from './ContentsCell';
import { formatDateRange } from './formatBoxText';
import { GridCard } from './GridCard';
import { WeekGrid } from './WeekGrid';
import { getWeekNumber, listWeekDates } from '../../domain/box/boxCycle';
import {
  type BoxCell,
  getBoxCell,
  getDayStatus,
  getInitialGridWeek,
  listGridWeeks,
} from '../../domain/box/boxGrid';
import type { BoxModel } from '../../domain/box/boxModel';
import { addDays, type CalendarDate, DAYS_PER_WEEK } from '../../domain/calendar/calendarDate';
import { useAction } from '../../features/actions/useAction';
import { updateBox } from '../../features/box/boxThunks';
import { joinDetails } from '../../shared/format/formatText';
import { IconButton } from '../../shared/ui/IconButton';

function getWeekStatus(model: BoxModel, startDate: CalendarDate) {
  const statuses = new Set(listWeekDates(startDate).map(date => getDayStatus(model, date)));
  statuses.delete('past');
  if (statuses.has('filling')) {
    return 'filling';
  }
  if (statuses.has('filled')) {
    return statuses.size === 1 ? 'filled' : 'partlyFilled';
  }
  return statuses.has('planned') ? 'planned' : 'unused';
}

type BoxContentsCardProps = { model: BoxModel; isReadOnly: boolean };

/** The box, a week at a time. A cell opens its contents. */
export function BoxContentsCard({ model, isReadOnly }: BoxContentsCardProps) {
  const { t } = useTranslation('box');
  const { runAction } = useAction();
  const [selectedWeek, setSelectedWeek] = useState<CalendarDate | null>(null);
  const [openCell, setOpenCell] = useState<Pick<BoxCell, 'date' | 'slot'> | null>(null);
  const { box, today } = model;
  const weeks = listGridWeeks(model);
  const startDate = weeks.find(week => week === selectedWeek) ?? getInitialGridWeek(model);
  const weekCount = box.lengthDays / DAYS_PER_WEEK;

  function renderWeekButton(direction: 'previousWeek' | 'nextWeek') {
    const isNext = direction === 'nextWeek';
    const week = addDays(startDate, isNext ? DAYS_PER_WEEK : -DAYS_PER_WEEK);
    return (
      <IconButton
        isRepeatable
        icon={isNext ? ChevronRight : ChevronLeft}
        label={t(`grid.${direction}`)}
        isDisabled={!weeks.includes(week)}
        onPress={() => setSelectedWeek(week)}
      />
    );
  }

  return (
    <>
      <GridCard
        isTransposed={box.isTransposed}
        title={formatDateRange(startDate, addDays(startDate, DAYS_PER_WEEK - 1))}
        caption={joinDetails(
          weekCount > 1 &&
            t('grid.weekOf', { number: getWeekNumber(box, startDate), count: weekCount }),
          t(`grid.status.${getWeekStatus(model, startDate)}`),
        )}
        actions={
          <>
            {!isReadOnly && (
              <IconButton
                icon={RotateCwSquare}
                label={t('grid.turn')}
                variant="surface"
                onPress={() =>
                  runAction(updateBox(box.profileId, { isTransposed: !box.isTransposed }))
                }
              />
            )}
            {weeks.length > 1 && renderWeekButton('previousWeek')}
            {weeks.length > 1 && renderWeekButton('nextWeek')}
          </>
        }
      >
        <WeekGrid
          model={model}
          startDate={startDate}
          renderCell={(date, slot) => (
            <ContentsCell
              cell={getBoxCell(model, date, slot)}
              today={today}
              onPress={() => setOpenCell({ date, slot })}
            />
          )}
        />
      </GridCard>
      <CellContentsSheet
        cell={openCell && getBoxCell(model, openCell.date, openCell.slot)}
        today={today}
        onClose={() => setOpenCell(null)}
      />
    </>
  );
}
