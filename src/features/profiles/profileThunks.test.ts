import { addProfile, deleteProfile, updateProfile } from './profileThunks';
import { fillSampleBox, setUpSampleBox } from '../../../dev/samples/boxThunks';
import {
  addSampleMedication,
  addSampleProfile,
  recordSamplePickup,
  setEntitlement,
} from '../../../dev/samples/sampleThunks';
import {
  createTestDevice,
  createTestServices,
  type TestDevice,
} from '../../../test/createTestDevice';
import { runRebuilds, startNotifyingDevice } from '../../../test/rebuilds';
import { PRIMARY_PROFILE_ID } from '../../domain/profiles/profile';
import { toQuantity } from '../../domain/quantity/quantity';
import { listAllRecords } from '../../domain/records/recordIndex';
import { SYNCED_TABLE_NAMES } from '../../domain/records/tables';

let device: TestDevice;

beforeEach(async () => {
  const services = await createTestServices();
  jest.useFakeTimers();
  device = await startNotifyingDevice(services);
  await device.dispatch(setEntitlement(services, 'subscribed'));
});

afterEach(() => jest.useRealTimers());

describe('addProfile', () => {
  it('rejects a sixth profile', async () => {
    for (const name of ['Mum', 'Dad', 'Nan', 'Pop']) {
      await device.dispatch(addSampleProfile(name));
    }

    await expect(device.dispatch(addProfile({ name: 'Jo', hue: 'red' }))).rejects.toMatchObject({
      code: 'profileLimit',
    });
  });
});

describe('updateProfile', () => {
  it('rejects a profile that has been deleted', async () => {
    const profileId = await device.dispatch(addSampleProfile('Mum'));
    await device.dispatch(deleteProfile(profileId));

    await expect(
      device.dispatch(updateProfile(profileId, { name: 'Margaret', hue: 'red' })),
    ).rejects.toMatchObject({ code: 'recordMissing' });
  });
});

describe('deleteProfile', () => {
  /** Adds a profile with a medication, a script, a pickup, an owing and a filled box. */
  async function addPopulatedProfile(name: string, stockUnits: number): Promise<string> {
    const profileId = await device.dispatch(addSampleProfile(name));
    const medicationId = await device.dispatch(addSampleMedication({ stockUnits, script: {} }));
    await device.dispatch(recordSamplePickup(medicationId, { owedQuantity: toQuantity(10) }));
    await device.dispatch(setUpSampleBox());
    await device.dispatch(fillSampleBox());
    await runRebuilds();
    return profileId;
  }

  async function readStoredRecords() {
    const { records } = (await createTestDevice(device.services)).getState();
    return new Set(SYNCED_TABLE_NAMES.flatMap(table => listAllRecords(records, table)));
  }

  it.each<[string, () => unknown]>([
    ['records', readStoredRecords],
    ['reminders', () => device.services.reminders.scheduledItems],
    ['system widget entries', () => device.services.systemWidgets.snapshot],
  ])('removes the %s of that profile and of no other', async (_subject, readSubject) => {
    await device.dispatch(addSampleMedication({ stockUnits: 90 }));
    await addPopulatedProfile('Dad', 40);
    const expected = await readSubject();
    const profileId = await addPopulatedProfile('Mum', 1);
    expect(await readSubject()).not.toEqual(expected);

    await device.dispatch(deleteProfile(profileId));
    await runRebuilds();

    expect(await readSubject()).toEqual(expected);
  });

  it('rejects the primary profile', async () => {
    await expect(device.dispatch(deleteProfile(PRIMARY_PROFILE_ID))).rejects.toThrow(RangeError);
  });
});
