import { useState } from 'react';

import { ChartRangeCard } from './ChartRangeCard';
import { DayDoses } from './DayDoses';
import { DayStrip } from './DayStrip';
import type { MedicationListModel } from '../../domain/medicationList/buildMedicationList';
import { type ChartRange, listChartDates } from '../../domain/medicationList/buildWeekChart';
import { listChartPages } from '../../features/medicationList/describeWeekChart';
import { formatDateWithDistance } from '../../shared/format/formatDate';
import { SectionTitle } from '../../shared/ui/SectionTitle';

type ChartSegmentProps = {
  list: MedicationListModel;
  range: ChartRange;
  onChangeRange: (range: ChartRange) => void;
};

/** A phone is too narrow for a week in large type, so it shows one day of `range` at a time. */
export function ChartSegment({ list, range, onChangeRange }: ChartSegmentProps) {
  const [selectedDate, setSelectedDate] = useState(list.today);
  const dates = listChartDates(range);
  const date = dates.includes(selectedDate) ? selectedDate : range.startDate;
  const [page] = listChartPages(list, { startDate: date, endDate: date });

  return (
    <>
      <ChartRangeCard range={range} today={list.today} onChange={onChangeRange} />
      <DayStrip key={range.startDate} dates={dates} value={date} onChange={setSelectedDate} />
      <SectionTitle title={formatDateWithDistance(date, list.today)} />
      {page && <DayDoses page={page} />}
    </>
  );
}
