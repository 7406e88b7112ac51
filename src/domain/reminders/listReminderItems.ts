import { MAX_REMINDER_COUNT, type ReminderItem } from './reminderItem';
import type { Box } from '../box/box';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  getEarlierDate,
  toEpochDay,
} from '../calendar/calendarDate';
import { groupBy } from '../collections';
import { EXPIRY_WARNING_DAYS } from '../medications/attention';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { sumUsage } from '../schedules/doseTimeline';

const OWING_DELAY_DAYS = 3;
const EXPIRY_NOTICE_DAYS = [EXPIRY_WARNING_DAYS, 7];
const REPEATS_NOTICE_DAYS = 21;

/** An item before it is given its medication. `key` is unique within the medication. */
type Occurrence = Pick<ReminderItem, 'type' | 'key' | 'date'>;

function listReorders({ dueDate }: MedicationSummary): Occurrence[] {
  // The key omits `dueDate`, which moves every day once the stock is out or low.
  return dueDate ? [{ type: 'reorder', key: 'reorder', date: dueDate }] : [];
}

function listOwings({ openOwings }: MedicationSummary): Occurrence[] {
  return openOwings.map(owing => ({
    type: 'owing',
    key: `owing/${owing.id}`,
    date: addDays(owing.date, OWING_DELAY_DAYS),
  }));
}

function listExpiries({ renewalScript }: MedicationSummary): Occurrence[] {
  if (!renewalScript || renewalScript.state === 'exhausted') {
    return [];
  }
  // The key omits the script's id, which changes with each repeat.
  return EXPIRY_NOTICE_DAYS.map(dayCount => ({
    type: 'expiry',
    key: `expiry/${renewalScript.expiryDate}/${dayCount}`,
    date: addDays(renewalScript.expiryDate, -dayCount),
  }));
}

function listRepeatsOut(summary: MedicationSummary): Occurrence[] {
  const { renewalScript, coveredUntilDate, attentionReasons, leadDays } = summary;
  if (!renewalScript || !attentionReasons.includes('repeatsOut')) {
    return [];
  }
  const { expiryDate } = renewalScript;
  const bookByDate = addDays(getEarlierDate(coveredUntilDate ?? expiryDate, expiryDate), -leadDays);
  const occurrences: Occurrence[] = [{ type: 'repeatsOut', key: 'bookBy', date: bookByDate }];
  if (coveredUntilDate) {
    const date = addDays(coveredUntilDate, -REPEATS_NOTICE_DAYS);
    occurrences.push({ type: 'repeatsOut', key: 'repeatsOut', date });
  }
  return occurrences;
}

function listMedicationItems(summary: MedicationSummary): ReminderItem[] {
  const { id: medicationId, profileId } = summary.medication;
  return [listReorders, listOwings, listExpiries, listRepeatsOut]
    .flatMap(listOccurrences => listOccurrences(summary))
    .map(({ type, key, date }) => ({
      type,
      key: `${medicationId}/${key}`,
      date,
      profileId,
      medicationId,
    }));
}

/** The box may be refilled without the app, so fill days recur from the latest one on or before `today`. */
function listFillDates({ nextFillDate, lengthDays }: Box, today: CalendarDate): CalendarDate[] {
  const missedCount = Math.max(0, Math.floor(countDaysBetween(nextFillDate, today) / lengthDays));
  return Array.from({ length: MAX_REMINDER_COUNT }, (_, index) =>
    addDays(nextFillDate, (missedCount + index) * lengthDays),
  );
}

function listFillItems(
  box: Box,
  summaries: readonly MedicationSummary[],
  today: CalendarDate,
): ReminderItem[] {
  const boxedSummaries = summaries.filter(
    ({ medication }) => medication.form === 'tablet' && !medication.isExcludedFromBox,
  );
  const hasDosesToFill = (fillDate: CalendarDate) => {
    const startDay = toEpochDay(fillDate);
    return boxedSummaries.some(
      ({ usageModel }) => sumUsage(usageModel.timeline, startDay, startDay + box.lengthDays) > 0,
    );
  };
  return listFillDates(box, today)
    .filter(hasDosesToFill)
    .flatMap(fillDate =>
      [addDays(fillDate, -1), fillDate].map(date => ({
        type: 'fill',
        key: `${box.id}/${date}`,
        date,
        profileId: box.profileId,
        fillDate,
      })),
    );
}

/** Lists everything that calls for a reminder, past or future. `summaries` are the active medications. */
export function listReminderItems(
  summaries: readonly MedicationSummary[],
  today: CalendarDate,
): ReminderItem[] {
  const summariesByBox = groupBy(summaries, summary => summary.records.box);
  return [
    ...summaries.flatMap(listMedicationItems),
    ...[...summariesByBox].flatMap(([box, boxSummaries]) =>
      box ? listFillItems(box, boxSummaries, today) : [],
    ),
  ];
}
