import { act, screen } from '@testing-library/react-native';

import { createSampleLink, SAMPLE_SCRIPTS, SAMPLE_TEXTS } from '../../dev/samples/sampleLinks';
import { PAPER_REPEAT_CODE } from '../../dev/samples/sampleScans';
import {
  addSampleMedication,
  recordSamplePickup,
  recountSampleStock,
} from '../../dev/samples/sampleThunks';
import { toQuantity } from '../../src/domain/quantity/quantity';
import { findUsableScript } from '../../src/domain/scripts/scriptQueries';
import { selectLinkDrafts } from '../../src/features/importing/linkDraftSelectors';
import {
  requireSummary,
  selectAllSummaries,
} from '../../src/features/medications/medicationSelectors';
import type { RootState } from '../../src/store/types';
import { SERVICE_TIMEOUT_MS } from '../../src/utils/withTimeout';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { pressButton, renderApp } from '../renderApp';
import { addAtorvastatin, SAVED_CODE } from '../repeatItems';

const REPEAT_CODE = SAMPLE_SCRIPTS.atorvastatinRepeat.code;
const ORIGINAL_CODE = SAMPLE_SCRIPTS.sertralineOriginal.code;

let device: TestDevice;
let medicationId: string;

async function readStoredState(): Promise<RootState> {
  return (await createTestDevice(device.services)).getState();
}

async function listUsableCodes() {
  return selectAllSummaries(await readStoredState()).map(
    ({ scripts }) => findUsableScript(scripts)?.code,
  );
}

async function launchAndPaste(text: string): Promise<void> {
  device.services.clipboard.text = text;
  await renderApp(device.services);
  await pressButton('Add medicine');
  await pressButton(/^Paste an eScript link/);
  await pressButton('Paste');
}

beforeEach(async () => {
  device = await createTestDevice();
  medicationId = await addAtorvastatin(device);
});

describe('one matched repeat', () => {
  it('shows its changes and no form', async () => {
    device.services.scriptPages.description = 'LORSTAT TABLETS 40MG (ATORVASTATIN)';

    await launchAndPaste(SAMPLE_TEXTS.repeatMessage);

    expect(await screen.findByText('Update existing card (repeat)')).toBeVisible();
    expect(screen.getByText('Repeats 3 → 2 · New code')).toBeVisible();
    expect(screen.getByText('This time as Lorstat')).toBeVisible();
    expect(screen.queryByLabelText('Current stock')).toBeNull();
  });

  it('records the unrecorded pickup from its row', async () => {
    await launchAndPaste(SAMPLE_TEXTS.repeatMessage);

    await pressButton(/^Collected today/);
    await pressButton('Save repeat');

    expect(requireSummary(await readStoredState(), medicationId).packQuantity).toBe(toQuantity(48));
  });

  it('is not saved until a count on the pickup date is explained', async () => {
    await device.dispatch(recountSampleStock(medicationId, 48));
    await launchAndPaste(SAMPLE_TEXTS.repeatMessage);

    await pressButton(/^Collected today/);
    await pressButton('Save repeat');

    expect(screen.getByText('Choose whether that count included this.')).toBeVisible();
    expect(await listUsableCodes()).toEqual([SAVED_CODE]);
  });

  it('closes with the Review that "Edit details" opened', async () => {
    await device.dispatch(recordSamplePickup(medicationId));
    await launchAndPaste(SAMPLE_TEXTS.repeatMessage);

    await pressButton(/^Edit details/);
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Add medicine' })).toBeVisible();
  });

  it('is also confirmed after a scan', async () => {
    await device.dispatch(
      addSampleMedication({ name: 'Perindopril', strength: '5 mg', prescriber: 'Dr Alex Sample' }),
    );
    device.services.camera.permission = 'granted';
    await renderApp(device.services);
    await pressButton('Add medicine');
    await pressButton(/^Scan a paper repeat/);
    await pressButton('Take photo');

    await pressButton('Save repeat');

    expect(await listUsableCodes()).toContain(PAPER_REPEAT_CODE);
  });
});

describe('several links', () => {
  beforeEach(() => device.dispatch(addSampleMedication({ name: 'Sertraline', strength: '50 mg' })));

  it('are each fetched once', async () => {
    await launchAndPaste(SAMPLE_TEXTS.severalMessages);

    await screen.findByRole('button', { name: 'Save 2 repeats' });

    expect(device.services.scriptPages.requestedLinks).toEqual(
      Object.values(SAMPLE_SCRIPTS).map(({ code }) => createSampleLink(code)),
    );
  });

  it('leave the unmatched one on screen after saving', async () => {
    await launchAndPaste(SAMPLE_TEXTS.severalMessages);

    await pressButton('Save 2 repeats');

    expect(screen.getByRole('button', { name: 'Add it' })).toBeVisible();
    expect((await listUsableCodes()).sort()).toEqual([REPEAT_CODE, ORIGINAL_CODE]);
  });

  it('are not asked about again in Review after "A new one"', async () => {
    await device.dispatch(
      addSampleMedication({ name: 'Samplex', strength: '50 mg', prescriber: 'Dr Other' }),
    );
    device.services.scriptPages.description = 'SAMPLEX TABLETS 50MG';
    device.services.scriptPages.failure = 'timeout';
    device.services.scriptPages.failingCode = ORIGINAL_CODE;
    await launchAndPaste(`${SAMPLE_TEXTS.repeatMessage}\n${SAMPLE_TEXTS.originalMessage}`);

    await pressButton('A new one');

    expect(screen.getByRole('radio', { name: /^Save as a separate medicine/ })).toBeChecked();
  });

  it('are matched only once the last is read', async () => {
    const { scriptPages } = device.services;
    const fetchPage = scriptPages.fetchPage.bind(scriptPages);
    jest
      .spyOn(scriptPages, 'fetchPage')
      .mockImplementationOnce(fetchPage)
      .mockReturnValueOnce(new Promise(() => {}));

    await launchAndPaste(SAMPLE_TEXTS.severalMessages);

    expect(await screen.findByRole('progressbar', { name: 'Reading 2 of 3' })).toBeVisible();
    expect(screen.queryByText('Update existing card (repeat)')).toBeNull();
  });

  it('return after one Undo', async () => {
    await launchAndPaste(SAMPLE_TEXTS.severalMessages);
    await pressButton('Save 2 repeats');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: 'Save 2 repeats' })).toBeVisible();
  });

  describe('whose first times out', () => {
    beforeEach(async () => {
      jest
        .spyOn(device.services.scriptPages, 'fetchPage')
        .mockReturnValueOnce(new Promise(() => {}));
      await launchAndPaste(SAMPLE_TEXTS.severalMessages);
      await screen.findByRole('progressbar', { name: 'Reading 1 of 3' });
    });

    it('are all stored before it does', async () => {
      expect(selectLinkDrafts(await readStoredState())).toHaveLength(3);
    });

    it('are not fetched once the screen is closed', async () => {
      await pressButton('Back');

      await act(() => jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS));

      expect(device.services.scriptPages.fetchPage).toHaveBeenCalledTimes(1);
    });

    it('are saved without it', async () => {
      await act(() => jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS));

      await pressButton('Save repeat');

      expect((await listUsableCodes()).sort()).toEqual([SAVED_CODE, ORIGINAL_CODE]);
    });

    it('include it after "Try again"', async () => {
      await act(() => jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS));

      await pressButton('Try again');

      expect(await screen.findByRole('button', { name: 'Save 2 repeats' })).toBeVisible();
    });
  });
});
