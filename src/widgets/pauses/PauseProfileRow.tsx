import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PauseSheet } from './PauseSheet';
import { selectActiveProfileId } from '../../features/profiles/profileSelectors';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { ListRow } from '../../shared/ui/ListRow';
import { useAppSelector } from '../../store/hooks';

export function PauseProfileRow() {
  const { t } = useTranslation('pauses');
  const today = useAppSelector(selectToday);
  const profileId = useAppSelector(selectActiveProfileId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={CirclePause}
        title={t('titleAll')}
        subtitle={t('allDetail')}
        onPress={() => setIsSheetOpen(true)}
      />
      <PauseSheet
        isOpen={isSheetOpen}
        pause={{ profileId, medicationId: null, startDate: today, endDate: null }}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
