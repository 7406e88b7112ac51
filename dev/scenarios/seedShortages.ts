import type { Scenario } from './Scenario';
import { addDays } from '../../src/domain/calendar/calendarDate';
import { PRIMARY_PROFILE_ID } from '../../src/domain/profiles/profile';
import { toQuantity } from '../../src/domain/quantity/quantity';
import { savePause } from '../../src/features/pauses/pauseThunks';
import { recountStock } from '../../src/features/stock/stockThunks';
import { createDoses, createStockCount } from '../samples/drafts';
import { addSampleMedication, setEntitlement, setToday } from '../samples/sampleThunks';

const INJECTION = { form: 'injection', unit: 'injection' } as const;

/** One medication for each way in which stock can fail to supply a dose. */
export const seedShortages: Scenario = async ({ dispatch, services, today }) => {
  const createInterval = (everyNDays: number, firstOffset: number) =>
    createDoses(
      { morning: 1 },
      { kind: 'interval', everyNDays, firstDate: addDays(today, firstOffset) },
    );

  await dispatch(setEntitlement(services, 'subscribed'));
  dispatch(setToday(services, addDays(today, -17)));
  await dispatch(
    addSampleMedication({
      ...INJECTION,
      name: 'Adalimumab',
      strength: '40 mg',
      doses: createInterval(14, -17),
      stockUnits: 1,
      script: { quantity: toQuantity(2) },
    }),
  );
  await dispatch(
    addSampleMedication({ name: 'Perindopril', strength: '5 mg', stockUnits: 15, script: {} }),
  );
  await dispatch(
    addSampleMedication({ name: 'Paracetamol', doses: [], stockUnits: 0, isPrescription: false }),
  );
  await dispatch(
    addSampleMedication({
      name: 'Sertraline',
      strength: '50 mg',
      stockUnits: 27,
      script: { repeatsLeft: 1, quantity: null },
    }),
  );

  const pausedId = await dispatch(
    addSampleMedication({
      ...INJECTION,
      name: 'Denosumab',
      strength: '60 mg',
      doses: createInterval(182, -8),
      stockUnits: 1,
      script: { quantity: toQuantity(1) },
    }),
  );
  await dispatch(
    savePause({
      profileId: PRIMARY_PROFILE_ID,
      medicationId: pausedId,
      startDate: addDays(today, -12),
      endDate: addDays(today, -2),
    }),
  );

  const expiringId = await dispatch(
    addSampleMedication({
      ...INJECTION,
      name: 'Adrenaline',
      strength: '300 mcg',
      doses: [],
      stockUnits: 2,
      script: { quantity: toQuantity(2) },
    }),
  );
  await dispatch(recountStock(expiringId, createStockCount(2, { useByDate: addDays(today, 21) })));
};
