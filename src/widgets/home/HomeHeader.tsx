import { StyleSheet } from 'react-native';

import { CoverageTiles } from './CoverageTiles';
import { TaskCard } from './TaskCard';
import { WelcomeArtwork } from './WelcomeArtwork';
import { BrandHeader } from '../../shared/ui/BrandHeader';
import { WrapRow } from '../../shared/ui/WrapRow';
import { MedicationListPill } from '../medicationList/MedicationListPill';
import { ProfileSwitcher } from '../profiles/ProfileSwitcher';

type HomeHeaderProps = { hasMedications: boolean };

export function HomeHeader({ hasMedications }: HomeHeaderProps) {
  return (
    <>
      <BrandHeader>
        <WrapRow style={styles.pills}>
          <ProfileSwitcher variant="onBrand" />
          <MedicationListPill />
        </WrapRow>
        {hasMedications ? <CoverageTiles /> : <WelcomeArtwork />}
      </BrandHeader>
      <TaskCard />
    </>
  );
}

const styles = StyleSheet.create({ pills: { justifyContent: 'space-between' } });
