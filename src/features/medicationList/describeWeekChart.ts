import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { MedicationListModel } from '../../domain/medicationList/buildMedicationList';
import {
  buildWeekChart,
  type ChartDose,
  type ChartRange,
  type ChartRow,
  type ChartWeek,
} from '../../domain/medicationList/buildWeekChart';
import type { DoseUnit } from '../../domain/medications/medication';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { Profile } from '../../domain/profiles/profile';
import type { Pause } from '../../domain/schedules/pause';
import {
  formatDateWithYear,
  formatShortDate,
  formatWeekdayAndDate,
} from '../../shared/format/formatDate';
import { listCourseLines } from '../../shared/format/formatDoses';
import { formatNumber, formatQuantity, formatUnit } from '../../shared/format/formatQuantity';
import { joinDetails } from '../../shared/format/formatText';
import { i18n } from '../../shared/i18n/i18n';
import { describeFrame } from '../documents/describeFrame';
import { describeMedication } from '../documents/describeMedication';
import type {
  ChartDocument,
  ChartPage,
  ChartRowDescription,
  DoseDescription,
} from '../documents/ExportDocument';
import { listNextDoseLines, listPauseLines } from '../documents/listDoseLines';

const t = i18n.getFixedT(null, 'documents', 'chart');

const LIST_KINDS = ['asNeeded', 'unknownDose', 'notDue'] as const;

function describeDose(
  { amount, filledAmount, boxState }: ChartDose,
  unit: DoseUnit,
): DoseDescription {
  const isDue = amount > 0;
  return {
    amount: isDue ? formatNumber(amount, unit) : t('notDue'),
    quantity: isDue ? formatQuantity(amount, unit) : t('notDue'),
    isDue,
    boxState,
    boxNote: boxState ? t(`box.${boxState}`, { quantity: formatQuantity(filledAmount, unit) }) : '',
  };
}

function describePausedDay({ isArchivePeriod }: Pause): DoseDescription {
  const label = t(isArchivePeriod ? 'stopped' : 'paused');
  return { amount: label, quantity: label, isDue: false, boxState: null, boxNote: '' };
}

function describeRow({ medication, doses, pauses }: ChartRow): ChartRowDescription {
  const { title, brands, directions } = describeMedication(medication);
  return {
    medication,
    title,
    details: joinDetails(brands, directions),
    unit: formatUnit(medication.unit),
    doses: doses.map((dose, dayIndex) => {
      const pause = pauses[dayIndex] ?? null;
      return dose ? describeDose(dose, medication.unit) : pause && describePausedDay(pause);
    }),
  };
}

function describeListItem(
  kind: (typeof LIST_KINDS)[number],
  summary: MedicationSummary,
  startDate: CalendarDate,
  today: CalendarDate,
) {
  const { medication, regimen, pauses } = summary;
  const { title, brands, directions, purpose } = describeMedication(medication);
  const asNeededRegimen = { ...regimen, doses: [], laterSteps: [] };
  const linesByKind = {
    asNeeded: [
      regimen.asNeededAmount ? formatQuantity(regimen.asNeededAmount, medication.unit) : '',
      directions,
      purpose,
      ...listCourseLines(asNeededRegimen, medication.unit, today),
    ],
    unknownDose: [],
    notDue: listNextDoseLines(summary, startDate, today),
  };
  const pauseLines = listPauseLines(pauses, startDate, today);
  return { medication, title, details: joinDetails(brands, ...linesByKind[kind], ...pauseLines) };
}

function describePage({ dates, slots, remainder }: ChartWeek, today: CalendarDate): ChartPage {
  const [startDate = today, ...laterDates] = dates;
  const endDate = laterDates.at(-1);
  return {
    heading: endDate
      ? t('range', { start: formatShortDate(startDate, endDate), end: formatDateWithYear(endDate) })
      : formatDateWithYear(startDate),
    dayHeadings: dates.map(date => formatWeekdayAndDate(date, false)),
    slots: slots.map(({ slot, rows }) => ({
      slot,
      heading: i18n.t(`slots.${slot}`),
      rows: rows.map(describeRow),
    })),
    lists: LIST_KINDS.filter(kind => remainder[kind].length > 0).map(kind => ({
      heading: t(kind),
      items: remainder[kind].map(summary => describeListItem(kind, summary, startDate, today)),
    })),
  };
}

export function listChartPages(
  { allSummaries, today }: MedicationListModel,
  range: ChartRange,
): ChartPage[] {
  return buildWeekChart(allSummaries, range, today).map(week => describePage(week, today));
}

export function describeWeekChart(
  profile: Profile,
  list: MedicationListModel,
  range: ChartRange,
): ChartDocument {
  return {
    ...describeFrame('chart', profile, list.today),
    kind: 'chart',
    pages: listChartPages(list, range),
  };
}
