import { type CalendarDate, countDaysBetween, toEpochDay } from '../calendar/calendarDate';
import { getSupplyQuantity } from '../medications/getSupplyQuantity';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { sumUsage } from '../schedules/doseTimeline';

const EARLY_SUPPLY_DAYS = 20;
const LONG_EARLY_SUPPLY_DAYS = 50;
/** A 60-day supply is often two packs of 28. */
const LONG_SUPPLY_DAYS = 56;

function isLongSupply(summary: MedicationSummary, today: CalendarDate): boolean {
  const startDay = toEpochDay(today);
  const usage = sumUsage(summary.timeline, startDay, startDay + LONG_SUPPLY_DAYS);
  const isOngoing = usage > 0 && summary.regimen.endDate === null;
  return isOngoing && usage <= (getSupplyQuantity(summary) ?? 0);
}

/** Whether the soonest possible pickup may be too early to count towards the PBS Safety Net. */
export function isEarlySupply(summary: MedicationSummary, today: CalendarDate): boolean {
  const { medication, lastPickup, nextSupplyDate } = summary;
  if (!medication.isPrescription || !lastPickup) {
    return false;
  }
  const dayCount = countDaysBetween(lastPickup.date, nextSupplyDate ?? today);
  return dayCount <= (isLongSupply(summary, today) ? LONG_EARLY_SUPPLY_DAYS : EARLY_SUPPLY_DAYS);
}
