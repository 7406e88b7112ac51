import { setUpSampleBox } from '../../../dev/samples/boxThunks';
import { createSampleCode } from '../../../dev/samples/createSampleCode';
import {
  addSampleMedication,
  addSampleProfile,
  setEntitlement,
} from '../../../dev/samples/sampleThunks';
import { createTestServices, type TestDevice } from '../../../test/createTestDevice';
import { getDay } from '../../../test/dates';
import { runRebuilds, startNotifyingDevice } from '../../../test/rebuilds';
import { SERVICE_TIMEOUT_MS } from '../../utils/withTimeout';
import { deleteAll } from '../deletion/deleteThunks';
import { deleteProfile } from '../profiles/profileThunks';
import { updateDeviceSettings } from '../settings/settingsThunks';

const CODE = createSampleCode(1);

let device: TestDevice;
let profileId: string;

const getSnapshot = () => device.services.systemWidgets.snapshot;

async function enableLock(): Promise<void> {
  await device.dispatch(updateDeviceSettings({ isLockEnabled: true }));
  await runRebuilds();
}

beforeEach(async () => {
  const services = await createTestServices();
  jest.useFakeTimers();
  device = await startNotifyingDevice(services);
  await device.dispatch(setEntitlement(services, 'subscribed'));
  await device.dispatch(addSampleMedication({ name: 'Metformin', script: { code: CODE } }));
  profileId = await device.dispatch(addSampleProfile('Mum'));
  await device.dispatch(addSampleMedication({ name: 'Apixaban', stockUnits: 5 }));
  await device.dispatch(setUpSampleBox());
  await runRebuilds();
});

afterEach(() => jest.useRealTimers());

describe('the published snapshot', () => {
  it('names the medications of every profile in its rows', () => {
    expect(getSnapshot()?.entries[0]?.contents.nextRunOut.rows).toEqual([
      { label: 'Apixaban · Mum', value: 'In 5 days' },
      { label: 'Metformin · Me', value: 'In 30 days' },
    ]);
  });

  it('holds no code', () => {
    expect(JSON.stringify(getSnapshot()?.entries)).not.toContain(CODE);
  });

  it('holds no name outside its rows', () => {
    const text = JSON.stringify(getSnapshot()?.entries, (key, value) =>
      key === 'rows' ? [] : value,
    );

    expect(text).not.toMatch(/Metformin|Apixaban|Mum/);
  });

  it('holds no name while the lock is enabled', async () => {
    await enableLock();

    expect(JSON.stringify(getSnapshot()?.entries)).not.toMatch(/Metformin|Apixaban|Mum/);
  });

  it('starts from the new date after midnight', async () => {
    device.setDate(getDay(1));
    await runRebuilds();

    expect(getSnapshot()?.entries[0]?.date).toBe(getDay(1));
  });

  it('omits a deleted profile', async () => {
    await device.dispatch(deleteProfile(profileId));
    await runRebuilds();

    expect(JSON.stringify(getSnapshot()?.entries)).not.toMatch(
      new RegExp(`Apixaban|Mum|${profileId}`),
    );
  });

  it('stays cleared after Delete all', async () => {
    await device.dispatch(deleteAll());
    await runRebuilds();

    expect(getSnapshot()).toBeNull();
  });
});

describe('a publishing failure', () => {
  it('clears the previous snapshot when publishSnapshot rejects', async () => {
    jest
      .spyOn(device.services.systemWidgets, 'publishSnapshot')
      .mockRejectedValue(new Error('rejected'));
    await enableLock();

    expect(getSnapshot()).toBeNull();
  });

  it('is reported when publishSnapshot hangs', async () => {
    jest
      .spyOn(device.services.systemWidgets, 'publishSnapshot')
      .mockReturnValue(new Promise(() => {}));
    await enableLock();
    await jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS);

    expect(device.getState().toast?.message).toMatch(/^Couldn’t update your widgets/);
  });
});
