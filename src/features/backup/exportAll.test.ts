import { exportAll } from './exportAll';
import {
  addSampleMedication,
  addSampleProfile,
  setEntitlement,
} from '../../../dev/samples/sampleThunks';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { SERVICE_TIMEOUT_MS, TimeoutError } from '../../utils/withTimeout';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  await device.dispatch(addSampleMedication());
});

afterEach(() => jest.useRealTimers());

/** Resolves with the outcome or the error once every timeout has elapsed. */
async function exportUntilTimeout() {
  jest.useFakeTimers();
  const resultPromise = device.dispatch(exportAll()).catch(error => error);
  await jest.advanceTimersByTimeAsync(SERVICE_TIMEOUT_MS);
  return resultPromise;
}

describe('exportAll', () => {
  it('shares the backup and one PDF per profile with medications, read-only ones included', async () => {
    await device.dispatch(setEntitlement(device.services, 'subscribed'));
    await device.dispatch(addSampleProfile('Mum'));
    await device.dispatch(addSampleMedication());
    await device.dispatch(addSampleProfile('Dad'));
    await device.dispatch(setEntitlement(device.services, 'free'));

    await device.dispatch(exportAll());

    expect(device.services.shareSheet.sharedPaths).toEqual([
      'Daysworth-backup-2027-01-11.json',
      'Medicine-summary-2027-01-11.pdf',
      'Medicine-summary-2027-01-11-person-2.pdf',
    ]);
  });

  it('still shares the backup when the PDF renderer hangs', async () => {
    jest.spyOn(device.services.pdf, 'createPdf').mockReturnValue(new Promise(() => {}));

    expect(await exportUntilTimeout()).toBe('pdfFailed');
    expect(device.services.shareSheet.sharedPaths).toEqual(['Daysworth-backup-2027-01-11.json']);
  });

  it('rejects when writing the backup hangs', async () => {
    jest.spyOn(device.services.files, 'writeExportFile').mockReturnValue(new Promise(() => {}));

    expect(await exportUntilTimeout()).toBeInstanceOf(TimeoutError);
  });

  it('resolves without an error while the share sheet stays open', async () => {
    jest.spyOn(device.services.shareSheet, 'shareFiles').mockReturnValue(new Promise(() => {}));

    expect(await exportUntilTimeout()).toBe('complete');
    expect(device.getState().toast).toBeNull();
  });

  it('leaves its files until the next launch', async () => {
    await device.dispatch(exportAll());
    expect(device.services.files.exportedFiles.size).toBe(2);

    await (await createTestDevice(device.services)).startListeners();

    expect(device.services.files.exportedFiles.size).toBe(0);
  });
});
