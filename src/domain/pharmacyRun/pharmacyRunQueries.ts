import type { PharmacyRunItem } from './planPharmacyRun';
import type { CalendarDate } from '../calendar/calendarDate';
import { getSupplyQuantity } from '../medications/getSupplyQuantity';
import type { MedicationSummary } from '../medications/summarizeMedication';
import type { Quantity } from '../quantity/quantity';
import { findResumeDate } from '../reminders/snooze';
import type { ScriptLocation } from '../scripts/script';

export type ScriptReadiness =
  | 'codeReady'
  | 'paperRepeat'
  | 'atPharmacy'
  | 'activeScriptList'
  | 'awaitingCode'
  | 'newScriptNeeded'
  | 'noScript'
  | 'nonPrescription';

/** Returns what the user can hand over at the counter to reorder a medication. */
export function getScriptReadiness({
  medication,
  currentScript,
}: MedicationSummary): ScriptReadiness {
  if (!medication.isPrescription) {
    return 'nonPrescription';
  }
  if (currentScript?.state !== 'active') {
    return currentScript ? 'newScriptNeeded' : 'noScript';
  }
  const { code, isPaperRepeat, location } = currentScript;
  const readinessByLocation: Record<ScriptLocation, ScriptReadiness> = {
    phone: isPaperRepeat ? 'paperRepeat' : 'awaitingCode',
    paper: 'paperRepeat',
    pharmacy: 'atPharmacy',
    activeScriptList: 'activeScriptList',
  };
  return code && !isPaperRepeat ? 'codeReady' : readinessByLocation[location];
}

/** Returns the owing, one supply or one pack. Null if the medication records no such quantity. */
export function getExpectedQuantity({ owing, summary }: PharmacyRunItem): Quantity | null {
  return owing?.quantity ?? getSupplyQuantity(summary);
}

/** Returns the date on which the reminders of a snoozed item resume, or null. */
export function getItemResumeDate({ owing, summary }: PharmacyRunItem): CalendarDate | null {
  return findResumeDate(summary.activeSnoozes, owing?.id);
}

/** Returns the future date that the days between supplies or a snooze defer an item to, or null. */
export function getDeferredDate(item: PharmacyRunItem): CalendarDate | null {
  const dates = [getItemResumeDate(item), item.owing ? null : item.summary.nextSupplyDate];
  return (
    dates
      .filter(date => date !== null)
      .sort()
      .at(-1) ?? null
  );
}

/**
 * False for an item that probably cannot be dispensed: it is deferred, has no active script, or its
 * last supply is still owed and the next code has not arrived. Recording one would overstate stock.
 */
export function isLikelyCollectable(item: PharmacyRunItem): boolean {
  if (getDeferredDate(item)) {
    return false;
  }
  const readiness = getScriptReadiness(item.summary);
  if (item.owing || readiness === 'codeReady') {
    return true;
  }
  const isScriptMissing = readiness === 'newScriptNeeded' || readiness === 'noScript';
  return !isScriptMissing && item.summary.openOwings.length === 0;
}
