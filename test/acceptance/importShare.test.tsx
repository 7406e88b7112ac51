import { act, fireEvent, screen } from '@testing-library/react-native';

import { applyFakeOption } from '../../dev/preview/fakeOptions';
import { SAMPLE_SCRIPTS, SAMPLE_TEXTS } from '../../dev/samples/sampleLinks';
import {
  addSampleMedication,
  addSampleProfile,
  setEntitlement,
} from '../../dev/samples/sampleThunks';
import { PRIMARY_PROFILE_ID } from '../../src/domain/profiles/profile';
import { selectLinkDrafts } from '../../src/features/importing/linkDraftSelectors';
import { updateDeviceSettings } from '../../src/features/settings/settingsThunks';
import { SERVICE_TIMEOUT_MS } from '../../src/utils/withTimeout';
import { createTestDevice, type TestDevice } from '../createTestDevice';
import { flushPromises, pressButton, pressControl, renderApp } from '../renderApp';

let device: TestDevice;

async function launchWithShare(text: string): Promise<void> {
  device.services.incomingShares.shareText(text);
  await renderApp(device.services);
}

async function listStoredDrafts() {
  return selectLinkDrafts((await createTestDevice(device.services)).getState());
}

beforeEach(async () => {
  device = await createTestDevice();
});

describe('a shared link', () => {
  it('waits for a tap before any fetch at a cold start', async () => {
    await launchWithShare(SAMPLE_TEXTS.originalMessage);

    await screen.findByRole('button', { name: 'Read script' });

    expect(device.services.scriptPages.requestedLinks).toEqual([]);
  });

  it('joins the waiting scripts while the app is running', async () => {
    await launchWithShare(SAMPLE_TEXTS.originalMessage);

    await act(async () => device.services.incomingShares.shareText(SAMPLE_TEXTS.repeatMessage));

    expect(await screen.findByRole('heading', { name: '2 scripts waiting' })).toBeOnTheScreen();
  });

  it('stays in the inbox while the app is locked', async () => {
    await device.dispatch(updateDeviceSettings({ isLockEnabled: true }));
    applyFakeOption(device.services, 'biometrics.authenticateUser', 'hang');

    await launchWithShare(SAMPLE_TEXTS.originalMessage);

    expect(await device.services.incomingShares.takeSharedTexts()).toHaveLength(1);
  });

  it('is saved with the next share if its first save fails', async () => {
    await renderApp(device.services);
    jest
      .spyOn(device.services.sql, 'executeTransaction')
      .mockRejectedValueOnce(new Error('disk full'));
    await act(async () => device.services.incomingShares.shareText(SAMPLE_TEXTS.originalMessage));
    await screen.findByText(/^Couldn’t open what was shared/);

    await act(async () => device.services.incomingShares.shareText(SAMPLE_TEXTS.repeatMessage));

    expect(await screen.findByRole('heading', { name: '2 scripts waiting' })).toBeOnTheScreen();
  });

  it('can be reassigned to another profile', async () => {
    await device.dispatch(setEntitlement(device.services, 'subscribed'));
    await device.dispatch(addSampleProfile('Mum'));
    await launchWithShare(SAMPLE_TEXTS.originalMessage);

    await pressControl('radio', 'Me');

    expect(await listStoredDrafts()).toMatchObject([{ profileId: PRIMARY_PROFILE_ID }]);
  });

  it('keeps its profile when another is reassigned', async () => {
    await device.dispatch(setEntitlement(device.services, 'subscribed'));
    const mumId = await device.dispatch(addSampleProfile('Mum'));
    await launchWithShare(SAMPLE_TEXTS.severalMessages);

    fireEvent.press((await screen.findAllByRole('radio', { name: 'Me' }))[1]!);
    await flushPromises();

    const profileIds = (await listStoredDrafts()).map(draft => draft.profileId);
    expect(profileIds).toEqual([mumId, PRIMARY_PROFILE_ID, mumId]);
  });

  it('can be removed', async () => {
    await launchWithShare(SAMPLE_TEXTS.originalMessage);

    await pressButton('Remove script ending MNP2');

    expect(await listStoredDrafts()).toEqual([]);
  });

  it('says where its code is already saved', async () => {
    const { code } = SAMPLE_SCRIPTS.sertralineOriginal;
    await device.dispatch(
      addSampleMedication({ name: 'Sertraline', strength: '50 mg', script: { code } }),
    );

    await launchWithShare(SAMPLE_TEXTS.originalMessage);

    expect(
      await screen.findByText(/Sertraline 50 mg is already saved and is active/),
    ).toBeOnTheScreen();
  });
});

describe('a share that yields no script', () => {
  it('says that the text has no link', async () => {
    await launchWithShare(SAMPLE_TEXTS.unrelatedMessage);

    expect(await screen.findByText(/^No eScript link found/)).toBeOnTheScreen();
  });

  it('says so when the inbox hangs', async () => {
    applyFakeOption(device.services, 'incomingShares.takeSharedTexts', 'hang');
    await launchWithShare(SAMPLE_TEXTS.originalMessage);

    await act(() => jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS));

    expect(screen.getByText(/^Couldn’t open what was shared/)).toBeOnTheScreen();
  });

  it('says that the inbox could not be read', async () => {
    applyFakeOption(device.services, 'incomingShares.takeSharedTexts', 'reject');

    await launchWithShare(SAMPLE_TEXTS.originalMessage);

    expect(await screen.findByText(/^Couldn’t open what was shared/)).toBeOnTheScreen();
  });
});
