import { buildNotifications } from './buildNotifications';
import { getDay, TODAY } from '../../../test/dates';
import {
  MAX_REMINDER_COUNT,
  type PlannedReminder,
  type ReminderItem,
} from '../../domain/reminders/reminderItem';
import type { ReminderType } from '../../domain/settings/settings';

function createItem(type: ReminderType, overrides: Partial<ReminderItem> = {}): ReminderItem {
  const subject = type === 'fill' ? { fillDate: TODAY } : { medicationId: 'medication-1' };
  return { type, key: type, date: TODAY, profileId: 'profile-1', ...subject, ...overrides };
}

function createReminder(dueItems: ReminderItem[], openItems: ReminderItem[] = []): PlannedReminder {
  return { date: TODAY, fireAt: 0, dueItems, openItems };
}

function buildNotification(dueItems: ReminderItem[], openItems?: ReminderItem[]) {
  return buildNotifications([createReminder(dueItems, openItems)])[0];
}

describe('buildNotifications', () => {
  it('counts a medication with two items once', () => {
    expect(buildNotification([createItem('expiry'), createItem('reorder')])).toMatchObject({
      title: '1 medicine needs attention',
      body: 'It’s time to reorder. A script is due for renewal.',
    });
  });

  it('counts the open items with the due ones', () => {
    const openItem = createItem('reorder', { medicationId: 'medication-2' });

    expect(buildNotification([createItem('expiry')], [openItem])?.title).toBe(
      '2 medicines need attention',
    );
  });

  it.each([
    [1, 'Fill day is tomorrow.'],
    [0, 'The box is due to be filled.'],
  ])('describes a fill on day %i', (dayOffset, body) => {
    expect(buildNotification([createItem('fill', { fillDate: getDay(dayOffset) })])).toMatchObject({
      title: 'Dosette box',
      body,
    });
  });

  it.each<[ReminderType, string]>([
    ['reorder', 'daysworth://home/profile-1'],
    ['fill', 'daysworth://box/profile-1'],
    ['repeatsOut', 'daysworth://visit-prep/profile-1'],
  ])('links a %s item to %s', (type, expectedUrl) => {
    expect(buildNotification([createItem(type)])?.url).toBe(expectedUrl);
  });

  it('links to a due item before an open one', () => {
    const openItem = createItem('reorder', { profileId: 'profile-2' });

    expect(buildNotification([createItem('fill')], [openItem])?.url).toBe(
      'daysworth://box/profile-1',
    );
  });

  it('asks the user to open the app only in the notification at the cap', () => {
    const reminders = Array.from({ length: MAX_REMINDER_COUNT }, () =>
      createReminder([createItem('reorder')]),
    );

    const index = buildNotifications(reminders).findIndex(({ body }) =>
      body.includes('keep reminders coming'),
    );

    expect(index).toBe(MAX_REMINDER_COUNT - 1);
  });
});
