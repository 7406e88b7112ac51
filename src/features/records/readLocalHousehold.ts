import { buildHousehold, type Household } from '../../domain/household/household';
import { Database } from '../../storage/Database';

export function readLocalHousehold(database: Database): Household {
  return buildHousehold(database.listRecords(), database.getDeviceId());
}
