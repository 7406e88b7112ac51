import type { Weekday } from '../../domain/calendar/calendarDate';
import type { DoseUnit } from '../../domain/medications/medication';
import { groupDosesByRecurrence } from '../../domain/schedules/regimen';
import type { Dose, Regimen, Slot } from '../../domain/schedules/schedule';
import { formatDateInput } from '../../shared/format/formatDate';
import { formatQuantityInput } from '../../shared/format/formatQuantity';

export const FREQUENCIES = ['daily', 'weekdays', 'interval', 'asNeeded'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** The amounts taken on some days. Only the `weekdays` frequency uses more than the first group. */
export type DoseGroupValues = { weekdays: Weekday[]; amounts: Record<Slot, string> };

/** The Dose section of Review, as typed. */
export type DoseValues = {
  frequency: Frequency;
  everyNDays: string;
  firstDate: string;
  groups: DoseGroupValues[];
  laterSteps: { startDate: string; groups: DoseGroupValues[] }[];
  endDate: string;
  primingAmount: string;
};

export function createBlankGroup(weekdays: Weekday[] = []): DoseGroupValues {
  return { weekdays, amounts: { morning: '', midday: '', evening: '', bedtime: '' } };
}

function createGroupValues(doses: readonly Dose[], unit: DoseUnit): DoseGroupValues[] {
  const groups = groupDosesByRecurrence(doses).map(({ recurrence, doses: groupDoses }) => {
    const group = createBlankGroup(recurrence.kind === 'weekdays' ? [...recurrence.weekdays] : []);
    for (const { slot, amount } of groupDoses) {
      group.amounts[slot] = formatQuantityInput(amount, unit);
    }
    return group;
  });
  return groups.length > 0 ? groups : [createBlankGroup()];
}

export function createDoseValues(regimen: Regimen | null, unit: DoseUnit): DoseValues {
  const { doses = [], laterSteps = [] } = regimen ?? {};
  const recurrence = [...doses, ...laterSteps.flatMap(step => step.doses)][0]?.recurrence;
  const interval = recurrence?.kind === 'interval' ? recurrence : null;
  return {
    frequency:
      FREQUENCIES.find(frequency => frequency === recurrence?.kind) ??
      (regimen ? 'asNeeded' : 'daily'),
    everyNDays: String(interval?.everyNDays ?? ''),
    firstDate: formatDateInput(interval?.firstDate),
    groups: createGroupValues(doses, unit),
    laterSteps: laterSteps.map(step => ({
      startDate: formatDateInput(step.startDate),
      groups: createGroupValues(step.doses, unit),
    })),
    endDate: formatDateInput(regimen?.endDate),
    primingAmount: formatQuantityInput(regimen?.primingAmount || null, unit),
  };
}
