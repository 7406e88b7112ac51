import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { Profile } from '../../domain/profiles/profile';
import { describePerson } from '../../features/documents/describePerson';
import { formatDateWithYear } from '../../shared/format/formatDate';
import { radius, spacing } from '../../shared/theme/scales';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { useTheme } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { Icon } from '../../shared/ui/Icon';
import { WrapRow } from '../../shared/ui/WrapRow';

type PersonCardProps = {
  profile: Profile;
  today: CalendarDate;
  /** Undefined for a read-only profile. */
  onEdit?: () => void;
};

export function PersonCard({ profile, today, onEdit }: PersonCardProps) {
  const { t } = useTranslation(['medicationList', 'documents']);
  const { tints } = useTheme();
  const isLargeText = useIsLargeText();
  const { name, birthDate, allergies } = describePerson(profile);
  const tone = profile.allergies ? 'danger' : 'neutral';

  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="title">
          {name ?? profile.name}
        </AppText>
        <WrapRow style={styles.dates}>
          {birthDate ? <AppText>{birthDate}</AppText> : null}
          <AppText color="textSecondary">{t('asOf', { date: formatDateWithYear(today) })}</AppText>
        </WrapRow>
      </View>
      <View style={[styles.allergies, { backgroundColor: tints[tone] }]}>
        {!isLargeText && <Icon icon={TriangleAlert} color={tone} />}
        <AppText variant="bodyLarge" color={tone} style={styles.allergiesText}>
          <AppText variant="bodyLargeStrong" color={tone}>
            {t('documents:person.allergies')}
          </AppText>{' '}
          {allergies}
        </AppText>
      </View>
      {onEdit && profile.fullName === '' && (
        <Button isSmall variant="secondary" label={t('addDetails')} onPress={onEdit} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  dates: { columnGap: spacing.md, rowGap: 0 },
  allergies: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.inset,
  },
  allergiesText: { flex: 1 },
});
