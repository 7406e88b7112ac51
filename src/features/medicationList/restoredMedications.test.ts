import { selectMedicationList } from './selectMedicationList';
import { createDoses, createMedicationDraft, createStockCount } from '../../../dev/samples/drafts';
import { addSampleMedication, setToday } from '../../../dev/samples/sampleThunks';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { getDay, TODAY } from '../../../test/dates';
import { countDaysBetween } from '../../domain/calendar/calendarDate';
import { buildWeekChart } from '../../domain/medicationList/buildWeekChart';
import { PRIMARY_PROFILE_ID } from '../../domain/profiles/profile';
import {
  archiveMedication,
  saveMedication,
  unarchiveMedication,
} from '../medications/medicationThunks';

let device: TestDevice;
let medicationId: string;

function setDay(day: number): void {
  device.dispatch(setToday(device.services, getDay(day)));
}

/** Omits the first record of the medication. */
function listChanges() {
  return selectMedicationList(device.getState(), PRIMARY_PROFILE_ID)
    .changes.slice(0, -1)
    .map(({ kind, date }) => [kind, countDaysBetween(TODAY, date)]);
}

async function restoreOnDay(day: number): Promise<void> {
  setDay(day);
  await device.dispatch(unarchiveMedication(medicationId, createStockCount(30)));
}

describe('a medication that was archived on day 10', () => {
  beforeEach(async () => {
    device = await createTestDevice();
    medicationId = await device.dispatch(addSampleMedication());
    setDay(10);
    await device.dispatch(archiveMedication(medicationId));
  });

  it('is stopped and restarted once it is restored', async () => {
    await restoreOnDay(20);

    expect(listChanges()).toEqual([
      ['restarted', 20],
      ['stopped', 10],
    ]);
  });

  it('has no change if it is restored on the same day', async () => {
    await restoreOnDay(10);

    expect(listChanges()).toEqual([]);
  });

  it('keeps the first stop when it is archived again', async () => {
    await restoreOnDay(20);
    await device.dispatch(archiveMedication(medicationId));

    expect(listChanges()).toEqual([
      ['stopped', 20],
      ['restarted', 20],
      ['stopped', 10],
    ]);
  });

  it('is restarted, without a dose change, by a saved count with a new dose', async () => {
    setDay(20);
    const draft = createMedicationDraft(medicationId, getDay(20), {
      doses: createDoses({ evening: 2 }),
    });

    await device.dispatch(saveMedication({ ...draft, count: createStockCount(30) }));

    expect(listChanges()).toEqual([
      ['restarted', 20],
      ['stopped', 10],
    ]);
  });

  it('has no dose in the chart until it is restored', async () => {
    await restoreOnDay(12);

    const range = { startDate: getDay(9), endDate: getDay(12) };
    const [week] = buildWeekChart([device.getSummary(medicationId)], range, getDay(12));

    expect(week!.slots[0]!.rows[0]!.doses.map(Boolean)).toEqual([true, false, false, true]);
  });
});
