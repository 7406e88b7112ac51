import { loadErrorLog } from './errorLogThunks';
import { addSampleMedication } from '../../../dev/samples/sampleThunks';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { enableTestSync, syncInOrder } from '../../../test/sync/syncDevices';
import { getSyncFileName } from '../../domain/sync/syncFileNames';
import { exportAll } from '../backup/exportAll';
import { deleteAll } from '../deletion/deleteThunks';
import { unlockApp } from '../lock/lockThunks';

const rejectCall = () => Promise.reject(new TypeError('service failed'));

let device: TestDevice;

const listOperations = async () =>
  (await device.dispatch(loadErrorLog())).map(entry => entry.operation);

beforeEach(async () => {
  device = await createTestDevice();
});

describe('an error that the app recovers from', () => {
  it('is logged for biometrics', async () => {
    device.services.biometrics.authenticateUser = rejectCall;

    await device.dispatch(unlockApp());

    expect(await listOperations()).toEqual(['authenticateUser']);
  });

  it('is logged for the PDF of an export', async () => {
    await device.dispatch(addSampleMedication());
    device.services.pdf.createPdf = rejectCall;

    await device.dispatch(exportAll());

    expect(await listOperations()).toEqual(['createSummaryPdfs']);
  });

  it('is logged for an unreadable sync file', async () => {
    await enableTestSync(device);
    device.services.sync.drive.writeFile(getSyncFileName('0f'), new Uint8Array(8));

    await syncInOrder(device);

    expect(await listOperations()).toEqual(['readSyncFile']);
  });

  it('is logged for a cloud copy that deleteAll could not remove', async () => {
    await enableTestSync(device);
    device.services.sync.driveState = 'unavailable';

    await device.dispatch(deleteAll());

    expect(await listOperations()).toEqual(['removeCloudCopy']);
  });
});
