import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isLikelyCollectable } from '../../domain/pharmacyRun/pharmacyRunQueries';
import type { PharmacyRunItem } from '../../domain/pharmacyRun/planPharmacyRun';
import { useAction } from '../../features/actions/useAction';
import { selectPharmacyRun } from '../../features/pharmacyRun/pharmacyRunSelectors';
import { sharePharmacyRun } from '../../features/pharmacyRun/pharmacyRunThunks';
import { selectHasSeveralProfiles } from '../../features/profiles/profileSelectors';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { IconButton } from '../../shared/ui/IconButton';
import { Screen } from '../../shared/ui/Screen';
import { SectionTitle } from '../../shared/ui/SectionTitle';
import { useAppSelector } from '../../store/hooks';
import { PharmacyRunRow } from '../../widgets/pharmacyRun/PharmacyRunRow';
import { PharmacyRunSummary } from '../../widgets/pharmacyRun/PharmacyRunSummary';
import { ProfileGroups } from '../../widgets/pharmacyRun/ProfileGroups';

export function PharmacyRunScreen({ navigation }: StackScreenProps<'PharmacyRun'>) {
  const { t } = useTranslation('pharmacyRun');
  const { runAction } = useAction();
  const { dueItems, upcomingItems } = useAppSelector(selectPharmacyRun);
  const hasSeveralProfiles = useAppSelector(selectHasSeveralProfiles);
  const [selectionOverrides, setSelectionOverrides] = useState<Record<string, boolean>>({});

  const items = [...dueItems, ...upcomingItems];
  const defaultItems = new Set(dueItems.filter(isLikelyCollectable));
  const isSelected = (item: PharmacyRunItem) =>
    selectionOverrides[item.id] ?? defaultItems.has(item);
  const selectedItems = items.filter(isSelected);

  const renderRow = (item: PharmacyRunItem) => (
    <PharmacyRunRow
      key={item.id}
      item={item}
      isSelected={isSelected(item)}
      onPress={() => setSelectionOverrides({ ...selectionOverrides, [item.id]: !isSelected(item) })}
    />
  );

  return (
    <Screen
      title={t('title')}
      subtitle={hasSeveralProfiles ? t('everyone') : undefined}
      headerAction={
        selectedItems.length > 0 && (
          <IconButton
            icon={Share}
            variant="surface"
            label={t('share')}
            onPress={() => runAction(sharePharmacyRun(selectedItems))}
          />
        )
      }
      footer={
        items.length > 0 && (
          <Button
            icon={QrCode}
            label={t('start', { count: selectedItems.length })}
            isDisabled={selectedItems.length === 0}
            onPress={() =>
              navigation.navigate('PharmacyCounter', {
                itemIds: selectedItems.map(item => item.id),
              })
            }
          />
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -spacing.sm, paddingHorizontal: spacing.sm },
});
