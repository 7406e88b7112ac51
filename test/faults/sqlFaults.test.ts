import { fillSampleBox, setUpSampleBox } from '../../dev/samples/boxThunks';
import { createSampleCode } from '../../dev/samples/createSampleCode';
import { createStockCount } from '../../dev/samples/drafts';
import {
  addSampleMedication,
  addSampleProfile,
  addSampleScript,
  recordSamplePickup,
  setEntitlement,
} from '../../dev/samples/sampleThunks';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import { compareStrings } from '../../src/domain/collections';
import { toQuantity } from '../../src/domain/quantity/quantity';
import { listAllRecords } from '../../src/domain/records/recordIndex';
import { TABLE_NAMES } from '../../src/domain/records/tables';
import { mergeRecords } from '../../src/domain/sync/mergeRecords';
import { removeBox } from '../../src/features/box/boxThunks';
import { queueScriptLinks } from '../../src/features/importing/linkDraftThunks';
import {
  archiveMedication,
  deleteMedication,
} from '../../src/features/medications/medicationThunks';
import { savePause } from '../../src/features/pauses/pauseThunks';
import { deleteProfile } from '../../src/features/profiles/profileThunks';
import { importRecords } from '../../src/features/records/commitChanges';
import { undoChanges } from '../../src/features/records/undoChanges';
import { restoreBackup } from '../../src/features/restore/restoreThunks';
import { updateSettings } from '../../src/features/settings/settingsThunks';
import {
  adjustStock,
  collectOwing,
  recountStock,
  removeStockEvent,
} from '../../src/features/stock/stockThunks';
import { setAppointmentDate } from '../../src/features/visit/visitThunks';
import type { AppThunk } from '../../src/store/types';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { getDay, TODAY } from '../dates';
import backupFixture from '../fixtures/backupVersion1.json';

const backup = parseBackup(JSON.stringify(backupFixture));
const smallBackup = {
  ...backup,
  records: backup.records.filter(
    record => record.table === 'profiles' || record.table === 'settings',
  ),
};

/** A second profile with a box and one medication, which has a pickup, an owing and an active code. */
async function createFixture() {
  const device = await createTestDevice();
  await device.dispatch(setEntitlement(device.services, 'subscribed'));
  const profileId = await device.dispatch(addSampleProfile('Mum'));
  const id = await device.dispatch(addSampleMedication({ script: {} }));
  const pickupChanges = await device.dispatch(
    recordSamplePickup(id, { owedQuantity: toQuantity(10) }),
  );
  await device.dispatch(addSampleScript(id, { code: createSampleCode(1) }));
  await device.dispatch(setUpSampleBox());
  return { device, profileId, id, pickupChanges, summary: device.getSummary(id) };
}

type Fixture = Awaited<ReturnType<typeof createFixture>>;

const WRITES: Record<string, (fixture: Fixture) => AppThunk<Promise<unknown>>> = {
  'adding a medication': () => addSampleMedication({ script: {} }),
  'superseding a script': ({ id }) => addSampleScript(id, { code: createSampleCode(2) }),
  'recording a pickup with an owing': ({ id }) =>
    recordSamplePickup(id, { owedQuantity: toQuantity(5) }),
  'undoing a pickup': ({ pickupChanges }) => undoChanges(pickupChanges),
  'removing a history entry': ({ summary }) => removeStockEvent(summary.stockEvents.at(-1)!),
  'collecting an owing': ({ summary }) => collectOwing(summary.openOwings[0]!),
  'adjusting stock': ({ id }) => adjustStock(id, toQuantity(1)),
  'recounting stock': ({ id }) => recountStock(id, createStockCount(0)),
  'pausing a profile': ({ profileId }) =>
    savePause({ profileId, medicationId: null, startDate: TODAY, endDate: null }),
  'archiving a medication': ({ id }) => archiveMedication(id),
  'deleting a medication': ({ id }) => deleteMedication(id),
  'editing the box': () => setUpSampleBox({ lengthDays: 14 }),
  'filling the box': () => fillSampleBox(),
  'removing the box': ({ profileId }) => removeBox(profileId),
  'saving link drafts': ({ profileId }) =>
    queueScriptLinks(
      [2, 3].map(seed => ({ link: null, code: createSampleCode(seed) })),
      profileId,
    ),
  'setting the appointment': ({ profileId }) => setAppointmentDate(profileId, getDay(20)),
  'changing the settings': () => updateSettings({ leadDays: 10 }),
  'adding a profile': () => addSampleProfile('Dad'),
  'deleting a profile': ({ profileId }) => deleteProfile(profileId),
  'restoring a backup': () =>
    restoreBackup(
      smallBackup,
      smallBackup.records.map(({ id }) => ({ incomingId: id, kind: 'new', name: id })),
    ),
  'merging synced records': () =>
    importRecords('recordsMerged', database =>
      mergeRecords(database.getRecordsByKey(), smallBackup.records),
    ),
};

function listStoreRecords(device: TestDevice) {
  return TABLE_NAMES.map(table =>
    listAllRecords(device.getState().records, table).sort((left, right) =>
      compareStrings(left.id, right.id),
    ),
  );
}

async function listRecordsAfterRestart(device: TestDevice) {
  return listStoreRecords(await createTestDevice(device.services));
}

/** Fails the statement at `failingIndex`, and resolves with whether the write succeeded. */
function attemptWrite(
  { services, dispatch }: TestDevice,
  write: AppThunk<Promise<unknown>>,
  failingIndex: number,
): Promise<boolean> {
  let statementIndex = 0;
  services.sql.onStatement = () => {
    if (statementIndex++ === failingIndex) {
      throw new Error(`statement ${failingIndex} failed`);
    }
  };
  return dispatch(write).then(
    () => true,
    error => (error.message === `statement ${failingIndex} failed` ? false : Promise.reject(error)),
  );
}

describe.each(Object.entries(WRITES))('%s', (_description, createWrite) => {
  it('is absent from the store and from SQLite when any one statement fails', async () => {
    const fixture = await createFixture();
    const { device } = fixture;
    const recordsBefore = listStoreRecords(device);

    let failingIndex = 0;
    while (!(await attemptWrite(device, createWrite(fixture), failingIndex))) {
      expect(listStoreRecords(device)).toEqual(recordsBefore);
      expect(await listRecordsAfterRestart(device)).toEqual(recordsBefore);
      failingIndex++;
    }

    // At least one row and the COMMIT were failed in turn.
    expect(failingIndex).toBeGreaterThanOrEqual(2);
  });

  it('leaves the store equal to SQLite when it succeeds', async () => {
    const fixture = await createFixture();

    await fixture.device.dispatch(createWrite(fixture));

    expect(await listRecordsAfterRestart(fixture.device)).toEqual(listStoreRecords(fixture.device));
  });
});
