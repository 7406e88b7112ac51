import type { Scenario } from './Scenario';
import { addDays } from '../../src/domain/calendar/calendarDate';
import { toQuantity } from '../../src/domain/quantity/quantity';
import { saveMedication } from '../../src/features/medications/medicationThunks';
import { recountStock } from '../../src/features/stock/stockThunks';
import { fillSampleBox, setUpSampleBox } from '../samples/boxThunks';
import { createSampleCode } from '../samples/createSampleCode';
import {
  createDoses,
  createMedicationDraft,
  createStockCount,
  type MedicationOptions,
} from '../samples/drafts';
import { addSampleMedication, setToday } from '../samples/sampleThunks';

const SHORTFALL_MEDICATIONS: MedicationOptions[] = [
  {
    name: 'Atorvastatin',
    strength: '40 mg',
    note: 'Small white oval',
    stockUnits: 5,
    doses: createDoses({ bedtime: 1 }),
    script: { source: 'link', code: createSampleCode(1), repeatsLeft: 3 },
  },
  {
    name: 'Metformin',
    strength: '500 mg',
    stockUnits: 56,
    doses: createDoses({ morning: 0.5, evening: 1 }),
    script: { source: 'link', code: createSampleCode(2), quantity: toQuantity(100) },
  },
  {
    name: 'Methotrexate',
    strength: '10 mg',
    note: 'Small yellow round',
    stockUnits: 14,
    doses: createDoses({ morning: 2 }, { kind: 'weekdays', weekdays: [2] }),
    script: { code: createSampleCode(3), repeatsLeft: 2, quantity: toQuantity(15) },
  },
];

/** A 7-day box that is due to be filled tomorrow, with one medication 2 tablets short. */
export const seedBoxShortfall: Scenario = async ({ dispatch, today }) => {
  for (const options of SHORTFALL_MEDICATIONS) {
    await dispatch(addSampleMedication(options));
  }
  await dispatch(setUpSampleBox({ startDate: addDays(today, 1) }));
};

/** Gives the active profile a 7-day box that was filled two days ago. */
export const seedFilledBox: Scenario = async ({ dispatch, services, today }) => {
  dispatch(setToday(services, addDays(today, -2)));
  await dispatch(setUpSampleBox());
  await dispatch(fillSampleBox());
};

/** All 28 tablets went into a 28-day box 12 days ago, and the dose doubled 5 days ago. */
export const seedBoxDoseRaised: Scenario = async ({ dispatch, services, today }) => {
  const options = { name: 'Perindopril', strength: '5 mg' };
  dispatch(setToday(services, addDays(today, -12)));
  const medicationId = await dispatch(addSampleMedication({ ...options, stockUnits: 28 }));
  await dispatch(setUpSampleBox({ lengthDays: 28 }));
  await dispatch(fillSampleBox());

  const changeDate = addDays(today, -5);
  const changedOptions = { ...options, stockUnits: null, doses: createDoses({ morning: 2 }) };
  dispatch(setToday(services, changeDate));
  await dispatch(saveMedication(createMedicationDraft(medicationId, changeDate, changedOptions)));
};

/** A 7-day box was filled yesterday, and today's count found a use-by date two days away. */
export const seedBoxUseBy: Scenario = async ({ dispatch, services, today }) => {
  dispatch(setToday(services, addDays(today, -1)));
  const medicationId = await dispatch(
    addSampleMedication({ name: 'Perindopril', strength: '5 mg' }),
  );
  await dispatch(setUpSampleBox());
  await dispatch(fillSampleBox());

  dispatch(setToday(services, today));
  const count = { ...createStockCount(23), useByDate: addDays(today, 2) };
  await dispatch(recountStock(medicationId, count));
};
