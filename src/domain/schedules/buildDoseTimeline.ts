import { buildDoseSeries, type DoseMove } from './buildDoseSeries';
import type { DoseSegment, DoseTimeline } from './doseTimeline';
import type { PauseRange } from './pause';
import { sortByStartDate } from './regimen';
import type { DoseStep, Schedule } from './schedule';
import { type CalendarDate, type EpochDay, toEpochDay } from '../calendar/calendarDate';
import { compareStrings } from '../collections';

function getStartDay(step: DoseStep | undefined): EpochDay {
  return step ? toEpochDay(step.startDate) : Infinity;
}

function toExclusiveEndDay(endDate: CalendarDate | null): EpochDay {
  return endDate ? toEpochDay(endDate) + 1 : Infinity;
}

function buildSegments(
  sortedSchedules: readonly Schedule[],
  sortedMoves: readonly DoseMove[],
): DoseSegment[] {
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
          doses: step.doses,
          series: buildDoseSeries(step.doses, startDay, endDay, sortedMoves),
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

/**
 * Flattens a medication's schedules, steps and pauses into the one timeline that every count uses.
 * `moves` apply before `pauses`: a dose can move out of a pause, and a paused day consumes nothing.
 */
export function buildDoseTimeline(
  schedules: readonly Schedule[],
  pauses: readonly PauseRange[],
  moves: readonly DoseMove[] = [],
): DoseTimeline {
  const sortedMoves = [...moves].sort((left, right) => compareStrings(left.dueDate, right.dueDate));
  const segments = buildSegments(sortByStartDate(schedules), sortedMoves);
  return pauses.length === 0 ? segments : removePausedDays(segments, sortByStartDate(pauses));
}
