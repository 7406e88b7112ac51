import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLastPlausibleDate } from '../../domain/calendar/clockError';
import type { FutureEntry } from '../../domain/futureEntries/listFutureEntries';
import { useAction } from '../../features/actions/useAction';
import {
  selectFutureEntries,
  selectTrueEntryDate,
} from '../../features/futureEntries/futureEntrySelectors';
import { redateFutureEntries } from '../../features/futureEntries/redateFutureEntries';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { updateDeviceSettings } from '../../features/settings/settingsThunks';
import { formatDate, formatDateWithYear } from '../../shared/format/formatDate';
import { joinDetails } from '../../shared/format/formatText';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Sheet } from '../../shared/ui/Sheet';
import { TaskRow } from '../../shared/ui/TaskRow';
import { useAppSelector } from '../../store/hooks';

const MAX_LISTED_ENTRIES = 4;

/** Points out the entries that a wrong clock dated after today, and corrects them all. */
export function FutureEntriesTask() {
  const { t } = useTranslation('stock', { keyPrefix: 'futureEntries' });
  const today = useAppSelector(selectToday);
  const entries = useAppSelector(selectFutureEntries);
  const trueDate = useAppSelector(selectTrueEntryDate);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const { runUndoableAction, isPending } = useAction();
  const count = entries.length;
  if (count === 0) {
    return null;
  }
  const date = trueDate === today ? t('today') : formatDate(trueDate, today);
  const hasArrived = entries.every(entry => entry.date <= getLastPlausibleDate(today));
  const title = t(hasArrived ? 'arrived.title' : 'title', { count });
  const keepDates = () =>
    runUndoableAction(
      updateDeviceSettings({ clockError: null }),
      t('arrived.kept', { count }),
      closeSheet,
    );
  const describeEntry = (entry: FutureEntry) =>
    joinDetails(entry.medication?.name, t(`kinds.${entry.kind}`), formatDateWithYear(entry.date));

  return (
    <>
      <TaskRow
        tone="warning"
        icon={CalendarClock}
        title={title}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={title} onClose={closeSheet}>
        <View>
          {entries.slice(0, MAX_LISTED_ENTRIES).map((entry, index) => (
            <AppText key={index} variant="bodyStrong">
              {describeEntry(entry)}
            </AppText>
          ))}
          {count > MAX_LISTED_ENTRIES && (
            <AppText variant="bodyStrong">
              {t('more', { count: count - MAX_LISTED_ENTRIES })}
            </AppText>
          )}
        </View>
        <AppText color="textSecondary">
          {hasArrived
            ? t('arrived.message', { count, date: formatDateWithYear(trueDate) })
            : t('message', { date: formatDateWithYear(today) })}
        </AppText>
        {entries.some(entry => entry.kind === 'fill') && (
          <Banner tone="warning" message={t('fillNote')} />
        )}
        <Button
          label={t('action', { count, date })}
          isLoading={isPending}
          onPress={() =>
            runUndoableAction(redateFutureEntries(), t('done', { count, date }), closeSheet)
          }
        />
        {hasArrived && (
          <Button variant="secondary" label={t('arrived.keep', { count })} onPress={keepDates} />
        )}
      </Sheet>
    </>
  );
}
