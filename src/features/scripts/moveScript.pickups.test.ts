import { moveScript } from './scriptThunks';
import { createSampleCode } from '../../../dev/samples/createSampleCode';
import {
  addSampleMedication,
  addSampleScript,
  recordSamplePickup,
} from '../../../dev/samples/sampleThunks';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { findSavedCode } from '../../domain/medications/findSavedCode';
import { toQuantity, toUnits } from '../../domain/quantity/quantity';
import { findUsableScript } from '../../domain/scripts/scriptQueries';
import { undoChanges } from '../records/undoChanges';
import { collectOwing } from '../stock/stockThunks';

const OWN_CODE = createSampleCode(1);
const MISFILED_CODE = createSampleCode(2);

let device: TestDevice;
let sourceId: string;
let targetId: string;

function moveCurrentScript(shouldMovePickups: boolean) {
  const script = device.getSummary(sourceId).currentScript!;
  return device.dispatch(moveScript(script, targetId, { shouldMovePickups }));
}

function getFigures(medicationId: string) {
  const { totalQuantity, openOwings, currentScript, scripts } = device.getSummary(medicationId);
  return {
    stockUnits: toUnits(totalQuantity),
    owedUnits: toUnits(openOwings[0]?.quantity ?? 0),
    repeatsLeft: currentScript?.repeatsLeft,
    code: findUsableScript(scripts)?.code ?? null,
  };
}

beforeEach(async () => {
  device = await createTestDevice();
  sourceId = await device.dispatch(
    addSampleMedication({ stockUnits: 10, script: { code: OWN_CODE, repeatsLeft: 5 } }),
  );
  targetId = await device.dispatch(addSampleMedication({ name: 'Atenolol', stockUnits: 7 }));
  await device.dispatch(addSampleScript(sourceId, { code: MISFILED_CODE, repeatsLeft: 4 }));
  await device.dispatch(
    recordSamplePickup(sourceId, {
      receivedQuantity: toQuantity(20),
      owedQuantity: toQuantity(10),
    }),
  );
});

describe('moving a collected script with its pickups', () => {
  it('restores the source', async () => {
    await moveCurrentScript(true);

    expect(getFigures(sourceId)).toEqual({
      stockUnits: 10,
      owedUnits: 0,
      repeatsLeft: 5,
      code: OWN_CODE,
    });
  });

  it('gives the target the stock, the owing and the repeats left', async () => {
    await moveCurrentScript(true);

    expect(getFigures(targetId)).toEqual({
      stockUnits: 27,
      owedUnits: 10,
      repeatsLeft: 3,
      code: null,
    });
  });

  it('moves every pickup since the script was saved', async () => {
    await device.dispatch(recordSamplePickup(sourceId, { receivedQuantity: toQuantity(30) }));

    await moveCurrentScript(true);

    expect(getFigures(targetId)).toMatchObject({ stockUnits: 57, repeatsLeft: 2 });
  });

  it('moves a collected owing', async () => {
    await device.dispatch(collectOwing(device.getSummary(sourceId).openOwings[0]!));

    await moveCurrentScript(true);

    expect(getFigures(targetId)).toMatchObject({ stockUnits: 37, owedUnits: 0 });
  });

  it('keeps its code dispensed', async () => {
    await moveCurrentScript(true);

    expect(findSavedCode([device.getSummary(targetId)], MISFILED_CODE)?.state).toBe('dispensed');
  });

  it('does not replace a usable code of the target', async () => {
    const code = createSampleCode(3);
    await device.dispatch(addSampleScript(targetId, { code, repeatsLeft: 3 }));

    await moveCurrentScript(true);

    expect(getFigures(targetId)).toMatchObject({ repeatsLeft: 3, code });
  });

  it('counts a pickup once if it was also recorded on the target', async () => {
    await device.dispatch(recordSamplePickup(targetId, { receivedQuantity: toQuantity(20) }));

    await moveCurrentScript(true);

    expect(getFigures(targetId)).toMatchObject({ stockUnits: 27, repeatsLeft: 3 });
  });

  it('can be undone', async () => {
    const expectedFigures = [sourceId, targetId].map(getFigures);

    await device.dispatch(undoChanges(await moveCurrentScript(true)));

    expect([sourceId, targetId].map(getFigures)).toEqual(expectedFigures);
  });
});

describe('moving a collected script without its pickups', () => {
  it('gives the target only the repeats left', async () => {
    await moveCurrentScript(false);

    expect(getFigures(targetId)).toEqual({
      stockUnits: 7,
      owedUnits: 0,
      repeatsLeft: 3,
      code: null,
    });
  });
});
