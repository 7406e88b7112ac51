import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeRepeatCount, listRepeatChanges } from '../../features/repeats/listRepeatChanges';
import type { UpdateRow } from '../../features/repeats/repeatRow';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { useAppSelector } from '../../store/hooks';

type RepeatChangesProps = { row: UpdateRow };

export function RepeatChanges({ row }: RepeatChangesProps) {
  const { t } = useTranslation('importing', { keyPrefix: 'repeats.changes' });
  const today = useAppSelector(selectToday);
  const { code, repeatsLeft } = row.details;

  return (
    <View accessible style={styles.changes}>
      {row.mode === 'replace' ? (
        <AppText variant="secondary">
          {`${describeRepeatCount(row)} · `}
          <AppText variant="secondaryStrong" color={code ? 'success' : 'textSecondary'}>
            {t(code ? 'newCode' : 'noCode')}
          </AppText>
        </AppText>
      ) : (
        <AppText variant="secondary">{t('sameRepeats', { count: repeatsLeft })}</AppText>
      )}
      {listRepeatChanges(row, today).map(change => (
        <AppText key={change} variant="secondary">
          {change}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  changes: { maxWidth: '100%', paddingTop: spacing.md, paddingBottom: spacing.sm },
});
