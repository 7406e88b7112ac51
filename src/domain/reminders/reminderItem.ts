import type { CalendarDate } from '../calendar/calendarDate';
import type { ReminderType } from '../settings/settings';

/** iOS drops the pending notifications past 64. */
export const MAX_REMINDER_COUNT = 48;

/** One reason to notify the user on `date`. */
export type ReminderItem = {
  type: ReminderType;
  /** Identifies the item from one plan to the next. */
  key: string;
  date: CalendarDate;
  profileId: string;
  /** Absent for type `fill`. */
  medicationId?: string;
  /** Present only for type `fill`. */
  fillDate?: CalendarDate;
  /** Replaces the text of `type`, whose setting the item shares. */
  reason?: 'check' | 'missedDose' | 'supplyGap' | 'runOut' | 'trip' | 'boxDifference';
  /** The item is repeated for as long as it is open. */
  hasFollowUps?: boolean;
};

/** The one notification of `date`. */
export type PlannedReminder = {
  date: CalendarDate;
  fireAt: number;
  /** The items that it announces. Empty for a follow-up. */
  dueItems: ReminderItem[];
  /** The reorders and owings that are open on `date`, if nothing is recorded before then. */
  openItems: ReminderItem[];
};
