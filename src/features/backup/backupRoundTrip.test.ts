import fc from 'fast-check';

import { fillSampleBox, setUpSampleBox } from '../../../dev/samples/boxThunks';
import { createSampleCode } from '../../../dev/samples/createSampleCode';
import { createDoses } from '../../../dev/samples/drafts';
import {
  addSampleMedication,
  addSampleProfile,
  addSampleScript,
  recordSamplePickup,
  setEntitlement,
} from '../../../dev/samples/sampleThunks';
import { exportBackupText, readDatabaseRecords, restoreBackupText } from '../../../test/backups';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { getDay } from '../../../test/dates';
import { readFrozenFormat } from '../../../test/formats/frozenFormat';
import { BACKUP_TABLE_NAMES } from '../../domain/backup/backup';
import type { StoredRecord } from '../../domain/records/storedRecord';
import { getRecordKey, isSyncedTable } from '../../domain/records/tables';
import { deleteAll } from '../deletion/deleteThunks';
import { setAppointmentDate } from '../visit/visitThunks';

const nameArbitrary = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 10 });
const dateArbitrary = fc.integer({ min: 1, max: 400 }).map(getDay);
const dosesArbitrary = fc
  .record({ morning: fc.constantFrom(0, 0.5, 2), bedtime: fc.constantFrom(0, 1) })
  .map(unitsBySlot => createDoses(unitsBySlot));

const medicationArbitrary = fc.record({
  options: fc.record({
    name: nameArbitrary,
    note: fc.string(),
    stockUnits: fc.nat(500),
    leadDays: fc.option(fc.integer({ min: 1, max: 30 })),
    doses: dosesArbitrary,
    laterSteps: fc.array(fc.record({ startDate: dateArbitrary, doses: dosesArbitrary }), {
      maxLength: 2,
    }),
    endDate: fc.option(dateArbitrary),
  }),
  scriptModes: fc.array(fc.constantFrom('replace', 'keepBoth'), { maxLength: 3 }),
  owedQuantity: fc.nat(10_000),
});

const profileArbitrary = fc.record({
  name: nameArbitrary,
  appointmentDate: fc.option(dateArbitrary),
  medications: fc.array(medicationArbitrary, { maxLength: 3 }),
});

type GeneratedProfile = typeof profileArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function createFilledDevice(profiles: GeneratedProfile[]): Promise<TestDevice> {
  const device = await createTestDevice();
  const { dispatch, services } = device;
  let codeSeed = 0;
  await dispatch(setEntitlement(services, 'subscribed'));
  for (const { name, appointmentDate, medications } of profiles) {
    const profileId = await dispatch(addSampleProfile(name));
    await dispatch(setAppointmentDate(profileId, appointmentDate));
    for (const { options, scriptModes, owedQuantity } of medications) {
      const medicationId = await dispatch(addSampleMedication(options));
      for (const mode of scriptModes) {
        await dispatch(addSampleScript(medicationId, { code: createSampleCode(codeSeed++) }, mode));
      }
      await dispatch(recordSamplePickup(medicationId, { owedQuantity }));
    }
    await dispatch(setUpSampleBox());
    await dispatch(fillSampleBox());
  }
  return device;
}

function indexByKey(records: StoredRecord[]) {
  return Object.fromEntries(records.map(record => [getRecordKey(record), record]));
}

/** Reads whole rows from SQLite, so a comparison fails if the backup omits any stored field. */
async function readStoredRecords(device: TestDevice) {
  const records = await readDatabaseRecords(device);
  return indexByKey(records.filter(({ table, value }) => value && isSyncedTable(table)));
}

describe('a backup', () => {
  it('restores every stored field of generated data after Delete all', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(profileArbitrary, { maxLength: 4 }), async profiles => {
        const device = await createFilledDevice(profiles);
        const expectedRecords = await readStoredRecords(device);

        const text = await exportBackupText(device);
        await device.dispatch(deleteAll());
        await restoreBackupText(device, text);

        expect(await readStoredRecords(device)).toEqual(expectedRecords);
      }),
      { seed: 1, numRuns: 15 },
    );
  });

  it('holds every table of BACKUP_TABLE_NAMES and no other', async () => {
    const device = await createTestDevice(await readFrozenFormat(2).createServices());

    const records: StoredRecord[] = JSON.parse(await exportBackupText(device)).records;

    expect(new Set(records.map(record => record.table))).toEqual(new Set(BACKUP_TABLE_NAMES));
  });
});
