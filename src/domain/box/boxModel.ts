import type { Box, Fill, FillItem } from './box';
import { type BoxContents, buildBoxContents } from './boxContents';
import { getLastDate } from './boxCycle';
import { listBoxedSlots } from './listBoxedSlots';
import type { CalendarDate, EpochDay } from '../calendar/calendarDate';
import { compareStrings } from '../collections';
import type { Medication } from '../medications/medication';
import type { MedicationSummary } from '../medications/summarizeMedication';
import type { Quantity } from '../quantity/quantity';
import { type DoseTimeline, getDoseAmount } from '../schedules/doseTimeline';
import { sortByStartDate } from '../schedules/regimen';
import type { Slot } from '../schedules/schedule';

/** A medication that belongs in the box or has tablets in it. It may be archived or deleted. */
export type BoxEntry = {
  medication: Medication;
  isDeleted: boolean;
  timeline: DoseTimeline;
  boxedSlots: readonly Slot[];
  /** Includes the doses of today that come from the packs, taken or not. */
  packQuantity: Quantity;
  unitsPerPack: Quantity | null;
};

/** One profile's box on one date: the input of every box rule. */
export type BoxModel = {
  box: Box;
  today: CalendarDate;
  /** The fills that have not ended, by start date. */
  fills: readonly Fill[];
  contents: BoxContents;
  /** In name order. */
  entries: BoxEntry[];
};

function toEntry(box: Box, summary: MedicationSummary): BoxEntry {
  const { medication, timeline, packQuantity, takenPackQuantity, currentScript } = summary;
  return {
    medication,
    isDeleted: false,
    timeline,
    boxedSlots: listBoxedSlots(box, medication),
    packQuantity: packQuantity + takenPackQuantity,
    unitsPerPack: medication.unitsPerPack ?? currentScript?.quantity ?? null,
  };
}

/** Only the name and strength of a deleted medication survive, so its other fields are defaults. */
function createDeletedEntry(box: Box, id: string, { name, strength }: FillItem): BoxEntry {
  return {
    medication: {
      id,
      profileId: box.profileId,
      name,
      ingredient: '',
      strength,
      form: 'tablet',
      unit: 'tablet',
      avatar: { shape: 'squircle', hue: 'red' },
      aliases: [],
      note: '',
      directions: '',
      purpose: '',
      snoozes: [],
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
    },
    isDeleted: true,
    timeline: [],
    boxedSlots: [],
    packQuantity: 0,
    unitsPerPack: null,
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
  const fills = sortByStartDate(storedFills.filter(fill => getLastDate(fill) >= today));
  const existingIds = new Set(summaries.map(summary => summary.medication.id));
  const filledItems = new Map(fills.flatMap(fill => Object.entries(fill.items)));
  const deletedEntries = [...filledItems]
    .filter(([id]) => !existingIds.has(id))
    .map(([id, item]) => createDeletedEntry(box, id, item));
  const existingEntries = summaries
    .filter(({ medication }) => medication.form === 'tablet' || filledItems.has(medication.id))
    .map(summary => toEntry(box, summary));

  return {
    box,
    today,
    fills,
    contents: buildBoxContents(fills, today),
    entries: [...existingEntries, ...deletedEntries].sort(compareByName),
  };
}

/** Returns the amount of `entry` that belongs in one cell. */
export function getScheduledAmount(entry: BoxEntry, day: EpochDay, slot: Slot): Quantity {
  return entry.boxedSlots.includes(slot) ? getDoseAmount(entry.timeline, day, slot) : 0;
}
