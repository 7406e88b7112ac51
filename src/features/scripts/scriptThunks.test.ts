import { deleteScript, moveScript, recordCodeCheck } from './scriptThunks';
import { createSampleCode } from '../../../dev/samples/createSampleCode';
import { addSampleMedication, addSampleScript } from '../../../dev/samples/sampleThunks';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { findUsableScript } from '../../domain/scripts/scriptQueries';
import { undoChanges } from '../records/undoChanges';

const OWN_CODE = createSampleCode(1);
const MISFILED_CODE = createSampleCode(2);

let device: TestDevice;
let sourceId: string;
let targetId: string;

const getCurrentScript = (id: string) => device.getSummary(id).currentScript!;
const listUsableCodes = () =>
  [sourceId, targetId].map(id => findUsableScript(device.getSummary(id).scripts)?.code ?? null);

beforeEach(async () => {
  device = await createTestDevice();
  sourceId = await device.dispatch(addSampleMedication({ script: { code: OWN_CODE } }));
  targetId = await device.dispatch(
    addSampleMedication({ name: 'Lactulose', form: 'liquid', unit: 'mL' }),
  );
  await device.dispatch(addSampleScript(sourceId, { code: MISFILED_CODE, repeatsLeft: 4 }));
});

describe('moveScript', () => {
  const moveCurrentScript = () => device.dispatch(moveScript(getCurrentScript(sourceId), targetId));

  it('gives each medication its own code', async () => {
    await moveCurrentScript();

    expect(listUsableCodes()).toEqual([OWN_CODE, MISFILED_CODE]);
  });

  it('can be undone', async () => {
    await device.dispatch(undoChanges(await moveCurrentScript()));

    expect(listUsableCodes()).toEqual([MISFILED_CODE, null]);
  });

  it('drops a quantity that is in another unit', async () => {
    await moveCurrentScript();

    expect(getCurrentScript(targetId).quantity).toBeNull();
  });

  it('keeps a cancelled code hidden', async () => {
    await device.dispatch(recordCodeCheck(MISFILED_CODE, 'cancelled'));

    await moveCurrentScript();

    expect(getCurrentScript(targetId).state).toBe('invalid');
  });
});

describe('deleteScript', () => {
  it('lets the code be saved on another medication', async () => {
    await device.dispatch(deleteScript(getCurrentScript(sourceId)));

    await device.dispatch(addSampleScript(targetId, { code: MISFILED_CODE }));

    expect(listUsableCodes()).toEqual([OWN_CODE, MISFILED_CODE]);
  });

  it('can be undone', async () => {
    const changes = await device.dispatch(deleteScript(getCurrentScript(sourceId)));

    await device.dispatch(undoChanges(changes));

    expect(listUsableCodes()).toEqual([MISFILED_CODE, null]);
  });
});
