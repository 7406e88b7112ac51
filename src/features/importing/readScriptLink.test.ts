import { importScriptLink } from './importScriptLink';
import { readScriptLink } from './readScriptLink';
import { createSampleLink, SAMPLE_SCRIPTS } from '../../../dev/samples/sampleLinks';
import { addSampleMedication } from '../../../dev/samples/sampleThunks';
import type { FakeScriptPageService } from '../../../dev/scriptPage.fake';
import { exportBackupText, restoreBackupText } from '../../../test/backups';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { createSyncedPair, syncInOrder } from '../../../test/sync/syncDevices';
import type { LinkRequest } from '../../domain/importing/linkDraft';
import { PRIMARY_PROFILE_ID } from '../../domain/profiles/profile';
import { findUsableScript } from '../../domain/scripts/scriptQueries';
import { deleteMedication } from '../medications/medicationThunks';
import { selectCodeCheck } from '../scripts/codeCheckSelectors';

const { code } = SAMPLE_SCRIPTS.atorvastatinRepeat;
const link = createSampleLink(code);
const REQUEST = { link, code, profileId: PRIMARY_PROFILE_ID };

let device: TestDevice;

function importPage(page: FakeScriptPageService['page'], request: LinkRequest = REQUEST) {
  device.services.scriptPages.page = page;
  return device.dispatch(importScriptLink(request));
}

const getStatus = ({ getState }: TestDevice) => selectCodeCheck(getState(), code)?.status;

beforeEach(async () => {
  device = await createTestDevice();
});

describe.each(['dispensed', 'cancelled', 'ceased'] as const)(
  'a code that a page reported as %s',
  status => {
    beforeEach(() => importPage(status));

    it('is unusable when it is pasted again offline', async () => {
      device.services.connectivity.isConnected = false;

      expect(await importPage('active')).toEqual({
        kind: 'unusable',
        status,
        fields: {},
        imported: null,
      });
    });

    it('is unusable as a bare token', async () => {
      expect(await importPage('active', { ...REQUEST, link: null })).toMatchObject({ status });
    });

    it('cannot be saved', async () => {
      const script = { code: code.toLowerCase() };

      await expect(device.dispatch(addSampleMedication({ script }))).rejects.toMatchObject({
        code: 'codeUnusable',
      });
    });
  },
);

describe('an unusable status', () => {
  it('outlives its medication', async () => {
    const id = await device.dispatch(addSampleMedication({ script: { code } }));
    await importPage('cancelled');

    await device.dispatch(deleteMedication(id));

    expect(getStatus(await createTestDevice(device.services))).toBe('cancelled');
  });

  it('hides the code on a synced device', async () => {
    const { phone, tablet } = await createSyncedPair();
    const id = await tablet.dispatch(addSampleMedication({ script: { code } }));
    device = phone;
    await importPage('dispensed');

    await syncInOrder(phone, tablet);

    expect(findUsableScript(tablet.getSummary(id).scripts)).toBeNull();
  });

  it('is restored from a backup', async () => {
    const otherDevice = await createTestDevice();
    await importPage('ceased');

    await restoreBackupText(otherDevice, await exportBackupText(device));

    expect(getStatus(otherDevice)).toBe('ceased');
  });

  it('is stored without its code', async () => {
    await importPage('ceased');

    expect(await exportBackupText(device)).not.toContain(code);
  });

  it.each([
    ['unreadable', 'dispensed'],
    ['pending', 'dispensed'],
    ['active', 'active'],
  ] as const)('followed by a page that is %s gives %s', async (page, expectedStatus) => {
    await importPage('dispensed');

    await importPage(page);

    expect(getStatus(device)).toBe(expectedStatus);
  });
});

describe('the link of a saved code', () => {
  beforeEach(() => device.dispatch(addSampleMedication({ script: { code } })));

  it('updates the state of its script', async () => {
    expect(await importPage('cancelled')).toMatchObject({ savedCode: { state: 'invalid' } });
  });

  it('withdraws an earlier confirmation after an HTTP refusal', async () => {
    await importPage('active');
    device.services.scriptPages.failure = 'httpStatus';

    await device.dispatch(readScriptLink(REQUEST));

    expect(getStatus(device)).toBe('refused');
  });
});
