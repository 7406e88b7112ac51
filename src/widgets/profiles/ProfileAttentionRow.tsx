import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAction } from '../../features/actions/useAction';
import { switchProfile } from '../../features/profiles/profileThunks';
import type { ProfileOverview } from '../../features/profiles/selectProfileOverviews';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatMedicationName } from '../../shared/format/formatText';
import { minHeight, spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { PressableScale } from '../../shared/ui/PressableScale';
import { WrapRow } from '../../shared/ui/WrapRow';
import { useAppSelector } from '../../store/hooks';
import { listBadges } from '../medication/listBadges';
import { StatusLine } from '../medication/StatusLine';

const MAX_LISTED_MEDICATIONS = 3;

type ProfileAttentionRowProps = { overview: ProfileOverview };

/** What needs attention in one profile. It opens that profile's Home. */
export function ProfileAttentionRow({
  overview: { profile, attentionSummaries },
}: ProfileAttentionRowProps) {
  const { t } = useTranslation('profiles', { keyPrefix: 'status' });
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const { runAction } = useAction();
  const unlistedCount = attentionSummaries.length - MAX_LISTED_MEDICATIONS;

  function openHome() {
    runAction(switchProfile(profile.id), {
      onSuccess: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
    });
  }

  return (
    <PressableScale
      accessibilityHint={t('openHint', { name: profile.name })}
      onPress={openHome}
      style={styles.row}
    >
      <View style={styles.list}>
        {attentionSummaries.length === 0 && (
          <StatusLine icon={CircleCheck} tone="success" label={t('attentionCount', { count: 0 })} />
        )}
        {attentionSummaries.slice(0, MAX_LISTED_MEDICATIONS).map(summary => {
          const badge = listBadges(summary, today).find(({ isAdvanceNotice }) => !isAdvanceNotice);
          return (
            <WrapRow key={summary.medication.id} style={styles.item}>
              <AppText variant="secondary" style={styles.name}>
                {formatMedicationName(summary.medication)}
              </AppText>
              {badge && <StatusLine {...badge} />}
            </WrapRow>
          );
        })}
        {unlistedCount > 0 && (
          <AppText variant="secondary" color="textSecondary">
            {t('more', { count: unlistedCount })}
          </AppText>
        )}
      </View>
      <Icon icon={ChevronRight} color="textSecondary" size={20} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: minHeight.touchTarget,
    paddingVertical: spacing.md,
  },
  list: { flex: 1, gap: spacing.sm },
  item: { rowGap: 0 },
  name: { flexShrink: 1 },
});
