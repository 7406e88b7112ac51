import { range } from 'es-toolkit/math';
import fc from 'fast-check';

import type { DoseMove } from './buildDoseSeries';
import { buildDoseTimeline } from './buildDoseTimeline';
import {
  type DoseTimeline,
  findNextDoseDay,
  findPreviousDoseDay,
  findSpacingDays,
  sumUsage,
} from './doseTimeline';
import type { PauseRange } from './pause';
import { getDayParity } from './recurrence';
import type { Recurrence } from './schedule';
import { createDoses } from '../../../dev/samples/drafts';
import { getDay, TODAY } from '../../../test/dates';
import { createSchedule, createSummary } from '../../../test/factories';
import { isDoseDue, recurrenceArbitrary } from '../../../test/recurrenceModel';
import {
  type CalendarDate,
  fromEpochDay,
  toCalendarDate,
  toEpochDay,
} from '../calendar/calendarDate';

const FIRST_DAY = toEpochDay(TODAY);
const FORTNIGHTLY: Recurrence = { kind: 'interval', everyNDays: 14, firstDate: TODAY };
const MONDAYS: Recurrence = { kind: 'weekdays', weekdays: [1] };
const MONTH_ENDS: Recurrence = {
  kind: 'monthly',
  everyNMonths: 1,
  firstDate: toCalendarDate('2027-01-31'),
};

function createTimeline(recurrence: Recurrence, moves: DoseMove[] = [], pauses: PauseRange[] = []) {
  return buildDoseTimeline(
    [createSchedule({ doses: createDoses({ morning: 1 }, recurrence) })],
    pauses,
    moves,
  );
}

function listDoseDates(timeline: DoseTimeline, dayCount: number): CalendarDate[] {
  return range(FIRST_DAY, FIRST_DAY + dayCount)
    .filter(day => sumUsage(timeline, day, day + 1) > 0)
    .map(fromEpochDay);
}

describe('recurrences', () => {
  it('gives 42 tablets 56 days at 21 days on and 7 off', () => {
    const doses = createDoses(
      { morning: 1 },
      { kind: 'cycle', onDays: 21, offDays: 7, firstDate: TODAY },
    );

    expect(createSummary({ stockUnits: 42, doses }).forecast).toMatchObject({ daysLeft: 56 });
  });

  it('gives 30 tablets 20 days at 1 and 2 on alternate days', () => {
    const doses = [
      ...createDoses({ morning: 1 }, { kind: 'alternating', dayParity: getDayParity(TODAY) }),
      ...createDoses({ morning: 2 }, { kind: 'alternating', dayParity: getDayParity(getDay(1)) }),
    ];

    expect(createSummary({ stockUnits: 30, doses }).forecast).toMatchObject({ daysLeft: 20 });
  });

  it('returns to the 31st after a shorter month', () => {
    expect(listDoseDates(createTimeline(MONTH_ENDS), 90)).toEqual([
      '2027-01-31',
      '2027-02-28',
      '2027-03-31',
    ]);
  });

  it('runs three monthly doses from 31 January out on 30 April', () => {
    const doses = createDoses({ morning: 1 }, MONTH_ENDS);

    expect(createSummary({ stockUnits: 3, doses }).forecast).toMatchObject({
      runOutDate: '2027-04-30',
    });
  });

  it('finds the same next and previous dose as the reference model', () => {
    const property = fc.property(
      recurrenceArbitrary,
      fc.integer({ min: -5, max: 200 }),
      (recurrence, dayOffset) => {
        const day = FIRST_DAY + dayOffset;
        const timeline = createTimeline(recurrence);
        const doseDays = range(FIRST_DAY, FIRST_DAY + 400).filter(candidate =>
          isDoseDue(recurrence, fromEpochDay(candidate)),
        );

        expect([findPreviousDoseDay(timeline, day), findNextDoseDay(timeline, day)]).toEqual([
          doseDays.filter(doseDay => doseDay < day).at(-1) ?? null,
          doseDays.find(doseDay => doseDay >= day),
        ]);
      },
    );

    fc.assert(property, { seed: 14, numRuns: 200 });
  });

  it('finds the next dose beyond a pause', () => {
    const timeline = createTimeline(
      FORTNIGHTLY,
      [],
      [{ startDate: getDay(10), endDate: getDay(20) }],
    );

    expect(findNextDoseDay(timeline, FIRST_DAY + 1)).toBe(FIRST_DAY + 28);
  });

  it.each<[number, Recurrence]>([
    [1, { kind: 'weekdays', weekdays: [1, 2, 3, 4, 5] }],
    [1, { kind: 'cycle', onDays: 21, offDays: 7, firstDate: TODAY }],
    [3, { kind: 'weekdays', weekdays: [1, 5] }],
    [7, MONDAYS],
    [14, FORTNIGHTLY],
    [28, MONTH_ENDS],
  ])('gives a spacing of %i days for %j', (expectedDays, recurrence) => {
    expect(findSpacingDays(createTimeline(recurrence), FIRST_DAY)).toBe(expectedDays);
  });
});

describe('moved doses', () => {
  const createMove = (dueOffset: number, takenOffset: number | null): DoseMove => ({
    dueDate: getDay(dueOffset),
    takenDate: takenOffset === null ? null : getDay(takenOffset),
  });

  it.each<[string, Recurrence, DoseMove[], number[]]>([
    ['runs an interval on from a late dose', FORTNIGHTLY, [createMove(14, 17)], [0, 17, 31, 45]],
    ['runs an interval on from an early dose', FORTNIGHTLY, [createMove(14, 12)], [0, 12, 26, 40]],
    ['drops the due dates that a late dose passes', FORTNIGHTLY, [createMove(14, 30)], [0, 30, 44]],
    ['keeps the dates after a skipped dose', FORTNIGHTLY, [createMove(14, null)], [0, 28, 42]],
    ['moves a dose twice', FORTNIGHTLY, [createMove(17, 20), createMove(14, 17)], [0, 20, 34, 48]],
    ['ignores a date that has no dose', FORTNIGHTLY, [createMove(15, 17)], [0, 14, 28, 42]],
    [
      'keeps the weekday after a late dose',
      MONDAYS,
      [createMove(7, 9)],
      [0, 9, 14, 21, 28, 35, 42],
    ],
  ])('%s', (_title, recurrence, moves, expectedOffsets) => {
    expect(listDoseDates(createTimeline(recurrence, moves), 49)).toEqual(
      expectedOffsets.map(getDay),
    );
  });

  it('runs calendar months on from the date taken', () => {
    const move = { dueDate: toCalendarDate('2027-01-31'), takenDate: toCalendarDate('2027-02-03') };

    expect(listDoseDates(createTimeline(MONTH_ENDS, [move]), 60)).toEqual([
      '2027-02-03',
      '2027-03-03',
    ]);
  });

  it('moves a dose out of a pause', () => {
    const pause = { startDate: getDay(10), endDate: getDay(20) };
    const timeline = createTimeline(FORTNIGHTLY, [createMove(14, 22)], [pause]);

    expect(listDoseDates(timeline, 40)).toEqual([0, 22, 36].map(getDay));
  });

  it('keeps a move when a later schedule changes only the amount', () => {
    const schedules = [
      createSchedule({ doses: createDoses({ morning: 1 }, FORTNIGHTLY) }),
      createSchedule({ doses: createDoses({ morning: 2 }, FORTNIGHTLY), startDate: getDay(20) }),
    ];

    expect(listDoseDates(buildDoseTimeline(schedules, [], [createMove(14, 17)]), 40)).toEqual(
      [0, 17, 31].map(getDay),
    );
  });
});
