import type { Scenario } from './Scenario';
import { addDays } from '../../src/domain/calendar/calendarDate';
import { PRIMARY_PROFILE_ID } from '../../src/domain/profiles/profile';
import { toQuantity } from '../../src/domain/quantity/quantity';
import { updateProfile } from '../../src/features/profiles/profileThunks';
import { createSampleCode } from '../samples/createSampleCode';
import type { MedicationOptions } from '../samples/drafts';
import {
  addSampleMedication,
  recordSamplePickup,
  setEntitlement,
  setToday,
} from '../samples/sampleThunks';

/** A person with a pharmacy, and a reorder that is due for each script location. */
export const seedScriptLocations: Scenario = async ({ dispatch, services, today }) => {
  async function addCollectedMedication(
    pickupOffset: number,
    units: number,
    options: MedicationOptions,
  ) {
    const quantity = toQuantity(units);
    dispatch(setToday(services, addDays(today, pickupOffset)));
    const medicationId = await dispatch(
      addSampleMedication({ ...options, stockUnits: 0, script: { quantity, ...options.script } }),
    );
    await dispatch(recordSamplePickup(medicationId, { receivedQuantity: quantity }));
  }

  await dispatch(setEntitlement(services, 'subscribed'));
  await dispatch(
    updateProfile(PRIMARY_PROFILE_ID, {
      fullName: 'Alex Sample',
      pharmacyName: 'Example Street Pharmacy',
      pharmacyPhone: '0491 570 006',
    }),
  );
  await addCollectedMedication(-26, 30, {
    name: 'Perindopril',
    strength: '5 mg',
    script: { location: 'pharmacy' },
  });
  await addCollectedMedication(-24, 30, {
    name: 'Sertraline',
    strength: '50 mg',
    script: { location: 'activeScriptList' },
  });
  await addCollectedMedication(-19, 28, {
    name: 'Pantoprazole',
    strength: '20 mg',
    script: { location: 'paper' },
  });
  await addCollectedMedication(-9, 12, {
    name: 'Tapentadol',
    strength: '50 mg',
    script: { location: 'pharmacy', supplyIntervalDays: 14 },
  });
  await dispatch(
    addSampleMedication({
      name: 'Atorvastatin',
      strength: '40 mg',
      stockUnits: 14,
      script: { code: createSampleCode(1) },
    }),
  );
};
