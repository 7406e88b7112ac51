import {
  formatReminderTime,
  reminderTimeFormSchema,
  stepHour,
  stepMinute,
} from './reminderTimeForm';

describe('reminderTimeFormSchema', () => {
  it.each([
    ['8', '0', 'am', '08:00'],
    ['08', '05', 'pm', '20:05'],
    ['12', '00', 'am', '00:00'],
    ['12', '30', 'pm', '12:30'],
    ['18', '30', 'am', '18:30'],
    ['0', '15', 'pm', '00:15'],
  ])('parses %s:%s %s as %s', (hour, minute, period, reminderTime) => {
    expect(reminderTimeFormSchema.parse({ hour, minute, period })).toEqual({ reminderTime });
  });

  it.each([
    ['24', '00', 'Enter a whole number from 0 to 23.'],
    ['', '00', 'Enter a whole number from 0 to 23.'],
    ['8', '60', 'Enter a whole number from 0 to 59.'],
  ])('rejects "%s:%s" with a message that names the limit', (hour, minute, message) => {
    expect(
      reminderTimeFormSchema.safeParse({ hour, minute, period: 'am' }).error?.issues,
    ).toMatchObject([{ message }]);
  });
});

describe('formatReminderTime', () => {
  it.each([
    ['00:05', '12:05 am'],
    ['12:00', '12:00 pm'],
    ['20:30', '8:30 pm'],
  ])('formats %s as %s', (reminderTime, expectedText) => {
    expect(formatReminderTime(reminderTime)).toBe(expectedText);
  });
});

describe('stepHour', () => {
  it.each([
    ['12', 1, '1'],
    ['1', -1, '12'],
    ['', -1, '11'],
  ] as const)('steps "%s" by %i to %s', (text, direction, expectedText) => {
    expect(stepHour(text, direction)).toBe(expectedText);
  });
});

describe('stepMinute', () => {
  it.each([
    ['55', 1, '00'],
    ['00', -1, '55'],
    ['07', 1, '10'],
    ['07', -1, '05'],
  ] as const)('steps "%s" by %i to %s', (text, direction, expectedText) => {
    expect(stepMinute(text, direction)).toBe(expectedText);
  });
});
