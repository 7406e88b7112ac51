import { type CalendarDate, getLocalDate } from '../../domain/calendar/calendarDate';
import { sumBy } from '../../domain/collections';
import { countScriptTransfers } from '../../domain/duplicates/planDuplicateArchive';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { findActiveScript } from '../../domain/scripts/scriptQueries';
import { formatShortDate } from '../../shared/format/formatDate';
import { formatCurrentDoses } from '../../shared/format/formatDoses';
import { formatNumber, formatQuantity } from '../../shared/format/formatQuantity';
import { joinDetails } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'duplicates');

function sumOwings({ openOwings }: MedicationSummary) {
  return sumBy(openOwings, owing => owing.quantity);
}

/** Returns one line each for the dose, the stock, the script and the date added. */
export function describeDuplicate(summary: MedicationSummary, today: CalendarDate): string {
  const { medication, regimen, totalQuantity, boxedQuantity, currentPause } = summary;
  const { unit, createdAt } = medication;
  const script = findActiveScript(summary.scripts);
  const owingQuantity = sumOwings(summary);
  return [
    joinDetails(formatCurrentDoses(regimen, unit, today), currentPause && t('paused')),
    joinDetails(
      t('stock', { quantity: formatQuantity(totalQuantity, unit) }),
      boxedQuantity > 0 && t('boxed', { quantity: formatNumber(boxedQuantity, unit) }),
      owingQuantity > 0 && t('owing', { quantity: formatNumber(owingQuantity, unit) }),
    ),
    script
      ? joinDetails(t('repeats', { count: script.repeatsLeft }), script.code && t('hasCode'))
      : t('noScript'),
    t('added', { date: formatShortDate(getLocalDate(new Date(createdAt)), today) }),
  ].join('\n');
}

/** Returns what keeping `kept` does to `duplicate`. */
export function describeArchiveEffects(
  kept: MedicationSummary,
  duplicate: MedicationSummary,
  today: CalendarDate,
): string {
  const { usableCount, supersededCount } = countScriptTransfers(kept, duplicate, today);
  const owingQuantity = sumOwings(duplicate);
  return [
    t('effects.archived'),
    usableCount > 0 && t('effects.usableScripts', { count: usableCount }),
    supersededCount > 0 && t('effects.supersededScripts', { count: supersededCount }),
    owingQuantity > 0 &&
      t('effects.owing', { quantity: formatNumber(owingQuantity, duplicate.medication.unit) }),
    duplicate.boxedQuantity > 0 && t('effects.boxed'),
  ]
    .filter(Boolean)
    .join(' ');
}
