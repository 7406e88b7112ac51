import { addDays, type CalendarDate } from '../../src/domain/calendar/calendarDate';
import type { MedicationDetails } from '../../src/domain/medications/medication';
import type { MedicationDraft } from '../../src/domain/medications/planMedicationSave';
import { PRIMARY_PROFILE_ID } from '../../src/domain/profiles/profile';
import { toQuantity } from '../../src/domain/quantity/quantity';
import { AS_NEEDED_REGIMEN } from '../../src/domain/schedules/regimen';
import {
  type Dose,
  type Recurrence,
  type Regimen,
  type Slot,
  SLOTS,
} from '../../src/domain/schedules/schedule';
import type { ScriptDetails } from '../../src/domain/scripts/script';
import type { PickupDraft } from '../../src/domain/stock/planPickup';
import type { StockCount } from '../../src/domain/stock/stockChanges';

// Builders with defaults, shared by the scenarios, the tests and the benchmarks.

/** `unitsBySlot` is in whole units: `{ morning: 0.5, evening: 1 }`. */
export function createDoses(
  unitsBySlot: Partial<Record<Slot, number>>,
  recurrence: Recurrence = { kind: 'daily' },
): Dose[] {
  return SLOTS.flatMap(slot => {
    const units = unitsBySlot[slot];
    return units ? { slot, amount: toQuantity(units), recurrence } : [];
  });
}

export const SAMPLE_DETAILS: MedicationDetails = {
  name: 'Metformin',
  ingredient: '',
  strength: '500 mg',
  form: 'tablet',
  unit: 'tablet',
  usesPerUnit: null,
  unitsPerPack: null,
  prescriber: 'Dr Example',
  isPrescription: true,
  leadDays: null,
  lowStockLevel: null,
  discardAfterDays: null,
  note: '',
  directions: '',
  purpose: '',
};

/** Five repeats of 30, with no code, expiring in 300 days. */
export function createScriptDetails(
  today: CalendarDate,
  overrides: Partial<ScriptDetails> = {},
): ScriptDetails {
  return {
    source: 'manual',
    code: null,
    link: null,
    isPaperRepeat: false,
    prescriber: SAMPLE_DETAILS.prescriber,
    scriptDate: addDays(today, -65),
    expiryDate: addDays(today, 300),
    repeatsTotal: 5,
    repeatsLeft: 5,
    isFirstSupplyPending: false,
    quantity: toQuantity(30),
    location: 'phone',
    supplyIntervalDays: null,
    ...overrides,
  };
}

export type MedicationOptions = Partial<MedicationDetails> &
  Partial<Regimen> & {
    profileId?: string;
    /** In whole units. Null leaves an existing medication's stock as it is. */
    stockUnits?: number | null;
    script?: Partial<ScriptDetails>;
  };

/** 30 tablets at 1 each morning, with no script. */
export function createMedicationDraft(
  medicationId: string,
  today: CalendarDate,
  options: MedicationOptions = {},
): MedicationDraft {
  const {
    profileId = PRIMARY_PROFILE_ID,
    stockUnits = 30,
    script,
    doses = createDoses({ morning: 1 }),
    laterSteps = AS_NEEDED_REGIMEN.laterSteps,
    endDate = null,
    primingAmount = 0,
    asNeededAmount = null,
    ...detailOverrides
  } = options;
  const details = { ...SAMPLE_DETAILS, ...detailOverrides };
  return {
    medicationId,
    profileId,
    details,
    alias: null,
    regimen: { doses, laterSteps, endDate, primingAmount, asNeededAmount },
    count: stockUnits === null ? null : createStockCount(stockUnits),
    script: script
      ? {
          mode: 'replace',
          details: createScriptDetails(today, { prescriber: details.prescriber, ...script }),
        }
      : null,
  };
}

export function createStockCount(units: number, overrides: Partial<StockCount> = {}): StockCount {
  return {
    packQuantity: toQuantity(units),
    takenSlots: [],
    openedDate: null,
    useByDate: null,
    ...overrides,
  };
}

/** 30 units, with no script and nothing owed. */
export function createPickupDraft(
  medicationId: string,
  date: CalendarDate,
  overrides: Partial<PickupDraft> = {},
): PickupDraft {
  return {
    medicationId,
    scriptId: null,
    date,
    receivedQuantity: toQuantity(30),
    owedQuantity: 0,
    supplyCount: 1,
    isAlreadyCounted: false,
    useByDate: null,
    ...overrides,
  };
}
