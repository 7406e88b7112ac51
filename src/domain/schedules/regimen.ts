import { isEqual } from 'es-toolkit/predicate';

import { type Dose, type Recurrence, type Regimen, regimenSchema, type Schedule } from './schedule';
import type { CalendarDate } from '../calendar/calendarDate';
import { compareStrings, toSorted } from '../collections';
import { ONE_UNIT, type Quantity } from '../quantity/quantity';

export const AS_NEEDED_REGIMEN: Regimen = {
  doses: [],
  laterSteps: [],
  endDate: null,
  primingAmount: 0,
  asNeededAmount: null,
};

/** The regimen of a medication that has no readable schedule. Compare it by identity. */
export const UNKNOWN_REGIMEN: Regimen = { ...AS_NEEDED_REGIMEN };

export function sortByStartDate<Item extends { startDate: CalendarDate }>(
  items: readonly Item[],
): readonly Item[] {
  return toSorted(items, (left, right) => compareStrings(left.startDate, right.startDate));
}

export function findLatestSchedule(schedules: readonly Schedule[]): Schedule | null {
  return sortByStartDate(schedules).at(-1) ?? null;
}

export function hasStrengthConflict(schedules: readonly Schedule[]): boolean {
  return findLatestSchedule(schedules)?.hasStrengthConflict ?? false;
}

/** Returns the latest schedule from `today` on: today's doses and the steps still to come. */
export function getCurrentRegimen(schedules: readonly Schedule[], today: CalendarDate): Regimen {
  const schedule = findLatestSchedule(schedules);
  if (!schedule) {
    return UNKNOWN_REGIMEN;
  }
  const steps = sortByStartDate(schedule.laterSteps);
  const currentStep = steps.filter(step => step.startDate <= today).at(-1) ?? schedule;
  return {
    doses: currentStep.doses,
    laterSteps: steps.filter(step => step.startDate > today),
    endDate: schedule.endDate,
    primingAmount: schedule.primingAmount,
    asNeededAmount: schedule.asNeededAmount,
  };
}

export function isAsNeeded(regimen: Regimen): boolean {
  return regimen.doses.length === 0 && regimen.laterSteps.length === 0;
}

/** Returns the recurrence of the first dose to come, or null for an as-needed regimen. */
export function findFirstRecurrence({ doses, laterSteps }: Regimen): Recurrence | null {
  return [...doses, ...laterSteps.flatMap(step => step.doses)][0]?.recurrence ?? null;
}

/** Returns what "Used one" removes, or null if the regimen has no doses as needed. */
export function findAsNeededAmount(regimen: Regimen): Quantity | null {
  return regimen.asNeededAmount ?? (isAsNeeded(regimen) ? ONE_UNIT : null);
}

export function isSameRegimen(left: Regimen, right: Regimen): boolean {
  // Either value may be a `Schedule`, whose other fields parsing removes.
  return isEqual(regimenSchema.parse(left), regimenSchema.parse(right));
}

export type DoseGroup = { recurrence: Recurrence; doses: [Dose, ...Dose[]] };

/** Groups the doses that fall on the same days, as the user enters and reads them. */
export function groupDosesByRecurrence(doses: readonly Dose[]): DoseGroup[] {
  const groups: DoseGroup[] = [];
  for (const dose of doses) {
    const group = groups.find(({ recurrence }) => isEqual(recurrence, dose.recurrence));
    if (group) {
      group.doses.push(dose);
    } else {
      groups.push({ recurrence: dose.recurrence, doses: [dose] });
    }
  }
  return groups;
}
