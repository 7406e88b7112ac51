import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectProfileSummaries } from '../../features/medications/medicationSelectors';
import { selectActiveProfileId } from '../../features/profiles/profileSelectors';
import { spacing } from '../../shared/theme/scales';
import { Headline } from '../../shared/ui/Headline';
import { LightStatusBar } from '../../shared/ui/LightStatusBar';
import { useAppSelector } from '../../store/hooks';
import { NewCoursePrompt } from '../../widgets/doses/NewCoursePrompt';
import { HomeHeader } from '../../widgets/home/HomeHeader';
import { HomeToolRows } from '../../widgets/home/HomeToolRows';
import { MedicationList } from '../../widgets/home/MedicationList';
import { MedicationSearch } from '../../widgets/home/MedicationSearch';
import { AddOptions } from '../../widgets/importing/AddOptions';
import { NewPhoneRow } from '../../widgets/restore/NewPhoneRow';

const MAX_MEDICATIONS_WITHOUT_SEARCH = 8;

export function HomeScreen() {
  const profileId = useAppSelector(selectActiveProfileId);
  const summaries = useAppSelector(selectProfileSummaries);
  // A widget or reminder can switch the profile, which ends the search.
  const [searchedProfileId, setSearchedProfileId] = useState<string | null>(null);
  const hasMedications = summaries.length > 0;
  const isSearchable = summaries.length > MAX_MEDICATIONS_WITHOUT_SEARCH;

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      {searchedProfileId === profileId ? (
        <MedicationSearch summaries={summaries} onClose={() => setSearchedProfileId(null)} />
      ) : (
        <MedicationList
          summaries={summaries}
          header={<HomeHeader hasMedications={hasMedications} />}
          footer={
            <>
              {!hasMedications && <Welcome />}
              <HomeToolRows hasMedications={hasMedications} />
            </>
          }
          onSearch={isSearchable ? () => setSearchedProfileId(profileId) : undefined}
        />
      )}
      <NewCoursePrompt />
    </View>
  );
}

function Welcome() {
  const { t } = useTranslation('home', { keyPrefix: 'empty' });
  return (
    <>
      <Headline variant="title" title={t('title')} message={t('message')} style={styles.welcome} />
      <AddOptions />
      <NewPhoneRow />
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  welcome: { gap: spacing.sm, padding: spacing.sm },
});
