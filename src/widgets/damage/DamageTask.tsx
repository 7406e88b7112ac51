import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DamageChecklist } from './DamageChecklist';
import {
  selectNoticeTables,
  selectUncheckedMedications,
} from '../../features/damage/damageSelectors';
import { Sheet } from '../../shared/ui/Sheet';
import { TaskRow } from '../../shared/ui/TaskRow';
import { useAppSelector } from '../../store/hooks';
import { RestoreSheet } from '../restore/RestoreSheet';

/** Stays until the user has checked, or sync or a restore has repaired, every damaged record. */
export function DamageTask() {
  const { t } = useTranslation('damage');
  const navigation = useNavigation();
  const count = useAppSelector(
    state => selectUncheckedMedications(state).length + selectNoticeTables(state).length,
  );
  const [openSheet, setOpenSheet] = useState<'checklist' | 'restore' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      {count > 0 && (
        <TaskRow
          tone="warning"
          title={t('banner.title')}
          message={t('banner.message', { count })}
          onPress={() => setOpenSheet('checklist')}
        />
      )}
      <Sheet
        isOpen={openSheet === 'checklist' && count > 0}
        title={t('sheet.title')}
        onClose={closeSheet}
      >
        <DamageChecklist
          onOpenMedication={medicationId =>
            navigation.navigate('MedicationDetail', { medicationId })
          }
          onRestore={() => setOpenSheet('restore')}
        />
      </Sheet>
      <RestoreSheet isOpen={openSheet === 'restore'} onClose={closeSheet} />
    </>
  );
}
