import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BoxPicture } from './BoxPicture';
import { SLOTS } from '../../domain/schedules/schedule';
import { selectIsActiveProfileReadOnly } from '../../features/profiles/profileSelectors';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { spacing } from '../../shared/theme/scales';
import { Button } from '../../shared/ui/Button';
import { Headline } from '../../shared/ui/Headline';
import { useAppSelector } from '../../store/hooks';

export function NoBoxState() {
  const { t } = useTranslation('box', { keyPrefix: 'noBox' });
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const isReadOnly = useAppSelector(selectIsActiveProfileReadOnly);
  return (
    <View style={styles.container}>
      <BoxPicture
        layout={{ startDate: today, lengthDays: 7, slots: [...SLOTS], isTransposed: true }}
      />
      <Headline variant="title" title={t('title')} message={t('message')} />
      {!isReadOnly && (
        <Button label={t('action')} onPress={() => navigation.navigate('BoxSetup')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.md,
  },
});
