import type { Scenario } from './Scenario';
import { addDays } from '../../src/domain/calendar/calendarDate';
import { PRIMARY_PROFILE_ID } from '../../src/domain/profiles/profile';
import { DEFAULT_SPARE_DAYS } from '../../src/domain/trip/trip';
import { switchProfile } from '../../src/features/profiles/profileThunks';
import { saveTrip } from '../../src/features/trip/tripThunks';
import { createSampleCode } from '../samples/createSampleCode';
import {
  addSampleMedication,
  addSampleProfile,
  recordSamplePickup,
  setEntitlement,
} from '../samples/sampleThunks';

/** A near trip for two people that needs every kind of step, a distant trip and a past one. */
export const seedTrips: Scenario = async ({ dispatch, services, today }) => {
  function addTrip(startDay: number, endDay: number, profileIds = [PRIMARY_PROFILE_ID]) {
    const dates = { startDate: addDays(today, startDay), endDate: addDays(today, endDay) };
    return dispatch(saveTrip({ ...dates, spareDays: DEFAULT_SPARE_DAYS, profileIds }));
  }

  await dispatch(setEntitlement(services, 'subscribed'));
  await dispatch(
    addSampleMedication({
      name: 'Atorvastatin',
      strength: '40 mg',
      stockUnits: 16,
      script: { code: createSampleCode(1) },
    }),
  );
  await dispatch(
    addSampleMedication({
      name: 'Perindopril',
      strength: '5 mg',
      stockUnits: 18,
      script: { repeatsLeft: 1 },
    }),
  );

  const mumId = await dispatch(addSampleProfile('Mum', 'pink'));
  await dispatch(
    addSampleMedication({ name: 'Levothyroxine', strength: '50 mcg', stockUnits: 40 }),
  );
  const pregabalinId = await dispatch(
    addSampleMedication({
      name: 'Pregabalin',
      strength: '75 mg',
      stockUnits: 4,
      script: { supplyIntervalDays: 21 },
    }),
  );
  await dispatch(recordSamplePickup(pregabalinId));
  await dispatch(switchProfile(PRIMARY_PROFILE_ID));

  await addTrip(-30, -20);
  await addTrip(7, 46, [PRIMARY_PROFILE_ID, mumId]);
  await addTrip(105, 125);
};
