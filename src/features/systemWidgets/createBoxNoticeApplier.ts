import { unionBy } from 'es-toolkit/array';

import { MAX_ROW_COUNT, type RowBuilder } from './createRowBuilder';
import { getText } from './widgetText';
import type { Box } from '../../domain/box/box';
import { findDifferenceDates } from '../../domain/box/listBoxDifferences';
import { addDays, type CalendarDate } from '../../domain/calendar/calendarDate';
import { groupBy } from '../../domain/collections';
import { formatDeepLink } from '../../domain/deepLinks/deepLink';
import type { Medication } from '../../domain/medications/medication';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { Projection } from '../../domain/systemWidgets/listDailyProjections';
import type {
  SystemWidgetContent,
  SystemWidgetKind,
} from '../../domain/systemWidgets/systemWidgetSnapshot';

type Contents = Record<SystemWidgetKind, SystemWidgetContent>;

/** After the run-out date, the widgets report the run-out instead. */
function isShortInBox(summary: MedicationSummary, date: CalendarDate): boolean {
  const { shortFromDate, nextShortDate, runOutDate, regimen } = summary;
  const firstDate = shortFromDate ?? nextShortDate;
  const lastDate = runOutDate ? addDays(runOutDate, -1) : (regimen.endDate ?? date);
  return firstDate !== null && firstDate <= date && date <= lastDate;
}

/** The figures count every tablet, including those that later cells hold. A run-out keeps the headline. */
function addShortNotice(
  content: SystemWidgetContent,
  medications: readonly Medication[],
  { date, runOuts }: Projection,
  buildRows: RowBuilder,
): SystemWidgetContent {
  const [firstMedication] = medications;
  if (!firstMedication) {
    return content;
  }
  const value = getText('short.value');
  const shortRows = buildRows(medications, subject => ({ subject, value }));
  const rows = unionBy(shortRows, content.rows, row => row.label).slice(0, MAX_ROW_COUNT);
  if (runOuts.some(runOut => runOut.date <= date)) {
    return { ...content, rows };
  }
  return {
    title: content.title,
    value,
    caption: getText('short.caption'),
    rows,
    tone: 'danger',
    url: formatDeepLink({ target: 'medication', id: firstMedication.id }),
  };
}

function addDifferenceNotice(
  content: SystemWidgetContent,
  box: Box | undefined,
): SystemWidgetContent {
  if (!box) {
    return content;
  }
  return {
    ...content,
    caption: getText('box.differenceCaption'),
    tone: 'warning',
    url: formatDeepLink({ target: 'box', id: box.profileId }),
  };
}

/** Returns a function that adds the short doses and marked cells of a date to its widgets. */
export function createBoxNoticeApplier(
  summaries: readonly MedicationSummary[],
  today: CalendarDate,
  buildRows: RowBuilder,
): (projection: Projection, contents: Contents) => Contents {
  const shortSummaries = summaries.filter(
    summary => summary.shortFromDate ?? summary.nextShortDate,
  );
  const differences = [...groupBy(summaries, summary => summary.records.box)].flatMap(
    ([box, boxSummaries]) => {
      const dates = box && findDifferenceDates(box, boxSummaries, today);
      return box && dates ? { box, ...dates } : [];
    },
  );

  return (projection, contents) => {
    const { date } = projection;
    const medications = shortSummaries
      .filter(summary => isShortInBox(summary, date))
      .map(summary => summary.medication);
    const difference = differences.find(({ lastDate }) => date <= lastDate);
    return {
      ...contents,
      nextRunOut: addShortNotice(contents.nextRunOut, medications, projection, buildRows),
      coveredUntil: addShortNotice(contents.coveredUntil, medications, projection, buildRows),
      box: addDifferenceNotice(contents.box, difference?.box),
    };
  };
}
