import { parseUseByDate } from './parseUseByDate';

describe('parseUseByDate', () => {
  it.each([
    '05/27',
    '5/2027',
    '05.2027',
    '05-27',
    ' 05 27 ',
    '0527',
    '052027',
    'May 2027',
    'MAY27',
    'EXP 05/2027',
    'Exp. date: 05/27',
    'EXP05/27',
    'use by May 27',
    '2027-05',
    '2027 MAY',
    '31/5/27',
    '31MAY2027',
    '31st May 2027',
    '2027-05-31',
  ])('parses "%s" as 31 May 2027', text => {
    expect(parseUseByDate(text)).toBe('2027-05-31');
  });

  it('keeps the day of a full date', () => {
    expect(parseUseByDate('14/5/27')).toBe('2027-05-14');
  });

  it('ends February of a leap year on the 29th', () => {
    expect(parseUseByDate('02/28')).toBe('2028-02-29');
  });

  it.each(['', 'soon', '2027', '13/27', '31/5', '27 May', '5/6', '31/2/27'])(
    'rejects "%s"',
    text => {
      expect(parseUseByDate(text)).toBeNull();
    },
  );

  it.each(['12/01', '3/12', '0105'])('returns null for %s, which may be a day and month', text => {
    expect(parseUseByDate(text)).toBeNull();
  });
});
