import { createNewCourseContext } from './doseContext';
import { declineNewCourse, removeSchedule, saveDose } from './doseThunks';
import {
  createDoses,
  createMedicationDraft,
  type MedicationOptions,
} from '../../../dev/samples/drafts';
import {
  addSampleMedication,
  addSampleScript,
  recordSamplePickup,
} from '../../../dev/samples/sampleThunks';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { getDay, TODAY } from '../../../test/dates';
import { toEpochDay } from '../../domain/calendar/calendarDate';
import { summarizeMedication } from '../../domain/medications/summarizeMedication';
import { toQuantity, toUnits } from '../../domain/quantity/quantity';
import { RuleError } from '../../domain/RuleError';
import { getDoseAmount } from '../../domain/schedules/doseTimeline';
import { isAwaitingCourseDates } from '../../domain/schedules/finishedCourse';
import { planScheduleRedating } from '../../domain/schedules/futureSchedules';
import { AS_NEEDED_REGIMEN, findLatestSchedule } from '../../domain/schedules/regimen';
import { saveMedication } from '../medications/medicationThunks';
import { undoChanges } from '../records/undoChanges';

let device: TestDevice;
let medicationId: string;

const getSummary = () => device.getSummary(medicationId);
const getStockUnits = () => toUnits(getSummary().totalQuantity);
const getLatestSchedule = () => findLatestSchedule(getSummary().records.schedules)!;

/** 30 tablets at 1 each morning, entered while the clock reads `dayOffset`. */
async function addMedication(dayOffset: number, options: MedicationOptions = {}) {
  device = await createTestDevice();
  device.setDate(getDay(dayOffset));
  medicationId = await device.dispatch(addSampleMedication(options));
}

function saveMorningDose(units: number, startOffset: number, scheduleId?: string) {
  const change = {
    ...AS_NEEDED_REGIMEN,
    doses: createDoses({ morning: units }),
    startDate: getDay(startOffset),
  };
  return device.dispatch(saveDose({ medicationId, change, scheduleId }));
}

describe('a dose change, ten days after entry', () => {
  beforeEach(async () => {
    await addMedication(0);
    device.setDate(getDay(10));
  });

  it('counts the new dose from a past date', async () => {
    await saveMorningDose(2, 6);

    expect(getStockUnits()).toBe(16);
  });

  it('replaces a change that is dated later', async () => {
    await saveMorningDose(3, 8);
    await saveMorningDose(2, 6);

    expect(getStockUnits()).toBe(16);
  });

  it('restores the replaced change on undo', async () => {
    await saveMorningDose(3, 8);

    await device.dispatch(undoChanges(await saveMorningDose(2, 4)));

    expect(getSummary().regimen.doses).toEqual(createDoses({ morning: 3 }));
  });

  it('moves to a corrected date', async () => {
    await saveMorningDose(2, 6);

    await saveMorningDose(2, 8, getLatestSchedule().id);

    expect(getStockUnits()).toBe(18);
  });

  it('survives a correction of the dose before it', async () => {
    const firstScheduleId = getLatestSchedule().id;
    await saveMorningDose(2, 6);

    await saveMorningDose(0.5, 0, firstScheduleId);

    expect(getStockUnits()).toBe(19);
  });

  it('leaves the earlier dose running when it is removed', async () => {
    await saveMorningDose(2, 6);

    await device.dispatch(removeSchedule(getLatestSchedule()));

    expect(getSummary().forecast).toMatchObject({ daysLeft: 20 });
  });

  it('rejects the removal of the first schedule', async () => {
    await expect(device.dispatch(removeSchedule(getLatestSchedule()))).rejects.toThrow(RuleError);
  });
});

describe('a medication added with the clock a year ahead', () => {
  it('lasts 30 days once the clock is corrected', async () => {
    await addMedication(365);
    device.setDate(TODAY);

    expect(getSummary().forecast).toMatchObject({ daysLeft: 30 });
  });

  it('counts down from a later count', async () => {
    await addMedication(365);
    device.setDate(TODAY);
    await device.dispatch(
      saveMedication(createMedicationDraft(medicationId, TODAY, { stockUnits: 20 })),
    );

    device.setDate(getDay(5));

    expect(getStockUnits()).toBe(15);
  });

  it('is re-dated with its taper and last day', async () => {
    const doses = createDoses({ morning: 0.5 });
    await addMedication(365, {
      laterSteps: [{ startDate: getDay(370), doses }],
      endDate: getDay(374),
    });

    expect(planScheduleRedating(getSummary().records, TODAY)).toMatchObject([
      { id: getLatestSchedule().id, value: null },
      { value: { startDate: TODAY, laterSteps: [{ startDate: getDay(5) }], endDate: getDay(9) } },
    ]);
  });

  it('keeps a dose date that was typed as it really is', async () => {
    const doses = createDoses(
      { morning: 1 },
      { kind: 'interval', everyNDays: 14, firstDate: getDay(3) },
    );
    await addMedication(365, { doses });
    device.setDate(TODAY);

    expect(getSummary().regimen.doses).toEqual(doses);
  });
});

describe('a dose edited with the clock ahead', () => {
  const getMorningUnits = (dayOffset: number) =>
    toUnits(
      getDoseAmount(getSummary().usageModel.timeline, toEpochDay(getDay(dayOffset)), 'morning'),
    );

  async function editWithClockAt(dayOffset: number) {
    await addMedication(-10);
    device.setDate(getDay(dayOffset));
    await saveMorningDose(2, dayOffset);
    device.setDate(TODAY);
  }

  it('applies as soon as the clock is corrected', async () => {
    await editWithClockAt(365);

    expect([-1, 0].map(getMorningUnits)).toEqual([1, 2]);
  });

  it('is counted from the date that it was found', async () => {
    await editWithClockAt(365);
    const records = { ...getSummary().records, clockError: { foundDate: TODAY, entryDates: {} } };

    expect(summarizeMedication(records, getDay(5), 7).totalQuantity).toBe(toQuantity(10));
  });

  it.each([1, 365])('by %i days never overrides the dose that is entered now', async dayOffset => {
    await editWithClockAt(dayOffset);

    await saveMorningDose(3, 0);

    expect([0, dayOffset].map(getMorningUnits)).toEqual([3, 3]);
  });
});

describe('a finished course', () => {
  const isAwaitingDates = () => isAwaitingCourseDates(getSummary().records, getDay(30));

  beforeEach(async () => {
    await addMedication(0, { stockUnits: 5, endDate: getDay(4) });
    device.setDate(getDay(30));
  });

  it('needs no dates while nothing is added', () => {
    expect(isAwaitingDates()).toBe(false);
  });

  it('needs dates after a pickup', async () => {
    await device.dispatch(recordSamplePickup(medicationId));

    expect(isAwaitingDates()).toBe(true);
  });

  it('starts by default on the date of a pickup that was recorded late', async () => {
    await device.dispatch(recordSamplePickup(medicationId, { date: getDay(27) }));

    const context = createNewCourseContext(getSummary().records, getDay(4), getDay(30));

    expect(context.defaultStartDate).toBe(getDay(27));
  });

  it('needs dates after a new script', async () => {
    await device.dispatch(addSampleScript(medicationId, {}));

    expect(isAwaitingDates()).toBe(true);
  });

  it('needs no dates once the user has declined', async () => {
    await device.dispatch(addSampleScript(medicationId, {}));

    await device.dispatch(declineNewCourse(medicationId));

    expect(isAwaitingDates()).toBe(false);
  });

  it('needs dates again when the declined script is collected', async () => {
    await device.dispatch(addSampleScript(medicationId, {}));
    await device.dispatch(declineNewCourse(medicationId));

    await device.dispatch(recordSamplePickup(medicationId));

    expect(isAwaitingDates()).toBe(true);
  });
});
