import { selectReminderStatus, selectScheduledReminders } from './reminderSelectors';
import {
  addSampleMedication,
  addSampleProfile,
  recordSamplePickup,
  setEntitlement,
} from '../../../dev/samples/sampleThunks';
import { createTestServices, type TestDevice } from '../../../test/createTestDevice';
import { getDay } from '../../../test/dates';
import { listReminderDates, runRebuilds, startNotifyingDevice } from '../../../test/rebuilds';
import { toQuantity } from '../../domain/quantity/quantity';
import { toastDismissed } from '../../store/toastSlice';
import { SERVICE_TIMEOUT_MS } from '../../utils/withTimeout';
import { deleteAll } from '../deletion/deleteThunks';
import { archiveMedication } from '../medications/medicationThunks';
import { deleteProfile } from '../profiles/profileThunks';
import { undoChanges } from '../records/undoChanges';
import { openDatabase } from '../runtime/openDatabase';
import { adjustStock } from '../stock/stockThunks';

let device: TestDevice;
let medicationId: string;

const getFirstDate = () => listReminderDates(device.services)[0];
const addOneTablet = () => device.dispatch(adjustStock(medicationId, toQuantity(1)));

async function addProfileDueOnDay3(): Promise<string> {
  await device.dispatch(setEntitlement(device.services, 'subscribed'));
  const profileId = await device.dispatch(addSampleProfile('Mum'));
  await device.dispatch(addSampleMedication({ stockUnits: 10 }));
  await runRebuilds();
  return profileId;
}

beforeEach(async () => {
  const services = await createTestServices();
  jest.useFakeTimers();
  device = await startNotifyingDevice(services);
  medicationId = await device.dispatch(addSampleMedication({ stockUnits: 18 }));
  await runRebuilds();
});

afterEach(() => jest.useRealTimers());

describe('rebuild timing', () => {
  it('schedules again after a change of time zone', async () => {
    const scheduleSpy = jest.spyOn(device.services.reminders, 'schedule');

    device.services.clock.emitTimeZoneChange();
    await runRebuilds();

    expect(scheduleSpy).toHaveBeenCalledTimes(1);
  });

  it('waits for the debounce after an edit', async () => {
    await addOneTablet();
    await jest.advanceTimersByTimeAsync(1);

    expect(getFirstDate()).toBe(getDay(11));
  });

  it('schedules once for a burst of edits and the records that it writes itself', async () => {
    const scheduleSpy = jest.spyOn(device.services.reminders, 'schedule');

    await addOneTablet();
    await addOneTablet();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(scheduleSpy).toHaveBeenCalledTimes(1);
  });

  it('flushes a pending rebuild when the app leaves the foreground', async () => {
    await addOneTablet();
    device.services.lifecycle.setState('background');
    await jest.advanceTimersByTimeAsync(0);

    expect(getFirstDate()).toBe(getDay(12));
  });

  it('does not debounce an edit that commits in the background', async () => {
    device.services.lifecycle.setState('background');
    await addOneTablet();
    await jest.advanceTimersByTimeAsync(0);

    expect(getFirstDate()).toBe(getDay(12));
  });
});

describe('the scheduled notifications', () => {
  it('return when a pickup is undone', async () => {
    const changes = await device.dispatch(recordSamplePickup(medicationId));
    await runRebuilds();
    await device.dispatch(undoChanges(changes));
    await runRebuilds();

    expect(getFirstDate()).toBe(getDay(11));
  });

  it('omit an archived medication', async () => {
    await device.dispatch(archiveMedication(medicationId));
    await runRebuilds();

    expect(listReminderDates(device.services)).toEqual([]);
  });

  it('include a read-only profile', async () => {
    await addProfileDueOnDay3();
    await device.dispatch(setEntitlement(device.services, 'free'));
    await runRebuilds();

    expect(getFirstDate()).toBe(getDay(3));
  });

  it('omit a deleted profile', async () => {
    await device.dispatch(deleteProfile(await addProfileDueOnDay3()));
    await runRebuilds();

    expect(getFirstDate()).toBe(getDay(11));
  });

  it('stay cancelled when Delete all overtakes a pending rebuild', async () => {
    await addOneTablet();
    await device.dispatch(deleteAll());
    await runRebuilds();

    expect(listReminderDates(device.services)).toEqual([]);
  });

  it('do not repeat a fired notification after a restart', async () => {
    device.services.clock.setDate(getDay(12));
    await startNotifyingDevice(device.services);

    expect(getFirstDate()).toBe(getDay(15));
  });

  it('announce an item whose date passed while the permission was revoked', async () => {
    const { clock, lifecycle, reminders } = device.services;
    clock.setDate(getDay(12));
    for (const permission of ['denied', 'granted'] as const) {
      reminders.permissionState = permission;
      lifecycle.setState('active');
      await runRebuilds();
    }

    expect(getFirstDate()).toBe(getDay(13));
  });

  it('are kept when the database fails to open', async () => {
    jest
      .spyOn(device.services.keyStore, 'readKey')
      .mockRejectedValue(new Error('keychain unavailable'));
    await device.dispatch(openDatabase());
    device.services.lifecycle.setState('active');
    await runRebuilds();

    expect(getFirstDate()).toBe(getDay(11));
  });
});

describe('a scheduling failure', () => {
  const rejectMethod = (method: 'permission' | 'schedule') =>
    jest.spyOn(device.services.reminders, method).mockRejectedValue(new Error('rejected'));

  it.each(['permission', 'schedule'] as const)('is reported when %s rejects', async method => {
    rejectMethod(method);
    await addOneTablet();
    await runRebuilds();

    expect(device.getState().toast?.message).toMatch(/^Couldn’t set your reminders/);
  });

  it.each(['permission', 'schedule'] as const)('is reported when %s hangs', async method => {
    jest.spyOn(device.services.reminders, method).mockReturnValue(new Promise<never>(() => {}));
    await addOneTablet();
    await runRebuilds();
    await jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS);

    expect(selectReminderStatus(device.getState()).hasSchedulingFailed).toBe(true);
  });

  it('shows no second toast while it lasts', async () => {
    rejectMethod('schedule');
    await addOneTablet();
    await runRebuilds();
    device.dispatch(toastDismissed());
    await addOneTablet();
    await runRebuilds();

    expect(device.getState().toast).toBeNull();
  });

  it('stores no record of the notifications that were not scheduled', async () => {
    const expectedRecords = selectScheduledReminders(device.getState());
    rejectMethod('schedule');
    await addOneTablet();
    await runRebuilds();

    expect(selectScheduledReminders(device.getState())).toEqual(expectedRecords);
  });
});
