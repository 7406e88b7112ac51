import { readFileSync } from 'node:fs';

import { describeSchemas, SNAPSHOT_DIRECTORY } from './describeSchemas';
import { RECORD_VERSION } from '../../src/domain/upgrade/upgradeRecord';

// A failure means that a stored schema changed: follow "Add a field" in docs/formats.md.
describe(`the snapshot of record version ${RECORD_VERSION}`, () => {
  it.each(describeSchemas())('matches the schema of %s', (name, jsonSchema) => {
    const snapshot = readFileSync(`${SNAPSHOT_DIRECTORY}/${name}.json`, 'utf8');

    expect(jsonSchema).toEqual(JSON.parse(snapshot));
  });
});
