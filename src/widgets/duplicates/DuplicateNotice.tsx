import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DuplicateSheet } from './DuplicateSheet';
import type { DuplicatePair } from '../../domain/duplicates/listDuplicatePairs';
import { selectDuplicatePairs } from '../../features/duplicates/duplicateSelectors';
import { selectIsActiveProfileReadOnly } from '../../features/profiles/profileSelectors';
import { Banner, type NoticeProps } from '../../shared/ui/Banner';
import { useAppSelector } from '../../store/hooks';

/** Stays until the user has decided on each medication that the active profile lists twice. */
export function DuplicateNotice({ as: Notice = Banner }: NoticeProps) {
  const { t } = useTranslation('duplicates', { keyPrefix: 'notice' });
  const isReadOnly = useAppSelector(selectIsActiveProfileReadOnly);
  const pairs = useAppSelector(selectDuplicatePairs);
  const [firstPair] = pairs;
  const [openPair, setOpenPair] = useState<DuplicatePair>();

  return (
    <>
      {firstPair && !isReadOnly && (
        <Notice
          tone="warning"
          icon={Copy}
          title={t('title', { count: pairs.length, name: firstPair[0].name })}
          message={t('message')}
          onPress={() => setOpenPair(firstPair)}
        />
      )}
      <DuplicateSheet pair={openPair} onClose={() => setOpenPair(undefined)} />
    </>
  );
}
