import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { RECORD_VERSION } from '../src/domain/upgrade/upgradeRecord';
import { describeSchemas, SNAPSHOT_DIRECTORY } from '../test/formats/describeSchemas';

if (existsSync(join(SNAPSHOT_DIRECTORY, '../manifest.json'))) {
  throw new Error(`record version ${RECORD_VERSION} is frozen: append a step to UPGRADE_STEPS`);
}
mkdirSync(SNAPSHOT_DIRECTORY, { recursive: true });
for (const [name, jsonSchema] of describeSchemas()) {
  writeFileSync(
    join(SNAPSHOT_DIRECTORY, `${name}.json`),
    `${JSON.stringify(jsonSchema, null, 2)}\n`,
  );
}
