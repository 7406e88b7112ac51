import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/createFakeServices';
import { applyFakeOption } from '../../dev/preview/fakeOptions';
import { createSampleCode } from '../../dev/samples/createSampleCode';
import { createSampleMessage, SAMPLE_SCRIPTS, SAMPLE_TEXTS } from '../../dev/samples/sampleLinks';
import { addSampleMedication } from '../../dev/samples/sampleThunks';
import { MAX_SHARED_TEXT_LENGTH } from '../../src/domain/limits';
import { selectAllSummaries } from '../../src/features/medications/medicationSelectors';
import { createTestDevice } from '../createTestDevice';
import { fillField, pressButton, renderApp } from '../renderApp';

const SAVED_CODE = createSampleCode(1);
const REPEAT_CODE = SAMPLE_SCRIPTS.atorvastatinRepeat.code;

let services: FakeServices;

async function listStoredSummaries() {
  return selectAllSummaries((await createTestDevice(services)).getState());
}

async function pasteText(text: string): Promise<void> {
  services.clipboard.text = text;
  await pressButton('Paste');
}

beforeEach(async () => {
  const device = await createTestDevice();
  await device.dispatch(
    addSampleMedication({
      name: 'Atorvastatin',
      strength: '40 mg',
      script: { code: SAVED_CODE, repeatsLeft: 3 },
    }),
  );
  services = device.services;
  await renderApp(services);
  await pressButton('Add medicine');
  await pressButton(/^Paste an eScript link/);
});

describe('a link for the same medication and prescriber', () => {
  it('supersedes the old script on the same medication', async () => {
    await pasteText(SAMPLE_TEXTS.repeatMessage);

    await pressButton('Save repeat');

    expect(await listStoredSummaries()).toMatchObject([
      {
        scripts: [
          { code: REPEAT_CODE, state: 'active' },
          { code: SAVED_CODE, state: 'superseded' },
        ],
      },
    ]);
  });
});

describe('the Link screen', () => {
  it('says when typed text has no link', async () => {
    await fillField('Link, message or code', SAMPLE_TEXTS.unrelatedMessage);

    await pressButton('Read script');

    expect(await screen.findByText(/^No eScript link found/)).toBeOnTheScreen();
  });

  it('names the limit when the text is too long', async () => {
    await pasteText('a'.repeat(MAX_SHARED_TEXT_LENGTH + 1));

    expect(await screen.findByText(/more than 20,000 characters/)).toBeOnTheScreen();
  });

  it('says how else to paste when the clipboard rejects', async () => {
    applyFakeOption(services, 'clipboard.readText', 'reject');

    await pressButton('Paste');

    expect(await screen.findByText(/^Couldn’t paste/)).toBeOnTheScreen();
  });

  it('names the medication and the state of a code that is already saved', async () => {
    await pasteText(createSampleMessage(SAVED_CODE));

    expect(await screen.findByRole('button', { name: 'Atorvastatin 40 mg' })).toHaveTextContent(
      /Active/,
    );
  });

  it('opens Review with a message when the page is unreadable', async () => {
    services.scriptPages.page = 'unreadable';

    await pasteText(SAMPLE_TEXTS.repeatMessage);

    expect(
      await screen.findByText(/^Couldn.t read this page; check details or type them/),
    ).toBeOnTheScreen();
  });

  it('returns to the remaining scripts after one of several is saved', async () => {
    await pasteText(SAMPLE_TEXTS.severalMessages);
    await pressButton('Save repeat');

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: '2 scripts waiting' })).toBeOnTheScreen();
  });
});

describe('a link that is pasted offline', () => {
  beforeEach(async () => {
    services.connectivity.isConnected = false;
    await pasteText(SAMPLE_TEXTS.repeatMessage);
    await screen.findByText('Needs a connection to read this script; try again later');
  });

  it('is read on "Try again" once online', async () => {
    services.connectivity.isConnected = true;

    await pressButton('Try again');

    expect(await screen.findByRole('checkbox', { name: /^Atorvastatin/ })).toBeOnTheScreen();
  });

  it('gives its code to details that are typed', async () => {
    await pressButton('Type the details now');
    await fillField('Name', 'Sertraline');
    await fillField('Morning', '1');
    await fillField('Current stock', '10');
    await fillField('Repeats left', '2');

    await pressButton('Save');

    const scripts = (await listStoredSummaries()).flatMap(summary => summary.scripts);
    expect(scripts).toContainEqual(expect.objectContaining({ code: REPEAT_CODE, state: 'active' }));
  });
});
