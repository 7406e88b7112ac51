import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { FakeDrive } from '../../../dev/FakeDrive';
import { createSampleCode } from '../../../dev/samples/createSampleCode';
import { addSampleMedication } from '../../../dev/samples/sampleThunks';
import { createTestDevice } from '../../../test/createTestDevice';
import { createPickup } from '../../../test/factories';
import { createFileStorage } from '../../../test/sync/createFileStorage';
import {
  createSyncedPair,
  enableTestSync,
  getConfiguration,
  listSyncedRecords,
  syncInOrder,
} from '../../../test/sync/syncDevices';
import { PRIMARY_PROFILE_ID } from '../../domain/profiles/profile';
import { toQuantity } from '../../domain/quantity/quantity';
import { putRecord } from '../../domain/records/recordChange';
import { BATCH_RECORD_COUNT } from '../../storage/batches';
import { SyncFileCodec } from '../../storage/sync/SyncFileCodec';
import { archiveMedication } from '../medications/medicationThunks';
import { updateProfile } from '../profiles/profileThunks';
import { commitChanges } from '../records/commitChanges';
import { adjustStock } from '../stock/stockThunks';

/** Two devices in step, whose files each have three full chunks and a partial one. */
async function createPairWithSeveralChunks() {
  const { phone, tablet } = await createSyncedPair();
  const medicationId = await phone.dispatch(addSampleMedication());
  const pickups = Array.from({ length: 3 * BATCH_RECORD_COUNT }, (_, index) =>
    putRecord('stockEvents', createPickup({ id: `pickup-${index}`, medicationId })),
  );
  await phone.dispatch(commitChanges('pickupsRecorded', () => pickups));
  await syncInOrder(phone, tablet, phone);
  return { phone, tablet, medicationId };
}

describe('runSync', () => {
  it('writes no file after a restart when nothing has changed', async () => {
    const { phone } = await createPairWithSeveralChunks();
    const writeFile = jest.spyOn(phone.services.sync, 'writeFile');

    await syncInOrder(await createTestDevice(phone.services));

    expect(writeFile).not.toHaveBeenCalled();
  });

  it('decrypts no chunk after a restart when nothing has changed', async () => {
    const { phone } = await createPairWithSeveralChunks();
    const decodeChunk = jest.spyOn(SyncFileCodec.prototype, 'decodeChunks');

    await syncInOrder(await createTestDevice(phone.services));

    expect(decodeChunk).not.toHaveBeenCalled();
    decodeChunk.mockRestore();
  });

  it('uploads an edit from before a restart', async () => {
    const { phone, tablet, medicationId } = await createPairWithSeveralChunks();
    await phone.dispatch(archiveMedication(medicationId));

    await syncInOrder(await createTestDevice(phone.services), tablet);

    expect(listSyncedRecords(tablet)).toEqual(listSyncedRecords(phone));
  });

  it('decrypts only the chunk that holds a new record', async () => {
    const { phone, tablet, medicationId } = await createPairWithSeveralChunks();
    await phone.dispatch(adjustStock(medicationId, toQuantity(1)));
    const decodeChunk = jest.spyOn(SyncFileCodec.prototype, 'decodeChunks');

    await syncInOrder(phone, tablet);

    expect(decodeChunk).toHaveBeenCalledTimes(1);
    decodeChunk.mockRestore();
  });

  it('delivers an edit to a record of a full chunk', async () => {
    const { phone, tablet, medicationId } = await createPairWithSeveralChunks();
    await phone.dispatch(archiveMedication(medicationId));

    await syncInOrder(phone, tablet);

    expect(listSyncedRecords(tablet)).toEqual(listSyncedRecords(phone));
  });

  it('leaves no name, code, record id or key readable in the directory', async () => {
    const directoryPath = mkdtempSync(join(tmpdir(), 'daysworth-sync-'));
    const device = await createTestDevice();
    device.services.sync.drive = new FakeDrive(createFileStorage(directoryPath));
    const code = createSampleCode(1);
    const medicationId = await device.dispatch(
      addSampleMedication({ name: 'Sertraline', script: { code } }),
    );
    await device.dispatch(updateProfile(PRIMARY_PROFILE_ID, { name: 'Margaret', hue: 'teal' }));

    await enableTestSync(device);

    const [fileName] = readdirSync(directoryPath).filter(name => name.endsWith('.sync'));
    const bytes = Buffer.from(readFileSync(join(directoryPath, fileName!), 'utf8'), 'base64');
    rmSync(directoryPath, { recursive: true });
    const secrets = [
      'Sertraline',
      'Margaret',
      'Dr Example',
      code,
      medicationId,
      getConfiguration(device).syncKey,
    ];
    expect(bytes.length).toBeGreaterThan(JSON.stringify(listSyncedRecords(device)).length);
    expect(secrets.filter(secret => bytes.includes(secret) || fileName!.includes(secret))).toEqual(
      [],
    );
  });
});
