import type { Household } from './household';
import type { RecordVersion } from '../records/recordVersion';

/** The transfer of people from `source` into `target`, whose ids stay as they are. */
export type HouseholdMove = {
  source: Household;
  target: Household;
  /** The target id of each source profile. A profile that it lacks is left out. */
  profileIds: ReadonlyMap<string, string>;
  /** The names that the user gave to source profiles that are new to `target`. */
  names: ReadonlyMap<string, string>;
  version: RecordVersion;
};
