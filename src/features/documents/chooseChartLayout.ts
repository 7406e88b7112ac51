import type { ChartPage, ChartRowDescription } from './ExportDocument';
import { DAYS_PER_WEEK } from '../../domain/calendar/calendarDate';
import { sumBy } from '../../domain/collections';

// The document runs no script, so the height of its text is estimated. Lengths are in points.

/** A landscape A4 page inside its margins. */
const PAGE = { width: 762, height: 515 };
/** The date line, the legend, the disclaimer and the space between them. */
const FRAME_HEIGHT = 50;
const BORDER_WIDTH = 0.75;
/** Wider than an average character, to allow for bold text and for wrapping at spaces. */
const CHARACTER_WIDTH_EM = 0.58;
/** Of the text above and beneath the grid. */
export const CHART_NOTE_FONT_SIZE = 9;
export const CHART_TITLE_FONT_SIZE = 16;
export const UNIT_WIDTH_EM = 6.5;
export const CHART_LINE_HEIGHT = 1.2;

export type ChartStyle = {
  fontSize: number;
  /** Above and below the text of a row. */
  cellPadding: number;
  /** The number of grids in one row. */
  gridCount: 1 | 2;
  /** At least 3.9, which holds a tick box with "12.5", or with "1½" and a box mark. */
  dayWidthEm: number;
};

/** The style of a week that needs more than one page. */
const OVERFLOW_STYLE: ChartStyle = {
  fontSize: 9,
  cellPadding: 1.5,
  gridCount: 1,
  dayWidthEm: 4.6,
};

/** From the most to the least legible. */
const STYLES: ChartStyle[] = [
  { fontSize: 12, cellPadding: 5, gridCount: 1, dayWidthEm: 4.6 },
  { fontSize: 12, cellPadding: 3, gridCount: 1, dayWidthEm: 4.2 },
  { fontSize: 10.5, cellPadding: 2.5, gridCount: 1, dayWidthEm: 4.6 },
  OVERFLOW_STYLE,
  { fontSize: 8, cellPadding: 1.5, gridCount: 2, dayWidthEm: 3.9 },
  { fontSize: 7, cellPadding: 0.5, gridCount: 2, dayWidthEm: 3.9 },
  { fontSize: 7, cellPadding: 0.15, gridCount: 1, dayWidthEm: 4.6 },
];

export type ChartGrid = ChartPage['slots'];
export type ChartLayout = { style: ChartStyle; grids: ChartGrid[]; isOverflowing: boolean };

function estimateTextHeight(text: string, fontSize: number, width: number): number {
  const lineCount = Math.ceil((text.length * fontSize * CHARACTER_WIDTH_EM) / width);
  return lineCount * fontSize * CHART_LINE_HEIGHT;
}

function estimateGridHeight(grid: ChartGrid, style: ChartStyle): number {
  const { fontSize, cellPadding, gridCount, dayWidthEm } = style;
  const dayWidth = dayWidthEm * fontSize;
  const labelWidth = PAGE.width / gridCount - UNIT_WIDTH_EM * fontSize - DAYS_PER_WEEK * dayWidth;
  const rowSpacing = 2 * cellPadding + BORDER_WIDTH;
  const headingHeight = fontSize * CHART_LINE_HEIGHT + rowSpacing;
  const estimateRowHeight = ({ title, details, doses }: ChartRowDescription) =>
    rowSpacing +
    Math.max(
      estimateTextHeight(`${title} ${details}`, fontSize, labelWidth),
      ...doses.map(dose =>
        dose?.boxState === 'different'
          ? headingHeight + estimateTextHeight(dose.boxNote, fontSize, dayWidth)
          : 0,
      ),
    );
  // The day headings take two lines.
  return (
    2 * headingHeight + sumBy(grid, ({ rows }) => headingHeight + sumBy(rows, estimateRowHeight))
  );
}

/** Halves the rows. A slot that the split falls in keeps its heading in both grids. */
function splitGrid(grid: ChartGrid): ChartGrid[] {
  const allRows = grid.flatMap(({ rows }) => rows);
  const leftRows = new Set(allRows.slice(0, Math.ceil(allRows.length / 2)));
  return [true, false].map(isLeft =>
    grid
      .map(slot => ({ ...slot, rows: slot.rows.filter(row => leftRows.has(row) === isLeft) }))
      .filter(({ rows }) => rows.length > 0),
  );
}

/** Returns the most legible layout that fits `grid`, `title` and `notes` on one page. */
export function chooseChartLayout(
  grid: ChartGrid,
  title: string,
  notes: readonly string[],
): ChartLayout {
  const availableHeight =
    PAGE.height -
    FRAME_HEIGHT -
    estimateTextHeight(title, CHART_TITLE_FONT_SIZE, PAGE.width) -
    sumBy(notes, note => estimateTextHeight(note, CHART_NOTE_FONT_SIZE, PAGE.width));
  const layouts = STYLES.map(style => ({
    style,
    grids: style.gridCount === 1 ? [grid] : splitGrid(grid),
    isOverflowing: false,
  }));
  const fittingLayout = layouts.find(({ style, grids }) =>
    grids.every(part => estimateGridHeight(part, style) <= availableHeight),
  );
  // With a grid for each slot, a later page still says which slot its rows belong to.
  return (
    fittingLayout ?? { style: OVERFLOW_STYLE, grids: grid.map(slot => [slot]), isOverflowing: true }
  );
}
