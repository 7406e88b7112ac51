import type {
  DocumentEntry,
  DocumentSection,
  DocumentTable,
  TableDocument,
} from './ExportDocument';
import { renderHeader, renderHtmlPage, renderLines, renderText } from './htmlParts';
import { lightTheme } from '../../shared/theme/themes';

const { colors } = lightTheme;

const STYLE_SHEET = `
@page { size: A4; margin: 14mm; }
h1 { margin-bottom: 2pt; font-size: 21pt; line-height: 1.15; }
h2 { margin-bottom: 4pt; font-size: 14pt; page-break-after: avoid; }
header, section { margin-bottom: 14pt; }
.allergies { margin: 8pt -13.5pt; padding: 6pt 12pt; border: 1.5pt solid; border-radius: 8pt; font-size: 12pt; }
td, th { padding: 4pt 8pt 4pt 0; }
th { color: ${colors.textSecondary}; font-size: 9.5pt; }
tr:first-child td { border-top: 0.75pt solid ${colors.controlTrack}; }
td:first-child p:first-child { font-weight: bold; }
td:last-child { padding-right: 0; }
.notes { padding-left: 8pt; border-left: 2pt solid ${colors.accent}; }
header, section, footer { padding: 0 13.5pt; }
.highlighted { padding: 10pt 12pt 6pt; border: 1.5pt solid ${colors.accent}; border-radius: 8pt; }
.highlighted h2 { color: ${colors.accent}; }
footer { font-size: 8.5pt; page-break-before: avoid; }
`;

/** Each entry is its own `tbody`, so that a page break never falls inside it. */
function renderEntry({ rows, notes = [] }: DocumentEntry, columnCount: number): string {
  const rowsHtml = rows.map(
    cells => `<tr>${cells.map(lines => `<td>${renderLines(lines)}</td>`).join('\n')}</tr>`,
  );
  const notesHtml = `<tr><td colspan="${columnCount}"><div class="notes">${renderLines(notes)}</div></td></tr>`;
  return `<tbody>${rowsHtml.join('\n')}${notes.length > 0 ? notesHtml : ''}</tbody>`;
}

function renderHeadings({ caption, columns }: DocumentTable): string {
  if (caption) {
    return `<tr><th colspan="${columns.length}">${renderLines([caption])}</th></tr>`;
  }
  return `<tr>${columns.map(({ heading }) => renderText('th', heading)).join('')}</tr>`;
}

function renderTable(table: DocumentTable): string {
  const { columns, entries } = table;
  return `<table>
<colgroup>${columns.map(({ widthPercent }) => `<col width="${widthPercent}%">`).join('')}</colgroup>
<thead>${renderHeadings(table)}</thead>
${entries.map(entry => renderEntry(entry, columns.length)).join('\n')}
</table>`;
}

function renderSection({ heading, isHighlighted, tables }: DocumentSection): string {
  return `<section${isHighlighted ? ' class="highlighted"' : ''}>
${renderText('h2', heading)}
${tables.map(renderTable).join('\n')}
</section>`;
}

/** Lays `document` out on portrait A4 pages. */
export function renderTablesHtml(document: TableDocument): string {
  const parts = [
    renderHeader(document),
    ...document.sections.map(renderSection),
    renderText('footer', document.disclaimer),
  ];
  return renderHtmlPage(document.title, STYLE_SHEET, parts.join('\n'));
}
