import { z } from 'zod';

import { recordMetadataSchema } from '../../src/domain/records/storedRecord';
import { TABLE_NAMES, TABLES } from '../../src/domain/records/tables';
import { RECORD_VERSION } from '../../src/domain/upgrade/upgradeRecord';

/** Returns the JSON Schema of each table's value, and of the fields that every record has. */
export function describeSchemas(): [name: string, jsonSchema: object][] {
  const schemas: [string, z.ZodType][] = TABLE_NAMES.map(table => [table, TABLES[table].schema]);
  schemas.push(['recordMetadata', recordMetadataSchema]);
  return schemas.map(([name, schema]) => [name, z.toJSONSchema(schema)]);
}

export const SNAPSHOT_DIRECTORY = `test/fixtures/version${RECORD_VERSION}/schemas`;
