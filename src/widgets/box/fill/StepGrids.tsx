import { useTranslation } from 'react-i18next';

import { TabletPictogram } from './TabletPictogram';
import type { StepCell } from '../../../domain/box/allocateCells';
import type { BoxModel } from '../../../domain/box/boxModel';
import { buildInstructions, isRemoval } from '../../../domain/box/buildInstructions';
import type { FillStep } from '../../../domain/box/listFillSteps';
import { type CalendarDate, fromEpochDay, toEpochDay } from '../../../domain/calendar/calendarDate';
import type { Slot } from '../../../domain/schedules/schedule';
import { formatNumber, formatQuantity } from '../../../shared/format/formatQuantity';
import { formatCellLabel, formatRemainingDates, formatWeekHeading } from '../formatBoxText';
import { GridCard } from '../GridCard';
import { GridCell } from '../GridCell';
import { WeekGrid } from '../WeekGrid';

type ChangeCellProps = { step: FillStep; date: CalendarDate; slot: Slot; today: CalendarDate };

function ChangeCell({ step, date, slot, today }: ChangeCellProps) {
  const { t } = useTranslation('box', { keyPrefix: 'step' });
  const day = toEpochDay(date);
  const isThisCell = (candidate: StepCell) => candidate.day === day && candidate.slot === slot;
  const formatLabel = (contents: string) => formatCellLabel({ date, slot }, contents, today);
  const cell = step.changedCells.find(isThisCell);
  if (!cell) {
    const isShort = step.shortCells.some(isThisCell);
    return (
      <GridCell
        accessibleName={formatLabel(t(isShort ? 'shortCell' : 'unchangedCell'))}
        isFlagged={isShort}
      />
    );
  }

  const change = Math.abs(cell.amount - cell.previousAmount);
  const quantity = formatQuantity(change, step.entry.medication.unit);
  if (isRemoval(cell)) {
    return (
      <GridCell
        accessibleName={formatLabel(t('removeCell', { quantity }))}
        tone="danger"
        text={`−${formatNumber(change)}`}
      />
    );
  }
  const isFirstFill = cell.previousAmount === 0;
  return (
    <GridCell
      accessibleName={formatLabel(t('putCell', { quantity }))}
      tone="success"
      text={isFirstFill ? formatNumber(change) : `+${formatNumber(change)}`}
    >
      {isFirstFill && <TabletPictogram quantity={change} />}
    </GridCell>
  );
}

type StepGridsProps = { model: BoxModel; step: FillStep };

/** One step as highlighted cells, with one grid for each group of identical weeks. */
export function StepGrids({ model, step }: StepGridsProps) {
  const { today } = model;
  return buildInstructions(step).map(week => (
    <GridCard
      key={week.startDay}
      isTransposed={model.box.isTransposed}
      title={formatWeekHeading(step, week, today) || formatRemainingDates(week.cycle, today)}
    >
      <WeekGrid
        model={model}
        startDate={fromEpochDay(week.startDay)}
        hasDates={week.weekNumbers.length === 1}
        renderCell={(date, slot) => (
          <ChangeCell step={step} date={date} slot={slot} today={today} />
        )}
      />
    </GridCard>
  ));
}
