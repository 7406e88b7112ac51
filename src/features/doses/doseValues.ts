import { isEqual } from 'es-toolkit/predicate';

import type { CalendarDate, Weekday } from '../../domain/calendar/calendarDate';
import type { DoseUnit, MedicationForm } from '../../domain/medications/medication';
import {
  getDayParity,
  getIntervalLength,
  INTERVAL_UNITS,
  type IntervalUnit,
  isInterval,
} from '../../domain/schedules/recurrence';
import {
  AS_NEEDED_REGIMEN,
  findFirstRecurrence,
  groupDosesByRecurrence,
} from '../../domain/schedules/regimen';
import { type Dose, type Regimen, type Slot, SLOTS } from '../../domain/schedules/schedule';
import { formatDateInput } from '../../shared/format/formatDate';
import { formatQuantityInput } from '../../shared/format/formatQuantity';

export const FREQUENCIES = [
  'daily',
  'asNeeded',
  'weekdays',
  ...INTERVAL_UNITS,
  'alternating',
  'cycle',
] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/**
 * The amounts taken on some days. `weekdays` has a group for each set of days, `alternating` has two,
 * indexed by `dayParity`, and any other frequency has one.
 */
export type DoseGroupValues = { weekdays: Weekday[]; amounts: Record<Slot, string> };

/** The dose fields, as typed. */
export type DoseValues = {
  frequency: Frequency;
  /** Blank means today. */
  startDate: string;
  intervalCount: string;
  onDays: string;
  offDays: string;
  firstDate: string;
  lastDoseDate: string;
  /** Whether a dose was taken, by its due date, so that an answer never applies to an edited date. */
  pastDoseAnswers: Record<string, boolean>;
  groups: DoseGroupValues[];
  laterSteps: { startDate: string; groups: DoseGroupValues[] }[];
  endDate: string;
  primingAmount: string;
  hasExtraDoses: boolean;
  asNeededAmount: string;
};

export function isIntervalFrequency(frequency: Frequency): frequency is IntervalUnit {
  return INTERVAL_UNITS.some(unit => unit === frequency);
}

export function createBlankGroup(weekdays: Weekday[] = []): DoseGroupValues {
  return { weekdays, amounts: { morning: '', midday: '', evening: '', bedtime: '' } };
}

function createGroup(doses: readonly Dose[], unit: DoseUnit): DoseGroupValues {
  const recurrence = doses[0]?.recurrence;
  const group = createBlankGroup(recurrence?.kind === 'weekdays' ? [...recurrence.weekdays] : []);
  for (const { slot, amount } of doses) {
    group.amounts[slot] = formatQuantityInput(amount, unit);
  }
  return group;
}

function splitDoses(doses: Dose[], frequency: Frequency): Dose[][] {
  if (frequency === 'alternating') {
    return [0, 1].map(dayParity =>
      doses.filter(dose => isEqual(dose.recurrence, { kind: frequency, dayParity })),
    );
  }
  return doses.length > 0 ? groupDosesByRecurrence(doses).map(group => group.doses) : [[]];
}

function getFrequency(regimen: Regimen | null): Frequency {
  if (!regimen) {
    return 'daily';
  }
  const recurrence = findFirstRecurrence(regimen);
  return recurrence && isInterval(recurrence)
    ? getIntervalLength(recurrence).unit
    : (recurrence?.kind ?? 'asNeeded');
}

export function createDoseValues(regimen: Regimen | null, unit: DoseUnit): DoseValues {
  const { doses, laterSteps, endDate, primingAmount, asNeededAmount } =
    regimen ?? AS_NEEDED_REGIMEN;
  const recurrence = regimen && findFirstRecurrence(regimen);
  const cycle = recurrence?.kind === 'cycle' ? recurrence : null;
  const frequency = getFrequency(regimen);
  const createGroups = (stepDoses: Dose[]) =>
    splitDoses(stepDoses, frequency).map(groupDoses => createGroup(groupDoses, unit));
  return {
    frequency,
    startDate: '',
    intervalCount:
      recurrence && isInterval(recurrence) ? String(getIntervalLength(recurrence).count) : '',
    onDays: String(cycle?.onDays ?? ''),
    offDays: String(cycle?.offDays ?? ''),
    firstDate: recurrence && 'firstDate' in recurrence ? formatDateInput(recurrence.firstDate) : '',
    lastDoseDate: '',
    pastDoseAnswers: {},
    groups: createGroups(doses),
    laterSteps: laterSteps.map(step => ({
      startDate: formatDateInput(step.startDate),
      groups: createGroups(step.doses),
    })),
    endDate: formatDateInput(endDate),
    primingAmount: formatQuantityInput(primingAmount || null, unit),
    hasExtraDoses: recurrence !== null && asNeededAmount !== null,
    asNeededAmount: formatQuantityInput(asNeededAmount, unit),
  };
}

/** Keeps the first amounts that were typed for each step. If they alternate, those fall on `date`. */
export function changeFrequency(
  values: DoseValues,
  frequency: Frequency,
  date: CalendarDate,
): DoseValues {
  if (frequency === values.frequency) {
    return values;
  }

  function convertGroups(groups: DoseGroupValues[]): DoseGroupValues[] {
    const group =
      groups.find(({ amounts }) => SLOTS.some(slot => amounts[slot])) ?? createBlankGroup();
    return frequency === 'alternating'
      ? [0, 1].map(dayParity => (dayParity === getDayParity(date) ? group : createBlankGroup()))
      : [group];
  }

  const hasSameDateField = isIntervalFrequency(frequency) && isIntervalFrequency(values.frequency);
  return {
    ...values,
    frequency,
    firstDate: hasSameDateField ? values.firstDate : '',
    groups: convertGroups(values.groups),
    laterSteps: values.laterSteps.map(step => ({ ...step, groups: convertGroups(step.groups) })),
  };
}

/** The fields that a form must have to render `DoseCard`. */
export type DoseFormValues = {
  dose: DoseValues;
  dosageForm: { form: MedicationForm; unit: DoseUnit };
  lowStockLevel: string;
};
