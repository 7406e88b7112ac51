import { listReminderItems } from './listReminderItems';
import { MAX_REMINDER_COUNT, type PlannedReminder, type ReminderItem } from './reminderItem';
import type { ScheduledReminder } from './scheduledReminder';
import {
  addDays,
  type CalendarDate,
  getLaterDate,
  getLocalDate,
  toLocalInstant,
} from '../calendar/calendarDate';
import { groupBy } from '../collections';
import type { MedicationSummary } from '../medications/summarizeMedication';
import type { Settings } from '../settings/settings';

const FOLLOW_UP_DAYS = 4;
// The operating system rejects a time that has passed when the request reaches it.
const SCHEDULING_MARGIN_MS = 5000;

/** The notifications that have fired: the time of the last, and their items that still apply. */
type ReminderHistory = Omit<ScheduledReminder, 'id'>;

type ReminderPlanInput = {
  /** The active medications of every profile. */
  summaries: readonly MedicationSummary[];
  settings: Pick<Settings, 'reminderTime' | 'disabledReminderTypes'>;
  /** The records of the previous plan. */
  scheduledReminders: readonly ScheduledReminder[];
  now: Date;
};

export type ReminderPlan = { history: ReminderHistory | null; reminders: PlannedReminder[] };

/** Removes the key of an item that is deleted or no longer due, so that it can notify again. */
function summarizeHistory(
  { scheduledReminders, now }: ReminderPlanInput,
  items: readonly ReminderItem[],
): ReminderHistory | null {
  const firedReminders = scheduledReminders.filter(reminder => reminder.fireAt <= now.getTime());
  if (firedReminders.length === 0) {
    return null;
  }
  const today = getLocalDate(now);
  const firedKeys = new Set(firedReminders.flatMap(reminder => reminder.itemKeys));
  return {
    fireAt: Math.max(...firedReminders.map(reminder => reminder.fireAt)),
    itemKeys: items
      .filter(item => item.date <= today && firedKeys.has(item.key))
      .map(item => item.key),
  };
}

/** Returns today, unless its reminder time has passed or it has had its notification. */
function findFirstDate(
  { settings, now }: ReminderPlanInput,
  lastNotifiedDate: CalendarDate | null,
): CalendarDate {
  const today = getLocalDate(now);
  const remainingMs = toLocalInstant(today, settings.reminderTime).getTime() - now.getTime();
  return remainingMs > SCHEDULING_MARGIN_MS && lastNotifiedDate !== today
    ? today
    : addDays(today, 1);
}

/** Plans the soonest notifications, one per date, on the assumption that the app is not opened again. */
export function planReminders(input: ReminderPlanInput): ReminderPlan {
  const { reminderTime, disabledReminderTypes } = input.settings;
  const items = listReminderItems(input.summaries, getLocalDate(input.now)).filter(
    item => !disabledReminderTypes.includes(item.type),
  );
  const history = summarizeHistory(input, items);
  const lastNotifiedDate = history && getLocalDate(history.fireAt);
  const firstDate = findFirstDate(input, lastNotifiedDate);

  const notifiedKeys = new Set(history?.itemKeys);
  const dueItemsByDate = groupBy(
    items.filter(item => !notifiedKeys.has(item.key)),
    item => getLaterDate(item.date, firstDate),
  );
  const dueDates = [...dueItemsByDate.keys()].sort();
  const followUpItems = items.filter(item => item.hasFollowUps);
  const listOpenItems = (date: CalendarDate) => followUpItems.filter(item => item.date <= date);

  function findNextDate(previousDate: CalendarDate): CalendarDate | undefined {
    const dueDate = dueDates.find(candidate => candidate > previousDate);
    const followUpDate = getLaterDate(addDays(previousDate, FOLLOW_UP_DAYS), firstDate);
    const isFollowUpFirst = !dueDate || followUpDate < dueDate;
    return isFollowUpFirst && listOpenItems(followUpDate).length > 0 ? followUpDate : dueDate;
  }

  const reminders: PlannedReminder[] = [];
  let date = lastNotifiedDate ? findNextDate(lastNotifiedDate) : dueDates[0];
  while (date && reminders.length < MAX_REMINDER_COUNT) {
    reminders.push({
      date,
      fireAt: toLocalInstant(date, reminderTime).getTime(),
      dueItems: dueItemsByDate.get(date) ?? [],
      openItems: listOpenItems(date),
    });
    date = findNextDate(date);
  }
  return { history, reminders };
}
