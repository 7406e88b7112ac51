import {
  CHART_LINE_HEIGHT,
  CHART_NOTE_FONT_SIZE,
  CHART_TITLE_FONT_SIZE,
  type ChartGrid,
  type ChartStyle,
  chooseChartLayout,
  UNIT_WIDTH_EM,
} from './chooseChartLayout';
import { formatMedicationHeading } from './describeFrame';
import type {
  ChartDocument,
  ChartPage,
  ChartRowDescription,
  DoseDescription,
} from './ExportDocument';
import { renderHeader, renderHtmlPage, renderLines, renderText } from './htmlParts';
import { joinDetails } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';
import { lightTheme } from '../../shared/theme/themes';

const t = i18n.getFixedT(null, 'documents', 'chart');
const { colors } = lightTheme;

// A circle or a dot beside an amount could be read as a zero or a decimal point.
const BOX_MARKS = { filled: '◆', unfilled: '◇' } as const;

const STYLE_SHEET = `
@page { size: A4 landscape; margin: 14mm; }
body { font-size: ${CHART_NOTE_FONT_SIZE}pt; line-height: ${CHART_LINE_HEIGHT}; }
article + article { page-break-before: always; }
h1 { font-size: ${CHART_TITLE_FONT_SIZE}pt; }
.allergies { font-size: 10.5pt; }
.grids { margin: 4pt 0; }
.grids::after { content: ''; display: block; clear: both; }
.grids-2 table { float: left; width: 49.4%; }
.grids-2 table + table { float: right; }
td, th { padding: var(--cell-padding) 0.25em; border: 0.5pt solid ${colors.controlOutline}; vertical-align: middle; }
.day { text-align: center; white-space: pre; }
.slot th { color: ${colors.accent}; border-top-width: 1.5pt; }
tbody { page-break-inside: auto; }
.grids-1 table + table { margin-top: 6pt; page-break-inside: avoid; }
.tick { display: inline-block; width: 0.75em; height: 0.75em; margin-right: 0.25em; border: 0.75pt solid; vertical-align: -0.1em; }
.mark { float: right; color: ${colors.accent}; font-size: 0.8em; line-height: 1.5; }
.no-dose { font-size: 0.8em; text-align: center; white-space: nowrap; }
.difference { color: ${colors.danger}; font-weight: bold; }
footer { margin-top: 3pt; font-size: 7.5pt; }
`;

function renderDose(dose: DoseDescription | null): string {
  if (!dose) {
    return '<td></td>';
  }
  const { amount, isDue, boxState, boxNote } = dose;
  if (!isDue && !boxState) {
    return renderText('td', amount, 'no-dose');
  }
  const amountHtml = `${isDue ? '<span class="tick"></span>' : ''}${renderText('b', amount)}`;
  if (boxState === 'different') {
    return `<td>${amountHtml}${renderText('p', boxNote, 'difference')}</td>`;
  }
  return `<td>${boxState ? renderText('span', BOX_MARKS[boxState], 'mark') : ''}${amountHtml}</td>`;
}

function renderRow({ title, details, unit, doses }: ChartRowDescription): string {
  const labelHtml = `<td>${renderText('b', title)} ${renderText('span', details)}</td>`;
  return `<tr>${labelHtml}${renderText('td', unit)}${doses.map(renderDose).join('')}</tr>`;
}

function renderGrid(
  grid: ChartGrid,
  { fontSize, cellPadding, dayWidthEm }: ChartStyle,
  headings: { medication: string; days: string[] },
): string {
  const daysHtml = headings.days
    .map(day => renderText('th', day.replace(' ', '\n'), 'day'))
    .join('');
  const rowsHtml = grid.flatMap(({ heading, rows }) => [
    `<tr class="slot"><th colspan="${headings.days.length + 2}">${renderLines([heading])}</th></tr>`,
    ...rows.map(renderRow),
  ]);
  // The heading of a grid's only slot repeats on each page, with the day headings.
  const repeatedRowCount = grid.length === 1 ? 1 : 0;
  return `<table style="font-size: ${fontSize}pt; --cell-padding: ${cellPadding}pt">
<colgroup><col><col style="width: ${UNIT_WIDTH_EM}em"><col span="${headings.days.length}" style="width: ${dayWidthEm}em"></colgroup>
<thead><tr>${renderText('th', headings.medication)}${renderText('th', t('unit'))}${daysHtml}</tr>
${rowsHtml.slice(0, repeatedRowCount).join('')}</thead>
<tbody>${rowsHtml.slice(repeatedRowCount).join('\n')}</tbody>
</table>`;
}

/** Explains the marks that `page` uses. */
function formatLegend({ slots }: ChartPage): string {
  const doses = slots.flatMap(({ rows }) => rows.flatMap(row => row.doses));
  const marks = (['filled', 'unfilled'] as const)
    .filter(state => doses.some(dose => dose?.boxState === state))
    .map(state => `${BOX_MARKS[state]} ${t(`box.${state}`)}`);
  return doses.length > 0 ? joinDetails(t('tickHint'), ...marks) : t('noDoses');
}

function renderPage(document: ChartDocument, page: ChartPage): string {
  const { person, disclaimer } = document;
  const title = joinDetails(document.title, page.heading);
  const contactLine = joinDetails(...person.contactLines);
  const lists = page.lists.map(({ heading, items }) => ({
    heading: `${heading}:`,
    text: items
      .map(item => (item.details ? `${item.title} (${item.details})` : item.title))
      .join('; '),
  }));
  const { style, grids, isOverflowing } = chooseChartLayout(page.slots, title, [
    person.allergies,
    contactLine,
    ...lists.map(({ heading, text }) => `${heading} ${text}`),
  ]);
  const headings = { medication: formatMedicationHeading(person), days: page.dayHeadings };
  const gridsHtml = grids
    .filter(grid => grid.length > 0)
    .map(grid => renderGrid(grid, style, headings));
  const header = {
    ...document,
    title,
    person: { ...person, contactLines: [contactLine] },
  };

  return `<article>
${renderHeader(header)}
${isOverflowing ? renderText('b', t('continues')) : ''}
<div class="grids grids-${style.gridCount}">${gridsHtml.join('\n')}</div>
${renderText('p', formatLegend(page), 'secondary')}
${lists.map(({ heading, text }) => `<p>${renderText('b', heading)} ${renderText('span', text)}</p>`).join('\n')}
${renderText('footer', disclaimer)}
</article>`;
}

/** Lays `document` out with each week on a landscape A4 page of its own. */
export function renderChartHtml(document: ChartDocument): string {
  const pagesHtml = document.pages.map(page => renderPage(document, page));
  return renderHtmlPage(document.title, STYLE_SHEET, pagesHtml.join('\n'));
}
