import { damageRows, getChecksByName } from './damageRows';
import type { FakeServices } from '../../dev/createFakeServices';
import { createStockCount } from '../../dev/samples/drafts';
import {
  addSampleMedication,
  addSampleProfile,
  recordSamplePickup,
  setEntitlement,
} from '../../dev/samples/sampleThunks';
import { selectDamageReports, selectNoticeTables } from '../../src/features/damage/damageSelectors';
import {
  confirmCode,
  confirmDose,
  dismissDamageNotice,
} from '../../src/features/damage/damageThunks';
import { selectIsLockEnabled } from '../../src/features/lock/lockSelectors';
import { selectAllSummaries } from '../../src/features/medications/medicationSelectors';
import { deleteMedication } from '../../src/features/medications/medicationThunks';
import { undoChanges } from '../../src/features/records/undoChanges';
import { recountStock } from '../../src/features/stock/stockThunks';
import { exportBackupText, restoreBackupText } from '../backups';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { listSyncedRecords } from '../sync/syncDevices';

const COLUMN_DAMAGE = [
  "id = 'x' || id",
  "id = x'00ff'",
  'updated_at = updated_at + 1',
  "updated_at = 'text'",
  "device_id = 'other'",
  "causal_lengths = '{\"'",
  "causal_lengths = replace(causal_lengths, ':1', ':2')",
  'payload = substr(payload, 1, 10)',
  "payload = 'text'",
  'payload = NULL',
  'payload = NULL, is_deleted = 1',
  "merge_metadata = x'00'",
  "owner_id = 'other'",
];

let device: TestDevice;
let services: FakeServices;
let profileId: string;
let warfarinId: string;
let ownedByWarfarin: { condition: string };

const listNames = ({ getState }: TestDevice) =>
  selectAllSummaries(getState())
    .map(summary => summary.medication.name)
    .sort();
const countWarfarin = ({ dispatch }: TestDevice) =>
  dispatch(recountStock(warfarinId, createStockCount(20)));

beforeEach(async () => {
  device = await createTestDevice();
  services = device.services;
  await device.dispatch(setEntitlement(services, 'subscribed'));
  await device.dispatch(addSampleMedication({ name: 'Metformin' }));
  profileId = await device.dispatch(addSampleProfile('Mum'));
  warfarinId = await device.dispatch(addSampleMedication({ name: 'Warfarin', script: {} }));
  ownedByWarfarin = { condition: `owner_id = '${warfarinId}'` };
});

describe.each(COLUMN_DAMAGE)('a stock event with %s', assignment => {
  const damageEvent = () => damageRows(services, 'stockEvents', { ...ownedByWarfarin, assignment });

  it('leaves every other record readable', async () => {
    const otherRecords = listSyncedRecords(device).filter(
      record => !(record.table === 'stockEvents' && record.value?.medicationId === warfarinId),
    );

    const records = listSyncedRecords(await damageEvent());

    expect(records.filter(record => record.table !== 'damageReports')).toEqual(otherRecords);
  });

  it('makes its medication ask for a count and a confirmation of the code', async () => {
    expect(getChecksByName(await damageEvent()).Warfarin).toEqual(['count', 'code']);
  });
});

describe('a damaged stock event', () => {
  const damageEvent = () => damageRows(services, 'stockEvents', ownedByWarfarin);
  const damageOwner = () =>
    damageRows(services, 'stockEvents', { ...ownedByWarfarin, assignment: 'owner_id = NULL' });

  it('affects no other medication', async () => {
    expect(Object.keys(getChecksByName(await damageEvent()))).toEqual(['Warfarin']);
  });

  it('affects every medication when its owner is unknown', async () => {
    expect(Object.keys(getChecksByName(await damageOwner())).sort()).toEqual([
      'Metformin',
      'Warfarin',
    ]);
  });

  it('does not affect a medication that is added later', async () => {
    await (await damageOwner()).dispatch(addSampleMedication({ name: 'Digoxin' }));

    expect(getChecksByName(await createTestDevice(services))).not.toHaveProperty('Digoxin');
  });

  it('leaves only the code to confirm after a count and a restart', async () => {
    await countWarfarin(await damageEvent());

    expect(getChecksByName(await createTestDevice(services))).toEqual({ Warfarin: ['code'] });
  });

  it('asks for the count again after that count is undone', async () => {
    const restarted = await damageEvent();

    await restarted.dispatch(undoChanges(await countWarfarin(restarted)));

    expect(getChecksByName(restarted)).toEqual({ Warfarin: ['count', 'code'] });
  });

  it('is not reported again once it has been checked', async () => {
    const restarted = await damageEvent();
    await countWarfarin(restarted);
    await restarted.dispatch(confirmCode(warfarinId));

    expect(selectDamageReports((await createTestDevice(services)).getState())).toEqual([]);
  });

  it('is reported on a full disk', async () => {
    await services.sql.executeTransaction([{ sql: "UPDATE stockEvents SET payload = x'00'" }]);
    services.sql.isDiskFull = true;

    expect(getChecksByName(await createTestDevice(services))).toHaveProperty('Warfarin');
  });
});

describe('a damaged schedule', () => {
  const damageSchedule = () =>
    damageRows(services, 'schedules', { ...ownedByWarfarin, assignment: "payload = x'0102'" });

  it('makes its medication ask for the dose', async () => {
    expect(getChecksByName(await damageSchedule())).toEqual({
      Warfarin: ['dose', 'count', 'code'],
    });
  });

  it('takes its medication off track', async () => {
    expect((await damageSchedule()).getSummary(warfarinId).attentionReasons).toContain('damage');
  });

  it('no longer asks for the dose once it is confirmed', async () => {
    const restarted = await damageSchedule();

    await restarted.dispatch(confirmDose(warfarinId));

    expect(getChecksByName(restarted)).toEqual({ Warfarin: ['count', 'code'] });
  });

  it('is kept when a new record takes its id', async () => {
    await (await damageSchedule()).dispatch(confirmDose(warfarinId));

    expect(
      await services.sql.selectRows("SELECT 1 FROM schedules WHERE payload = x'0102'"),
    ).toHaveLength(1);
  });
});

describe('a damaged medication', () => {
  const damageMedication = (assignment?: string) =>
    damageRows(services, 'medications', { assignment, condition: `id = '${warfarinId}'` });

  it.each(["id = 'other'", 'merge_metadata = NULL', "payload = x'00'"])(
    'keeps its forecast visible with %s',
    async assignment => {
      const restarted = await damageMedication(assignment);

      expect(restarted.getSummary(warfarinId).forecast).toEqual(
        device.getSummary(warfarinId).forecast,
      );
    },
  );

  it('stays in its profile', async () => {
    expect((await damageMedication()).getSummary(warfarinId).medication.profileId).toBe(profileId);
  });

  it('asks for its details', async () => {
    expect(getChecksByName(await damageMedication())).toEqual({
      'Unreadable medicine': ['details', 'count', 'code'],
    });
  });

  it('does not make the next backup invalid', async () => {
    const newDevice = await createTestDevice();

    await restoreBackupText(newDevice, await exportBackupText(await damageMedication()));

    expect(listNames(newDevice)).toEqual(['Metformin', 'Unreadable medicine']);
  });
});

describe('a damaged profile', () => {
  it('keeps its medications visible', async () => {
    expect(listNames(await damageRows(services, 'profiles'))).toEqual(['Metformin', 'Warfarin']);
  });

  it('gives a notice', async () => {
    expect(selectNoticeTables((await damageRows(services, 'profiles')).getState())).toEqual([
      'profiles',
    ]);
  });

  it('gives no notice after a dismissal and a restart', async () => {
    await (await damageRows(services, 'profiles')).dispatch(dismissDamageNotice('profiles'));

    expect(selectNoticeTables((await createTestDevice(services)).getState())).toEqual([]);
  });
});

it('turns the lock on when the device settings are damaged', async () => {
  expect(selectIsLockEnabled((await damageRows(services, 'deviceSettings')).getState())).toBe(true);
});

it('asks nothing for a damaged tombstone', async () => {
  await device.dispatch(deleteMedication(warfarinId));

  const restarted = await damageRows(services, 'scripts', { assignment: "merge_metadata = x'00'" });

  expect(selectDamageReports(restarted.getState())).toEqual([]);
});

describe('a row that SQLite cannot read', () => {
  /** Gives the pickup's record header a size that exceeds the record. */
  async function corruptPickupCell(): Promise<TestDevice> {
    const changes = await device.dispatch(recordSamplePickup(warfarinId));
    const { id } = changes.find(change => change.table === 'stockEvents')!;
    const [page] = await services.sql.selectRows(
      "SELECT (rootpage - 1) * page_size AS offset FROM sqlite_master, pragma_page_size WHERE name = 'stockEvents'",
    );
    const file = Buffer.from(services.sql.exportFile());
    // The byte before the id ends the header: it is the type and size of the last column.
    file[file.indexOf(id, Number(page?.offset)) - 1] = 0x7f;
    services.sql.importFile(file);
    return createTestDevice(services);
  }

  it('leaves the other rows of its table readable', async () => {
    const restarted = await corruptPickupCell();

    expect(restarted.getSummary(warfarinId).stockEvents).toMatchObject([{ kind: 'recount' }]);
  });

  it('is reported once across restarts', async () => {
    await corruptPickupCell();

    expect(selectDamageReports((await createTestDevice(services)).getState())).toHaveLength(1);
  });

  it('leaves a file that passes the integrity check', async () => {
    await corruptPickupCell();

    expect(await services.sql.selectRows('PRAGMA integrity_check')).toEqual([
      { integrity_check: 'ok' },
    ]);
  });
});
