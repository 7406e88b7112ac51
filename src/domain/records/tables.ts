import type { z } from 'zod';

import { boxSchema, fillSchema } from '../box/box';
import { linkDraftSchema } from '../importing/linkDraft';
import { medicationSchema } from '../medications/medication';
import { profileSchema } from '../profiles/profile';
import { scheduledReminderSchema } from '../reminders/scheduledReminder';
import { pauseSchema } from '../schedules/pause';
import { scheduleSchema } from '../schedules/schedule';
import { scriptSchema } from '../scripts/script';
import { deviceSettingsSchema, settingsSchema } from '../settings/settings';
import { owingSchema } from '../stock/owing';
import { stockEventSchema } from '../stock/stockEvent';
import { syncConfigurationSchema } from '../sync/syncConfiguration';
import { appointmentSchema } from '../visit/appointment';

/** The tables that backups and sync carry. */
const SYNCED_TABLE_SCHEMAS = {
  profiles: profileSchema,
  medications: medicationSchema,
  schedules: scheduleSchema,
  pauses: pauseSchema,
  scripts: scriptSchema,
  owings: owingSchema,
  stockEvents: stockEventSchema,
  boxes: boxSchema,
  fills: fillSchema,
  appointments: appointmentSchema,
  settings: settingsSchema,
};

/** The tables that never leave the device. */
const LOCAL_TABLE_SCHEMAS = {
  deviceSettings: deviceSettingsSchema,
  linkDrafts: linkDraftSchema,
  scheduledReminders: scheduledReminderSchema,
  syncConfigurations: syncConfigurationSchema,
};

export const TABLE_SCHEMAS = { ...SYNCED_TABLE_SCHEMAS, ...LOCAL_TABLE_SCHEMAS };

export type TableName = keyof typeof TABLE_SCHEMAS;
export type SyncedTableName = keyof typeof SYNCED_TABLE_SCHEMAS;
export type Entity<Table extends TableName = TableName> = z.infer<(typeof TABLE_SCHEMAS)[Table]>;

export const TABLE_NAMES = Object.keys(TABLE_SCHEMAS) as TableName[];
export const SYNCED_TABLE_NAMES = Object.keys(SYNCED_TABLE_SCHEMAS) as SyncedTableName[];

export function isSyncedTable(table: TableName): table is SyncedTableName {
  return table in SYNCED_TABLE_SCHEMAS;
}
