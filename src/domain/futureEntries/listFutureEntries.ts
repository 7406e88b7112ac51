import { isFutureBox, isFutureFill } from './futureBox';
import { type CalendarDate, getLocalDate } from '../calendar/calendarDate';
import { getLastPlausibleDate, isMisdated } from '../calendar/clockError';
import type { Medication } from '../medications/medication';
import { collectMedicationRecords, type MedicationRecords } from '../medications/medicationRecords';
import { listAllRecords, listOwnedRecords, type RecordIndex } from '../records/recordIndex';
import type { Pause } from '../schedules/pause';
import type { CodeCheck } from '../scripts/codeCheck';
import type { StockEvent } from '../stock/stockEvent';

export type FutureEntryKind =
  | StockEvent['kind']
  | 'dose'
  | 'doseOutcome'
  | 'owing'
  | 'script'
  | 'codeCheck'
  | 'archive'
  | 'pause'
  | 'fill'
  | 'box';

/** A record that a wrong clock dated after today. `medication` is null unless one owns it. */
export type FutureEntry = {
  kind: FutureEntryKind;
  date: CalendarDate;
  medication: Medication | null;
};

/** Returns the date of the device on which `pause` was last saved or ended. */
export function getPauseEntryDate({ recordedAt, resumedAt }: Pause): CalendarDate {
  return getLocalDate(Math.max(recordedAt, resumedAt ?? 0));
}

function listMedicationEntries(records: MedicationRecords, today: CalendarDate): FutureEntry[] {
  const { medication, clockError } = records;
  const lastDate = getLastPlausibleDate(today);
  const createEntry = (kind: FutureEntryKind, date: CalendarDate | null) =>
    date && date > lastDate ? { kind, date, medication } : null;
  return [
    ...records.stockEvents
      .filter(({ id, date }) => isMisdated(id, date, today, clockError))
      .map(({ kind, date }) => ({ kind, date, medication })),
    ...records.schedules
      .filter(({ id, startDate }) => isMisdated(id, startDate, today, clockError))
      .map(({ startDate }) => ({ kind: 'dose' as const, date: startDate, medication })),
    ...records.doseOutcomes.map(outcome => createEntry('doseOutcome', outcome.recordedDate)),
    ...records.owings.map(owing => createEntry('owing', owing.date)),
    ...records.scripts.map(script => createEntry('script', script.savedDate)),
    createEntry('archive', medication.archivedDate),
  ].filter(entry => entry !== null);
}

/** Dates that the user chose to be in the future, such as a planned pause's, are not listed. */
export function listFutureEntries(
  index: RecordIndex,
  profileId: string,
  today: CalendarDate,
): FutureEntry[] {
  const lastDate = getLastPlausibleDate(today);
  const medications = listOwnedRecords(index, 'medications', profileId);
  const fills = listOwnedRecords(index, 'fills', profileId);
  const createEntry = (kind: FutureEntryKind, date: CalendarDate) => ({
    kind,
    date,
    medication: null,
  });
  return [
    ...medications.flatMap(medication =>
      listMedicationEntries(collectMedicationRecords(index, medication), today),
    ),
    ...listOwnedRecords(index, 'pauses', profileId)
      .map(pause => createEntry('pause', getPauseEntryDate(pause)))
      .filter(entry => entry.date > lastDate),
    ...fills
      .filter(fill => isFutureFill(fill, lastDate))
      .map(fill => createEntry('fill', fill.startDate)),
    ...listOwnedRecords(index, 'boxes', profileId)
      .filter(box => isFutureBox(box, fills, today))
      .map(box => createEntry('box', box.nextFillDate)),
  ];
}

/** A code check belongs to no profile, so `listFutureEntries` does not report it. */
export function listFutureCodeChecks(index: RecordIndex, today: CalendarDate): CodeCheck[] {
  const lastDate = getLastPlausibleDate(today);
  return listAllRecords(index, 'codeChecks').filter(check => check.date > lastDate);
}
