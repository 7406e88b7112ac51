import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectLastBackupDate } from '../../features/backup/backupSelectors';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatDateWithDistance } from '../../shared/format/formatDate';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionTitle } from '../../shared/ui/SectionTitle';
import { useAppSelector } from '../../store/hooks';
import { ExportSheet } from '../backup/ExportSheet';
import { DeleteAllDialog } from '../deletion/DeleteAllDialog';
import { RestoreSheet } from '../restore/RestoreSheet';

export function DataSettingsSection() {
  const { t } = useTranslation(['backup', 'transfer', 'deletion']);
  const [openOverlay, setOpenOverlay] = useState<'export' | 'restore' | 'delete' | null>(null);
  const closeOverlay = () => setOpenOverlay(null);
  const today = useAppSelector(selectToday);
  const lastBackupDate = useAppSelector(selectLastBackupDate);
  const lastBackupText = lastBackupDate
    ? t('transfer:lastBackup.made', { date: formatDateWithDistance(lastBackupDate, today) })
    : t('transfer:lastBackup.never');

  return (
    <>
      <SectionTitle title={t('title')} />
      <RowGroup>
        <ListRow
          icon={Share}
          title={t('export.title')}
          subtitle={`${t('export.subtitle')}\n${lastBackupText}`}
          onPress={() => setOpenOverlay('export')}
        />
        <ListRow
          icon={ArchiveRestore}
          tone="success"
          title={t('restore.title')}
          subtitle={t('restore.subtitle')}
          onPress={() => setOpenOverlay('restore')}
        />
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('deletion:title')}
          subtitle={t('deletion:subtitle')}
          onPress={() => setOpenOverlay('delete')}
        />
      </RowGroup>
      <ExportSheet isOpen={openOverlay === 'export'} onClose={closeOverlay} />
      <RestoreSheet isOpen={openOverlay === 'restore'} onClose={closeOverlay} />
      {openOverlay === 'delete' && <DeleteAllDialog onClose={closeOverlay} />}
    </>
  );
}
