import { listMedicationChanges, type MedicationChange } from './listMedicationChanges';
import { createDoses } from '../../../dev/samples/drafts';
import { getDay, TODAY } from '../../../test/dates';
import {
  createPause,
  createRecount,
  createSchedule,
  createSummary,
  type SummaryOptions,
} from '../../../test/factories';
import { type CalendarDate, countDaysBetween } from '../calendar/calendarDate';

const LATER_DATE = getDay(120);

/** The medication was entered on day 0, which is outside the window of `LATER_DATE`. */
function listChanges(options: SummaryOptions, archivedDate: CalendarDate | null = null) {
  const summary = createSummary({ ...options, date: LATER_DATE });
  return listMedicationChanges(
    [{ ...summary, medication: { ...summary.medication, archivedDate } }],
    LATER_DATE,
  );
}

function listKinds(changes: MedicationChange[]) {
  return changes.map(({ kind, date }) => [kind, countDaysBetween(TODAY, date)]);
}

describe('listMedicationChanges', () => {
  it('omits what happened more than three months ago', () => {
    expect(listChanges({})).toEqual([]);
  });

  it('does not claim that a medication entered during setup was started then', () => {
    expect(listKinds(listMedicationChanges([createSummary()], TODAY))).toEqual([
      ['firstRecorded', 0],
    ]);
  });

  it('does not claim that a medication entered after setup was started then', () => {
    const summary = createSummary({ date: LATER_DATE });
    const records = { ...summary.records, schedules: [createSchedule({ startDate: getDay(100) })] };

    const changes = listMedicationChanges([summary, { ...summary, records }], LATER_DATE);

    expect(changes).toMatchObject([
      { kind: 'firstRecorded', date: getDay(100), isDuringSetup: false },
    ]);
  });

  it('gives the doses before and after a change', () => {
    const doses = createDoses({ evening: 2 });
    const schedules = [createSchedule({ startDate: getDay(100), doses })];

    expect(listChanges({ extraRecords: { schedules } })).toMatchObject([
      {
        kind: 'doseChanged',
        previousRegimen: { doses: createDoses({ morning: 1 }) },
        regimen: { doses },
      },
    ]);
  });

  it('ignores a schedule that changes only the last day', () => {
    const schedules = [createSchedule({ startDate: getDay(100), endDate: getDay(200) })];

    expect(listChanges({ extraRecords: { schedules } })).toEqual([]);
  });

  it('gives the start, the steps and the end of a course, newest first', () => {
    const laterSteps = [
      { startDate: getDay(100), doses: createDoses({ morning: 4 }) },
      { startDate: getDay(105), doses: createDoses({ morning: 2 }) },
    ];

    expect(listKinds(listChanges({ doses: [], laterSteps, endDate: getDay(109) }))).toEqual([
      ['courseFinished', 109],
      ['doseChanged', 105],
      ['started', 100],
    ]);
  });

  it('omits a step that has not begun', () => {
    const laterSteps = [{ startDate: getDay(121), doses: createDoses({ morning: 2 }) }];

    expect(listChanges({ laterSteps })).toEqual([]);
  });

  it('reports an archived medication as stopped', () => {
    expect(listKinds(listChanges({}, getDay(110)))).toEqual([['stopped', 110]]);
  });

  it('does not stop a finished course again when it is archived', () => {
    expect(listKinds(listChanges({ endDate: getDay(100) }, getDay(110)))).toEqual([
      ['courseFinished', 100],
    ]);
  });

  it('gives each change the strength of its date', () => {
    const strengthChange = { previousStrength: '250 mg', strength: '500 mg' };
    const extraRecords = {
      schedules: [createSchedule({ startDate: getDay(90), doses: createDoses({ morning: 2 }) })],
      stockEvents: [
        createRecount({ id: 'change', date: getDay(100), recordedAt: 1, strengthChange }),
      ],
    };

    expect(listChanges({ extraRecords })).toMatchObject([
      { kind: 'strengthChanged', ...strengthChange },
      { kind: 'doseChanged', medication: { strength: '250 mg' } },
    ]);
  });

  it('gives a pause of every medication once, however long ago it began', () => {
    const extraRecords = { pauses: [createPause({ endDate: getDay(100) })] };
    const summaries = ['first', 'second'].map(id => createSummary({ id, extraRecords }));

    expect(listMedicationChanges(summaries, LATER_DATE)).toMatchObject([
      { kind: 'paused', medication: null },
    ]);
  });
});
