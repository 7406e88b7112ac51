import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/createFakeServices';
import { addSampleMedication } from '../../dev/samples/sampleThunks';
import { toLocalInstant } from '../../src/domain/calendar/calendarDate';
import { SERVICE_TIMEOUT_MS } from '../../src/utils/withTimeout';
import { createTestDevice, createTestServices } from '../createTestDevice';
import { getDay } from '../dates';
import { listReminderDates, runRebuilds } from '../rebuilds';
import { fillField, pressButton, pressControl, renderApp } from '../renderApp';

let services: FakeServices;

async function launchApp(): Promise<void> {
  await renderApp(services);
  await act(runRebuilds);
}

async function openSettings(): Promise<void> {
  await launchApp();
  await pressControl('tab', 'Settings');
}

const queryPrompt = () => screen.queryByRole('button', { name: /^Turn on reminders/ });

beforeEach(async () => {
  const device = await createTestDevice();
  await device.dispatch(addSampleMedication({ name: 'Metformin', stockUnits: 18 }));
  services = device.services;
});

describe('with the notification permission', () => {
  beforeEach(() => {
    services.reminders.permissionState = 'granted';
  });

  it('a due reorder gives one notification at 08:00 that names no medication', async () => {
    await launchApp();

    const dayEndMs = toLocalInstant(getDay(12)).getTime();
    expect(services.reminders.scheduledItems.filter(item => item.fireAt < dayEndMs)).toEqual([
      {
        id: 'reminder-2027-01-22',
        fireAt: Date.parse('2027-01-22T08:00+11:00'),
        title: '1 medicine needs attention',
        body: 'It’s time to reorder.',
        url: 'daysworth://home/primary',
      },
    ]);
  });

  it('a changed reminder time leaves nothing at the old one', async () => {
    await openSettings();
    await pressButton(/^Reminder time/);
    await fillField('Hour', '6');
    await pressButton('Increase Minute');
    await pressControl('tab', 'pm');
    await pressButton('Save');
    await act(runRebuilds);

    const times = services.reminders.scheduledItems.map(item =>
      new Date(item.fireAt).toTimeString().slice(0, 5),
    );
    expect(new Set(times)).toEqual(new Set(['18:05']));
  });

  it('a disabled type is no longer scheduled', async () => {
    await openSettings();
    await pressControl('switch', /^Reorder/);
    await act(runRebuilds);

    expect(listReminderDates(services)).toEqual([]);
  });

  it('Settings offers the exact alarm grant', async () => {
    services.reminders.isExactAlarmAllowed = false;
    await openSettings();
    await pressButton(/^Reminders may arrive late/);

    expect(services.reminders.openedSettingsPages).toEqual(['exactAlarms']);
  });

  it('a settings page that hangs gives a message', async () => {
    services.reminders.isExactAlarmAllowed = false;
    jest.spyOn(services.reminders, 'openExactAlarmSettings').mockReturnValue(new Promise(() => {}));
    await openSettings();
    await pressButton(/^Reminders may arrive late/);
    await act(() => jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS));

    expect(screen.getByText(/Open your phone’s settings/)).toBeOnTheScreen();
  });

  it('a scheduling failure can be retried from Home', async () => {
    jest.spyOn(services.reminders, 'schedule').mockRejectedValueOnce(new Error('rejected'));
    await launchApp();
    await pressButton(/^Reminders couldn’t be set/);
    await act(runRebuilds);

    expect(listReminderDates(services)[0]).toBe(getDay(11));
  });
});

describe('the permission prompt', () => {
  it('is absent before the first medication', async () => {
    services = await createTestServices();
    await launchApp();

    expect(queryPrompt()).toBeNull();
  });

  it('appears when the system reports "denied" before the first request, as Android does', async () => {
    services.reminders.permissionState = 'denied';
    await launchApp();
    await pressButton(/^Turn on reminders/);

    expect(services.reminders.permissionRequestCount).toBe(1);
  });

  it('schedules reminders once the permission is granted', async () => {
    await launchApp();
    await pressButton(/^Turn on reminders/);
    await act(runRebuilds);

    expect(listReminderDates(services)[0]).toBe(getDay(11));
  });

  it('gives a message when the request rejects', async () => {
    jest.spyOn(services.reminders, 'requestPermission').mockRejectedValue(new Error('rejected'));
    await launchApp();
    await pressButton(/^Turn on reminders/);

    expect(screen.getByText(/Open your phone’s settings/)).toBeOnTheScreen();
  });

  it('can be dismissed while the request hangs', async () => {
    jest.spyOn(services.reminders, 'requestPermission').mockReturnValue(new Promise(() => {}));
    await launchApp();
    await pressButton(/^Turn on reminders/);
    await pressButton('Not now');

    expect(queryPrompt()).toBeNull();
  });

  it('can be answered from Settings after "Not now"', async () => {
    await launchApp();
    await pressButton('Not now');
    await act(runRebuilds);
    await pressControl('tab', 'Settings');
    await pressButton(/^Notifications are off/);
    await act(runRebuilds);

    expect(listReminderDates(services)[0]).toBe(getDay(11));
  });
});

describe('after the permission is denied and the app restarts', () => {
  beforeEach(async () => {
    services.reminders.promptAnswer = 'denied';
    await launchApp();
    await pressButton(/^Turn on reminders/);
    screen.unmount();
    await launchApp();
  });

  it('the app does not ask again', () => {
    expect(queryPrompt()).toBeNull();
    expect(services.reminders.permissionRequestCount).toBe(1);
  });

  it('the banner in Settings opens the system settings', async () => {
    await pressControl('tab', 'Settings');
    await pressButton(/^Notifications are off/);

    expect(services.reminders.openedSettingsPages).toEqual(['notifications']);
  });
});
