import { type Box, type Fill, type FillItem, listBoxedSlots } from './box';
import { type BoxContents, buildBoxContents, getFilledAmount } from './boxContents';
import { getLastDate, getNextFill, type NextFill } from './boxCycle';
import type { BoxDay } from './boxDay';
import type { HeldDay } from './listHeldDays';
import { separateReplacedItems } from './replacedItems';
import { findUseByLimits, NO_USE_BY_LIMITS, type UseByLimits } from './useByLimits';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  type EpochDay,
  getLaterDate,
  toEpochDay,
} from '../calendar/calendarDate';
import { compareStrings } from '../collections';
import type { Medication } from '../medications/medication';
import type { MedicationSummary } from '../medications/summarizeMedication';
import type { Quantity } from '../quantity/quantity';
import { type DoseTimeline, getDoseAmount } from '../schedules/doseTimeline';
import type { SlotAmounts } from '../schedules/overrideDoses';
import { sortByStartDate } from '../schedules/regimen';
import { type Slot, SLOTS } from '../schedules/schedule';
import { listCountedSlots } from '../stock/deriveStock';
import { listStrengthChanges } from '../stock/stockEvent';

/** A medication that belongs in the box or has tablets in it. It may be archived or deleted. */
export type BoxEntry = {
  medication: Medication;
  /** Why these tablets are not stock, or null if they are. */
  removal: 'deleted' | 'replaced' | null;
  strengthChangeId?: string;
  timeline: DoseTimeline;
  boxedSlots: readonly Slot[];
  /** Includes the doses of today that come from the packs, taken or not. */
  packQuantity: Quantity;
  /** Today's doses that are known to be taken, with the `amounts` that differ from the schedule. */
  takenDoses: { day: EpochDay; slots: readonly Slot[]; amounts: SlotAmounts };
  boxDays: readonly BoxDay[];
  shortHeldDays: readonly HeldDay[];
  shortFromDate: CalendarDate | null;
  unitsPerPack: Quantity | null;
  useByLimits: UseByLimits;
};

/** One profile's box on one date: the input of every box rule. */
export type BoxModel = {
  box: Box;
  today: CalendarDate;
  /** The fills that have not ended, by start date. */
  fills: readonly Fill[];
  contents: BoxContents;
  /** The fill after any that is unfinished. */
  nextFill: NextFill;
  /** Those with a `removal` first, so that an old strength leaves a cell before the new one enters. */
  entries: BoxEntry[];
};

function toEntry(box: Box, summary: MedicationSummary): BoxEntry {
  const { medication, timeline, packQuantity, takenPackQuantity, currentScript, balance } = summary;
  const { boxDays } = summary.records;
  const { day } = balance.level;
  const amounts = boxDays.find(({ date }) => toEpochDay(date) === day)?.takenAmounts ?? {};
  const slots = SLOTS.filter(slot => slot in amounts || listCountedSlots(balance).includes(slot));
  return {
    medication,
    removal: null,
    strengthChangeId: listStrengthChanges(summary.stockEvents).at(-1)?.id,
    timeline,
    boxedSlots: listBoxedSlots(box, medication),
    packQuantity: packQuantity + takenPackQuantity,
    takenDoses: { day, slots, amounts },
    boxDays,
    shortHeldDays: balance.shortHeldDays,
    shortFromDate: summary.shortFromDate,
    unitsPerPack: medication.unitsPerPack ?? currentScript?.quantity ?? null,
    useByLimits: findUseByLimits(summary),
  };
}

/** Only the name and strength of a deleted medication survive, so its other fields are defaults. */
function createDeletedMedication(box: Box, id: string, { name, strength }: FillItem): Medication {
  return {
    id,
    profileId: box.profileId,
    name,
    ingredient: '',
    strength,
    form: 'tablet',
    unit: 'tablet',
    avatar: null,
    aliases: [],
    note: '',
    directions: '',
    purpose: '',
    snoozes: [],
    deferredPrescriptionId: null,
    duplicateOfId: null,
    separateMedicationIds: [],
    prescriber: '',
    isPrescription: false,
    isExcludedFromBox: true,
    usesPerUnit: null,
    unitsPerPack: null,
    leadDays: null,
    lowStockLevel: null,
    discardAfterDays: null,
    archivedDate: null,
    createdAt: 0,
  };
}

function createRemovedEntry(medication: Medication, item: FillItem, today: CalendarDate): BoxEntry {
  return {
    medication,
    removal: item.replacedMedicationId ? 'replaced' : 'deleted',
    timeline: [],
    boxedSlots: [],
    packQuantity: 0,
    takenDoses: { day: toEpochDay(today), slots: [], amounts: {} },
    boxDays: [],
    shortHeldDays: [],
    shortFromDate: null,
    unitsPerPack: null,
    useByLimits: NO_USE_BY_LIMITS,
  };
}

export function compareByName(
  { medication: left }: { medication: Medication },
  { medication: right }: { medication: Medication },
): number {
  return (
    compareStrings(left.name.toLowerCase(), right.name.toLowerCase()) ||
    compareStrings(left.strength, right.strength) ||
    compareStrings(left.id, right.id)
  );
}

/** `summaries` holds every medication of the box's profile, archived ones included. */
export function buildBoxModel(
  box: Box,
  storedFills: readonly Fill[],
  summaries: readonly MedicationSummary[],
  today: CalendarDate,
): BoxModel {
  const medicationsById = new Map(summaries.map(({ medication }) => [medication.id, medication]));
  const strengthChangesById = new Map(
    summaries.map(summary => [summary.medication.id, listStrengthChanges(summary.stockEvents)]),
  );
  const fills = sortByStartDate(storedFills.filter(fill => getLastDate(fill) >= today)).map(fill =>
    separateReplacedItems(fill, strengthChangesById),
  );
  const filledItems = new Map(fills.flatMap(fill => Object.entries(fill.items)));
  const removedEntries = [...filledItems]
    .filter(([id]) => !medicationsById.has(id))
    .map(([id, item]) => {
      const replacement = medicationsById.get(item.replacedMedicationId ?? id);
      const medication = replacement
        ? { ...replacement, id, strength: item.strength, note: '' }
        : createDeletedMedication(box, id, item);
      return createRemovedEntry(medication, item, today);
    });
  const existingEntries = summaries
    .filter(({ medication }) => medication.form === 'tablet' || filledItems.has(medication.id))
    .map(summary => toEntry(box, summary));
  const nextFillDate = fills
    .filter(fill => !fill.session.isComplete)
    .map(fill => addDays(fill.startDate, fill.lengthDays))
    .reduce(getLaterDate, box.nextFillDate);

  return {
    box,
    today,
    fills,
    contents: buildBoxContents(fills, today),
    nextFill: getNextFill({ ...box, nextFillDate }, today),
    entries: [...removedEntries.sort(compareByName), ...existingEntries.sort(compareByName)],
  };
}

/** True from the day before `nextFill`. */
export function isNextFillDue({ nextFill, today }: BoxModel): boolean {
  return countDaysBetween(today, nextFill.dueDate) <= 1;
}

/** Returns the amount of `entry` that belongs in one cell. */
export function getScheduledAmount(entry: BoxEntry, day: EpochDay, slot: Slot): Quantity {
  const { takenDoses, boxedSlots, timeline } = entry;
  const takenAmount = day === takenDoses.day ? takenDoses.amounts[slot] : undefined;
  return takenAmount ?? (boxedSlots.includes(slot) ? getDoseAmount(timeline, day, slot) : 0);
}

/** Returns the part of one dose that its cell does not hold. */
export function getPackAmount(
  { contents }: BoxModel,
  entry: BoxEntry,
  day: EpochDay,
  slot: Slot,
): Quantity {
  const filledAmount = getFilledAmount(contents, entry.medication.id, day, slot);
  return Math.max(0, getDoseAmount(entry.timeline, day, slot) - filledAmount);
}
