import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { formatDeepLink } from '../../domain/deepLinks/deepLink';
import {
  MAX_REMINDER_COUNT,
  type PlannedReminder,
  type ReminderItem,
} from '../../domain/reminders/reminderItem';
import type { ReminderNotification } from '../../services/ReminderService';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'reminders', 'notification');

/** `target` is the tab that shows the item. The item with the lowest `rank` decides what a tap opens. */
const TYPE_RULES = {
  reorder: { rank: 0, target: 'home' },
  owing: { rank: 1, target: 'home' },
  fill: { rank: 2, target: 'box' },
  expiry: { rank: 3, target: 'home' },
  repeatsOut: { rank: 4, target: 'visit-prep' },
} as const;

function sortByUrgency(items: readonly ReminderItem[]): ReminderItem[] {
  return [...items].sort((left, right) => TYPE_RULES[left.type].rank - TYPE_RULES[right.type].rank);
}

function getReason({ type, fillDate, reason }: ReminderItem, date: CalendarDate) {
  return reason ?? (fillDate && fillDate > date ? 'fillTomorrow' : type);
}

function buildNotification(
  { date, fireAt, dueItems, openItems }: PlannedReminder,
  isAtCap: boolean,
): ReminderNotification {
  const items = [...sortByUrgency(dueItems), ...sortByUrgency(openItems)];
  const [firstItem] = items;
  const medicationCount = new Set(items.flatMap(item => item.medicationId ?? [])).size;
  const reasons = new Set(items.map(item => getReason(item, date)));
  const sentences = [...reasons].map(reason => t(`reasons.${reason}`));
  return {
    id: `reminder-${date}`,
    fireAt,
    title: medicationCount > 0 ? t('title', { count: medicationCount }) : t('boxTitle'),
    body: (isAtCap ? [...sentences, t('lastScheduled')] : sentences).join(' '),
    url: formatDeepLink({
      target: firstItem ? TYPE_RULES[firstItem.type].target : 'home',
      id: firstItem?.profileId,
    }),
  };
}

/** A planned reminder holds no name, so no field of a notification can. */
export function buildNotifications(reminders: readonly PlannedReminder[]): ReminderNotification[] {
  return reminders.map((reminder, index) =>
    buildNotification(reminder, index === MAX_REMINDER_COUNT - 1),
  );
}
