import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { groupItemsByProfile } from '../../domain/pharmacyRun/pharmacyRunQueries';
import { selectProfiles } from '../../features/profiles/profileSelectors';
import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { RowGroup } from '../../shared/ui/RowGroup';
import { useAppSelector } from '../../store/hooks';
import { ProfileAvatar } from '../profiles/ProfileAvatar';

type ProfileGroupsProps<Item> = {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  isPlain?: boolean;
};

/** One card of rows per profile, headed by its name when there are several profiles. */
export function ProfileGroups<Item extends { summary: MedicationSummary }>({
  items,
  renderRow,
  isPlain,
}: ProfileGroupsProps<Item>) {
  const profiles = useAppSelector(selectProfiles);
  return groupItemsByProfile(items, profiles).map(group => (
    <RowGroup key={group.profile.id} isPlain={isPlain}>
      {profiles.length > 1 && (
        <View style={styles.heading}>
          <ProfileAvatar profile={group.profile} size={28} />
          <AppText role="heading" variant="bodyStrong" style={styles.name}>
            {group.profile.name}
          </AppText>
        </View>
      )}
      {group.items.map(renderRow)}
    </RowGroup>
  ));
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  name: { flex: 1 },
});
