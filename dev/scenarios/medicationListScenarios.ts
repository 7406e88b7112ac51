import { seedFilledBox } from './boxScenarios';
import type { Scenario } from './Scenario';
import { addDays } from '../../src/domain/calendar/calendarDate';
import { PRIMARY_PROFILE_ID } from '../../src/domain/profiles/profile';
import { toQuantity } from '../../src/domain/quantity/quantity';
import { AS_NEEDED_REGIMEN } from '../../src/domain/schedules/regimen';
import { saveDose } from '../../src/features/doses/doseThunks';
import { saveMedication } from '../../src/features/medications/medicationThunks';
import { completePauseReview, savePause } from '../../src/features/pauses/pauseThunks';
import { updateProfile } from '../../src/features/profiles/profileThunks';
import type { AppThunk } from '../../src/store/types';
import {
  createDoses,
  createMedicationDraft,
  createStockCount,
  type MedicationOptions,
} from '../samples/drafts';
import { listLongNameSamples } from '../samples/listLongNameSamples';
import { SAMPLE_PERSON_DETAILS } from '../samples/samplePersonDetails';
import { addSampleMedication, setEntitlement, setToday } from '../samples/sampleThunks';

const LONG_TERM_MEDICATIONS: MedicationOptions[] = [
  {
    name: 'Latanoprost',
    strength: '0.005%',
    form: 'drops',
    unit: 'drop',
    doses: createDoses({ bedtime: 2 }),
    directions: 'one in each eye',
  },
  {
    name: 'Paracetamol',
    doses: createDoses({ morning: 2, bedtime: 2 }),
    asNeededAmount: toQuantity(2),
    isPrescription: false,
    stockUnits: 800,
    purpose: 'knee pain',
  },
  { name: 'Marevan', strength: '3 mg', doses: createDoses({ evening: 1 }) },
  {
    name: 'Marevan',
    strength: '1 mg',
    doses: createDoses({ evening: 1 }, { kind: 'weekdays', weekdays: [1, 3, 5] }),
  },
  {
    name: 'Insulin glargine',
    strength: '100 units/mL',
    form: 'pen',
    unit: 'unit',
    stockUnits: 4500,
    doses: createDoses({ bedtime: 18 }),
    purpose: 'diabetes',
  },
  {
    name: 'Buprenorphine',
    strength: '5 mcg/hour',
    form: 'patch',
    unit: 'patch',
    stockUnits: 30,
    doses: createDoses({ morning: 1 }, { kind: 'weekdays', weekdays: [2] }),
    directions: 'take the old patch off first',
  },
];

function addListedMedication(options: MedicationOptions): AppThunk<Promise<string>> {
  return addSampleMedication({ stockUnits: 400, script: {}, ...options });
}

/** One person with full details, a filled box, and a hospital stay that changed several medications. */
export const seedMedicationList: Scenario = async context => {
  const { dispatch, services, today } = context;
  await dispatch(setEntitlement(services, 'subscribed'));
  await dispatch(updateProfile(PRIMARY_PROFILE_ID, { name: 'Mum', ...SAMPLE_PERSON_DETAILS }));

  dispatch(setToday(services, addDays(today, -150)));
  for (const options of LONG_TERM_MEDICATIONS) {
    await dispatch(addListedMedication(options));
  }
  const statin = {
    name: 'Lipitor',
    purpose: 'cholesterol',
    strength: '20 mg',
    doses: createDoses({ bedtime: 1 }),
  };
  const statinId = await dispatch(addListedMedication(statin));
  const metforminId = await dispatch(
    addListedMedication({
      directions: 'with food',
      purpose: 'diabetes',
      script: { repeatsLeft: 0 },
    }),
  );
  const stoppedId = await dispatch(addListedMedication({ name: 'Amlodipine', strength: '5 mg' }));

  const dischargeDate = addDays(today, -20);
  dispatch(setToday(services, dischargeDate));
  const pauseRange = { startDate: addDays(today, -26), endDate: addDays(dischargeDate, -1) };
  await dispatch(savePause({ profileId: PRIMARY_PROFILE_ID, medicationId: null, ...pauseRange }));
  await dispatch(completePauseReview(PRIMARY_PROFILE_ID, [stoppedId]));
  const doses = createDoses({ morning: 1, evening: 1 });
  const change = { ...AS_NEEDED_REGIMEN, doses, startDate: dischargeDate };
  await dispatch(saveDose({ medicationId: metforminId, change }));
  const strengthChange = { previousStrength: statin.strength, strength: '40 mg' };
  await dispatch(
    saveMedication({
      ...createMedicationDraft(statinId, dischargeDate, { ...statin, strength: '40 mg' }),
      count: createStockCount(60, { strengthChange }),
    }),
  );

  dispatch(setToday(services, addDays(today, -2)));
  await dispatch(
    addListedMedication({
      name: 'Prednisolone',
      strength: '5 mg',
      stockUnits: 60,
      doses: createDoses({ morning: 4 }),
      laterSteps: [{ startDate: addDays(today, 3), doses: createDoses({ morning: 2 }) }],
      endDate: addDays(today, 7),
    }),
  );
  await seedFilledBox(context);
};

/** `count` medications with names of about 80 characters. Every third has no repeats. */
export function createLongNamesScenario(count: number): Scenario {
  return async ({ dispatch, services }) => {
    await dispatch(setEntitlement(services, 'subscribed'));
    await dispatch(updateProfile(PRIMARY_PROFILE_ID, SAMPLE_PERSON_DETAILS));
    for (const [index, sample] of listLongNameSamples(count).entries()) {
      const doses = createDoses(index % 2 === 0 ? { morning: 1 } : { evening: 1.5 });
      const script = { repeatsLeft: index % 3 };
      await dispatch(addListedMedication({ ...sample, doses, script, stockUnits: 30 }));
    }
  };
}
