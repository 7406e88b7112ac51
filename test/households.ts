import { sortBy } from 'es-toolkit/array';

import { createTestDevice, type TestDevice } from './createTestDevice';
import { getDay } from './dates';
import { createRecount } from './factories';
import { fillSampleBox, setUpSampleBox } from '../dev/samples/boxThunks';
import { addSampleMedication, addSampleProfile, setEntitlement } from '../dev/samples/sampleThunks';
import type { PersonAnswer } from '../src/domain/household/peopleQuestions';
import { PRIMARY_PROFILE_ID } from '../src/domain/profiles/profile';
import { toQuantity, toUnits } from '../src/domain/quantity/quantity';
import { putRecord } from '../src/domain/records/recordChange';
import { listAllRecords, listOwnedRecords } from '../src/domain/records/recordIndex';
import { selectProfiles } from '../src/features/profiles/profileSelectors';
import { updateProfile } from '../src/features/profiles/profileThunks';
import { commitChanges } from '../src/features/records/commitChanges';
import { updateSettings } from '../src/features/settings/settingsThunks';
import { setAppointmentDate } from '../src/features/visit/visitThunks';

export const NEW_MUM: PersonAnswer[] = [
  { incomingId: PRIMARY_PROFILE_ID, kind: 'new', name: 'Mum' },
];
export const SAME_PERSON: PersonAnswer[] = [
  { incomingId: PRIMARY_PROFILE_ID, kind: 'existing', localId: PRIMARY_PROFILE_ID },
];

export type HouseholdDevice = TestDevice & { medicationId: string };

/** One medication with 60 in stock, of which a filled box holds `lengthDays`, and an appointment. */
async function createHouseholdDevice(
  name: string,
  lengthDays: 7 | 28,
  leadDays: number,
): Promise<HouseholdDevice> {
  const device = await createTestDevice();
  const medicationId = await device.dispatch(addSampleMedication({ name, stockUnits: 60 }));
  await device.dispatch(setUpSampleBox({ lengthDays }));
  await device.dispatch(fillSampleBox());
  await device.dispatch(
    commitChanges('stockCounted', (state, context) => {
      const [fill] = listAllRecords(state.records, 'fills');
      const recount = createRecount({
        id: context.createId(),
        medicationId,
        date: context.today,
        recordedAt: context.timestamp + 60_000,
        quantity: toQuantity(60),
        boxedQuantities: { [fill!.id]: toQuantity(lengthDays) },
      });
      return [putRecord('stockEvents', recount)];
    }),
  );
  await device.dispatch(setAppointmentDate(PRIMARY_PROFILE_ID, getDay(leadDays)));
  await device.dispatch(updateSettings({ leadDays }));
  return { ...device, medicationId };
}

/** Sam takes Metformin from a 7-day box, with 10 lead days. */
export async function createCarerDevice(): Promise<HouseholdDevice> {
  const device = await createHouseholdDevice('Metformin', 7, 10);
  await device.dispatch(updateProfile(PRIMARY_PROFILE_ID, { name: 'Sam' }));
  return device;
}

/** The default profile takes Warfarin from a 28-day box, with 14 lead days. */
export function createMumDevice(): Promise<HouseholdDevice> {
  return createHouseholdDevice('Warfarin', 28, 14);
}

export async function addProfiles(device: TestDevice, ...names: string[]): Promise<string[]> {
  await device.dispatch(setEntitlement(device.services, 'subscribed'));
  const profileIds: string[] = [];
  for (const name of names) {
    profileIds.push(await device.dispatch(addSampleProfile(name)));
  }
  return profileIds;
}

export function getProfileId(device: TestDevice, name: string): string {
  return selectProfiles(device.getState()).find(profile => profile.name === name)!.id;
}

/** Returns what each profile holds, with each medication as "name packs/total". */
export function describePeople({ getState, getSummary }: TestDevice) {
  const { records } = getState();
  return selectProfiles(getState()).map(({ id, name }) => ({
    name,
    medications: sortBy(listOwnedRecords(records, 'medications', id), ['name']).map(medication => {
      const { packQuantity, totalQuantity } = getSummary(medication.id);
      return `${medication.name} ${toUnits(packQuantity)}/${toUnits(totalQuantity)}`;
    }),
    boxLengths: listOwnedRecords(records, 'boxes', id).map(box => box.lengthDays),
    appointmentDates: listOwnedRecords(records, 'appointments', id).map(({ date }) => date),
  }));
}

export const SAM = {
  name: 'Sam',
  medications: ['Metformin 53/60'],
  boxLengths: [7],
  appointmentDates: [getDay(10)],
};
export const MUM = {
  name: 'Mum',
  medications: ['Warfarin 32/60'],
  boxLengths: [28],
  appointmentDates: [getDay(14)],
};
