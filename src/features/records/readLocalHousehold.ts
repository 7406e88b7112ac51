import { buildHousehold, type Household } from '../../domain/household/household';
import { type Database } from '../../storage/Database';

export function readLocalHousehold(database: Database): Household {
  return buildHousehold(database.listRecords(), database.getDeviceId());
}
