import { shallowEqual } from 'react-redux';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { Medication } from '../../domain/medications/medication';
import type { MedicationRecords } from '../../domain/medications/medicationRecords';
import {
  type MedicationSummary,
  summarizeMedication,
} from '../../domain/medications/summarizeMedication';

const cache = new WeakMap<Medication, { inputs: object; summary: MedicationSummary }>();

/** Returns the same summary until one of its inputs changes, so an edit recomputes one medication. */
export function summarizeWithCache(
  records: MedicationRecords,
  today: CalendarDate,
  leadDays: number,
): MedicationSummary {
  const inputs = { ...records, today, leadDays };
  const entry = cache.get(records.medication);
  if (entry && shallowEqual(entry.inputs, inputs)) {
    return entry.summary;
  }
  const summary = summarizeMedication(records, today, leadDays);
  cache.set(records.medication, { inputs, summary });
  return summary;
}
