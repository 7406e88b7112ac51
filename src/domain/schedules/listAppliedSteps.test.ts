import { listAppliedSteps } from './listAppliedSteps';
import type { Schedule } from './schedule';
import { createDoses } from '../../../dev/samples/drafts';
import { getDay } from '../../../test/dates';
import { createSchedule } from '../../../test/factories';
import type { CalendarDate } from '../calendar/calendarDate';

const taper = createSchedule({
  doses: createDoses({ morning: 3 }),
  laterSteps: [
    { startDate: getDay(5), doses: createDoses({ morning: 2 }) },
    { startDate: getDay(10), doses: createDoses({ morning: 1 }) },
  ],
});

function listStartDates(schedules: Schedule[], today: CalendarDate) {
  return listAppliedSteps(schedules, today).map(step => step.startDate);
}

describe('listAppliedSteps', () => {
  it('lists the steps of a taper up to today', () => {
    expect(listStartDates([taper], getDay(5))).toEqual([0, 5].map(getDay));
  });

  it('omits a step that a later schedule replaced', () => {
    const schedules = [taper, createSchedule({ startDate: getDay(7) })];

    expect(listStartDates(schedules, getDay(20))).toEqual([0, 5, 7].map(getDay));
  });
});
