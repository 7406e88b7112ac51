import { parseCalendarDate } from './parseCalendarDate';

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
