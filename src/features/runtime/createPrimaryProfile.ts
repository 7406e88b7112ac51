import {
  EMPTY_PERSON_DETAILS,
  PRIMARY_PROFILE_ID,
  type Profile,
} from '../../domain/profiles/profile';
import { putRecord } from '../../domain/records/recordChange';
import { DEFAULT_VERSION } from '../../domain/records/recordVersion';
import { createStoredRecord, type StoredRecord } from '../../domain/records/storedRecord';
import { i18n } from '../../shared/i18n/i18n';

/** With `DEFAULT_VERSION`, a fresh install never overwrites a synced or restored name. */
export function createPrimaryProfile(): StoredRecord {
  const profile: Profile = {
    ...EMPTY_PERSON_DETAILS,
    id: PRIMARY_PROFILE_ID,
    name: i18n.t('primaryProfileName'),
    hue: 'violet',
    createdAt: 0,
  };
  return createStoredRecord(putRecord('profiles', profile), DEFAULT_VERSION);
}
