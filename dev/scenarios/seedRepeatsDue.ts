import type { Scenario } from './Scenario';
import { addDays } from '../../src/domain/calendar/calendarDate';
import { PRIMARY_PROFILE_ID } from '../../src/domain/profiles/profile';
import { switchProfile } from '../../src/features/profiles/profileThunks';
import { createSampleCode } from '../samples/createSampleCode';
import {
  addSampleMedication,
  addSampleProfile,
  setEntitlement,
  setToday,
} from '../samples/sampleThunks';

/** Six medications of two people, all due for pickup. `NEXT_REPEATS` are their next codes. */
export const seedRepeatsDue: Scenario = async ({ dispatch, services, today }) => {
  async function addMedication(name: string, strength: string, codeNumber: number) {
    const script = {
      source: 'link' as const,
      code: createSampleCode(codeNumber),
      repeatsLeft: 3,
      scriptDate: addDays(today, -159),
      expiryDate: addDays(today, 206),
    };
    await dispatch(addSampleMedication({ name, strength, script }));
  }

  await dispatch(setEntitlement(services, 'subscribed'));
  dispatch(setToday(services, addDays(today, -25)));
  await addMedication('Atorvastatin', '40 mg', 1);
  await addMedication('Metformin', '500 mg', 2);
  await addMedication('Zoloft', '50 mg', 3);
  await dispatch(addSampleProfile('Mum', 'pink'));
  await addMedication('Perindopril', '5 mg', 4);
  await addMedication('Frusemide', '40 mg', 5);
  await addMedication('Pantoprazole', '40 mg', 6);
  await dispatch(switchProfile(PRIMARY_PROFILE_ID));
};
