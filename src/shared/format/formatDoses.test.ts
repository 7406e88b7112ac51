import { formatCurrentDoses, formatDoses, formatNextDose } from './formatDoses';
import { createDoses } from '../../../dev/samples/drafts';
import { getDay, TODAY } from '../../../test/dates';
import { createSchedule } from '../../../test/factories';
import { type Weekday, WEEKDAYS } from '../../domain/calendar/calendarDate';
import type { DoseUnit } from '../../domain/medications/medication';
import { toQuantity } from '../../domain/quantity/quantity';
import { buildDoseTimeline } from '../../domain/schedules/buildDoseTimeline';
import { getDayParity } from '../../domain/schedules/recurrence';
import type { Recurrence } from '../../domain/schedules/schedule';

const createWeekdays = (...weekdays: Weekday[]): Recurrence => ({ kind: 'weekdays', weekdays });
const createInterval = (everyNDays: number): Recurrence => ({
  kind: 'interval',
  everyNDays,
  firstDate: TODAY,
});

describe('formatDoses', () => {
  it.each<[string, DoseUnit, ...Parameters<typeof createDoses>]>([
    ['1 tablet at bedtime', 'tablet', { bedtime: 1 }],
    ['2 tablets in the evening', 'tablet', { evening: 2 }],
    ['2 puffs morning and evening', 'puff', { morning: 2, evening: 2 }],
    ['½ tablet in the morning, 1 tablet in the evening', 'tablet', { morning: 0.5, evening: 1 }],
    ['1 tablet on Sunday mornings', 'tablet', { morning: 1 }, createWeekdays(7)],
    [
      '1 tablet morning and evening on Mondays',
      'tablet',
      { morning: 1, evening: 1 },
      createWeekdays(1),
    ],
    ['2.5 mL at midday, Mon–Fri', 'mL', { midday: 2.5 }, createWeekdays(5, 4, 3, 2, 1)],
    [
      '1 drop at bedtime, Mon–Wed, Sat and Sun',
      'drop',
      { bedtime: 1 },
      createWeekdays(1, 2, 3, 6, 7),
    ],
    ['1 capsule at bedtime', 'capsule', { bedtime: 1 }, createWeekdays(...WEEKDAYS)],
    ['1 tablet at bedtime every second day', 'tablet', { bedtime: 1 }, createInterval(2)],
    ['1 patch in the morning every 3 days', 'patch', { morning: 1 }, createInterval(3)],
    ['1 patch in the morning once a week', 'patch', { morning: 1 }, createInterval(7)],
    ['1 dose every 2 weeks', 'dose', { morning: 1 }, createInterval(14)],
    [
      '1 injection every 6 months',
      'injection',
      { morning: 1 },
      { kind: 'monthly', everyNMonths: 6, firstDate: TODAY },
    ],
    [
      '1 tablet at bedtime, 21 days on and 7 days off',
      'tablet',
      { bedtime: 1 },
      { kind: 'cycle', onDays: 21, offDays: 7, firstDate: TODAY },
    ],
  ])('writes "%s"', (expectedText, unit, ...doseArguments) => {
    expect(formatDoses(createDoses(...doseArguments), unit)).toBe(expectedText);
  });

  it('writes both days of alternating amounts', () => {
    const doses = [
      ...createDoses({ bedtime: 1 }, { kind: 'alternating', dayParity: getDayParity(TODAY) }),
      ...createDoses({ bedtime: 2 }, { kind: 'alternating', dayParity: getDayParity(getDay(1)) }),
    ];

    expect(formatDoses(doses, 'tablet')).toBe(
      'One day 1 tablet at bedtime; the next day 2 tablets at bedtime',
    );
  });
});

describe('formatCurrentDoses', () => {
  const regularDoses = createDoses({ morning: 2, bedtime: 2 });

  it.each([
    ['As needed', [], null],
    ['2 tablets as needed', [], toQuantity(2)],
    ['2 tablets morning and bedtime, and as needed', regularDoses, toQuantity(2)],
    ['2 tablets morning and bedtime, and 1 tablet as needed', regularDoses, toQuantity(1)],
  ])('writes "%s"', (expectedText, doses, asNeededAmount) => {
    expect(formatCurrentDoses(createSchedule({ doses, asNeededAmount }), 'tablet', TODAY)).toBe(
      expectedText,
    );
  });
});

describe('formatNextDose', () => {
  it.each([
    [14, 'Next dose Mon 25 Jan'],
    [13, null],
  ])('for a dose every %i days gives %s', (everyNDays, expectedText) => {
    const doses = createDoses({ morning: 1 }, createInterval(everyNDays));

    expect(formatNextDose(buildDoseTimeline([createSchedule({ doses })], []), getDay(1))).toBe(
      expectedText,
    );
  });
});
