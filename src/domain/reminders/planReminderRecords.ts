import type { ReminderPlan } from './planReminders';
import type { ScheduledReminder } from './scheduledReminder';
import { deleteRecord, putRecord, type RecordChange } from '../records/recordChange';

/** Ids are indexes and not dates, so the table does not gain a tombstone for every day that passes. */
export function listReminderRecords({ history, reminders }: ReminderPlan): ScheduledReminder[] {
  const pendingRecords = reminders.map(({ fireAt, dueItems }, index) => ({
    id: `pending:${index}`,
    fireAt,
    itemKeys: dueItems.map(item => item.key),
  }));
  return history ? [{ id: 'history', ...history }, ...pendingRecords] : pendingRecords;
}

/** Replaces `storedRecords` with the records of `plan`. */
export function planReminderRecords(
  storedRecords: readonly ScheduledReminder[],
  plan: ReminderPlan,
): RecordChange[] {
  const records = listReminderRecords(plan);
  const ids = new Set(records.map(record => record.id));
  return [
    ...storedRecords
      .filter(({ id }) => !ids.has(id))
      .map(({ id }) => deleteRecord('scheduledReminders', id)),
    ...records.map(record => putRecord('scheduledReminders', record)),
  ];
}
