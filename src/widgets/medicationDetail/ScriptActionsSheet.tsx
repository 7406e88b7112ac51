import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MoveScriptSheet } from './MoveScriptSheet';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { ResolvedScript } from '../../domain/scripts/script';
import { isReactivatable } from '../../domain/scripts/scriptQueries';
import { isPartialRemoval, isRemovable } from '../../domain/scripts/scriptRemoval';
import { useAction } from '../../features/actions/useAction';
import { selectActiveSummaries } from '../../features/medications/medicationSelectors';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { deleteScript, reactivateScript } from '../../features/scripts/scriptThunks';
import { formatDateWithYear } from '../../shared/format/formatDate';
import { Dialog } from '../../shared/ui/Dialog';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { useAppSelector } from '../../store/hooks';
import { MedicationSheet } from '../medication/MedicationSheet';

type ScriptActionsSheetProps = {
  isOpen: boolean;
  summary: MedicationSummary;
  script: ResolvedScript;
  onClose: () => void;
};

/** Reactivates, moves or deletes a script, each with Undo. */
export function ScriptActionsSheet({ isOpen, summary, script, onClose }: ScriptActionsSheetProps) {
  const { t } = useTranslation(['scripts', 'medicationDetail']);
  const { runUndoableAction } = useAction();
  const today = useAppSelector(selectToday);
  const [step, setStep] = useState<'menu' | 'move' | 'reactivation'>('menu');
  const { medication } = summary;
  const otherSummaries = useAppSelector(selectActiveSummaries).filter(
    other => other.medication.id !== medication.id,
  );
  const canRemove = isRemovable(summary.scripts, script);
  const canMove = canRemove && script.state !== 'exhausted' && otherSummaries.length > 0;

  function closeSheet() {
    setStep('menu');
    onClose();
  }

  return (
    <>
      <MedicationSheet
        isOpen={isOpen && step === 'menu'}
        title={t('medicationDetail:scripts.title', { date: formatDateWithYear(script.scriptDate) })}
        medication={medication}
        onClose={closeSheet}
      >
        <RowGroup isPlain>
          {isReactivatable(script, today) && (
            <ListRow
              icon={RotateCcw}
              title={t('medicationDetail:scripts.reactivate')}
              onPress={() => setStep('reactivation')}
            />
          )}
          {canMove && (
            <ListRow
              icon={ArrowRightLeft}
              title={t('actions.move')}
              subtitle={t('actions.moveDetail')}
              onPress={() => setStep('move')}
            />
          )}
          {canRemove && (
            <ListRow
              icon={Trash}
              tone="danger"
              title={t('actions.delete')}
              subtitle={t(
                isPartialRemoval(summary, script)
                  ? 'actions.partialDeleteDetail'
                  : 'actions.deleteDetail',
              )}
              onPress={() =>
                runUndoableAction(deleteScript(script), t('actions.deleted'), closeSheet)
              }
            />
          )}
        </RowGroup>
      </MedicationSheet>
      <MoveScriptSheet
        isOpen={isOpen && step === 'move'}
        summary={summary}
        script={script}
        otherSummaries={otherSummaries}
        onClose={closeSheet}
      />
      <Dialog
        isOpen={isOpen && step === 'reactivation'}
        title={t('medicationDetail:scripts.reactivateTitle')}
        message={t('medicationDetail:scripts.reactivateMessage')}
        confirmLabel={t('medicationDetail:scripts.reactivateConfirm')}
        onConfirm={() =>
          runUndoableAction(
            reactivateScript(medication.id, script.id),
            t('medicationDetail:scripts.reactivated'),
            closeSheet,
          )
        }
        onClose={closeSheet}
      />
    </>
  );
}
