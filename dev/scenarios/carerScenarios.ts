import { seedFilledBox } from './boxScenarios';
import type { Scenario } from './Scenario';
import { seedFreeLimit } from './seedFreeLimit';
import { addDays, type CalendarDate } from '../../src/domain/calendar/calendarDate';
import { PRIMARY_PROFILE_ID } from '../../src/domain/profiles/profile';
import { toQuantity } from '../../src/domain/quantity/quantity';
import { archiveMedication } from '../../src/features/medications/medicationThunks';
import { switchProfile } from '../../src/features/profiles/profileThunks';
import { chooseSampleAvatars } from '../samples/chooseSampleAvatars';
import { createSampleCode } from '../samples/createSampleCode';
import { createDoses, type MedicationOptions } from '../samples/drafts';
import {
  addSampleMedication,
  addSampleProfile,
  setEntitlement,
  setToday,
} from '../samples/sampleThunks';

function listOwnMedications(today: CalendarDate): MedicationOptions[] {
  return [
    { name: 'Perindopril', strength: '5 mg', stockUnits: 26, script: { repeatsLeft: 0 } },
    {
      name: 'Methotrexate',
      strength: '10 mg',
      prescriber: 'Dr Sample',
      note: 'Small yellow round',
      stockUnits: 14,
      doses: createDoses({ midday: 2 }, { kind: 'weekdays', weekdays: [2] }),
      script: {
        source: 'scan',
        code: createSampleCode(4),
        isPaperRepeat: true,
        location: 'paper',
        repeatsLeft: 2,
        quantity: toQuantity(15),
      },
    },
    {
      name: 'Budesonide',
      strength: '200 mcg',
      form: 'inhaler',
      unit: 'puff',
      usesPerUnit: toQuantity(120),
      stockUnits: 172,
      doses: createDoses({ morning: 2, evening: 2 }),
      script: {
        code: createSampleCode(5),
        repeatsLeft: 2,
        quantity: toQuantity(120),
        expiryDate: addDays(today, 24),
      },
    },
    {
      name: 'Latanoprost',
      strength: '0.005%',
      form: 'drops',
      unit: 'drop',
      prescriber: 'Dr Sample',
      usesPerUnit: toQuantity(50),
      discardAfterDays: 28,
      stockUnits: 50,
      doses: createDoses({ bedtime: 1 }),
      script: { repeatsLeft: 1, quantity: toQuantity(50) },
    },
    {
      name: 'Insulin glargine',
      strength: '100 units/mL',
      form: 'pen',
      unit: 'unit',
      usesPerUnit: toQuantity(300),
      discardAfterDays: 28,
      primingAmount: toQuantity(2),
      stockUnits: 1200,
      doses: createDoses({ bedtime: 18 }),
      script: { code: createSampleCode(6), repeatsLeft: 1, quantity: toQuantity(1500) },
    },
    {
      name: 'Estradiol',
      strength: '50 mcg',
      form: 'patch',
      unit: 'patch',
      stockUnits: 14,
      doses: createDoses({ morning: 1 }, { kind: 'weekdays', weekdays: [1, 4] }),
      script: { code: createSampleCode(7), quantity: toQuantity(8) },
    },
    {
      name: 'Lactulose',
      strength: '',
      form: 'liquid',
      unit: 'mL',
      isPrescription: false,
      prescriber: '',
      stockUnits: 500,
      doses: createDoses({ evening: 15 }),
    },
    {
      name: 'Hydrocortisone',
      strength: '1%',
      form: 'cream',
      unit: 'application',
      usesPerUnit: toQuantity(60),
      stockUnits: 60,
      doses: createDoses({ morning: 1, evening: 1 }),
      endDate: addDays(today, 10),
    },
    {
      name: 'Saline nasal spray',
      strength: '',
      form: 'other',
      unit: 'dose',
      isPrescription: false,
      prescriber: '',
      stockUnits: 80,
      doses: [],
      lowStockLevel: toQuantity(20),
    },
  ];
}

const MUM_MEDICATIONS: MedicationOptions[] = [
  {
    name: 'Apixaban',
    strength: '5 mg',
    stockUnits: 24,
    doses: createDoses({ morning: 1, evening: 1 }),
    script: { code: createSampleCode(8), repeatsLeft: 2, quantity: toQuantity(60) },
  },
  {
    name: 'Levothyroxine',
    strength: '50 mcg',
    stockUnits: 140,
    script: { code: createSampleCode(9), repeatsLeft: 1, quantity: toQuantity(200) },
  },
];

const DAD_MEDICATIONS: MedicationOptions[] = [
  { name: 'Amlodipine', strength: '5 mg', stockUnits: 22, script: { code: createSampleCode(10) } },
];

/** Three profiles. The first has 12 medications of every form, an archived one and a filled box. */
export const seedSubscribedCarer: Scenario = async context => {
  const { dispatch, services, today } = context;
  async function addMedications(medications: MedicationOptions[]) {
    for (const options of medications) {
      await dispatch(addSampleMedication(options));
    }
  }

  await dispatch(setEntitlement(services, 'subscribed'));
  await seedFreeLimit(context);
  dispatch(setToday(services, addDays(today, -3)));
  await addMedications(listOwnMedications(today));
  const archivedId = await dispatch(
    addSampleMedication({ name: 'Pantoprazole', strength: '20 mg', stockUnits: 12 }),
  );
  await dispatch(archiveMedication(archivedId));

  await dispatch(addSampleProfile('Mum', 'orange'));
  await addMedications(MUM_MEDICATIONS);
  await dispatch(addSampleProfile('Dad', 'teal'));
  await addMedications(DAD_MEDICATIONS);
  await dispatch(chooseSampleAvatars());
  await dispatch(switchProfile(PRIMARY_PROFILE_ID));
  await seedFilledBox(context);
};

export const seedLapsedSubscription: Scenario = async context => {
  await seedSubscribedCarer(context);
  await context.dispatch(setEntitlement(context.services, 'free'));
};
