import type { z } from 'zod';

import { boxSchema, fillSchema } from '../box/box';
import { boxDaySchema } from '../box/boxDay';
import { damageReportSchema } from '../damage/damageReport';
import { externalDeviceSchema } from '../household/externalDevice';
import { linkDraftSchema } from '../importing/linkDraft';
import { medicationSchema } from '../medications/medication';
import { doseOutcomeSchema } from '../missedDoses/doseOutcome';
import { profileSchema } from '../profiles/profile';
import { scheduledReminderSchema } from '../reminders/scheduledReminder';
import { pauseSchema } from '../schedules/pause';
import { scheduleSchema } from '../schedules/schedule';
import { codeCheckSchema } from '../scripts/codeCheck';
import { scriptSchema } from '../scripts/script';
import { DEFAULT_SETTINGS, deviceSettingsSchema, settingsSchema } from '../settings/settings';
import { owingSchema } from '../stock/owing';
import { stockEventSchema } from '../stock/stockEvent';
import { cloudCopySchema } from '../sync/cloudCopy';
import { syncConfigurationSchema } from '../sync/syncConfiguration';
import { tripRecordSchema } from '../trip/trip';
import { appointmentSchema } from '../visit/appointment';

/** The `field` that holds the id of a record's owner in `table`. Null in that field means no owner. */
type OwnerField = { table: 'profiles' | 'medications'; field: string };

/** How the records of a table merge field by field. */
export type FieldMergeRules = {
  /** Arrays of strings, in which each element merges separately. */
  setFields?: readonly string[];
  /** Fields that are valid only together: an edit of one counts as an edit of all. */
  coupledFields?: readonly string[];
  /** What a device uses before the record exists. Creating it edits only the fields that differ. */
  defaultValue?: object;
};

type TableDefinition = {
  schema: z.ZodType<{ id: string }>;
  /** Outermost first. A record is deleted with any of its owners. */
  owners: readonly OwnerField[];
  /** Without it, the later version of a record replaces the earlier one whole. */
  fieldMerge?: FieldMergeRules;
};

const PROFILE: OwnerField = { table: 'profiles', field: 'profileId' };
const MEDICATION: OwnerField = { table: 'medications', field: 'medicationId' };

/** The tables that backups and sync carry. */
const SYNCED_TABLES = {
  profiles: { schema: profileSchema, owners: [], fieldMerge: {} },
  medications: {
    schema: medicationSchema,
    owners: [PROFILE],
    fieldMerge: {
      setFields: ['aliases', 'separateMedicationIds'],
      coupledFields: ['form', 'unit', 'usesPerUnit'],
    },
  },
  schedules: { schema: scheduleSchema, owners: [MEDICATION] },
  doseOutcomes: { schema: doseOutcomeSchema, owners: [MEDICATION] },
  pauses: { schema: pauseSchema, owners: [PROFILE, MEDICATION] },
  scripts: { schema: scriptSchema, owners: [MEDICATION] },
  codeChecks: { schema: codeCheckSchema, owners: [] },
  owings: { schema: owingSchema, owners: [MEDICATION] },
  stockEvents: { schema: stockEventSchema, owners: [MEDICATION] },
  boxes: {
    schema: boxSchema,
    owners: [PROFILE],
    fieldMerge: { coupledFields: ['startDate', 'lengthDays'] },
  },
  fills: { schema: fillSchema, owners: [PROFILE] },
  boxDays: { schema: boxDaySchema, owners: [MEDICATION] },
  appointments: { schema: appointmentSchema, owners: [PROFILE] },
  trips: {
    schema: tripRecordSchema,
    owners: [PROFILE],
    fieldMerge: { coupledFields: ['startDate', 'endDate'] },
  },
  settings: {
    schema: settingsSchema,
    owners: [],
    fieldMerge: { setFields: ['disabledReminderTypes'], defaultValue: DEFAULT_SETTINGS },
  },
  externalDevices: { schema: externalDeviceSchema, owners: [] },
  damageReports: { schema: damageReportSchema, owners: [] },
} satisfies Record<string, TableDefinition>;

/** The tables that sync does not carry. */
const LOCAL_TABLES = {
  cloudCopies: { schema: cloudCopySchema, owners: [] },
  localDamageReports: { schema: damageReportSchema, owners: [] },
  deviceSettings: { schema: deviceSettingsSchema, owners: [] },
  linkDrafts: { schema: linkDraftSchema, owners: [PROFILE] },
  scheduledReminders: { schema: scheduledReminderSchema, owners: [] },
  syncConfigurations: { schema: syncConfigurationSchema, owners: [] },
} satisfies Record<string, TableDefinition>;

type Tables = typeof SYNCED_TABLES & typeof LOCAL_TABLES;

export type TableName = keyof Tables;
export type SyncedTableName = keyof typeof SYNCED_TABLES;
export type Entity<Table extends TableName = TableName> = z.infer<Tables[Table]['schema']>;
export type RecordReference = { table: TableName; id: string };

export const TABLES: Record<TableName, TableDefinition> = { ...SYNCED_TABLES, ...LOCAL_TABLES };
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];
export const SYNCED_TABLE_NAMES = Object.keys(SYNCED_TABLES) as SyncedTableName[];

const OWNER_TABLE_NAMES = new Set<TableName>(
  TABLE_NAMES.flatMap(table => TABLES[table].owners.map(owner => owner.table)),
);

export function isSyncedTable(table: string): table is SyncedTableName {
  return table in SYNCED_TABLES;
}

export function isOwnerTable(table: TableName): boolean {
  return OWNER_TABLE_NAMES.has(table);
}

export function getRecordKey({ table, id }: RecordReference): string {
  return `${table}/${id}`;
}

/** Returns the owners that `entity` names, outermost first. */
export function listOwners(table: TableName, entity: Entity): RecordReference[] {
  return TABLES[table].owners
    .map(owner => ({ table: owner.table, id: Reflect.get(entity, owner.field) }))
    .filter(owner => owner.id !== null);
}
