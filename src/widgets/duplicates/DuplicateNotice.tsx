import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DuplicateChoice } from './DuplicateChoice';
import { selectDuplicatePairs } from '../../features/duplicates/duplicateSelectors';
import { selectSummary } from '../../features/medications/medicationSelectors';
import { selectIsActiveProfileReadOnly } from '../../features/profiles/profileSelectors';
import { Banner, type NoticeProps } from '../../shared/ui/Banner';
import { useAppSelector } from '../../store/hooks';
import { MedicationSheet } from '../medication/MedicationSheet';

/** Stays until the user has decided on each medication that the active profile lists twice. */
export function DuplicateNotice({ as: Notice = Banner }: NoticeProps) {
  const { t } = useTranslation('duplicates');
  const isReadOnly = useAppSelector(selectIsActiveProfileReadOnly);
  const pairs = useAppSelector(selectDuplicatePairs);
  const [pair] = pairs;
  const earlier = useAppSelector(state => pair && selectSummary(state, pair[0].id));
  const later = useAppSelector(state => pair && selectSummary(state, pair[1].id));
  // The sheet closes when its pair is decided, also if another device decides it.
  const pairKey = pair?.map(({ id }) => id).join();
  const [openPairKey, setOpenPairKey] = useState<string>();
  const closeSheet = () => setOpenPairKey(undefined);
  if (!earlier || !later || isReadOnly) {
    return null;
  }

  return (
    <>
      <Notice
        tone="warning"
        icon={Copy}
        title={t('notice.title', { count: pairs.length, name: earlier.medication.name })}
        message={t('notice.message')}
        onPress={() => setOpenPairKey(pairKey)}
      />
      <MedicationSheet
        isOpen={openPairKey === pairKey}
        title={t('title')}
        medication={earlier.medication}
        onClose={closeSheet}
      >
        <DuplicateChoice earlier={earlier} later={later} onSaved={closeSheet} />
      </MedicationSheet>
    </>
  );
}
