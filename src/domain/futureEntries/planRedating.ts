import { difference } from 'es-toolkit/array';

import { planBoxRedating } from './futureBox';
import { getPauseEntryDate } from './listFutureEntries';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  getLocalDate,
  toLocalInstant,
} from '../calendar/calendarDate';
import { correctTypedDate, getLastPlausibleDate } from '../calendar/clockError';
import { collectMedicationRecords, type MedicationRecords } from '../medications/medicationRecords';
import { isFutureOutcome } from '../missedDoses/doseOutcome';
import { planDoseOutcomeRemoval } from '../missedDoses/planDoseOutcome';
import { deleteRecord, putRecord, type RecordChange } from '../records/recordChange';
import { listOwnedRecords, type RecordIndex } from '../records/recordIndex';
import { planScheduleRedating } from '../schedules/futureSchedules';
import type { Pause } from '../schedules/pause';
import { getDefaultExpiryDate, type Script } from '../scripts/script';
import { redateFutureEvents } from '../stock/redateFutureEvents';

/** `trueDate` is the latest date on which the entries can really have been made. */
export type RedatingDates = { today: CalendarDate; trueDate: CalendarDate };

/** A `scriptDate` after today is the form's default, and so is an expiry that follows from it. */
function redateScript(script: Script, { today, trueDate }: RedatingDates): Script {
  const scriptDate = script.scriptDate > today ? trueDate : script.scriptDate;
  const hasDefaultExpiry = script.expiryDate === getDefaultExpiryDate(script.scriptDate);
  return {
    ...script,
    savedDate: trueDate,
    scriptDate,
    expiryDate: hasDefaultExpiry ? getDefaultExpiryDate(scriptDate) : script.expiryDate,
  };
}

/** A pause keeps its distance from the day that it was saved. One that was resumed ends before `trueDate`. */
function planPauseRedating(pause: Pause, { today, trueDate }: RedatingDates): RecordChange {
  const timestamp = toLocalInstant(trueDate).getTime();
  const savedDate = getLocalDate(pause.recordedAt);
  const errorDays =
    savedDate > getLastPlausibleDate(today) ? countDaysBetween(trueDate, savedDate) : 0;
  const correctDate = (date: CalendarDate) => correctTypedDate(date, trueDate, errorDays);
  const startDate = correctDate(pause.startDate);
  const endDate =
    pause.resumedAt === null ? pause.endDate && correctDate(pause.endDate) : addDays(trueDate, -1);
  return endDate && endDate < startDate
    ? deleteRecord('pauses', pause.id)
    : putRecord('pauses', {
        ...pause,
        startDate,
        endDate,
        recordedAt: Math.min(pause.recordedAt, timestamp),
        resumedAt: pause.resumedAt && timestamp,
      });
}

function planMedicationRedating(records: MedicationRecords, dates: RedatingDates): RecordChange[] {
  const { today, trueDate } = dates;
  const { medication, schedules, clockError } = records;
  const lastDate = getLastPlausibleDate(today);
  const stockEvents = redateFutureEvents(records.stockEvents, today, clockError);
  const isArchivedInFuture = medication.archivedDate !== null && medication.archivedDate > lastDate;
  return [
    ...difference(stockEvents, records.stockEvents).map(event => putRecord('stockEvents', event)),
    ...planScheduleRedating({ schedules, stockEvents, clockError }, today),
    ...records.doseOutcomes
      .filter(outcome => isFutureOutcome(outcome, today))
      .flatMap(outcome => planDoseOutcomeRemoval(records, outcome.id)),
    ...records.boxDays
      .filter(boxDay => boxDay.date > lastDate)
      .map(boxDay => deleteRecord('boxDays', boxDay.id)),
    ...records.owings
      .filter(owing => owing.date > lastDate)
      .map(owing => putRecord('owings', { ...owing, date: trueDate })),
    ...records.scripts
      .filter(script => script.savedDate > lastDate)
      .map(script => putRecord('scripts', redateScript(script, dates))),
    ...(isArchivedInFuture
      ? [putRecord('medications', { ...medication, archivedDate: trueDate })]
      : []),
  ];
}

/** Corrects every record that `listFutureEntries` reports for one profile. */
export function planRedating(
  index: RecordIndex,
  profileId: string,
  dates: RedatingDates,
): RecordChange[] {
  const fills = listOwnedRecords(index, 'fills', profileId);
  return [
    ...listOwnedRecords(index, 'medications', profileId).flatMap(medication =>
      planMedicationRedating(collectMedicationRecords(index, medication), dates),
    ),
    ...listOwnedRecords(index, 'pauses', profileId)
      .filter(pause => getPauseEntryDate(pause) > getLastPlausibleDate(dates.today))
      .map(pause => planPauseRedating(pause, dates)),
    ...listOwnedRecords(index, 'boxes', profileId).flatMap(box =>
      planBoxRedating(box, fills, dates.today),
    ),
  ];
}
