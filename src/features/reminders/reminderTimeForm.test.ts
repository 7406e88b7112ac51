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
    ['11', 'am', 1, { hour: '12', period: 'pm' }],
    ['12', 'pm', -1, { hour: '11', period: 'am' }],
    ['11', 'pm', 1, { hour: '12', period: 'am' }],
    ['12', 'am', -1, { hour: '11', period: 'pm' }],
    ['12', 'pm', 1, { hour: '1', period: 'pm' }],
    ['18', 'am', 1, { hour: '7', period: 'pm' }],
    ['', 'am', 1, { hour: '1', period: 'am' }],
  ] as const)('steps "%s" %s by %i to %j', (hour, period, direction, expectedFields) => {
    expect(stepHour({ hour, period }, direction)).toEqual(expectedFields);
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
