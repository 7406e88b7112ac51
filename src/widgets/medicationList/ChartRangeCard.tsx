import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { addDays, type CalendarDate, countDaysBetween } from '../../domain/calendar/calendarDate';
import { type ChartRange, MAX_CHART_DAYS } from '../../domain/medicationList/buildWeekChart';
import { formatDate } from '../../shared/format/formatDate';
import { spacing } from '../../shared/theme/scales';
import { Card } from '../../shared/ui/Card';
import { Columns } from '../../shared/ui/Columns';
import { DateSheet } from '../../shared/ui/DateSheet';
import { ListRow } from '../../shared/ui/ListRow';

type ChartRangeCardProps = {
  range: ChartRange;
  today: CalendarDate;
  onChange: (range: ChartRange) => void;
};

export function ChartRangeCard({ range, today, onChange }: ChartRangeCardProps) {
  const { t } = useTranslation('medicationList', { keyPrefix: 'chart' });
  const [editedField, setEditedField] = useState<keyof ChartRange | null>(null);
  const { startDate, endDate } = range;
  const closeSheet = () => setEditedField(null);

  function moveRange(date: CalendarDate) {
    onChange({ startDate: date, endDate: addDays(date, countDaysBetween(startDate, endDate)) });
  }

  return (
    <>
      <Columns>
        {(['startDate', 'endDate'] as const).map(field => (
          <Card key={field} style={styles.card}>
            <ListRow
              label={t(field)}
              title={formatDate(range[field], today)}
              onPress={() => setEditedField(field)}
            />
          </Card>
        ))}
      </Columns>
      <DateSheet
        isOpen={editedField === 'startDate'}
        title={t('startDate')}
        value={startDate}
        onSelect={moveRange}
        onClose={closeSheet}
      />
      <DateSheet
        isOpen={editedField === 'endDate'}
        title={t('endDate')}
        value={endDate}
        minDate={startDate}
        maxDate={addDays(startDate, MAX_CHART_DAYS - 1)}
        onSelect={date => onChange({ startDate, endDate: date })}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingLeft: spacing.lg, paddingRight: spacing.sm },
});
