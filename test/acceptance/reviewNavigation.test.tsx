import { act, screen } from '@testing-library/react-native';

import { createSampleCode } from '../../dev/samples/createSampleCode';
import { SAMPLE_SCRIPTS, SAMPLE_TEXTS } from '../../dev/samples/sampleLinks';
import { addSampleMedication, setEntitlement } from '../../dev/samples/sampleThunks';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { getDay } from '../dates';
import { fillField, pressButton, pressControl, renderApp } from '../renderApp';

/** A tab's name, or a pattern for a button's. */
type Step = string | RegExp;

const SHARED_SCRIPT = SAMPLE_SCRIPTS.atorvastatinRepeat;

let device: TestDevice;
let atorvastatinId: string;

async function launchAndPress(steps: Step[]): Promise<void> {
  await renderApp(device.services);
  for (const step of steps) {
    await pressControl(typeof step === 'string' ? 'tab' : 'button', step);
  }
}

async function shareRepeat(): Promise<void> {
  await act(async () => device.services.incomingShares.shareText(SAMPLE_TEXTS.repeatMessage));
}

async function saveSharedRepeat(): Promise<void> {
  await shareRepeat();
  // Long enough for a sheet that was closed to unmount.
  await act(() => jest.advanceTimersByTimeAsync(500));
  await pressButton('Read script');
  await pressButton('Save repeat');
}

beforeEach(async () => {
  device = await createTestDevice();
  device.services.camera.permission = 'granted';
  atorvastatinId = await device.dispatch(
    addSampleMedication({
      name: 'Atorvastatin',
      strength: '40 mg',
      stockUnits: 6,
      script: {
        code: createSampleCode(1),
        repeatsLeft: 3,
        scriptDate: getDay(-159),
        expiryDate: getDay(206),
      },
    }),
  );
  await device.dispatch(addSampleMedication({ stockUnits: 5, script: {} }));
  await device.dispatch(setEntitlement(device.services, 'subscribed'));
});

describe('a share that is saved over a form', () => {
  it.each<[form: string, label: string, steps: Step[]]>([
    ['a new medication', 'Name', [/^Add medicine/, /^Type it in/]],
    ['a scanned script', 'Current stock', [/^Add medicine/, /^Scan a paper/, /^Take photo/]],
    ['an edit', 'Current stock', [/^Metformin/, /^More actions/, /^Edit/]],
    ['a pickup', 'Still owed', [/^Metformin/, /^Record pickup/]],
    ['a count', 'Current stock', [/^Metformin/, /^In stock/]],
    ['an owing', 'The pharmacy owes you', [/^Metformin/, /^More actions/, /^Add owing/]],
    ['a pause', 'First paused day', [/^Metformin/, /^More actions/, /^Pause/]],
    ['a profile', 'Name', [/^Switch profile/, /^Manage profiles/, /^Add a profile/]],
    ['the lead days', 'Days before', ['Settings', /^Lead days/]],
    ['the reminder time', 'Hour', ['Settings', /^Reminder time/]],
    ['Delete all', 'Type DELETE to confirm', ['Settings', /^Delete all/]],
  ])('returns to %s with its text', async (_form, label, steps) => {
    await launchAndPress(steps);
    await fillField(label, '11');

    await saveSharedRepeat();

    expect(screen.getByLabelText(label)).toHaveDisplayValue('11');
  });

  it('returns to Record Pickup after the offered pickup of another medication', async () => {
    await launchAndPress([/^Metformin/, /^Record pickup/]);
    await fillField('Still owed', '11');
    await shareRepeat();
    await pressButton('Read script');
    await pressButton(/^Edit details/);
    await pressButton('Save');

    await pressButton('Record pickup');
    await pressButton('Save pickup');

    expect(screen.getByLabelText('Still owed')).toHaveDisplayValue('11');
  });

  it('is not reverted by an edit of the same medication', async () => {
    await launchAndPress([/^Atorvastatin/, /^More actions/, /^Edit/]);
    await fillField('Doctor', 'Dr Sample');
    await saveSharedRepeat();

    await pressButton('Save');

    const { currentScript } = (await createTestDevice(device.services)).getSummary(atorvastatinId);
    expect(currentScript).toMatchObject({ code: SHARED_SCRIPT.code, prescriber: 'Dr Sample' });
  });

  it('leaves the link that a Review beneath it has open', async () => {
    device.services.clipboard.text = SAMPLE_TEXTS.originalMessage;
    await launchAndPress([/^Add medicine/, /^Paste an eScript/, /^Paste$/]);

    await saveSharedRepeat();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sertraline');
  });
});

describe('a share over the Link screen', () => {
  it('keeps the typed text', async () => {
    await launchAndPress([/^Add medicine/, /^Paste an eScript/]);
    await fillField('Link, message or code', '2TEST');

    await shareRepeat();

    await screen.findByRole('heading', { name: '1 script waiting' });
    expect(screen.getByLabelText('Link, message or code')).toHaveDisplayValue('2TEST');
  });
});

describe('a code that is added at the counter', () => {
  it('returns to its ticket', async () => {
    device.services.scriptPages.description = 'metformin hydrochloride 500 mg tablet, 100';
    device.services.clipboard.text = SAMPLE_TEXTS.originalMessage;
    await launchAndPress([/pharmacy run/, /^Collect 2 items/, /^Add the link/, /^Paste$/]);

    await pressButton('Save repeat');

    expect(await screen.findByText('1 of 2')).toBeVisible();
    expect(screen.getByText(SAMPLE_SCRIPTS.sertralineOriginal.code)).toBeVisible();
  });
});
