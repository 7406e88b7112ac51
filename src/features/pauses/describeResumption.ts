import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { isPausedOn, type Pause } from '../../domain/schedules/pause';
import { formatList } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'pauses');

/** Says what resuming `pause` does, given the pauses of other scopes that still hold. */
export function describeResumption(
  pause: Pause,
  activeSummaries: readonly MedicationSummary[],
  today: CalendarDate,
): string {
  const summaries = activeSummaries.filter(summary =>
    summary.pauses.some(({ id }) => id === pause.id),
  );
  const pausedNames = summaries
    .filter(summary =>
      summary.pauses.some(
        other => other.medicationId !== pause.medicationId && isPausedOn(other, today),
      ),
    )
    .map(summary => summary.medication.name);
  if (pausedNames.length === 0) {
    return t('resumed');
  }
  const options = { names: formatList(pausedNames), count: pausedNames.length };
  if (pause.medicationId) {
    return t('stillPausedWithAll', options);
  }
  return t(pausedNames.length < summaries.length ? 'resumedExcept' : 'stillPaused', options);
}
