import type { RowBuilder } from './createRowBuilder';
import {
  formatCountdown,
  formatItemTotal,
  formatShortWidgetDate,
  formatWidgetDate,
  getText,
} from './widgetText';
import { getNextFill, isFillDue } from '../../domain/box/boxCycle';
import { hasDosesToFill } from '../../domain/box/hasDosesToFill';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { compareStrings } from '../../domain/collections';
import { formatDeepLink } from '../../domain/deepLinks/deepLink';
import type { Coverage } from '../../domain/forecast/summarizeCoverage';
import { planPharmacyRun } from '../../domain/pharmacyRun/planPharmacyRun';
import type { Projection } from '../../domain/systemWidgets/listDailyProjections';
import type {
  SystemWidgetContent,
  SystemWidgetKind,
} from '../../domain/systemWidgets/systemWidgetSnapshot';
import { formatNumber } from '../../shared/format/formatQuantity';
import { formatItemCounts } from '../pharmacyRun/describePharmacyRun';

const HOME_URL = formatDeepLink({ target: 'home' });
const PHARMACY_RUN_URL = formatDeepLink({ target: 'pharmacy-run' });

type ContentRule = (projection: Projection, buildRows: RowBuilder) => SystemWidgetContent;

function buildEmptyContent(kind: SystemWidgetKind, url: string): SystemWidgetContent {
  return {
    title: getText(`${kind}.title`),
    value: getText(`${kind}.none`),
    caption: getText(`${kind}.noneCaption`),
    rows: [],
    tone: 'accent',
    url,
  };
}

export const describeNextRunOut: ContentRule = ({ date, runOuts, pharmacyRunItems }, buildRows) => {
  const [nextRunOut] = runOuts;
  if (!nextRunOut) {
    return buildEmptyContent('nextRunOut', HOME_URL);
  }
  const { id } = nextRunOut.medication;
  const isReorderDue = pharmacyRunItems.some(item => item.id === id && item.dueDate <= date);
  return {
    title: getText('nextRunOut.title'),
    value: formatCountdown(nextRunOut.date, date),
    caption:
      nextRunOut.date <= date
        ? getText('nextRunOut.nowCaption')
        : formatWidgetDate(nextRunOut.date, date),
    rows: buildRows(runOuts, runOut => ({
      subject: runOut.medication,
      value: formatCountdown(runOut.date, date),
    })),
    tone: isReorderDue ? 'danger' : 'accent',
    url: formatDeepLink({ target: 'medication', id }),
  };
};

/** A small widget fits one date in large type, so the range runs on from the value into the caption. */
function describeCoverageRange(
  { earliestDate, latestDate }: Coverage,
  { date, runOuts }: Projection,
) {
  const earliest = formatShortWidgetDate(earliestDate, date);
  const latest = formatShortWidgetDate(latestDate, date);
  const outOfStockCount = runOuts.filter(runOut => runOut.date <= date).length;
  if (outOfStockCount === 0) {
    const caption =
      earliest === latest
        ? getText('coveredUntil.withRepeats')
        : getText('coveredUntil.rangeEnd', latest);
    return { value: earliest, caption, tone: 'accent' } as const;
  }
  const start = earliestDate <= date ? getText('now') : earliest;
  const range =
    earliest === latest
      ? getText('coveredUntil.dateWithRepeats', latest)
      : `${start} ${getText('coveredUntil.rangeEnd', latest)}`;
  return {
    value: getText('coveredUntil.outOfStock', outOfStockCount),
    caption: latestDate <= date ? getText('coveredUntil.endedCaption') : range,
    tone: 'danger',
  } as const;
}

export const describeCoverage: ContentRule = (projection, buildRows) => {
  const { date, coverage, finalRunOuts } = projection;
  if (!coverage) {
    return buildEmptyContent('coveredUntil', HOME_URL);
  }
  const formatEndDate = (endDate: CalendarDate) =>
    endDate <= date ? getText('coveredUntil.ended') : formatShortWidgetDate(endDate, date);
  return {
    title: getText('coveredUntil.title'),
    ...describeCoverageRange(coverage, projection),
    rows: buildRows(finalRunOuts, runOut => ({
      subject: runOut.medication,
      value: formatEndDate(runOut.date),
    })),
    url: formatDeepLink({ target: 'home', id: finalRunOuts[0]?.medication.profileId }),
  };
};

export const describePharmacyRun: ContentRule = ({ date, pharmacyRunItems }, buildRows) => {
  const { dueItems } = planPharmacyRun(pharmacyRunItems, date);
  const [nextItem] = pharmacyRunItems;
  if (!nextItem) {
    return buildEmptyContent('pharmacyRun', PHARMACY_RUN_URL);
  }
  const isDue = dueItems.length > 0;
  return {
    title: getText('pharmacyRun.title'),
    value: isDue ? formatItemTotal(dueItems.length) : getText('pharmacyRun.none'),
    caption: isDue
      ? formatItemCounts(dueItems, date)
      : getText('pharmacyRun.nextCaption', formatShortWidgetDate(nextItem.dueDate, date)),
    rows: buildRows(
      isDue ? dueItems : pharmacyRunItems,
      ({ summary: { medication }, owing, dueDate }) => ({
        subject: medication,
        value: owing
          ? getText('pharmacyRun.owing', formatNumber(owing.quantity, medication.unit))
          : formatCountdown(dueDate, date),
      }),
    ),
    tone: isDue ? 'warning' : 'success',
    url: PHARMACY_RUN_URL,
  };
};

export const describeBox: ContentRule = ({ date, boxes }, buildRows) => {
  const fills = boxes
    .flatMap(({ box, summaries }) => {
      const fill = getNextFill(box, date);
      return hasDosesToFill(box, fill, summaries, date) ? { box, dueDate: fill.dueDate } : [];
    })
    .sort((left, right) => compareStrings(left.dueDate, right.dueDate));
  const [nextFill] = fills;
  if (!nextFill) {
    const content = buildEmptyContent('box', formatDeepLink({ target: 'box' }));
    return boxes.length === 0
      ? content
      : { ...content, value: getText('box.empty'), caption: getText('box.emptyCaption') };
  }
  const dateText = formatWidgetDate(nextFill.dueDate, date);
  return {
    title: getText('box.title'),
    value: formatCountdown(nextFill.dueDate, date),
    caption: nextFill.dueDate < date ? getText('box.lateCaption', dateText) : dateText,
    rows: buildRows(fills, ({ box, dueDate }) => ({
      subject: { name: getText('box.name', box.lengthDays), profileId: box.profileId },
      value: formatCountdown(dueDate, date),
    })),
    tone: isFillDue(nextFill.box, date) ? 'warning' : 'accent',
    url: formatDeepLink({ target: 'box', id: nextFill.box.profileId }),
  };
};
