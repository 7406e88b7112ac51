import { toEpochDay } from '../calendar/calendarDate';
import type { MedicationSummary } from '../medications/summarizeMedication';
import { getReplacedItemId } from '../records/derivedIds';
import { listStrengthChanges } from '../stock/stockEvent';

export type StrengthPeriod = Pick<MedicationSummary, 'medication' | 'timeline'>;

/**
 * Gives each strength that a medication has had the doses of its own days. A previous strength
 * takes the id that its tablets have in the box.
 */
export function splitByStrength({
  medication,
  timeline,
  stockEvents,
}: MedicationSummary): StrengthPeriod[] {
  const changes = listStrengthChanges(stockEvents);
  return [undefined, ...changes].map((startChange, index) => {
    const endChange = changes[index];
    const startDay = startChange ? toEpochDay(startChange.date) : -Infinity;
    const endDay = endChange ? toEpochDay(endChange.date) : Infinity;
    const id = getReplacedItemId(medication.id, startChange?.id);
    return {
      medication: endChange
        ? { ...medication, id, strength: endChange.previousStrength }
        : medication,
      timeline: timeline
        .map(segment => ({
          ...segment,
          startDay: Math.max(segment.startDay, startDay),
          endDay: Math.min(segment.endDay, endDay),
        }))
        .filter(segment => segment.startDay < segment.endDay),
    };
  });
}
