import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  groupItemsByProfile,
  isLikelyCollectable,
} from '../../domain/pharmacyRun/pharmacyRunQueries';
import type { PharmacyRunItem } from '../../domain/pharmacyRun/planPharmacyRun';
import { useShareText } from '../../features/actions/useShareText';
import { formatSharedList } from '../../features/pharmacyRun/describePharmacyRun';
import { selectPharmacyRun } from '../../features/pharmacyRun/pharmacyRunSelectors';
import { selectProfiles } from '../../features/profiles/profileSelectors';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/scales';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { IconButton } from '../../shared/ui/IconButton';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Screen } from '../../shared/ui/Screen';
import { SectionTitle } from '../../shared/ui/SectionTitle';
import { useAppSelector } from '../../store/hooks';
import { PharmacyRow } from '../../widgets/pharmacyRun/PharmacyRow';
import { PharmacyRunRow } from '../../widgets/pharmacyRun/PharmacyRunRow';
import { PharmacyRunSummary } from '../../widgets/pharmacyRun/PharmacyRunSummary';
import { ProfileGroups } from '../../widgets/pharmacyRun/ProfileGroups';
import { SnoozeRow } from '../../widgets/pharmacyRun/SnoozeRow';

export function PharmacyRunScreen({ navigation }: StackScreenProps<'PharmacyRun'>) {
  const { t } = useTranslation('pharmacyRun');
  const isLargeText = useIsLargeText();
  const shareText = useShareText();
  const today = useAppSelector(selectToday);
  const { dueItems, upcomingItems } = useAppSelector(selectPharmacyRun);
  const profiles = useAppSelector(selectProfiles);
  const [selectionOverrides, setSelectionOverrides] = useState<Record<string, boolean>>({});

  const items = [...dueItems, ...upcomingItems];
  const defaultItems = new Set(dueItems.filter(isLikelyCollectable));
  const isSelected = (item: PharmacyRunItem) =>
    selectionOverrides[item.id] ?? defaultItems.has(item);
  // The pharmacy dispenses for one person at a time.
  const groups = groupItemsByProfile(items, profiles);
  const selectedItems = groups.flatMap(group => group.items.filter(isSelected));

  function openCounter({ isAlreadyCollected }: { isAlreadyCollected: boolean }) {
    const itemIds = selectedItems.map(item => item.id);
    navigation.navigate('PharmacyCounter', { itemIds, isAlreadyCollected });
  }

  const renderRow = (item: PharmacyRunItem) => (
    <PharmacyRunRow
      key={item.id}
      item={item}
      isSelected={isSelected(item)}
      onPress={() => setSelectionOverrides({ ...selectionOverrides, [item.id]: !isSelected(item) })}
    />
  );

  // With large text it scrolls with the content, because two pinned buttons would hide the list.
  const alreadyCollectedButton = (
    <Button
      isSmall
      variant="plain"
      label={t('alreadyCollected')}
      isDisabled={selectedItems.length === 0}
      onPress={() => openCounter({ isAlreadyCollected: true })}
    />
  );

  return (
    <Screen
      title={t('title')}
      subtitle={profiles.length > 1 ? t('everyone') : undefined}
      headerAction={
        selectedItems.length > 0 && (
          <IconButton
            icon={Share}
            variant="surface"
            label={t('share')}
            onPress={() => shareText(t('title'), formatSharedList(selectedItems, profiles, today))}
          />
        )
      }
      footer={
        items.length > 0 && (
          <>
            <Button
              icon={QrCode}
              label={t('start', { count: selectedItems.length })}
              isDisabled={selectedItems.length === 0}
              onPress={() => openCounter({ isAlreadyCollected: false })}
            />
            {!isLargeText && alreadyCollectedButton}
          </>
        )
      }
    >
      <PharmacyRunSummary dueItems={dueItems} />
      {dueItems.length > 0 && <SectionTitle title={t('sections.due')} />}
      <ProfileGroups items={dueItems} renderRow={renderRow} />
      {upcomingItems.length > 0 && (
        <>
          <SectionTitle title={t('sections.upcoming')} />
          <AppText variant="secondary" color="textSecondary" style={styles.hint}>
            {t('sections.upcomingHint')}
          </AppText>
          <ProfileGroups items={upcomingItems} renderRow={renderRow} />
        </>
      )}
      {items.length > 0 && (
        <>
          <SectionTitle title={t('sections.order')} />
          <RowGroup>
            {groups.map(group => (
              <PharmacyRow
                key={group.profile.id}
                profile={group.profile}
                items={group.items.filter(isSelected)}
              />
            ))}
            <SnoozeRow items={items} />
          </RowGroup>
          {isLargeText && alreadyCollectedButton}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -spacing.sm, paddingHorizontal: spacing.sm },
});
