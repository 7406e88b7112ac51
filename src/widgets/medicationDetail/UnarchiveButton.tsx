import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { useAction } from '../../features/actions/useAction';
import { unarchiveMedication } from '../../features/medications/medicationThunks';
import { Button } from '../../shared/ui/Button';
import { MedicationSheet } from '../medication/MedicationSheet';
import { CountForm } from '../stock/CountForm';

type UnarchiveButtonProps = { summary: MedicationSummary };

export function UnarchiveButton({ summary }: UnarchiveButtonProps) {
  const { t } = useTranslation('medicationDetail', { keyPrefix: 'archived' });
  const { medication } = summary;
  const { runUndoableAction } = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button icon={ArchiveRestore} label={t('restore')} onPress={() => setIsSheetOpen(true)} />
      <MedicationSheet
        isOpen={isSheetOpen}
        title={t('checkCount')}
        medication={medication}
        onClose={() => setIsSheetOpen(false)}
      >
        <CountForm
          summary={summary}
          submitLabel={t('confirm')}
          onSubmit={count =>
            runUndoableAction(
              unarchiveMedication(medication.id, count),
              t('restored', { name: medication.name }),
            )
          }
        />
      </MedicationSheet>
    </>
  );
}
