import { upperFirst } from 'es-toolkit/string';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { getRepeatsLeft } from '../../domain/scripts/scriptQueries';
import { formatShortDate } from '../../shared/format/formatDate';
import { formatCurrentDoses, formatNextDose } from '../../shared/format/formatDoses';
import { formatMedicationName, joinDetails } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';
import type { StatProps } from '../../shared/ui/StatRow';
import {
  formatBoxSplit,
  formatHeadline,
  formatUseBy,
  getHeadline,
  listDateStats,
} from '../medication/describeForecast';
import { listBadges } from '../medication/listBadges';

const t = i18n.getFixedT(null, 'home', 'forecast');

const formatStat = ({ label, value }: StatProps) => `${label} ${value}`;

/** "3 repeats · Script expires 4 Aug" */
function formatScriptLine(
  { medication, currentScript }: MedicationSummary,
  today: CalendarDate,
): string {
  if (!medication.isPrescription) {
    return t('scriptNotNeeded');
  }
  if (!currentScript) {
    return t('scriptNotAdded');
  }
  const { expiryDate } = currentScript;
  return joinDetails(
    t('repeats', { count: getRepeatsLeft(currentScript) }),
    t(expiryDate < today ? 'expired' : 'expires', { date: formatShortDate(expiryDate, today) }),
  );
}

/** The text of a medication's row on Home. `sentence` is its accessible name. */
export function describeRow(summary: MedicationSummary, today: CalendarDate) {
  const { medication, regimen, timeline, missedDose, forecast } = summary;
  const headline = getHeadline(summary);
  const badges = listBadges(summary, today);
  const dates = listDateStats(summary, today).map(formatStat);
  const scriptLine = formatScriptLine(summary, today);
  const doses = formatCurrentDoses(regimen, medication.unit, today);
  const nextDose = !missedDose && formatNextDose(timeline, today);
  const directions = upperFirst(medication.directions);
  const useBy = formatUseBy(summary, today);

  return {
    title: formatMedicationName(medication),
    headline,
    badges: badges.filter(badge => !badge.isAdvanceNotice || summary.attentionReasons.length === 0),
    lines: [
      joinDetails(nextDose, forecast.kind === 'asNeeded' && doses, directions, useBy),
      joinDetails(...dates),
      scriptLine,
    ].filter(Boolean),
    sentence: [
      formatMedicationName(medication),
      formatHeadline(headline),
      ...badges.map(badge => badge.label),
      ...dates,
      scriptLine,
      joinDetails(doses, directions, nextDose),
      joinDetails(useBy, formatBoxSplit(summary)),
    ]
      .filter(Boolean)
      .join(', '),
  };
}
