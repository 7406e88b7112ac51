import { chunk, uniqBy } from 'es-toolkit/array';

import { groupByProduct } from './groupByProduct';
import { isCurrentOn } from './isCurrentOn';
import { splitByStrength, type StrengthPeriod } from './splitByStrength';
import { listBoxedSlots } from '../box/box';
import { getFilledAmount } from '../box/boxContents';
import { type BoxModel, buildBoxModel } from '../box/boxModel';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getLaterDate,
  toEpochDay,
} from '../calendar/calendarDate';
import type { Medication } from '../medications/medication';
import type { MedicationSummary } from '../medications/summarizeMedication';
import type { Quantity } from '../quantity/quantity';
import { getDoseAmount } from '../schedules/doseTimeline';
import { isPausedOn, type Pause } from '../schedules/pause';
import { findAsNeededAmount, UNKNOWN_REGIMEN } from '../schedules/regimen';
import { type Slot, SLOTS } from '../schedules/schedule';

/** Twelve weeks. */
export const MAX_CHART_DAYS = 84;

/** Both dates are inclusive. */
export type ChartRange = { startDate: CalendarDate; endDate: CalendarDate };

export type ChartDose = {
  /** 0 when the box holds a dose that is no longer due. */
  amount: Quantity;
  filledAmount: Quantity;
  /** `unfilled`: the dose belongs in the box, which is not filled for that day yet. */
  boxState: 'filled' | 'unfilled' | 'different' | null;
};

/** `doses` and `pauses` have one element for each date of the week. */
export type ChartRow = {
  medication: Medication;
  doses: (ChartDose | null)[];
  pauses: (Pause | null)[];
};

export type ChartWeek = {
  dates: CalendarDate[];
  /** A slot with no rows is omitted. */
  slots: { slot: Slot; rows: ChartRow[] }[];
  /** The current medications that the rows leave out, or describe only in part. */
  remainder: Record<'asNeeded' | 'unknownDose' | 'notDue', MedicationSummary[]>;
};

type ChartContext = { boxModel: BoxModel | null; today: CalendarDate };

function findChartDose(
  { medication, timeline }: StrengthPeriod,
  date: CalendarDate,
  slot: Slot,
  { boxModel, today }: ChartContext,
): ChartDose | null {
  const day = toEpochDay(date);
  const amount = getDoseAmount(timeline, day, slot);
  const filledAmount = boxModel ? getFilledAmount(boxModel.contents, medication.id, day, slot) : 0;
  if (filledAmount > 0) {
    return { amount, filledAmount, boxState: filledAmount === amount ? 'filled' : 'different' };
  }
  if (amount === 0) {
    return null;
  }
  const isUnfilled =
    boxModel !== null &&
    date >= getLaterDate(today, boxModel.box.nextFillDate) &&
    !boxModel.contents.has(day) &&
    listBoxedSlots(boxModel.box, medication).includes(slot);
  return { amount, filledAmount, boxState: isUnfilled ? 'unfilled' : null };
}

function buildWeek(
  summaries: readonly MedicationSummary[],
  dates: CalendarDate[],
  context: ChartContext,
): ChartWeek {
  // The box can still hold a deleted medication.
  const removedEntries = context.boxModel?.entries.filter(entry => entry.removal !== null) ?? [];
  const sources = uniqBy(
    [
      ...summaries.flatMap(summary =>
        splitByStrength(summary).map(period => ({ ...period, pauses: summary.pauses })),
      ),
      ...removedEntries.map(entry => ({ ...entry, pauses: [] })),
    ],
    source => source.medication.id,
  );
  const slots = SLOTS.map(slot => ({
    slot,
    rows: sources
      .map(source => ({
        medication: source.medication,
        doses: dates.map(date => findChartDose(source, date, slot, context)),
        pauses: dates.map(date => source.pauses.find(pause => isPausedOn(pause, date)) ?? null),
      }))
      .filter(row => row.doses.some(Boolean)),
  })).filter(({ rows }) => rows.length > 0);

  const chartedIds = new Set(slots.flatMap(({ rows }) => rows.map(row => row.medication.id)));
  const remainder: ChartWeek['remainder'] = { asNeeded: [], unknownDose: [], notDue: [] };
  for (const summary of summaries) {
    if (!dates.some(date => isCurrentOn(summary, date))) {
      continue;
    }
    const isPaused = dates.every(date => summary.pauses.some(pause => isPausedOn(pause, date)));
    if (summary.regimen === UNKNOWN_REGIMEN) {
      remainder.unknownDose.push(summary);
    } else if (findAsNeededAmount(summary.regimen) !== null && !isPaused) {
      remainder.asNeeded.push(summary);
    } else if (!chartedIds.has(summary.medication.id)) {
      remainder.notDue.push(summary);
    }
  }
  return { dates, slots, remainder };
}

/**
 * Splits `range` into weeks from its first date. `summaries` are one profile's, archived ones
 * included, because the box may still hold them.
 */
export function buildWeekChart(
  summaries: readonly MedicationSummary[],
  range: ChartRange,
  today: CalendarDate,
): ChartWeek[] {
  const sortedSummaries = groupByProduct(summaries).flat();
  const { box, fills = [] } = summaries[0]?.records ?? {};
  const boxModel = box ? buildBoxModel(box, fills, summaries, range.startDate) : null;
  return chunk(listChartDates(range), DAYS_PER_WEEK).map(dates =>
    buildWeek(sortedSummaries, dates, { boxModel, today }),
  );
}

export function listChartDates({ startDate, endDate }: ChartRange): CalendarDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, dayIndex) => addDays(startDate, dayIndex));
}
