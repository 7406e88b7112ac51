import { createSyncedPair, syncInOrder } from './syncDevices';
import { createSampleCode } from '../../dev/samples/createSampleCode';
import { addSampleMedication, recordSamplePickup } from '../../dev/samples/sampleThunks';
import { findUsableScript } from '../../src/domain/scripts/scriptQueries';
import { selectAllSummaries } from '../../src/features/medications/medicationSelectors';
import type { TestDevice } from '../createTestDevice';

const SCRIPT = { code: createSampleCode(1) };

let phone: TestDevice;
let tablet: TestDevice;
let tabletMedicationId: string;

const listUsableCodes = (device: TestDevice) =>
  selectAllSummaries(device.getState()).flatMap(
    ({ scripts }) => findUsableScript(scripts)?.code ?? [],
  );

describe('one code saved under a separate medication on each device', () => {
  beforeEach(async () => {
    ({ phone, tablet } = await createSyncedPair());
    await phone.dispatch(addSampleMedication({ script: SCRIPT }));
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
});
