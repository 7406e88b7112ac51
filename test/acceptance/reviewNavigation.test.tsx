import { screen } from '@testing-library/react-native';

import {
  createSampleMessage,
  NEXT_REPEATS,
  SAMPLE_SCRIPTS,
  SAMPLE_TEXTS,
} from '../../dev/samples/sampleLinks';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { fillField, pressButton, pressControl } from '../renderApp';
import {
  createShareDevice,
  launchAndPress,
  saveSharedRepeat,
  shareRepeat,
  type Step,
} from '../shareSteps';

const SHARED_SCRIPT = SAMPLE_SCRIPTS.atorvastatinRepeat;

let device: TestDevice;
let atorvastatinId: string;

beforeEach(async () => {
  ({ device, atorvastatinId } = await createShareDevice());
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
    [
      'a correction',
      'Date',
      [/^Metformin/, /^Record pickup/, /^Save pickup/, 'History', /^Picked up/],
    ],
    ['the count of all', 'Metformin 500 mg', [/^Count all medicines/]],
    ['a sync key', 'Sync key', ['Settings', /^Cloud sync/, /^Join my other device/]],
    ['a profile', 'Name', [/Switch profile/, /^Manage profiles/, /^Add a profile/]],
    ['the lead days', 'Days before', ['Settings', /^When to reorder/]],
    ['the reminder time', 'Hour', ['Settings', /^Reminder time/]],
    ['Delete all', 'Type DELETE to confirm', ['Settings', /^Delete all/]],
  ])('returns to %s with its text', async (_form, label, steps) => {
    await launchAndPress(device, steps);
    await fillField(label, '11');

    await saveSharedRepeat(device);

    expect(screen.getByLabelText(label)).toHaveDisplayValue('11');
  });

  it('returns to Record Pickup after the offered pickup of another medication', async () => {
    await launchAndPress(device, [/^Metformin/, /^Record pickup/]);
    await fillField('Still owed', '11');
    await shareRepeat(device);
    await pressButton('Read script');
    await pressButton(/^Edit details/);
    await pressButton('Save');

    await pressButton('Record pickup');
    await pressButton('Save pickup');

    expect(screen.getByLabelText('Still owed')).toHaveDisplayValue('11');
  });

  it('is not reverted by an edit of the same medication', async () => {
    await launchAndPress(device, [/^Atorvastatin/, /^More actions/, /^Edit/]);
    await fillField('Doctor', 'Dr Sample');
    await saveSharedRepeat(device);

    await pressButton('Save');

    const { currentScript } = (await createTestDevice(device.services)).getSummary(atorvastatinId);
    expect(currentScript).toMatchObject({ code: SHARED_SCRIPT.code, prescriber: 'Dr Sample' });
  });

  it('leaves the link that a Review beneath it has open', async () => {
    device.services.clipboard.text = SAMPLE_TEXTS.originalMessage;
    await launchAndPress(device, [/^Add medicine/, /^Paste an eScript/, /^Paste$/]);

    await saveSharedRepeat(device);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sertraline');
  });
});

describe('a share over the Link screen', () => {
  it('keeps the typed text', async () => {
    await launchAndPress(device, [/^Add medicine/, /^Paste an eScript/]);
    await fillField('Link, message or code', '2TEST');

    await shareRepeat(device);

    await screen.findByRole('heading', { name: '1 script waiting' });
    expect(screen.getByLabelText('Link, message or code')).toHaveDisplayValue('2TEST');
  });
});

describe('a code that is added at the counter', () => {
  it('returns to its ticket', async () => {
    device.services.scriptPages.description = 'metformin hydrochloride 500 mg tablet, 100';
    device.services.clipboard.text = SAMPLE_TEXTS.originalMessage;
    await launchAndPress(device, [
      /pharmacy run/,
      /^Collect 2 items/,
      /^Next$/,
      /^Add the link/,
      /^Paste$/,
    ]);

    await pressButton('Save repeat');

    expect(await screen.findByText('2 of 2')).toBeVisible();
    expect(screen.getByText(SAMPLE_SCRIPTS.sertralineOriginal.code)).toBeVisible();
  });

  it('keeps the selection of the other items', async () => {
    device.services.clipboard.text = createSampleMessage(NEXT_REPEATS[1]!.code);
    await launchAndPress(device, [/pharmacy run/i, /^Collect 2 items/, /^Next$/, /^Next$/]);
    await pressControl('checkbox', /^Atorvastatin/);

    for (const name of ['Back', /^Add the link/, 'Paste', 'Save repeat', 'Next']) {
      await pressButton(name);
    }

    expect(screen.getByRole('checkbox', { name: /^Atorvastatin/ })).not.toBeChecked();
    expect(screen.getByRole('checkbox', { name: /^Metformin/ })).toBeChecked();
  });
});
