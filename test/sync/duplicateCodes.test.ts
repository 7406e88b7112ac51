import { createSyncedPair, syncInOrder } from './syncDevices';
import { createSampleCode } from '../../dev/samples/createSampleCode';
import { addSampleMedication, recordSamplePickup } from '../../dev/samples/sampleThunks';
import { findUsableScript } from '../../src/domain/scripts/scriptQueries';
import { selectAllSummaries } from '../../src/features/medications/medicationSelectors';
import { moveScript, reactivateScript } from '../../src/features/scripts/scriptThunks';
import type { TestDevice } from '../createTestDevice';

const SCRIPT = { code: createSampleCode(1) };

let phone: TestDevice;
let tablet: TestDevice;
let phoneMedicationId: string;
let tabletMedicationId: string;

const listUsableCodes = (device: TestDevice) =>
  selectAllSummaries(device.getState()).flatMap(
    ({ scripts }) => findUsableScript(scripts)?.code ?? [],
  );

const getSupersededCopy = (device: TestDevice) =>
  selectAllSummaries(device.getState())
    .flatMap(({ scripts }) => scripts)
    .find(({ state }) => state === 'superseded')!;

describe('one code saved under a separate medication on each device', () => {
  beforeEach(async () => {
    ({ phone, tablet } = await createSyncedPair());
    phoneMedicationId = await phone.dispatch(addSampleMedication({ script: SCRIPT }));
    tabletMedicationId = await tablet.dispatch(addSampleMedication({ script: SCRIPT }));
  });

  it('is usable under only one of them', async () => {
    await syncInOrder(phone, tablet, phone);

    expect(listUsableCodes(phone)).toEqual([SCRIPT.code]);
  });

  it('is usable under neither once it is collected', async () => {
    await tablet.dispatch(recordSamplePickup(tabletMedicationId));

    await syncInOrder(tablet, phone);

    expect(listUsableCodes(phone)).toEqual([]);
  });

  it('cannot be reactivated under the second while the first holds it', async () => {
    await syncInOrder(phone, tablet, phone);
    const { id, medicationId } = getSupersededCopy(phone);

    await expect(phone.dispatch(reactivateScript(medicationId, id))).rejects.toMatchObject({
      code: 'codeAlreadySaved',
    });
  });

  describe('once it is collected under one', () => {
    beforeEach(async () => {
      await tablet.dispatch(recordSamplePickup(tabletMedicationId));
      await syncInOrder(tablet, phone);
    });

    it('cannot be reactivated under the other', async () => {
      const reactivation = reactivateScript(phoneMedicationId, getSupersededCopy(phone).id);

      await expect(phone.dispatch(reactivation)).rejects.toMatchObject({
        code: 'codeCollectedElsewhere',
      });
    });

    it('cannot be moved to a third medication', async () => {
      const targetId = await phone.dispatch(addSampleMedication({ name: 'Perindopril' }));

      await expect(
        phone.dispatch(moveScript(getSupersededCopy(phone), targetId)),
      ).rejects.toMatchObject({
        code: 'codeCollectedElsewhere',
      });
    });
  });
});
