import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';

export type SegmentProps = {
  summary: MedicationSummary;
  today: CalendarDate;
  /** False for an archived medication and for one in a read-only profile. */
  isEditable: boolean;
};
