import type { DoseSegment, DoseSeries, DoseTimeline } from './doseTimeline';
import type { PauseRange } from './pause';
import { sortByStartDate } from './regimen';
import type { Dose, DoseStep, Schedule } from './schedule';
import {
  type CalendarDate,
  DAYS_PER_WEEK,
  type EpochDay,
  toEpochDay,
  WEEKDAYS,
} from '../calendar/calendarDate';

// 1969-12-28. Adding an ISO weekday number gives an epoch day that falls on that weekday.
const SUNDAY_BEFORE_EPOCH: EpochDay = -4;

function getStartDay(step: DoseStep | undefined): EpochDay {
  return step ? toEpochDay(step.startDate) : Infinity;
}

function toExclusiveEndDay(endDate: CalendarDate | null): EpochDay {
  return endDate ? toEpochDay(endDate) + 1 : Infinity;
}

function buildSeries(doses: readonly Dose[], startDay: EpochDay): DoseSeries[] {
  const series: DoseSeries[] = [];
  for (const { slot, amount, recurrence } of doses) {
    if (recurrence.kind === 'daily') {
      series.push({ slot, amount, firstDay: startDay, periodDays: 1 });
    } else if (recurrence.kind === 'interval') {
      const firstDay = toEpochDay(recurrence.firstDate);
      series.push({ slot, amount, firstDay, periodDays: recurrence.everyNDays });
    } else {
      for (const weekday of WEEKDAYS.filter(candidate => recurrence.weekdays.includes(candidate))) {
        const firstDay = SUNDAY_BEFORE_EPOCH + weekday;
        series.push({ slot, amount, firstDay, periodDays: DAYS_PER_WEEK });
      }
    }
  }
  return series;
}

function buildSegments(sortedSchedules: readonly Schedule[]): DoseSegment[] {
  const segments: DoseSegment[] = [];
  sortedSchedules.forEach((schedule, scheduleIndex) => {
    const { primingAmount } = schedule;
    const scheduleStartDay = getStartDay(schedule);
    const scheduleEndDay = Math.min(
      toExclusiveEndDay(schedule.endDate),
      getStartDay(sortedSchedules[scheduleIndex + 1]),
    );
    const steps = [schedule, ...sortByStartDate(schedule.laterSteps)];
    let startDay = scheduleStartDay;
    steps.forEach((step, stepIndex) => {
      const endDay = Math.min(scheduleEndDay, getStartDay(steps[stepIndex + 1]));
      if (startDay < endDay) {
        segments.push({
          startDay,
          endDay,
          series: buildSeries(step.doses, startDay),
          primingAmount,
        });
        startDay = endDay;
      }
    });
  });
  return segments;
}

/** Removes the paused days from `segments` in one pass over both lists. Pauses may overlap. */
function removePausedDays(
  segments: DoseTimeline,
  sortedPauses: readonly PauseRange[],
): DoseTimeline {
  const remainingSegments: DoseSegment[] = [];
  let pauseIndex = 0;
  for (const segment of segments) {
    let startDay = segment.startDay;
    while (startDay < segment.endDay) {
      const pause = sortedPauses[pauseIndex];
      const pauseStartDay = pause ? toEpochDay(pause.startDate) : Infinity;
      const pauseEndDay = Math.max(pauseStartDay, toExclusiveEndDay(pause?.endDate ?? null));
      if (startDay < pauseStartDay) {
        const endDay = Math.min(segment.endDay, pauseStartDay);
        remainingSegments.push({ ...segment, startDay, endDay });
      }
      startDay = Math.max(startDay, pauseEndDay);
      if (pauseEndDay <= segment.endDay) {
        pauseIndex++;
      }
    }
  }
  return remainingSegments;
}

/** Flattens a medication's schedules, steps and pauses into the one timeline that every count uses. */
export function buildDoseTimeline(
  schedules: readonly Schedule[],
  pauses: readonly PauseRange[],
): DoseTimeline {
  const segments = buildSegments(sortByStartDate(schedules));
  return pauses.length === 0 ? segments : removePausedDays(segments, sortByStartDate(pauses));
}
