import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FillAction } from '../../domain/box/fillOptions';
import type { DuplicatePair } from '../../domain/duplicates/listDuplicatePairs';
import { selectDuplicatePairs } from '../../features/duplicates/duplicateSelectors';
import { Button } from '../../shared/ui/Button';
import { useAppSelector } from '../../store/hooks';
import { DuplicateSheet } from '../duplicates/DuplicateSheet';

type GuidedFillButtonProps = { action: FillAction; isSecondary?: boolean };

/** Asks about a medication that is listed twice first, because the fill would double its dose. */
export function GuidedFillButton({
  action,
  isSecondary = action === 'startEarly',
}: GuidedFillButtonProps) {
  const { t } = useTranslation('box');
  const navigation = useNavigation();
  const [firstPair] = useAppSelector(selectDuplicatePairs);
  const [openPair, setOpenPair] = useState<DuplicatePair>();
  return (
    <>
      <Button
        label={t(`actions.${action}`)}
        variant={isSecondary ? 'secondary' : 'primary'}
        onPress={() =>
          firstPair ? setOpenPair(firstPair) : navigation.navigate('GuidedFill', { action })
        }
      />
      <DuplicateSheet pair={openPair} onClose={() => setOpenPair(undefined)} />
    </>
  );
}
