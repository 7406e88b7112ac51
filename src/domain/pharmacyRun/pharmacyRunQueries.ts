import type { PharmacyRunItem } from './planPharmacyRun';
import type { CalendarDate } from '../calendar/calendarDate';
import { getSupplyQuantity } from '../medications/getSupplyQuantity';
import type { MedicationSummary } from '../medications/summarizeMedication';
import type { Profile } from '../profiles/profile';
import type { Quantity } from '../quantity/quantity';
import { findResumeDate } from '../reminders/snooze';
import { countSupplies, type ScriptLocation } from '../scripts/script';
import { findActiveScript, findUnrecordedScript } from '../scripts/scriptQueries';
import { findDueTripTask } from '../trip/tripTask';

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
  scripts,
}: MedicationSummary): ScriptReadiness {
  if (!medication.isPrescription) {
    return 'nonPrescription';
  }
  if (currentScript?.state !== 'active') {
    return scripts.length > 0 ? 'newScriptNeeded' : 'noScript';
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

/** Returns 1, or as many of the supplies for a trip as the active script has. */
export function countDueSupplies(summary: MedicationSummary): number {
  // The trip's shortage is overstated until that pickup is recorded.
  if (findUnrecordedScript(summary.scripts)) {
    return 1;
  }
  const script = findActiveScript(summary.scripts);
  return Math.min(
    findDueTripTask(summary)?.supplyCount ?? 1,
    script ? countSupplies(script) : Infinity,
  );
}

/** Returns the owing, or the due supplies or packs. Null if the medication records no such quantity. */
export function getExpectedQuantity({ owing, summary }: PharmacyRunItem): Quantity | null {
  const supplyQuantity = getSupplyQuantity(summary);
  return owing?.quantity ?? (supplyQuantity && supplyQuantity * countDueSupplies(summary));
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

/** Returns the non-empty groups in the order of `profiles`. */
export function groupItemsByProfile<Item extends Pick<PharmacyRunItem, 'summary'>>(
  items: readonly Item[],
  profiles: readonly Profile[],
) {
  return profiles
    .map(profile => ({
      profile,
      items: items.filter(item => item.summary.medication.profileId === profile.id),
    }))
    .filter(group => group.items.length > 0);
}
