import { type DoseTimeline, findSegment } from './doseTimeline';
import { type Slot, SLOTS } from './schedule';
import type { EpochDay } from '../calendar/calendarDate';
import type { Quantity } from '../quantity/quantity';

export type SlotAmounts = Partial<Record<Slot, Quantity>>;

/** Replaces the doses of `day` in the slots of `amounts`, even if that day is paused. */
export function overrideDoses(
  timeline: DoseTimeline,
  day: EpochDay,
  amounts: SlotAmounts,
): DoseTimeline {
  if (Object.keys(amounts).length === 0) {
    return timeline;
  }
  const range = { startDay: day, endDay: day + 1 };
  const { doses = [], series = [], primingAmount = 0 } = findSegment(timeline, day) ?? {};
  const keptSeries = series.filter(({ slot }) => amounts[slot] === undefined);
  const addedSeries = SLOTS.map(slot => ({
    ...range,
    slot,
    amount: amounts[slot] ?? 0,
    firstDay: day,
    period: { lengthDays: 1, doseDays: 1 },
  })).filter(({ amount }) => amount > 0);
  return [
    ...timeline
      .filter(segment => segment.startDay < day)
      .map(segment => (segment.endDay > day ? { ...segment, endDay: day } : segment)),
    { ...range, doses, primingAmount, series: [...keptSeries, ...addedSeries] },
    ...timeline
      .filter(segment => segment.endDay > range.endDay)
      .map(segment => (segment.startDay <= day ? { ...segment, startDay: range.endDay } : segment)),
  ];
}
