import { act, screen } from '@testing-library/react-native';

import { createSampleCode } from '../../dev/samples/createSampleCode';
import { addSampleMedication, recordSamplePickup } from '../../dev/samples/sampleThunks';
import { PRIMARY_PROFILE_ID } from '../../src/domain/profiles/profile';
import { toQuantity } from '../../src/domain/quantity/quantity';
import { updateProfile } from '../../src/features/profiles/profileThunks';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { getDay } from '../dates';
import { damageRows } from '../faults/damageRows';
import { listReminderDates, runRebuilds } from '../rebuilds';
import { fillField, pressButton, pressControl, renderApp } from '../renderApp';

const CODE = createSampleCode(1);

let device: TestDevice;

async function openPharmacyRun(): Promise<void> {
  await renderApp(device.services);
  await pressButton(/pharmacy run/);
}

beforeEach(async () => {
  device = await createTestDevice();
});

describe('ordering from the pharmacy', () => {
  beforeEach(async () => {
    await device.dispatch(addSampleMedication({ stockUnits: 5, script: { code: CODE } }));
    await device.dispatch(
      updateProfile(PRIMARY_PROFILE_ID, { fullName: 'Alex Sample', pharmacyPhone: '0491 570 006' }),
    );
  });

  it('calls an edited phone number', async () => {
    await openPharmacyRun();
    await pressButton(/^Pharmacy/);
    await fillField('Phone number', '(02) 5550 1234');
    await pressButton('Save');
    await pressButton(/^Call/);

    expect(device.services.linking.dialedNumbers).toEqual(['0255501234']);
  });

  it('writes the order without links by default', async () => {
    await openPharmacyRun();
    await pressButton(/^Text/);
    await pressButton('Open in Messages');

    expect(device.services.linking.textMessages[0]?.body.split('\n\n')).toEqual([
      'Hello, could you please get these ready for Alex Sample?',
      '- Metformin 500 mg, 30 tablets',
      'Please let me know when I can collect. Thank you.',
    ]);
  });

  it('includes the links once they are switched on', async () => {
    await openPharmacyRun();
    await pressButton(/^Text/);
    await pressControl('switch', /^Include eScript links/);
    await pressButton('Open in Messages');

    expect(device.services.linking.textMessages[0]?.body).toContain(`/scripts/${CODE}`);
  });

  it('has no link for an unconfirmed code', async () => {
    await damageRows(device.services, 'stockEvents');
    await openPharmacyRun();
    await pressButton(/^Text/);

    expect(screen.getByText(/- Metformin 500 mg/)).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });
});

describe('a script with 14 days between supplies', () => {
  async function openAfterPickup(units: number): Promise<void> {
    const id = await device.dispatch(
      addSampleMedication({ stockUnits: 0, script: { supplyIntervalDays: 14 } }),
    );
    await device.dispatch(recordSamplePickup(id, { receivedQuantity: toQuantity(units) }));
    device.services.clock.setDate(getDay(8));
    await openPharmacyRun();
  }

  it('is not due before its next supply', async () => {
    await openAfterPickup(20);

    expect(screen.getByText('Collect from Mon 25 Jan')).toBeVisible();
  });

  it('reports stock that ends sooner', async () => {
    await openAfterPickup(10);

    expect(screen.getByText('Runs out before the next supply on Mon 25 Jan')).toBeVisible();
  });

  it('gives its last pickup with the Safety Net note', async () => {
    await openAfterPickup(20);

    expect(screen.getByText(/^Last collected Mon 11 Jan\. .*PBS Safety Net/)).toBeVisible();
  });
});

describe('a snoozed reorder that has run out', () => {
  beforeEach(async () => {
    device.services.reminders.permissionState = 'granted';
    await device.dispatch(addSampleMedication({ stockUnits: 1, script: {} }));
    device.services.clock.setDate(getDay(2));
    await openPharmacyRun();
    await pressButton(/^Ordered, or not available yet/);
    await pressButton('Quieten reminders');
  });

  it('has no reminder before its resume date', async () => {
    await act(runRebuilds);

    expect(listReminderDates(device.services)[0]).toBe(getDay(5));
  });

  it('keeps its run-out and its repeats on Home', async () => {
    await pressButton('Back');

    expect(
      screen.getByRole('button', { name: /^Metformin.*Ran out 12 Jan.*5 repeats/ }),
    ).toBeVisible();
  });

  it('has its next reminder tomorrow once the snooze is ended', async () => {
    await pressButton(/^Remind me as usual/);
    await act(runRebuilds);

    expect(listReminderDates(device.services)[0]).toBe(getDay(3));
  });
});
