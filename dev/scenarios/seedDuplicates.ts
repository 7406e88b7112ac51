import type { Scenario } from './Scenario';
import { addDays } from '../../src/domain/calendar/calendarDate';
import { putRecord } from '../../src/domain/records/recordChange';
import { listAllRecords } from '../../src/domain/records/recordIndex';
import { commitChanges } from '../../src/features/records/commitChanges';
import { fillSampleBox, setUpSampleBox } from '../samples/boxThunks';
import { createSampleCode } from '../samples/createSampleCode';
import { createDoses } from '../samples/drafts';
import { addSampleMedication, setEntitlement, setToday } from '../samples/sampleThunks';

/** Two medications that were each entered on two devices. The box holds the earlier entries. */
export const seedDuplicates: Scenario = async ({ dispatch, services, today }) => {
  const atorvastatin = { strength: '40 mg', doses: createDoses({ evening: 1 }) };
  await dispatch(setEntitlement(services, 'subscribed'));

  dispatch(setToday(services, addDays(today, -3)));
  await dispatch(addSampleMedication({ ...atorvastatin, name: 'Atorvastatin', stockUnits: 45 }));
  services.clock.advanceTime(60_000);
  await dispatch(addSampleMedication({ stockUnits: 60, script: {} }));
  await dispatch(setUpSampleBox({ lengthDays: 7 }));
  await dispatch(fillSampleBox());

  dispatch(setToday(services, today));
  const script = { code: createSampleCode(1), repeatsLeft: 3 };
  await dispatch(addSampleMedication({ ...atorvastatin, name: 'Lipitor', stockUnits: 41, script }));
  services.clock.advanceTime(60_000);
  await dispatch(addSampleMedication({ stockUnits: 56 }));

  // On one device, saving a second entry counts as a decision to keep both.
  await dispatch(
    commitChanges('duplicatesSeeded', ({ records }) =>
      listAllRecords(records, 'medications').map(medication =>
        putRecord('medications', { ...medication, separateMedicationIds: [] }),
      ),
    ),
  );
};
