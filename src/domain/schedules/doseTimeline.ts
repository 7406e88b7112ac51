import type { EpochDay } from '../calendar/calendarDate';
import { findLowerBound, sumBy } from '../collections';
import type { Slot } from './schedule';
import type { Quantity } from '../quantity/quantity';

/** One dose that recurs every `periodDays` from `firstDay`. Every recurrence reduces to these. */
export type DoseSeries = { slot: Slot; amount: Quantity; firstDay: EpochDay; periodDays: number };

/** The days [startDay, endDay), over which the doses do not change. `endDay` may be Infinity. */
export type DoseSegment = {
  startDay: EpochDay;
  endDay: EpochDay;
  series: readonly DoseSeries[];
  primingAmount: Quantity;
};

/** Disjoint segments in ascending order. A day outside every segment has no doses. */
export type DoseTimeline = readonly DoseSegment[];

function countDosesBefore(series: DoseSeries, day: EpochDay): number {
  return day <= series.firstDay ? 0 : Math.ceil((day - series.firstDay) / series.periodDays);
}

function countDoses(series: DoseSeries, startDay: EpochDay, endDay: EpochDay): number {
  return countDosesBefore(series, endDay) - countDosesBefore(series, startDay);
}

/** Returns the index of the first segment that ends after `day`. */
function findSegmentIndex(timeline: DoseTimeline, day: EpochDay): number {
  return findLowerBound(0, timeline.length, index => (timeline[index]?.endDay ?? Infinity) > day);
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

/** Returns the amount taken in `slot` on `day`, without priming. */
export function getDoseAmount(timeline: DoseTimeline, day: EpochDay, slot: Slot): Quantity {
  const segment = timeline[findSegmentIndex(timeline, day)];
  if (!segment || segment.startDay > day) {
    return 0;
  }
  return sumBy(segment.series, series =>
    series.slot === slot ? countDoses(series, day, day + 1) * series.amount : 0,
  );
}
