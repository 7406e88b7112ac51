import { act, screen } from '@testing-library/react-native';

import { createSampleCode } from '../../dev/samples/createSampleCode';
import {
  addSampleMedication,
  addSampleProfile,
  setEntitlement,
} from '../../dev/samples/sampleThunks';
import { PRIMARY_PROFILE_ID } from '../../src/domain/profiles/profile';
import { toUnits } from '../../src/domain/quantity/quantity';
import { switchProfile } from '../../src/features/profiles/profileThunks';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { getDay } from '../dates';
import { listReminderDates, runRebuilds } from '../rebuilds';
import { doubleTapButton, pressButton, pressControl, renderApp } from '../renderApp';

let device: TestDevice;
let medicationIds: string[];

function addMedication(name: string, stockUnits: number): Promise<string> {
  return device.dispatch(
    addSampleMedication({
      name,
      strength: '',
      stockUnits,
      script: { code: createSampleCode(stockUnits) },
    }),
  );
}

async function openPharmacyRun(): Promise<void> {
  await renderApp(device.services);
  await act(runRebuilds);
  await pressButton(/pharmacy run/);
}

async function openCounterStep(stepIndex: number): Promise<void> {
  await openPharmacyRun();
  await pressButton('Collect 3 items');
  for (let index = 0; index < stepIndex; index++) {
    await pressButton('Next');
  }
}

const openReview = () => openCounterStep(3);

async function recordRunAndReturnHome(): Promise<void> {
  await openReview();
  await pressButton('Record 3 pickups');
  await pressButton('Not now');
  await act(runRebuilds);
}

async function readStockUnits(): Promise<number[]> {
  const { getSummary } = await createTestDevice(device.services);
  return medicationIds.map(id => toUnits(getSummary(id).totalQuantity));
}

beforeEach(async () => {
  device = await createTestDevice();
  device.services.reminders.permissionState = 'granted';
  await device.dispatch(setEntitlement(device.services, 'subscribed'));
  medicationIds = [await addMedication('Atorvastatin', 5), await addMedication('Metformin', 8)];
  await device.dispatch(addSampleProfile('Mum'));
  medicationIds.push(await addMedication('Apixaban', 6));
  await device.dispatch(switchProfile(PRIMARY_PROFILE_ID));
});

describe('the pharmacy run list', () => {
  it('includes a reorder of the following week once it is selected', async () => {
    await addMedication('Amlodipine', 18);
    await openPharmacyRun();
    await pressControl('checkbox', /^Amlodipine/);

    expect(screen.getByRole('button', { name: 'Collect 4 items' })).toBeVisible();
  });

  it('is shared as text without codes', async () => {
    await openPharmacyRun();
    await pressButton('Share list');

    expect(device.services.shareSheet.sharedTexts[0]?.split('\n')).toEqual([
      'Pharmacy run · Mon 11 Jan',
      '',
      'My medicines',
      '• Atorvastatin · 30 tablets · Runs out 16 Jan',
      '• Metformin · 30 tablets · Runs out 19 Jan',
      '',
      'Mum',
      '• Apixaban · 30 tablets · Runs out 17 Jan',
    ]);
  });

  it('gives a message when sharing rejects', async () => {
    jest.spyOn(device.services.shareSheet, 'shareText').mockRejectedValue(new Error('rejected'));
    await openPharmacyRun();
    await pressButton('Share list');

    expect(screen.getByText(/^Couldn’t/)).toBeOnTheScreen();
  });
});

describe('a run of three medications for two profiles', () => {
  it('shows each code with its medication and profile, one profile after the other', async () => {
    await openCounterStep(2);

    expect(screen.getByText(createSampleCode(6))).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Apixaban' })).toBeVisible();
    expect(screen.getByText('For Mum')).toBeVisible();
  });

  it('skips no code after a double tap on Next', async () => {
    await openCounterStep(0);
    await doubleTapButton('Next');

    expect(screen.getByText(createSampleCode(8))).toBeVisible();
  });

  it('is not recorded by a double tap on the last ticket', async () => {
    await openCounterStep(2);
    await doubleTapButton('Next', 'Record 3 pickups');

    expect(await readStockUnits()).toEqual([5, 8, 6]);
  });

  it('is recorded with one date after "Already collected"', async () => {
    await openPharmacyRun();
    await pressButton('Already collected');
    await pressControl('radio', 'Yesterday');
    await pressButton('Record 3 pickups');

    const { getSummary } = await createTestDevice(device.services);
    expect(medicationIds.map(id => getSummary(id).lastPickup?.date)).toEqual(
      Array(3).fill(getDay(-1)),
    );
  });

  it('ends with an offer to paste the new messages', async () => {
    await openReview();
    await pressButton('Record 3 pickups');

    expect(screen.getByRole('button', { name: /^Paste/ })).toBeVisible();
  });

  it('is recorded in one transaction', async () => {
    await openReview();
    const transactionSpy = jest.spyOn(device.services.sql, 'executeTransaction');
    await pressButton('Record 3 pickups');

    expect(transactionSpy).toHaveBeenCalledTimes(1);
  });

  it('adds each pickup to the stock', async () => {
    await openReview();
    await pressButton('Record 3 pickups');

    expect(await readStockUnits()).toEqual([35, 38, 36]);
  });

  it('updates the forecast on Home', async () => {
    await recordRunAndReturnHome();

    expect(screen.getByRole('button', { name: /^Atorvastatin, 35 days left/ })).toBeVisible();
  });

  it('reschedules the first reminder', async () => {
    await recordRunAndReturnHome();

    expect(listReminderDates(device.services)[0]).toBe(getDay(28));
  });

  it('updates the system widgets', async () => {
    await recordRunAndReturnHome();

    expect(device.services.systemWidgets.snapshot?.entries[0]?.contents).toMatchObject({
      nextRunOut: { value: 'In 35 days' },
      pharmacyRun: { value: 'Nothing due' },
    });
  });

  it('is reverted as a whole by Undo', async () => {
    await openReview();
    await pressButton('Record 3 pickups');
    await pressButton('Undo');

    expect(await readStockUnits()).toEqual([5, 8, 6]);
  });

  it('can be recorded again after a failed write', async () => {
    await openReview();
    jest
      .spyOn(device.services.sql, 'executeTransaction')
      .mockRejectedValueOnce(new Error('disk full'));
    await pressButton('Record 3 pickups');
    await pressButton('Record 3 pickups');

    expect(await readStockUnits()).toEqual([35, 38, 36]);
  });

  it('omits a deselected item', async () => {
    await openReview();
    await pressControl('checkbox', /^Metformin/);
    await pressButton('Record 2 pickups');

    expect(await readStockUnits()).toEqual([35, 8, 36]);
  });
});

describe('a read-only profile', () => {
  beforeEach(() => device.dispatch(setEntitlement(device.services, 'free')));

  it('still shows its code', async () => {
    await openCounterStep(2);

    expect(screen.getByText(createSampleCode(6))).toBeVisible();
  });

  it('does not prevent the other pickups from being recorded', async () => {
    await openReview();
    await pressButton('Record 2 pickups');

    expect(await readStockUnits()).toEqual([35, 38, 6]);
  });
});
