import {
  createSyncedPair,
  enableTestSync,
  joinTestSync,
  listSyncedRecords,
  syncInOrder,
} from './syncDevices';
import { createSampleCode } from '../../dev/samples/createSampleCode';
import type { MedicationOptions } from '../../dev/samples/drafts';
import {
  addSampleMedication,
  addSampleScript,
  recordSamplePickup,
  setEntitlement,
} from '../../dev/samples/sampleThunks';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import { serializeBackup } from '../../src/domain/backup/serializeBackup';
import { PRIMARY_PROFILE_ID } from '../../src/domain/profiles/profile';
import { toQuantity } from '../../src/domain/quantity/quantity';
import { findActiveScript, findUsableScript } from '../../src/domain/scripts/scriptQueries';
import { selectAllSummaries } from '../../src/features/medications/medicationSelectors';
import {
  archiveMedication,
  deleteMedication,
} from '../../src/features/medications/medicationThunks';
import { selectProfiles } from '../../src/features/profiles/profileSelectors';
import { updateProfile } from '../../src/features/profiles/profileThunks';
import { undoChanges } from '../../src/features/records/undoChanges';
import { restoreBackup } from '../../src/features/restore/restoreThunks';
import { reactivateScript } from '../../src/features/scripts/scriptThunks';
import { selectEntitlement, selectLeadDays } from '../../src/features/settings/settingsSelectors';
import { updateSettings } from '../../src/features/settings/settingsThunks';
import { adjustStock, collectOwing } from '../../src/features/stock/stockThunks';
import { createTestDevice } from '../createTestDevice';
import { getDay } from '../dates';

const FIRST_SUPPLY = { code: createSampleCode(1), repeatsLeft: 5 };
const SECOND_SUPPLY = { code: createSampleCode(2), repeatsLeft: 4 };
const THIRD_SUPPLY = { code: createSampleCode(3), repeatsLeft: 3 };

/** Two devices that both have one medication, by default with 20 tablets and the first code. */
async function createSharedMedication(options: MedicationOptions = { script: FIRST_SUPPLY }) {
  const { phone, tablet } = await createSyncedPair();
  const id = await phone.dispatch(addSampleMedication({ stockUnits: 20, ...options }));
  await syncInOrder(phone, tablet);
  return { phone, tablet, id };
}

describe('a second device', () => {
  it('shares the primary profile, and keeps the name that the first device gave it', async () => {
    const phone = await createTestDevice();
    await phone.dispatch(updateProfile(PRIMARY_PROFILE_ID, { name: 'Joan', hue: 'teal' }));
    await enableTestSync(phone);
    const tablet = await createTestDevice();

    await joinTestSync(tablet, phone);

    expect(selectProfiles(tablet.getState())).toMatchObject([{ name: 'Joan' }]);
  });

  it('receives more medications than the free limit', async () => {
    const { phone, tablet } = await createSyncedPair();
    for (const device of [phone, phone, tablet, tablet]) {
      await device.dispatch(addSampleMedication());
    }

    await syncInOrder(phone, tablet);

    expect(selectAllSummaries(tablet.getState())).toHaveLength(4);
  });

  it('does not receive device settings', async () => {
    const { phone, tablet } = await createSyncedPair();
    await phone.dispatch(setEntitlement(phone.services, 'subscribed'));

    await syncInOrder(phone, tablet);

    expect(selectEntitlement(tablet.getState())).toBe('free');
  });
});

describe('edits on two devices', () => {
  it('gives 43 for a stock of 20 with +30 on one and −7 on the other', async () => {
    const { phone, tablet, id } = await createSharedMedication();
    await phone.dispatch(recordSamplePickup(id));
    await tablet.dispatch(adjustStock(id, toQuantity(-7)));

    await syncInOrder(phone, tablet);

    expect(tablet.getSummary(id).totalQuantity).toBe(toQuantity(43));
  });

  it('lets an edit override one that it has seen from a clock that is a year fast', async () => {
    const { phone, tablet } = await createSyncedPair();
    phone.setDate(getDay(365));
    await phone.dispatch(updateSettings({ leadDays: 10 }));
    await syncInOrder(phone, tablet);
    await tablet.dispatch(updateSettings({ leadDays: 14 }));

    await syncInOrder(tablet, phone);

    expect(selectLeadDays(phone.getState())).toBe(14);
  });

  it('leaves no payload of a medication that one deleted while the other edited it', async () => {
    const { phone, tablet, id } = await createSharedMedication();
    await phone.dispatch(deleteMedication(id));
    tablet.setDate(getDay(1));
    await tablet.dispatch(recordSamplePickup(id));
    await tablet.dispatch(archiveMedication(id));

    await syncInOrder(phone, tablet);

    expect(listSyncedRecords(tablet).filter(record => record.value)).toMatchObject([
      { table: 'profiles' },
    ]);
  });

  it('spreads the undo of a deletion that has already synced', async () => {
    const { phone, tablet, id } = await createSharedMedication();
    const expectedRecords = tablet.getSummary(id).records;
    const deletion = await phone.dispatch(deleteMedication(id));
    await syncInOrder(phone, tablet, phone);

    await phone.dispatch(undoChanges(deletion));
    await syncInOrder(phone, tablet);

    expect(tablet.getSummary(id).records).toEqual(expectedRecords);
  });

  it('spreads the restore of a backup from before a deletion that raced with an edit', async () => {
    const { phone, tablet, id } = await createSharedMedication();
    const expectedRecords = tablet.getSummary(id).records;
    const backup = parseBackup(serializeBackup(listSyncedRecords(phone), new Date()));
    await phone.dispatch(deleteMedication(id));
    tablet.setDate(getDay(1));
    await tablet.dispatch(archiveMedication(id));
    await syncInOrder(tablet, phone, tablet);

    await phone.dispatch(restoreBackup(backup));
    await syncInOrder(phone, tablet);

    expect(tablet.getSummary(id).records).toEqual(expectedRecords);
  });

  it('hides a dispensed code when its medication is restored by a device that never saw the pickup', async () => {
    const { phone, tablet, id } = await createSharedMedication();
    const backup = parseBackup(serializeBackup(listSyncedRecords(phone), new Date()));
    await tablet.dispatch(recordSamplePickup(id));
    await phone.dispatch(deleteMedication(id));
    await syncInOrder(phone, tablet);

    await phone.dispatch(restoreBackup(backup));
    await syncInOrder(phone, tablet, phone);

    expect(findUsableScript(phone.getSummary(id).scripts)).toBeNull();
  });

  it('shows the code again after the undo of a pickup that has already synced', async () => {
    const { phone, tablet, id } = await createSharedMedication();
    const pickup = await phone.dispatch(recordSamplePickup(id));
    await syncInOrder(phone, tablet, phone);

    await phone.dispatch(undoChanges(pickup));
    await syncInOrder(phone, tablet);

    expect(findUsableScript(tablet.getSummary(id).scripts)).toMatchObject(FIRST_SUPPLY);
  });
});

describe('scripts on two devices', () => {
  it('counts a pickup that both recorded once', async () => {
    const { phone, tablet, id } = await createSharedMedication();
    await phone.dispatch(recordSamplePickup(id));
    await tablet.dispatch(recordSamplePickup(id));

    await syncInOrder(phone, tablet);

    expect(tablet.getSummary(id).totalQuantity).toBe(toQuantity(50));
  });

  it('counts both pickups when each saved and collected a different repeat', async () => {
    const { phone, tablet, id } = await createSharedMedication();
    await phone.dispatch(recordSamplePickup(id));
    await syncInOrder(phone, tablet);
    await phone.dispatch(addSampleScript(id, SECOND_SUPPLY));
    await phone.dispatch(recordSamplePickup(id));
    await tablet.dispatch(addSampleScript(id, THIRD_SUPPLY));
    await tablet.dispatch(recordSamplePickup(id));

    await syncInOrder(phone, tablet);

    expect(tablet.getSummary(id).totalQuantity).toBe(toQuantity(110));
  });

  it('keeps a code superseded once the newer script from the other device is exhausted', async () => {
    const { phone, tablet, id } = await createSharedMedication();
    await phone.dispatch(addSampleScript(id, SECOND_SUPPLY));
    tablet.setDate(getDay(30));
    await tablet.dispatch(addSampleScript(id, THIRD_SUPPLY));
    await syncInOrder(phone, tablet);

    await tablet.dispatch(recordSamplePickup(id, { supplyCount: 3 }));

    expect(findUsableScript(tablet.getSummary(id).scripts)).toBeNull();
  });

  it('hides a code whose supply the other device collected without saving the code', async () => {
    const { phone, tablet, id } = await createSharedMedication();
    await tablet.dispatch(addSampleScript(id, SECOND_SUPPLY));
    await phone.dispatch(recordSamplePickup(id));
    await phone.dispatch(recordSamplePickup(id));

    await syncInOrder(phone, tablet);

    expect(findActiveScript(tablet.getSummary(id).scripts)).toMatchObject({
      code: null,
      repeatsLeft: 3,
    });
  });

  it('keeps the repeats when one device reactivates and collects a script that the other replaced', async () => {
    const { phone, tablet, id } = await createSharedMedication();
    const scriptId = phone.getSummary(id).currentScript!.id;
    await tablet.dispatch(addSampleScript(id, SECOND_SUPPLY));
    await syncInOrder(tablet, phone);

    await phone.dispatch(reactivateScript(id, scriptId));
    await phone.dispatch(recordSamplePickup(id));

    expect(findActiveScript(phone.getSummary(id).scripts)).toMatchObject({
      code: null,
      repeatsLeft: 4,
    });
  });
});

describe('one code saved with a different expiry date on each device, and collected on both', () => {
  async function createDuplicatePickups() {
    const { phone, tablet, id } = await createSharedMedication({});
    for (const [index, device] of [phone, tablet].entries()) {
      await device.dispatch(
        addSampleScript(id, { ...FIRST_SUPPLY, expiryDate: getDay(300 + index) }),
      );
      await device.dispatch(recordSamplePickup(id, { owedQuantity: toQuantity(10) }));
    }
    return { phone, tablet, id };
  }

  it('lists one owing', async () => {
    const { phone, tablet, id } = await createDuplicatePickups();

    await syncInOrder(phone, tablet);

    expect(tablet.getSummary(id).openOwings).toHaveLength(1);
  });

  it('counts the pickup and the collection of its owing once', async () => {
    const { phone, tablet, id } = await createDuplicatePickups();
    await phone.dispatch(collectOwing(phone.getSummary(id).openOwings[0]!));
    await tablet.dispatch(collectOwing(tablet.getSummary(id).openOwings[0]!));

    await syncInOrder(phone, tablet);

    expect(tablet.getSummary(id).totalQuantity).toBe(toQuantity(60));
  });

  it('has no active script once the repeats are used', async () => {
    const { phone, tablet, id } = await createDuplicatePickups();
    await syncInOrder(phone, tablet);

    await tablet.dispatch(recordSamplePickup(id, { supplyCount: 4 }));

    expect(findActiveScript(tablet.getSummary(id).scripts)).toBeNull();
  });
});
