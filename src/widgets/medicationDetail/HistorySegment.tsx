import { useTranslation } from 'react-i18next';

import { formatBalance } from './formatBalance';
import { PagedRows } from './PagedRows';
import type { SegmentProps } from './SegmentProps';
import { StockEventRow } from './StockEventRow';
import { type HistoryEntry, listHistory } from '../../domain/stock/listHistory';
import { Banner } from '../../shared/ui/Banner';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { DoseStepRow } from '../doses/DoseStepRow';
import { formatBoxSplit } from '../medication/describeForecast';
import { DoseOutcomeRow } from '../missedDoses/DoseOutcomeRow';
import { PauseRow } from '../pauses/PauseRow';
import { StrengthChangeRow } from '../strength/StrengthChangeRow';

/** A new medication has a count and a dose. */
const INITIAL_ENTRY_COUNT = 2;

export function HistorySegment(props: SegmentProps) {
  const { t } = useTranslation('medicationDetail', { keyPrefix: 'history' });
  const { summary, today, isEditable } = props;
  const entries = listHistory(summary, today);

  function renderEntry({ kind, date, record }: HistoryEntry) {
    switch (kind) {
      case 'stockEvent':
        return <StockEventRow key={record.id} event={record} {...props} />;
      case 'strengthChange':
        return <StrengthChangeRow key={`${kind}:${record.id}`} change={record} today={today} />;
      case 'doseOutcome':
        return <DoseOutcomeRow key={`${kind}/${record.id}`} outcome={record} {...props} />;
      case 'pause':
        return <PauseRow key={record.id} pause={record} isEditable={isEditable} />;
      case 'doseStep':
        return <DoseStepRow key={date} step={record} {...props} />;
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
      {entries.length === INITIAL_ENTRY_COUNT && <Banner tone="accent" message={t('onlyCount')} />}
    </>
  );
}
