import { countDoses, type DoseSeries, getNextDoseDay, getPreviousDoseDay } from './doseSeries';
import { getSpacingDays } from './recurrence';
import type { Dose, Slot } from './schedule';
import type { EpochDay } from '../calendar/calendarDate';
import { findLowerBound, sumBy } from '../collections';
import type { Quantity } from '../quantity/quantity';

/** The days [startDay, endDay), over which the doses do not change. `endDay` may be Infinity. */
export type DoseSegment = {
  startDay: EpochDay;
  endDay: EpochDay;
  doses: readonly Dose[];
  series: readonly DoseSeries[];
  primingAmount: Quantity;
};

/** Disjoint segments in ascending order. A day outside every segment has no doses. */
export type DoseTimeline = readonly DoseSegment[];

/** Returns the index of the first segment that ends after `day`. */
function findSegmentIndex(timeline: DoseTimeline, day: EpochDay): number {
  // Nearly every day of a forecast is in the last segment, which then needs no search.
  const lastIndex = timeline.length - 1;
  const lastSegment = timeline[lastIndex];
  return lastSegment && lastSegment.startDay <= day && day < lastSegment.endDay
    ? lastIndex
    : findLowerBound(0, timeline.length, index => (timeline[index]?.endDay ?? Infinity) > day);
}

/** Returns the stock that the days [startDay, endDay) consume, priming included. */
export function sumUsage(timeline: DoseTimeline, startDay: EpochDay, endDay: EpochDay): Quantity {
  let usage = 0;
  for (let index = findSegmentIndex(timeline, startDay); index < timeline.length; index++) {
    const segment = timeline[index];
    if (!segment || segment.startDay >= endDay) {
      break;
    }
    const overlapStart = Math.max(startDay, segment.startDay);
    const overlapEnd = Math.min(endDay, segment.endDay);
    for (const series of segment.series) {
      usage +=
        countDoses(series, overlapStart, overlapEnd) * (series.amount + segment.primingAmount);
    }
  }
  return usage;
}

export function findSegment(timeline: DoseTimeline, day: EpochDay): DoseSegment | null {
  const segment = timeline[findSegmentIndex(timeline, day)];
  return segment && segment.startDay <= day ? segment : null;
}

/** Returns the amount taken in `slot` on `day`, without priming. */
export function getDoseAmount(timeline: DoseTimeline, day: EpochDay, slot: Slot): Quantity {
  return sumBy(findSegment(timeline, day)?.series ?? [], series =>
    series.slot === slot ? countDoses(series, day, day + 1) * series.amount : 0,
  );
}

/** Returns the stock that `slot` consumes on `day`, priming included. */
export function getSlotUsage(timeline: DoseTimeline, day: EpochDay, slot: Slot): Quantity {
  const { series: allSeries = [], primingAmount = 0 } = findSegment(timeline, day) ?? {};
  return sumBy(allSeries, series =>
    series.slot === slot ? countDoses(series, day, day + 1) * (series.amount + primingAmount) : 0,
  );
}

/** Returns the first day on or after `day` on which a dose is due, or null. */
export function findNextDoseDay(timeline: DoseTimeline, day: EpochDay): EpochDay | null {
  let index = findSegmentIndex(timeline, day);
  for (let segment = timeline[index]; segment; segment = timeline[++index]) {
    const startDay = Math.max(day, segment.startDay);
    const doseDay = Math.min(...segment.series.map(series => getNextDoseDay(series, startDay)));
    if (doseDay < segment.endDay) {
      return doseDay;
    }
  }
  return null;
}

/** Returns the last day before `day` on which a dose was due, or null. */
export function findPreviousDoseDay(timeline: DoseTimeline, day: EpochDay): EpochDay | null {
  let index = Math.min(findSegmentIndex(timeline, day), timeline.length - 1);
  for (let segment = timeline[index]; segment; segment = timeline[--index]) {
    const endDay = Math.min(day, segment.endDay);
    const doseDay = Math.max(...segment.series.map(series => getPreviousDoseDay(series, endDay)));
    if (doseDay >= segment.startDay) {
      return doseDay;
    }
  }
  return null;
}

/** Returns `getSpacingDays` of the doses in effect on `day`. Null if there are none, as in a pause. */
export function findSpacingDays(timeline: DoseTimeline, day: EpochDay): number | null {
  const doses = findSegment(timeline, day)?.doses ?? [];
  return doses.length > 0 ? getSpacingDays(doses) : null;
}
