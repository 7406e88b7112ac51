import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreSheet } from './RestoreSheet';
import { selectHasAnyMedication } from '../../features/backup/backupSelectors';
import { AppText } from '../../shared/ui/AppText';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Sheet } from '../../shared/ui/Sheet';
import { useAppSelector } from '../../store/hooks';

/** Leads to Restore and Join while no profile has a medication, as after a phone-to-phone transfer. */
export function NewPhoneRow() {
  const { t } = useTranslation(['transfer', 'backup', 'sync']);
  const navigation = useNavigation();
  const hasAnyMedication = useAppSelector(selectHasAnyMedication);
  const [openSheet, setOpenSheet] = useState<'options' | 'restore' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  if (hasAnyMedication) {
    return null;
  }

  function openJoin() {
    closeSheet();
    navigation.navigate('Sync', { isJoining: true });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Smartphone}
          tone="owing"
          title={t('newPhone.title')}
          subtitle={t('newPhone.subtitle')}
          onPress={() => setOpenSheet('options')}
        />
      </RowGroup>
      <Sheet isOpen={openSheet === 'options'} title={t('newPhone.title')} onClose={closeSheet}>
        <AppText color="textSecondary">{t('newPhone.message')}</AppText>
        <RowGroup isPlain>
          <ListRow
            icon={ArchiveRestore}
            tone="success"
            title={t('backup:restore.title')}
            subtitle={t('newPhone.restoreSubtitle')}
            onPress={() => setOpenSheet('restore')}
          />
          <ListRow
            icon={Cloud}
            title={t('sync:intro.join')}
            subtitle={t('newPhone.joinSubtitle')}
            onPress={openJoin}
          />
        </RowGroup>
      </Sheet>
      <RestoreSheet isOpen={openSheet === 'restore'} onClose={closeSheet} />
    </>
  );
}
