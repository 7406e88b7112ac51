import { toCalendarDate } from './calendarDate';
import { type DateRange, parseCalendarDate, parseDayAndMonth } from './parseCalendarDate';

describe('parseCalendarDate', () => {
  it.each([
    '3/4/27',
    '03-04-2027',
    '3.4.2027',
    '3 Apr 2027',
    '3rd april, 2027',
    '03-APR-27',
    ' 3 / 4 / 2027 ',
    '2027-04-03',
  ])('parses %j as 3 April 2027', text => {
    expect(parseCalendarDate(text)).toBe('2027-04-03');
  });

  it('parses the Australian abbreviation of September', () => {
    expect(parseCalendarDate('3 Sept 2027')).toBe('2027-09-03');
  });

  it.each(['', '31/2/2027', '4/13/2027', '3/4', '3/4/202', 'tomorrow', '3 Juxy 2027'])(
    'returns null for %j',
    text => {
      expect(parseCalendarDate(text)).toBeNull();
    },
  );
});

describe('parseDayAndMonth on 10 January 2027', () => {
  const today = toCalendarDate('2027-01-10');

  it.each<[string, DateRange, string]>([
    ['14 Jan', {}, '2027-01-14'],
    ['14/1', {}, '2027-01-14'],
    ['28/12', {}, '2026-12-28'],
    ['14 Jan', { maxDate: today }, '2026-01-14'],
    ['10 Jan', { maxDate: today }, '2027-01-10'],
    ['28/12', { minDate: today }, '2027-12-28'],
    ['1 June', { minDate: toCalendarDate('2029-07-01') }, '2030-06-01'],
    ['29 Feb', { minDate: today }, '2028-02-29'],
  ])('reads %s in %j as %s', (text, range, expectedDate) => {
    expect(parseDayAndMonth(text, today, range)).toBe(expectedDate);
  });

  it('returns the nearest date if the range has none, for the field to reject', () => {
    const range = { minDate: today, maxDate: toCalendarDate('2027-01-20') };

    expect(parseDayAndMonth('5 Jan', today, range)).toBe('2027-01-05');
  });

  it.each(['', '14', '31/2', '5/27', '14/1/27', '14/1/2', '2027-01'])('rejects "%s"', text => {
    expect(parseDayAndMonth(text, today)).toBeNull();
  });
});
