import { mapValues, omit } from 'es-toolkit/object';

import type { OutdatedRecord, OutdatedValue, UpgradeContext } from './outdatedRecord';
import { EMPTY_PERSON_DETAILS } from '../profiles/profile';
import { writeFields } from '../records/fieldVersions';
import type { Cascade } from '../records/storedRecord';
import { type TableName, TABLES } from '../records/tables';
import { getSupplyId, type Supply } from '../scripts/supply';

const REMINDER_TYPES = ['reorder', 'expiry', 'repeatsOut', 'owing', 'fill'];

// Version 1 kept these facts in ids. The last number of a script's id rises with each supply; after
// an expiry date it started at `FIRST_SEQUENCE_NUMBER` minus the supplies left, and otherwise at 0.
const FIRST_SEQUENCE_NUMBER = 100;
const EXPIRY_DATE_PATTERN = /:\d{4}-\d{2}-\d{2}$/;
const MEDICATION_ID_PATTERN = /(?:script|schedule):([^:]+):/;
const PICKUP_ID_PATTERN = /^pickup:(script:.+)$/;
const OWING_ID_PATTERN = /^owing:(pickup:.+)$/;

function parseScriptId(scriptId: string): Supply {
  const [prescriptionId = scriptId, sequenceNumber = 0] = scriptId.split('.');
  const firstNumber = EXPIRY_DATE_PATTERN.test(prescriptionId) ? FIRST_SEQUENCE_NUMBER : 0;
  return { prescriptionId, supplyNumber: firstNumber - Number(sequenceNumber) };
}

function parsePickupId(owingId: string): string | null {
  return OWING_ID_PATTERN.exec(owingId)?.[1] ?? null;
}

/** The fields that version 2 adds, with the values that a version 1 record gets. */
const ADDED_FIELDS: Partial<Record<TableName, OutdatedValue>> = {
  profiles: EMPTY_PERSON_DETAILS,
  medications: {
    ingredient: '',
    directions: '',
    purpose: '',
    snoozes: [],
    avatar: null,
    deferredPrescriptionId: null,
    duplicateOfId: null,
    separateMedicationIds: [],
  },
  deviceSettings: {
    shouldOfferLock: false,
    firstUseDate: null,
    lastBackupDate: null,
    clockError: null,
    hasDismissedBackupOffer: false,
    hasDeclinedNamePrompt: false,
  },
  pauses: { resumedAt: null, isReviewed: false },
  schedules: { asNeededAmount: null, standbyIds: [] },
  scripts: { supplyIntervalDays: null, locationSavedAt: 0 },
  syncConfigurations: { isDirectoryLocal: false },
};

/** The changes that depend on a record's contents. */
const CONVERSIONS: Partial<
  Record<TableName, (value: OutdatedValue, record: OutdatedRecord) => OutdatedValue>
> = {
  // Version 1 assigned each avatar itself, so it says nothing about the medication.
  medications: medication => omit(medication, ['avatar']),
  pauses: (pause, { updatedAt }) => ({ ...pause, recordedAt: updatedAt }),
  scripts: ({ supersededScriptId, ...script }, { id }) => ({
    location: script.isPaperRepeat ? 'paper' : 'phone',
    ...script,
    ...parseScriptId(id),
    supersededSupplyId:
      supersededScriptId && getSupplyId(parseScriptId(String(supersededScriptId))),
  }),
  owings: (owing, { id }) => ({ ...owing, pickupId: parsePickupId(id) }),
  stockEvents({ scriptId, ...event }, { id }) {
    switch (event.kind) {
      case 'recount':
        return { takenSlots: [], useByDate: null, ...event, boxedQuantities: null };
      case 'pickup':
        return {
          useByDate: null,
          ...event,
          supply: scriptId && parseScriptId(String(scriptId)),
          knownPickupIds: null,
        };
      case 'collection':
        return {
          useByDate: null,
          ...event,
          pickupId: parsePickupId(String(event.owingId)),
          sequenceNumber: Number(id.split(':').at(-1)),
        };
      default:
        return event;
    }
  },
  fills: fill => ({
    ...fill,
    items: mapValues(fill.items as Record<string, OutdatedValue>, item => ({
      ...item,
      recordedAt: fill.recordedAt,
    })),
  }),
  settings: ({ reminderTypes, ...settings }) => ({
    ...settings,
    disabledReminderTypes:
      Array.isArray(reminderTypes) && REMINDER_TYPES.filter(type => !reminderTypes.includes(type)),
  }),
};

/** Version 1 gave a record that went with its owner the owner's `updatedAt`. */
function findCascade({ id, updatedAt }: OutdatedRecord, context: UpgradeContext): Cascade | null {
  const ownerId = context.deletedOwnerIds.get(updatedAt);
  if (ownerId === undefined) {
    return null;
  }
  const scriptId = PICKUP_ID_PATTERN.exec(id)?.[1];
  return {
    ownerId: MEDICATION_ID_PATTERN.exec(id)?.[1] ?? ownerId,
    supplyId: scriptId ? getSupplyId(parseScriptId(scriptId)) : null,
  };
}

function upgradeTombstone(record: OutdatedRecord, context: UpgradeContext): OutdatedRecord {
  const isOwner = record.table === 'profiles' || record.table === 'medications';
  const cascade = isOwner ? null : findCascade(record, context);
  return cascade ? { ...record, cascade } : record;
}

/** Version 1 wrote a record whole, so each field that it had gets the record's version. */
function addFieldVersions({ table, updatedAt, deviceId }: OutdatedRecord, value: OutdatedValue) {
  const rules = TABLES[table].fieldMerge;
  // A reminder type that is on counts as written too.
  const previousValue = table === 'settings' ? { disabledReminderTypes: REMINDER_TYPES } : {};
  return rules
    ? writeFields(rules, value, { updatedAt, deviceId, isAssumed: true }, { value: previousValue })
    : { value };
}

/** The added fields get no version, so a device still on version 1 cannot reset them. */
export function upgradeVersion1Record(
  record: OutdatedRecord,
  context: UpgradeContext,
): OutdatedRecord {
  const { table, value } = record;
  if (!value) {
    return upgradeTombstone(record, context);
  }
  const contents = addFieldVersions(record, CONVERSIONS[table]?.(value, record) ?? value);
  return { ...record, ...contents, value: { ...ADDED_FIELDS[table], ...contents.value } };
}
