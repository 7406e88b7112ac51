import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FutureEntry } from '../../domain/futureEntries/listFutureEntries';
import { useAction } from '../../features/actions/useAction';
import {
  selectFutureEntries,
  selectTrueEntryDate,
} from '../../features/futureEntries/futureEntrySelectors';
import { redateFutureEntries } from '../../features/futureEntries/redateFutureEntries';
import { selectToday } from '../../features/session/sessionSelectors';
import { formatDate, formatDateWithYear } from '../../shared/format/formatDate';
import { joinDetails } from '../../shared/format/formatText';
import { spacing } from '../../shared/theme/scales';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { ShapeIcon } from '../../shared/ui/ShapeIcon';
import { useAppSelector } from '../../store/hooks';

const MAX_LISTED_ENTRIES = 4;

/** Points out the entries that a wrong clock dated after today, and corrects them all. */
export function FutureEntriesCard() {
  const { t } = useTranslation('stock', { keyPrefix: 'futureEntries' });
  const today = useAppSelector(selectToday);
  const entries = useAppSelector(selectFutureEntries);
  const trueDate = useAppSelector(selectTrueEntryDate);
  const isLargeText = useIsLargeText();
  const { runUndoableAction, isPending } = useAction();
  const count = entries.length;
  if (count === 0) {
    return null;
  }
  const date = trueDate === today ? t('today') : formatDate(trueDate, today);
  const describeEntry = (entry: FutureEntry) =>
    joinDetails(entry.medication?.name, t(`kinds.${entry.kind}`), formatDateWithYear(entry.date));

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        {!isLargeText && <ShapeIcon icon={CalendarClock} shape="flower" hue="orange" size={48} />}
        <AppText role="heading" variant="subheading" style={styles.title}>
          {t('title', { count })}
        </AppText>
      </View>
      <View>
        {entries.slice(0, MAX_LISTED_ENTRIES).map((entry, index) => (
          <AppText key={index} variant="secondaryStrong">
            {describeEntry(entry)}
          </AppText>
        ))}
        {count > MAX_LISTED_ENTRIES && (
          <AppText variant="secondaryStrong">
            {t('more', { count: count - MAX_LISTED_ENTRIES })}
          </AppText>
        )}
      </View>
      <AppText variant="secondary" color="textSecondary">
        {t('message', { date: formatDateWithYear(today) })}
      </AppText>
      {entries.some(entry => entry.kind === 'fill') && (
        <Banner tone="warning" message={t('fillNote')} />
      )}
      <Button
        isSmall
        label={t('action', { count, date })}
        isLoading={isPending}
        onPress={() => runUndoableAction(redateFutureEntries(), t('done', { count, date }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
