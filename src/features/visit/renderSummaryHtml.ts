import type { GpSummary, MedicationEntry, RenewalEntry } from './describeGpSummary';
import { joinDetails } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';
import { lightTheme } from '../../shared/theme/themes';

const t = i18n.getFixedT(null, 'visit', 'summary');
const { colors } = lightTheme;

// WKWebView and Android's WebView print this. It uses tables and CSS 2 page breaks, which both
// support, and no background colour, which a printer may drop.
const STYLE_SHEET = `
@page { size: A4; margin: 14mm; }
body { margin: 0; color: ${colors.text}; font: 10pt/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; -webkit-text-size-adjust: none; }
h1, td, th { word-wrap: break-word; }
h1 { margin: 0 0 2pt; font-size: 21pt; }
h2 { margin: 0; font-size: 14pt; page-break-after: avoid; }
header, section { margin-bottom: 16pt; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tbody, tr { page-break-inside: avoid; }
td, th { padding: 4.5pt 8pt 4.5pt 0; text-align: left; vertical-align: top; }
tr:first-child td { border-top: 0.75pt solid ${colors.controlTrack}; }
td:first-child { font-weight: bold; }
td:last-child { padding-right: 0; }
th { padding-top: 8pt; color: ${colors.textSecondary}; font-size: 9.5pt; }
.renewals { padding: 10pt 12pt 8pt; border: 1.5pt solid ${colors.accent}; border-radius: 8pt; }
.renewals h2 { color: ${colors.accent}; }
.medications { padding: 0 13.5pt; }
.person-name { float: right; width: 70mm; padding-top: 12pt; border-bottom: 0.75pt solid; }
.person-name, .dates, footer { color: ${colors.textSecondary}; }
footer { font-size: 8.5pt; page-break-before: avoid; page-break-inside: avoid; }
`;

const COLUMN_GROUP =
  '<colgroup><col width="30%"><col width="25%"><col width="22%"><col width="23%"></colgroup>';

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

/** Each entry is its own `tbody`, so that a page break never falls inside it. */
function renderTable(headings: string[], entriesHtml: string[]): string {
  const headingsHtml = headings.map(heading => renderTextElement('th', [heading])).join('');
  const bodiesHtml = entriesHtml.map(entryHtml => `<tbody>${entryHtml}</tbody>`).join('\n');
  return `<table>${COLUMN_GROUP}<thead><tr>${headingsHtml}</tr></thead>${bodiesHtml}</table>`;
}

function renderRenewalRow({ name, dose, reason, bookBy }: RenewalEntry): string {
  return renderRow([name], [dose], [reason], [bookBy]);
}

/** One row per script. Only the first has the name and the dose. */
function renderMedicationRows({ name, dose, doseNotes, scripts }: MedicationEntry): string {
  return scripts
    .map(({ repeats, expiry }, index) =>
      index === 0
        ? renderRow([name], [dose, ...doseNotes], [repeats], [expiry])
        : renderRow([], [], [repeats], [expiry]),
    )
    .join('');
}

/** A self-contained A4 document: it loads no font, image or script. */
export function renderSummaryHtml(summary: GpSummary): string {
  const renewalTables = summary.prescriberGroups.map(group =>
    renderTable([group.prescriber], group.renewals.map(renderRenewalRow)),
  );
  // The headings repeat on each page, so the first one says whose page it is.
  const nameHeading = joinDetails(t('columns.medication'), summary.personName);
  const medicationTable = renderTable(
    [nameHeading, t('columns.dose'), t('columns.repeats'), t('columns.expiry')],
    summary.medications.map(renderMedicationRows),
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
    ${summary.personName ? '' : renderTextElement('div', [t('nameLabel')], 'person-name')}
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
