import { enableTestSync, joinTestSync } from './syncDevices';
import { createSampleCode } from '../../dev/samples/createSampleCode';
import { addSampleScript } from '../../dev/samples/sampleThunks';
import { recordCodeCheck } from '../../src/features/scripts/scriptThunks';
import { exportBackupText, restoreBackupText } from '../backups';
import {
  createCarerDevice,
  createMumDevice,
  type HouseholdDevice,
  SAME_PERSON,
} from '../households';

describe('a code that eRx reported as cancelled', () => {
  let carer: HouseholdDevice;
  let mum: HouseholdDevice;

  const getScriptState = (device: HouseholdDevice) =>
    device.getSummary(mum.medicationId).currentScript?.state;

  beforeEach(async () => {
    carer = await createCarerDevice();
    mum = await createMumDevice();
    await mum.dispatch(addSampleScript(mum.medicationId, { code: createSampleCode(1) }));
    await mum.dispatch(recordCodeCheck(createSampleCode(1), 'cancelled'));
  });

  it('stays invalid after a restore into another household', async () => {
    await restoreBackupText(carer, await exportBackupText(mum), SAME_PERSON);

    expect(getScriptState(carer)).toBe('invalid');
  });

  it('stays invalid after its device joins another household', async () => {
    await enableTestSync(carer);

    await joinTestSync(mum, carer, SAME_PERSON);

    expect([mum, carer].map(getScriptState)).toEqual(['invalid', 'invalid']);
  });
});
