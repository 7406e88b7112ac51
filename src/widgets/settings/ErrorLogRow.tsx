import { format } from 'date-fns/format';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '../../domain/calendar/calendarDate';
import type { ErrorLogEntry } from '../../domain/errors/errorLogEntry';
import { useAction } from '../../features/actions/useAction';
import { useShareText } from '../../features/actions/useShareText';
import { loadErrorLog } from '../../features/errorLog/errorLogThunks';
import { formatErrorChain, formatErrorLog } from '../../features/errorLog/formatErrorLog';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatDate } from '../../shared/format/formatDate';
import { joinDetails } from '../../shared/format/formatText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Sheet } from '../../shared/ui/Sheet';
import { useAppSelector } from '../../store/hooks';

export function ErrorLogRow() {
  const { t } = useTranslation('errorLog');
  const { runAction } = useAction();
  const [entries, setEntries] = useState<ErrorLogEntry[] | null>(null);

  return (
    <>
      <ListRow
        icon={Wrench}
        tone="neutral"
        title={t('title')}
        onPress={() => runAction(loadErrorLog(), { onSuccess: setEntries })}
      />
      <Sheet isOpen={entries !== null} title={t('title')} onClose={() => setEntries(null)}>
        {entries?.length ? (
          <ErrorList entries={entries} />
        ) : (
          <EmptyState
            icon={CircleCheck}
            hue="teal"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        )}
      </Sheet>
    </>
  );
}

type ErrorListProps = { entries: ErrorLogEntry[] };

function ErrorList({ entries }: ErrorListProps) {
  const { t } = useTranslation('errorLog');
  const today = useAppSelector(selectToday);
  const shareText = useShareText();

  return (
    <>
      <Banner tone="success" icon={ShieldCheck} message={t('privacy')} />
      <Button
        icon={Share}
        label={t('share')}
        onPress={() => shareText(t('shareTitle'), formatErrorLog(entries))}
      />
      <RowGroup isPlain>
        {entries.map((entry, index) => (
          <ListRow
            key={index}
            title={t('occurrences', {
              count: entry.occurrenceCount,
              date: formatDate(getLocalDate(new Date(entry.timestamp)), today),
              time: format(entry.timestamp, 'h:mm aaa'),
            })}
            subtitle={joinDetails(entry.operation, formatErrorChain(entry))}
          />
        ))}
      </RowGroup>
    </>
  );
}
