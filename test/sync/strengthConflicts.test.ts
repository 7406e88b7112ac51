import { createSyncedPair, syncInOrder } from './syncDevices';
import { createDoses, createMedicationDraft, createStockCount } from '../../dev/samples/drafts';
import { addSampleMedication } from '../../dev/samples/sampleThunks';
import { hasStrengthConflict } from '../../src/domain/schedules/regimen';
import { confirmDose } from '../../src/features/damage/damageThunks';
import { saveMedication } from '../../src/features/medications/medicationThunks';
import type { TestDevice } from '../createTestDevice';
import { getDay } from '../dates';

let phone: TestDevice;
let tablet: TestDevice;
let id: string;

beforeEach(async () => {
  ({ phone, tablet } = await createSyncedPair());
  id = await phone.dispatch(addSampleMedication({ doses: createDoses({ morning: 2 }) }));
  await syncInOrder(phone, tablet);
});

function changeStrength(day: number, morning: number) {
  phone.setDate(getDay(day));
  const strengthChange = { previousStrength: '500 mg', strength: '1000 mg' };
  const draft = createMedicationDraft(id, getDay(day), {
    strength: '1000 mg',
    doses: createDoses({ morning }),
  });
  return phone.dispatch(
    saveMedication({ ...draft, count: createStockCount(90, { strengthChange }) }),
  );
}

function changeDose(day: number, morning: number) {
  tablet.setDate(getDay(day));
  const { strength } = tablet.getSummary(id).medication;
  const options = { strength, doses: createDoses({ morning }), stockUnits: null };
  return tablet.dispatch(saveMedication(createMedicationDraft(id, getDay(day), options)));
}

async function syncOnDay(day: number) {
  [phone, tablet].forEach(device => device.setDate(getDay(day)));
  await syncInOrder(phone, tablet, phone, tablet);
}

const listCheckStates = () =>
  [phone, tablet].map(device => hasStrengthConflict(device.getSummary(id).records.schedules));

describe('a dose saved after an unsynced strength change', () => {
  beforeEach(async () => {
    await changeStrength(1, 1);
    await changeDose(2, 3);
    await syncOnDay(3);
  });

  it('needs checking on both devices', () => {
    expect(listCheckStates()).toEqual([true, true]);
  });

  it('needs attention', () => {
    expect(phone.getSummary(id).attentionReasons).toEqual(['damage']);
  });

  it('is confirmed for both by one device', async () => {
    await phone.dispatch(confirmDose(id));
    await syncOnDay(4);

    expect(listCheckStates()).toEqual([false, false]);
  });

  it('needs no check once another dose is saved', async () => {
    await changeDose(4, 1.5);
    await syncOnDay(5);

    expect(listCheckStates()).toEqual([false, false]);
  });
});

describe('a strength change', () => {
  it('needs checking after an unsynced dose', async () => {
    await changeDose(1, 3);
    await changeStrength(2, 2);
    await syncOnDay(3);

    expect(listCheckStates()).toEqual([true, true]);
  });

  it('needs no check after a synced dose', async () => {
    await changeDose(1, 3);
    await syncOnDay(2);
    await changeStrength(3, 3);
    await syncOnDay(4);

    expect(listCheckStates()).toEqual([false, false]);
  });

  it('needs no check when it syncs before the next dose is saved', async () => {
    await changeStrength(1, 1);
    await syncOnDay(2);
    await changeDose(3, 3);
    await syncOnDay(4);

    expect(listCheckStates()).toEqual([false, false]);
  });
});
