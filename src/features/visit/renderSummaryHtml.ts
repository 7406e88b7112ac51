import type { GpSummary, MedicationEntry, RenewalEntry } from './describeGpSummary';
import { i18n } from '../../shared/i18n/i18n';
import { lightTheme } from '../../shared/theme/themes';

const t = i18n.getFixedT(null, 'visit', 'summary');
const { colors } = lightTheme;

// WKWebView and Android's WebView print this. It uses tables and CSS 2 page breaks, which both
// support, and no background colour, which a printer may drop.
const STYLE_SHEET = `
@page { size: A4; margin: 14mm; }
body { margin: 0; color: ${colors.text}; font: 10.5pt/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; -webkit-text-size-adjust: none; }
h1, td, th { word-wrap: break-word; }
h1 { margin: 0 0 2pt; font-size: 21pt; }
h2 { margin: 0; font-size: 14pt; page-break-after: avoid; }
header, section { margin-bottom: 16pt; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { page-break-inside: avoid; }
td, th { padding: 4.5pt 8pt 4.5pt 0; text-align: left; vertical-align: top; }
td { border-top: 0.75pt solid ${colors.controlTrack}; }
td:first-child { font-weight: bold; }
th { padding-top: 8pt; color: ${colors.textSecondary}; font-size: 9.5pt; }
.renewals { padding: 10pt 12pt 8pt; border: 1.5pt solid ${colors.accent}; border-radius: 8pt; }
.renewals h2 { color: ${colors.accent}; }
.medications { padding: 0 13.5pt; }
.person-name { float: right; width: 70mm; padding-top: 12pt; border-bottom: 0.75pt solid; }
.person-name, .dates, footer { color: ${colors.textSecondary}; }
footer { font-size: 8.5pt; page-break-before: avoid; page-break-inside: avoid; }
`;

const COLUMN_GROUP = '<colgroup><col width="32%"><col width="30%"><col width="38%"></colgroup>';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** Every text in the document passes through here, so none of it can become markup. */
function renderTextElement(tagName: string, lines: string[], className?: string): string {
  const attributes = className ? ` class="${className}"` : '';
  return `<${tagName}${attributes}>${lines.map(escapeHtml).join('<br>')}</${tagName}>`;
}

function renderRow(...cells: string[][]): string {
  return `<tr>${cells.map(lines => renderTextElement('td', lines)).join('')}</tr>`;
}

function renderTable(headings: string[], rowsHtml: string[]): string {
  const headingsHtml = headings.map(heading => renderTextElement('th', [heading])).join('');
  return `<table>${COLUMN_GROUP}<thead><tr>${headingsHtml}</tr></thead><tbody>${rowsHtml.join('\n')}</tbody></table>`;
}

function renderRenewalRow({ name, reason, bookBy }: RenewalEntry): string {
  return renderRow([name], [reason], [bookBy]);
}

function renderMedicationRow({ name, dose, doseNotes, scriptLines }: MedicationEntry): string {
  return renderRow([name], [dose, ...doseNotes], scriptLines);
}

/** A self-contained A4 document: it loads no font, image or script. */
export function renderSummaryHtml(summary: GpSummary): string {
  const renewalTables = summary.prescriberGroups.map(group =>
    renderTable([group.prescriber], group.renewals.map(renderRenewalRow)),
  );
  const medicationTable = renderTable(
    [t('columns.medication'), t('columns.dose'), t('columns.script')],
    summary.medications.map(renderMedicationRow),
  );

  return `<!DOCTYPE html>
<html lang="en-AU">
<head>
  <meta charset="utf-8">
  ${renderTextElement('title', [summary.title])}
  <style>${STYLE_SHEET}</style>
</head>
<body>
  <header>
    ${summary.hasPersonName ? '' : renderTextElement('div', [t('nameLabel')], 'person-name')}
    ${renderTextElement('h1', [summary.title])}
    ${renderTextElement('div', [summary.dateLine], 'dates')}
  </header>
  <section class="renewals">
    ${renderTextElement('h2', [summary.renewalsHeading])}
    ${renewalTables.join('\n')}
  </section>
  <section class="medications">
    ${renderTextElement('h2', [summary.medicationsHeading])}
    ${medicationTable}
  </section>
  ${renderTextElement('footer', [summary.disclaimer])}
</body>
</html>`;
}
