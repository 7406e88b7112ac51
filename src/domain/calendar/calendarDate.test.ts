import { addDays, addMonths, getLocalDate, getWeekday, toCalendarDate } from './calendarDate';

describe('calendarDate', () => {
  it('adds days across the end of daylight saving', () => {
    expect(addDays(toCalendarDate('2027-03-25'), 18)).toBe('2027-04-12');
  });

  it('clamps added months to the end of a shorter month', () => {
    expect(addMonths(toCalendarDate('2028-02-29'), 12)).toBe('2029-02-28');
  });

  it('takes the date of an instant from the local time zone', () => {
    expect(getLocalDate(new Date('2027-01-10T14:00:00Z'))).toBe('2027-01-11');
  });

  it('numbers Sunday 7', () => {
    expect(getWeekday(toCalendarDate('2027-01-10'))).toBe(7);
  });
});
