import { z } from 'zod';

import { createIntegerInput } from '../../shared/forms/inputSchemas';
import { i18n } from '../../shared/i18n/i18n';

export const DAY_PERIODS = ['am', 'pm'] as const;

type DayPeriod = (typeof DAY_PERIODS)[number];
type HourFields = { hour: string; period: DayPeriod };

const HOURS_PER_DAY = 24;
const HOURS_PER_PERIOD = 12;
const MINUTES_PER_HOUR = 60;
const MINUTE_STEP = 5;

const hourInput = createIntegerInput(0, HOURS_PER_DAY - 1);
const minuteInput = createIntegerInput(0, MINUTES_PER_HOUR - 1);

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** An hour that exists only on the 24-hour clock ignores `period`. */
function toHourOfDay(hour: number, period: DayPeriod): number {
  const isAmbiguous = hour >= 1 && hour <= HOURS_PER_PERIOD;
  const periodOffset = period === 'pm' ? HOURS_PER_PERIOD : 0;
  return isAmbiguous ? (hour % HOURS_PER_PERIOD) + periodOffset : hour;
}

function toHourFields(hourOfDay: number): HourFields {
  return {
    hour: String(hourOfDay % HOURS_PER_PERIOD || HOURS_PER_PERIOD),
    period: hourOfDay < HOURS_PER_PERIOD ? 'am' : 'pm',
  };
}

/** Gives `HH:mm`. */
export const reminderTimeFormSchema = z
  .object({ hour: hourInput, minute: minuteInput, period: z.enum(DAY_PERIODS) })
  .transform(({ hour, minute, period }) => ({
    reminderTime: `${formatTwoDigits(toHourOfDay(hour, period))}:${formatTwoDigits(minute)}`,
  }));

type ReminderTimeFields = z.input<typeof reminderTimeFormSchema>;

export function toReminderTimeFields(reminderTime: string): ReminderTimeFields {
  const [hour = 0, minute = 0] = reminderTime.split(':').map(Number);
  return { ...toHourFields(hour), minute: formatTwoDigits(minute) };
}

/** "8:00 am" */
export function formatReminderTime(reminderTime: string): string {
  const { hour, minute, period } = toReminderTimeFields(reminderTime);
  return `${hour}:${minute} ${i18n.t(`reminders:time.${period}`)}`;
}

/** Steps on the 24-hour clock, so `period` changes at noon and midnight. */
export function stepHour(fields: HourFields, direction: 1 | -1): HourFields {
  const hourOfDay = toHourOfDay(
    hourInput.safeParse(fields.hour).data ?? HOURS_PER_PERIOD,
    fields.period,
  );
  return toHourFields((hourOfDay + direction + HOURS_PER_DAY) % HOURS_PER_DAY);
}

/** Moves to the next multiple of five in `direction`, and wraps around the hour. */
export function stepMinute(text: string, direction: 1 | -1): string {
  const stepCount = (minuteInput.safeParse(text).data ?? 0) / MINUTE_STEP;
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return formatTwoDigits((nextStepCount * MINUTE_STEP + MINUTES_PER_HOUR) % MINUTES_PER_HOUR);
}
