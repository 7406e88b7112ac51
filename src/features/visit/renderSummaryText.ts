import type { GpSummary, MedicationEntry, RenewalEntry } from './describeGpSummary';
import { joinDetails } from '../../shared/format/formatText';

function renderRenewal({ name, reason, bookBy }: RenewalEntry): string {
  return `• ${name}: ${joinDetails(reason, bookBy)}`;
}

function renderMedication({ name, dose, doseNotes, scripts }: MedicationEntry): string {
  const scriptLines = scripts.map(({ repeats, expiry }) => joinDetails(repeats, expiry));
  return [`• ${name}: ${dose}`, ...doseNotes, ...scriptLines].join('\n  ');
}

/** Plain text for a message or an email. It does not depend on a fixed-width font. */
export function renderSummaryText(summary: GpSummary): string {
  const paragraphs = [
    [summary.title, summary.dateLine],
    [summary.renewalsHeading.toUpperCase()],
    ...summary.prescriberGroups.map(group => [
      group.prescriber,
      ...group.renewals.map(renderRenewal),
    ]),
    [summary.medicationsHeading.toUpperCase()],
    summary.medications.map(renderMedication),
    [summary.disclaimer],
  ];
  return paragraphs.map(lines => lines.join('\n')).join('\n\n');
}
