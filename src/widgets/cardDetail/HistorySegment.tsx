import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';

import { formatBalance } from './formatBalance';
import { PagedRows } from './PagedRows';
import type { SegmentProps } from './SegmentProps';
import { StockEventRow } from './StockEventRow';
import { type HistoryEntry, listHistory } from '../../domain/stock/listHistory';
import { formatDate } from '../../shared/format/formatDate';
import { formatCurrentDoses } from '../../shared/format/formatDoses';
import { joinDetails } from '../../shared/format/formatText';
import { Banner } from '../../shared/ui/Banner';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { formatBoxSplit } from '../medication/describeForecast';
import { PauseRow } from '../pauses/PauseRow';

export function HistorySegment(props: SegmentProps) {
  const { t } = useTranslation('cardDetail', { keyPrefix: 'history' });
  const { summary, today, isEditable } = props;
  const entries = listHistory(summary);

  function renderEntry({ kind, date, record }: HistoryEntry) {
    switch (kind) {
      case 'stockEvent':
        return <StockEventRow key={record.id} event={record} {...props} />;
      case 'pause':
        return <PauseRow key={record.id} pause={record} isEditable={isEditable} />;
      case 'doseChange':
        return (
          <ListRow
            key={record.id}
            icon={CalendarCheck}
            tone="neutral"
            title={t('doseChanged')}
            subtitle={joinDetails(
              formatDate(date, today),
              formatCurrentDoses(record, summary.medication.unit, today),
            )}
          />
        );
    }
  }

  return (
    <>
      <RowGroup>
        <ListRow
          label={t('balanceTitle')}
          title={formatBalance(summary, today)}
          subtitle={formatBoxSplit(summary) ?? undefined}
        />
      </RowGroup>
      <PagedRows items={entries} renderRow={renderEntry} />
      {entries.length === 1 && <Banner tone="accent" message={t('onlyCount')} />}
    </>
  );
}
