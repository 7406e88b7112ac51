import type { Scenario } from './Scenario';
import { addDays } from '../../src/domain/calendar/calendarDate';
import { toQuantity } from '../../src/domain/quantity/quantity';
import { recountStock } from '../../src/features/stock/stockThunks';
import { createSampleCode } from '../samples/createSampleCode';
import { createDoses, createStockCount } from '../samples/drafts';
import {
  addSampleMedication,
  addSampleScript,
  recordSamplePickup,
  setToday,
} from '../samples/sampleThunks';

/** Three medications: one overdue for reorder, one with an owing and one without a script. */
export const seedFreeLimit: Scenario = async ({ dispatch, services, today }) => {
  dispatch(setToday(services, addDays(today, -25)));
  await dispatch(
    addSampleMedication({
      name: 'Atorvastatin',
      strength: '40 mg',
      doses: createDoses({ bedtime: 1 }),
      note: 'White oval',
      script: {
        source: 'link',
        code: createSampleCode(1),
        repeatsLeft: 3,
        expiryDate: addDays(today, 206),
      },
    }),
  );
  const metforminId = await dispatch(
    addSampleMedication({
      name: 'Metformin',
      strength: '500 mg',
      doses: createDoses({ morning: 0.5, evening: 1 }),
      stockUnits: 46,
      script: { source: 'link', code: createSampleCode(2) },
    }),
  );
  await dispatch(
    addSampleMedication({
      name: 'Vitamin D',
      strength: '1000 IU',
      unit: 'capsule',
      isPrescription: false,
      prescriber: '',
      stockUnits: 100,
      unitsPerPack: toQuantity(100),
    }),
  );

  dispatch(setToday(services, addDays(today, -10)));
  await dispatch(recountStock(metforminId, createStockCount(23)));
  dispatch(setToday(services, addDays(today, -4)));
  await dispatch(
    recordSamplePickup(metforminId, {
      receivedQuantity: toQuantity(20),
      owedQuantity: toQuantity(10),
    }),
  );
  await dispatch(
    addSampleScript(metforminId, {
      source: 'link',
      code: createSampleCode(3),
      repeatsLeft: 4,
      scriptDate: addDays(today, -90),
      expiryDate: addDays(today, 275),
    }),
  );
};
