import { importScriptLink } from './importScriptLink';
import { selectLinkDrafts } from './linkDraftSelectors';
import { applyFakeOption } from '../../../dev/preview/fakeOptions';
import { createSampleLink, SAMPLE_SCRIPTS } from '../../../dev/samples/sampleLinks';
import { addSampleMedication, recordSamplePickup } from '../../../dev/samples/sampleThunks';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { PRIMARY_PROFILE_ID } from '../../domain/profiles/profile';
import { SERVICE_TIMEOUT_MS } from '../../utils/withTimeout';

const { code } = SAMPLE_SCRIPTS.atorvastatinRepeat;
const link = createSampleLink(code);
const REQUEST = { link, code, profileId: PRIMARY_PROFILE_ID };

let device: TestDevice;

function listDrafts({ getState }: TestDevice) {
  return selectLinkDrafts(getState());
}

async function importUntilTimeout() {
  jest.useFakeTimers();
  const result = device.dispatch(importScriptLink(REQUEST));
  await jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS);
  return result;
}

beforeEach(async () => {
  device = await createTestDevice();
});

afterEach(() => jest.useRealTimers());

describe('importScriptLink', () => {
  it('fetches the page once', async () => {
    await device.dispatch(importScriptLink(REQUEST));

    expect(device.services.scriptPages.requestedLinks).toEqual([link]);
  });

  it('fetches nothing for a bare token', async () => {
    await device.dispatch(importScriptLink({ ...REQUEST, link: null }));

    expect(device.services.scriptPages.requestedLinks).toEqual([]);
  });

  it('fetches nothing while offline', async () => {
    device.services.connectivity.isConnected = false;

    await device.dispatch(importScriptLink(REQUEST));

    expect(device.services.scriptPages.requestedLinks).toEqual([]);
  });

  it('fetches the page of a code that is already saved', async () => {
    await device.dispatch(addSampleMedication({ script: { code } }));

    await device.dispatch(importScriptLink(REQUEST));

    expect(device.services.scriptPages.requestedLinks).toEqual([link]);
  });

  it('reports that a saved code was dispensed', async () => {
    const medicationId = await device.dispatch(addSampleMedication({ script: { code } }));
    await device.dispatch(recordSamplePickup(medicationId));

    const result = await device.dispatch(importScriptLink(REQUEST));

    expect(result).toMatchObject({ kind: 'alreadySaved', savedCode: { state: 'dispensed' } });
  });

  it('passes on the link and the code of an unreadable page', async () => {
    device.services.scriptPages.page = 'unreadable';

    const result = await device.dispatch(importScriptLink(REQUEST));

    expect(result).toMatchObject({ imported: { hasParseFailed: true, fields: { link, code } } });
  });

  it.each(['network', 'timeout', 'httpStatus', 'hostNotAllowed', 'pageTooLarge'] as const)(
    'keeps a draft across a restart after a %s error',
    async errorCode => {
      device.services.scriptPages.failure = errorCode;

      await device.dispatch(importScriptLink(REQUEST));

      expect(listDrafts(await createTestDevice(device.services))).toMatchObject([{ link, code }]);
    },
  );

  it('keeps one draft, with its link, when the token is imported again', async () => {
    await device.dispatch(importScriptLink(REQUEST));

    await device.dispatch(importScriptLink({ ...REQUEST, link: null }));

    expect(listDrafts(device)).toMatchObject([{ link, code }]);
  });

  it.each(['dispensed', 'cancelled', 'ceased', 'expired'] as const)(
    'passes on neither code nor link from a page that says %s',
    async status => {
      device.services.scriptPages.page = status;

      const result = await device.dispatch(importScriptLink(REQUEST));

      expect(JSON.stringify(result)).not.toContain(code);
    },
  );

  it('offers no Review for an unusable script whose medication is saved', async () => {
    await device.dispatch(addSampleMedication({ name: 'Atorvastatin', strength: '40 mg' }));
    device.services.scriptPages.page = 'dispensed';

    const result = await device.dispatch(importScriptLink(REQUEST));

    expect(result).toMatchObject({ kind: 'unusable', status: 'dispensed', imported: null });
  });

  it("marks the first supply of a prescriber's bare token as pending", async () => {
    const request = { ...REQUEST, link: null, code: SAMPLE_SCRIPTS.sertralineOriginal.code };

    const result = await device.dispatch(importScriptLink(request));

    expect(result).toMatchObject({ imported: { fields: { isFirstSupplyPending: true } } });
  });

  it('deletes the draft of an unusable script', async () => {
    device.services.scriptPages.page = 'cancelled';

    await device.dispatch(importScriptLink(REQUEST));

    expect(listDrafts(device)).toEqual([]);
  });

  it('times out when the fetch hangs', async () => {
    applyFakeOption(device.services, 'scriptPages.fetchPage', 'hang');

    expect(await importUntilTimeout()).toMatchObject({ kind: 'fetchFailed', errorCode: 'timeout' });
  });

  it.each(['reject', 'hang'])(
    'still reads the page after a %s of the connectivity check',
    async fault => {
      applyFakeOption(device.services, 'connectivity.isOnline', fault);

      expect(await importUntilTimeout()).toMatchObject({ kind: 'ready' });
    },
  );
});
