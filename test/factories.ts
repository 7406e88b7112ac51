import { TODAY } from './dates';
import {
  createDoses,
  createMedicationDraft,
  createScriptDetails,
  type MedicationOptions,
  SAMPLE_DETAILS,
} from '../dev/samples/drafts';
import type { CalendarDate } from '../src/domain/calendar/calendarDate';
import type { Medication } from '../src/domain/medications/medication';
import type { MedicationRecords } from '../src/domain/medications/medicationRecords';
import {
  type MedicationSummary,
  summarizeMedication,
} from '../src/domain/medications/summarizeMedication';
import type { DoseOutcome } from '../src/domain/missedDoses/doseOutcome';
import {
  EMPTY_PERSON_DETAILS,
  PRIMARY_PROFILE_ID,
  type Profile,
} from '../src/domain/profiles/profile';
import { toQuantity } from '../src/domain/quantity/quantity';
import type { Pause } from '../src/domain/schedules/pause';
import { AS_NEEDED_REGIMEN } from '../src/domain/schedules/regimen';
import type { Schedule } from '../src/domain/schedules/schedule';
import type { Script } from '../src/domain/scripts/script';
import { DEFAULT_SETTINGS } from '../src/domain/settings/settings';
import type { Owing } from '../src/domain/stock/owing';
import type { Pickup, Recount } from '../src/domain/stock/stockEvent';

// Records for tests of pure functions. Each is dated `TODAY` unless overridden.

const MEDICATION_ID = 'medication-1';

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...EMPTY_PERSON_DETAILS,
    id: PRIMARY_PROFILE_ID,
    name: 'Me',
    hue: 'violet',
    createdAt: 0,
    ...overrides,
  };
}

export function createMedication(overrides: Partial<Medication> = {}): Medication {
  return {
    ...SAMPLE_DETAILS,
    id: MEDICATION_ID,
    profileId: PRIMARY_PROFILE_ID,
    aliases: [],
    avatar: { shape: 'diamond', hue: 'blue' },
    isExcludedFromBox: false,
    directions: '',
    purpose: '',
    snoozes: [],
    deferredPrescriptionId: null,
    duplicateOfId: null,
    separateMedicationIds: [],
    archivedDate: null,
    createdAt: 0,
    ...overrides,
  };
}

export function createSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    ...AS_NEEDED_REGIMEN,
    id: 'schedule-1',
    medicationId: MEDICATION_ID,
    startDate: TODAY,
    doses: createDoses({ morning: 1 }),
    standbyIds: [],
    ...overrides,
  };
}

export function createScript(overrides: Partial<Script> = {}): Script {
  return {
    ...createScriptDetails(TODAY),
    id: 'script-1',
    medicationId: MEDICATION_ID,
    prescriptionId: overrides.id ?? 'script-1',
    supplyNumber: 5,
    savedState: 'active',
    savedDate: TODAY,
    activatedAt: 0,
    supersededSupplyId: null,
    locationSavedAt: 0,
    ...overrides,
  };
}

export function createRecount(overrides: Partial<Recount> = {}): Recount {
  return {
    id: 'recount-1',
    medicationId: MEDICATION_ID,
    kind: 'recount',
    date: TODAY,
    recordedAt: 0,
    quantity: toQuantity(30),
    takenSlots: [],
    openedDate: null,
    useByDate: null,
    boxedQuantities: {},
    ...overrides,
  };
}

export function createPickup(overrides: Partial<Pickup> = {}): Pickup {
  return {
    id: 'pickup-1',
    medicationId: MEDICATION_ID,
    kind: 'pickup',
    date: TODAY,
    recordedAt: 1,
    quantity: toQuantity(30),
    useByDate: null,
    supply: null,
    code: null,
    supplyCount: 1,
    isAlreadyCounted: false,
    knownPickupIds: [],
    ...overrides,
  };
}

export function createOwing(overrides: Partial<Owing> = {}): Owing {
  return {
    id: 'owing-1',
    medicationId: MEDICATION_ID,
    quantity: toQuantity(10),
    date: TODAY,
    pickupId: null,
    ...overrides,
  };
}

export function createDoseOutcome(overrides: Partial<DoseOutcome> = {}): DoseOutcome {
  return {
    id: 'outcome-1',
    medicationId: MEDICATION_ID,
    dueDate: TODAY,
    takenDate: null,
    recordedDate: TODAY,
    ...overrides,
  };
}

export function createPause(overrides: Partial<Pause> = {}): Pause {
  return {
    id: 'pause-1',
    profileId: PRIMARY_PROFILE_ID,
    medicationId: null,
    startDate: TODAY,
    endDate: null,
    recordedAt: 0,
    resumedAt: null,
    isReviewed: false,
    ...overrides,
  };
}

export type SummaryOptions = MedicationOptions & {
  id?: string;
  /** Added to the schedule, recount and script that the other options describe. */
  extraRecords?: Partial<Omit<MedicationRecords, 'medication'>>;
  /** The date of the summary. */
  date?: CalendarDate;
};

/** Summarizes a medication entered on `TODAY`: by default 30 tablets at 1 each morning, with no script. */
export function createSummary({
  id = MEDICATION_ID,
  extraRecords = {},
  date = TODAY,
  ...options
}: SummaryOptions = {}): MedicationSummary {
  const { profileId, details, regimen, count, script } = createMedicationDraft(id, TODAY, options);
  const {
    schedules = [],
    scripts = [],
    stockEvents = [],
    owings = [],
    doseOutcomes = [],
    boxDays = [],
    pauses = [],
    fills = [],
    box = null,
    codeChecks = [],
    trips = [],
  } = extraRecords;
  const records: MedicationRecords = {
    hasUncheckedDamage: false,
    medication: createMedication({ ...details, id, profileId }),
    schedules: [createSchedule({ ...regimen, medicationId: id }), ...schedules],
    scripts: script ? [createScript({ ...script.details, medicationId: id }), ...scripts] : scripts,
    stockEvents: [
      createRecount({ quantity: count?.packQuantity ?? 0, medicationId: id }),
      ...stockEvents,
    ],
    owings,
    doseOutcomes,
    boxDays,
    pauses,
    fills,
    box,
    codeChecks,
    trips,
  };
  return summarizeMedication(records, date, DEFAULT_SETTINGS.leadDays);
}
