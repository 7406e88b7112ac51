import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectProfileSummaries } from '../../features/medications/medicationSelectors';
import {
  selectActiveProfileId,
  selectIsActiveProfileReadOnly,
} from '../../features/profiles/profileSelectors';
import { spacing } from '../../shared/theme/scales';
import { BrandHeader } from '../../shared/ui/BrandHeader';
import { Headline } from '../../shared/ui/Headline';
import { useAppSelector } from '../../store/hooks';
import { BoxNotices } from '../../widgets/box/BoxNotices';
import { DamageBanner } from '../../widgets/damage/DamageBanner';
import { CloudCopyNotice } from '../../widgets/data/CloudCopyNotice';
import { DataOffers } from '../../widgets/data/DataOffers';
import { NewPhoneRow } from '../../widgets/data/NewPhoneRow';
import { NewCoursePrompt } from '../../widgets/doses/NewCoursePrompt';
import { ADD_BUTTON_SIZE, AddMedicationButton } from '../../widgets/home/AddMedicationButton';
import { CoverageTiles } from '../../widgets/home/CoverageTiles';
import { HomeScrollView } from '../../widgets/home/HomeScrollView';
import { HomeTitleBar } from '../../widgets/home/HomeTitleBar';
import { HomeToolRows } from '../../widgets/home/HomeToolRows';
import { MedicationList } from '../../widgets/home/MedicationList';
import { WelcomeArtwork } from '../../widgets/home/WelcomeArtwork';
import { AddOptions } from '../../widgets/importing/AddOptions';
import { LinkDraftBanner } from '../../widgets/importing/LinkDraftBanner';
import { MedicationListPill } from '../../widgets/medicationList/MedicationListPill';
import { ProfilePauseCard } from '../../widgets/pauses/ProfilePauseCard';
import { PharmacyRunTile } from '../../widgets/pharmacyRun/PharmacyRunTile';
import { ProfileSwitcher } from '../../widgets/profiles/ProfileSwitcher';
import { ReadOnlyBanner } from '../../widgets/profiles/ReadOnlyBanner';
import { ReminderPromptCard } from '../../widgets/reminders/ReminderPromptCard';
import { FutureEntriesCard } from '../../widgets/stock/FutureEntriesCard';
import { SyncProblemBanner } from '../../widgets/sync/SyncProblemBanner';

export function HomeScreen() {
  const { t } = useTranslation('home');
  const profileId = useAppSelector(selectActiveProfileId);
  const isReadOnly = useAppSelector(selectIsActiveProfileReadOnly);
  const hasMedications = useAppSelector(state => selectProfileSummaries(state).length > 0);

  return (
    <View style={styles.screen}>
      <HomeScrollView>
        <BrandHeader>
          <HomeTitleBar>
            <ProfileSwitcher variant="onBrand" />
            <MedicationListPill />
          </HomeTitleBar>
          {hasMedications ? <CoverageTiles /> : <WelcomeArtwork />}
          <PharmacyRunTile />
        </BrandHeader>
        <View style={[styles.content, hasMedications && styles.aboveAddButton]}>
          <ReadOnlyBanner />
          <FutureEntriesCard />
          <DamageBanner />
          <CloudCopyNotice />
          <SyncProblemBanner />
          <LinkDraftBanner />
          <DataOffers />
          {hasMedications ? (
            <>
              <ProfilePauseCard />
              <BoxNotices />
              <ReminderPromptCard />
              <MedicationList key={profileId} />
            </>
          ) : (
            <>
              <Headline
                variant="title"
                title={t('empty.title')}
                message={t('empty.message')}
                style={styles.welcome}
              />
              <AddOptions />
              <NewPhoneRow />
            </>
          )}
          <HomeToolRows hasMedications={hasMedications} />
        </View>
      </HomeScrollView>
      <NewCoursePrompt />
      {hasMedications && !isReadOnly && <AddMedicationButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.sm },
  aboveAddButton: { paddingBottom: ADD_BUTTON_SIZE + 2 * spacing.lg },
  welcome: { gap: spacing.sm, padding: spacing.sm },
});
