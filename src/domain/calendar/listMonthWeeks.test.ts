import { toCalendarDate } from './calendarDate';
import { listMonthWeeks } from './listMonthWeeks';

describe('listMonthWeeks', () => {
  it('starts a month under its weekday', () => {
    expect(listMonthWeeks(toCalendarDate('2027-01-01'))[0]).toEqual([
      null,
      null,
      null,
      null,
      '2027-01-01',
      '2027-01-02',
      '2027-01-03',
    ]);
  });

  it.each([
    ['2027-02-01', 4],
    ['2027-08-01', 6],
  ])('gives the month from %s %i weeks', (monthStart, weekCount) => {
    expect(listMonthWeeks(toCalendarDate(monthStart))).toHaveLength(weekCount);
  });

  it('includes a leap day', () => {
    expect(listMonthWeeks(toCalendarDate('2028-02-01')).flat()).toContain('2028-02-29');
  });
});
