import { isEqual } from 'es-toolkit/predicate';

import { addDays, addMonths, type CalendarDate, findEarliestDate } from '../calendar/calendarDate';
import { compareStrings } from '../collections';
import { isArchivedDuplicate, type Medication } from '../medications/medication';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { listAppliedSteps } from '../schedules/listAppliedSteps';
import type { Pause, PauseRange } from '../schedules/pause';
import { AS_NEEDED_REGIMEN, findAsNeededAmount, sortByStartDate } from '../schedules/regimen';
import type { Regimen, Schedule } from '../schedules/schedule';
import { listStrengthChanges } from '../stock/stockEvent';

const CHANGE_WINDOW_MONTHS = 3;

/** In a profile's first days, the user enters medications that were started long before. */
const SETUP_DAYS = 7;

type ChangeDetails = { date: CalendarDate } & (
  | { kind: 'started' | 'restarted'; regimen: Regimen }
  /** `date` is when the medication was entered. Its start date is unknown. */
  | { kind: 'firstRecorded'; regimen: Regimen; isDuringSetup: boolean }
  | { kind: 'doseChanged'; previousRegimen: Regimen; regimen: Regimen }
  | { kind: 'strengthChanged'; previousStrength: string; strength: string }
  | { kind: 'paused'; pause: Pause }
  | { kind: 'stopped' | 'courseFinished' }
);

export type MedicationChange = ChangeDetails & {
  /** With the strength that it had on `date`. Null for a pause of every medication. */
  medication: Medication | null;
  /** The strength of the day before, if it also changed on `date`. */
  replacedStrength?: string;
};

/** Ignores the date that a recurrence is counted from, which moves a dose without changing it. */
function isSameDosage(left: Regimen, right: Regimen): boolean {
  const normalizeDoses = ({ doses }: Regimen) =>
    doses.map(dose => ({
      ...dose,
      recurrence: { ...dose.recurrence, firstDate: null, dayParity: null },
    }));
  return (
    findAsNeededAmount(left) === findAsNeededAmount(right) &&
    isEqual(normalizeDoses(left), normalizeDoses(right))
  );
}

/** What is taken from `date` on. A null `regimen` means nothing is. */
type Transition = {
  date: CalendarDate;
  regimen: Regimen | null;
  /** `course`: the user gave its dates. `archive`: the medication was archived or restored. */
  cause: 'schedule' | 'course' | 'archive';
};

function listScheduleTransitions(
  schedules: readonly Schedule[],
  today: CalendarDate,
): Transition[] {
  return listAppliedSteps(schedules, today).flatMap((step, index, steps) => {
    const { startDate, doses, schedule } = step;
    const { endDate, laterSteps, asNeededAmount } = schedule;
    const isGap = doses.length === 0 && laterSteps.length > 0;
    const transitions: Transition[] = [
      isGap
        ? { date: startDate, regimen: null, cause: 'schedule' }
        : {
            date: startDate,
            regimen: { ...AS_NEEDED_REGIMEN, doses, asNeededAmount },
            cause: endDate !== null || laterSteps.length > 0 ? 'course' : 'schedule',
          },
    ];
    const nextStartDate = steps[index + 1]?.startDate;
    if (endDate && endDate < today && (!nextStartDate || nextStartDate > addDays(endDate, 1))) {
      transitions.push({ date: endDate, regimen: null, cause: 'course' });
    }
    return transitions;
  });
}

/** Replaces the `transitions` inside an archive period with its two ends. */
function applyArchivePeriod(
  transitions: readonly Transition[],
  { startDate, endDate }: PauseRange,
): Transition[] {
  const earlierTransitions: Transition[] = [
    ...transitions.filter(({ date }) => date <= startDate),
    { date: startDate, regimen: null, cause: 'archive' },
  ];
  if (endDate === null) {
    return earlierTransitions;
  }
  const restoredDate = addDays(endDate, 1);
  const regimen = transitions.filter(({ date }) => date <= restoredDate).at(-1)?.regimen ?? null;
  return [
    ...earlierTransitions,
    { date: restoredDate, regimen, cause: 'archive' },
    ...transitions.filter(({ date }) => date > restoredDate),
  ];
}

function listTransitions(
  { medication: { archivedDate }, records, pauses }: MedicationSummary,
  today: CalendarDate,
): Transition[] {
  const archivePeriods: PauseRange[] = [
    ...sortByStartDate(pauses).filter(pause => pause.isArchivePeriod),
    ...(archivedDate ? [{ startDate: archivedDate, endDate: null }] : []),
  ];
  return archivePeriods.reduce(
    applyArchivePeriod,
    listScheduleTransitions(records.schedules, today),
  );
}

function listDoseChanges(
  summary: MedicationSummary,
  setupEndDate: CalendarDate,
  today: CalendarDate,
): ChangeDetails[] {
  const changes: ChangeDetails[] = [];
  let previousRegimen: Regimen | null = null;
  for (const { date, regimen, cause } of listTransitions(summary, today)) {
    if (regimen && cause === 'schedule' && changes.length === 0) {
      changes.push({ kind: 'firstRecorded', date, regimen, isDuringSetup: date < setupEndDate });
    } else if (regimen && !previousRegimen) {
      changes.push({ kind: cause === 'archive' ? 'restarted' : 'started', date, regimen });
    } else if (previousRegimen && !regimen) {
      changes.push({ kind: cause === 'course' ? 'courseFinished' : 'stopped', date });
    } else if (previousRegimen && regimen && !isSameDosage(previousRegimen, regimen)) {
      changes.push({ kind: 'doseChanged', date, previousRegimen, regimen });
    }
    previousRegimen = regimen;
  }
  return changes;
}

function listPauseChanges(pauses: readonly Pause[], medicationId: string | null): ChangeDetails[] {
  return pauses
    .filter(pause => pause.medicationId === medicationId && !pause.isArchivePeriod)
    .map(pause => ({ kind: 'paused', date: pause.startDate, pause }));
}

function listOwnChanges(
  summary: MedicationSummary,
  setupEndDate: CalendarDate,
  today: CalendarDate,
): MedicationChange[] {
  const { medication, pauses, stockEvents } = summary;
  const strengthChanges = listStrengthChanges(stockEvents);
  const changes: ChangeDetails[] = [
    ...listDoseChanges(summary, setupEndDate, today),
    ...strengthChanges.map(change => ({ ...change, kind: 'strengthChanged' as const })),
    ...listPauseChanges(pauses, medication.id),
  ];
  return changes.map(change => {
    const nextChange = strengthChanges.find(({ date }) => date > change.date);
    const strength = nextChange?.previousStrength ?? medication.strength;
    const replacedStrength = strengthChanges.find(
      ({ date }) => date === change.date,
    )?.previousStrength;
    return { ...change, medication: { ...medication, strength }, replacedStrength };
  });
}

/** A pause counts for as long as it lasts. */
function getLastDate(change: MedicationChange, today: CalendarDate): CalendarDate {
  return change.kind === 'paused'
    ? (change.pause.endDate ?? change.medication?.archivedDate ?? today)
    : change.date;
}

/** Returns the recent changes, newest first. `summaries` are one profile's, archived ones included. */
export function listMedicationChanges(
  summaries: readonly MedicationSummary[],
  today: CalendarDate,
): MedicationChange[] {
  const firstDate = findEarliestDate(
    summaries.flatMap(({ records }) => records.schedules.map(schedule => schedule.startDate)),
  );
  const setupEndDate = addDays(firstDate ?? today, SETUP_DAYS);
  const windowStartDate = addMonths(today, -CHANGE_WINDOW_MONTHS);
  const profilePauses = listPauseChanges(summaries[0]?.pauses ?? [], null);

  return [
    ...summaries
      .filter(({ medication }) => !isArchivedDuplicate(medication))
      .flatMap(summary => listOwnChanges(summary, setupEndDate, today).reverse()),
    ...profilePauses.map(change => ({ ...change, medication: null })),
  ]
    .filter(change => change.date <= today && getLastDate(change, today) >= windowStartDate)
    .sort((left, right) => compareStrings(right.date, left.date));
}
