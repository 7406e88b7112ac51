import { omit, pick } from 'es-toolkit/object';

import type { HouseholdMove } from './HouseholdMove';
import { chooseProfileHue, type Profile } from '../profiles/profile';
import { getTimestampAfter } from '../records/recordVersion';
import { createStoredRecord, type StoredRecord } from '../records/storedRecord';
import { getRecordKey } from '../records/tables';

/** How a household labels and orders a person. Any other field describes the person, and merges. */
const LABEL_FIELDS = ['id', 'name', 'hue', 'createdAt'] as const;

function keepLabel(record: StoredRecord, targetRecord: StoredRecord): StoredRecord {
  return {
    ...record,
    id: targetRecord.id,
    value: { ...record.value, ...pick(targetRecord.value as Profile, LABEL_FIELDS) },
    fieldVersions: {
      ...omit(record.fieldVersions ?? {}, LABEL_FIELDS),
      ...pick(targetRecord.fieldVersions ?? {}, LABEL_FIELDS),
    },
  } as StoredRecord;
}

/** Returns the source's profiles under their target ids. A new one comes last, in an unused hue. */
export function moveProfiles({
  source,
  target,
  profileIds,
  names,
  version,
}: HouseholdMove): StoredRecord[] {
  const profiles = [...target.profiles];
  const records: StoredRecord[] = [];
  for (const profile of source.profiles) {
    const id = profileIds.get(profile.id);
    const record = source.recordsByKey.get(getRecordKey({ table: 'profiles', id: profile.id }));
    if (!id || !record) {
      continue;
    }
    const targetRecord = target.recordsByKey.get(getRecordKey({ table: 'profiles', id }));
    if (targetRecord?.value) {
      records.push(keepLabel(record, targetRecord));
      continue;
    }
    const value = {
      ...profile,
      id,
      name: names.get(profile.id) ?? profile.name,
      hue: profiles.some(({ hue }) => hue === profile.hue)
        ? chooseProfileHue(profiles)
        : profile.hue,
      createdAt: getTimestampAfter(
        version.updatedAt,
        profiles.map(({ createdAt }) => createdAt),
      ),
    };
    profiles.push(value);
    records.push(createStoredRecord({ table: 'profiles', id, value }, version, record));
  }
  return records;
}
