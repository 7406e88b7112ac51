import { uniq } from 'es-toolkit/array';
import FileText from 'lucide-react-native/icons/file-text';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MoveTargetList } from './MoveTargetList';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import { chooseSaveMode } from '../../domain/scripts/chooseSaveMode';
import type { ResolvedScript } from '../../domain/scripts/script';
import { listMovablePickups } from '../../domain/scripts/scriptMove';
import { useAction } from '../../features/actions/useAction';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { moveScript } from '../../features/scripts/scriptThunks';
import { formatShortDate } from '../../shared/format/formatDate';
import { formatMedicationName } from '../../shared/format/formatText';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Sheet } from '../../shared/ui/Sheet';
import { useAppSelector } from '../../store/hooks';

type MoveScriptSheetProps = {
  isOpen: boolean;
  summary: MedicationSummary;
  script: ResolvedScript;
  otherSummaries: readonly MedicationSummary[];
  onClose: () => void;
};

/** Asks for the medication, and then whether the pickups of `script` move too. */
export function MoveScriptSheet({
  isOpen,
  summary,
  script,
  otherSummaries,
  onClose,
}: MoveScriptSheetProps) {
  const { t } = useTranslation('scripts', { keyPrefix: 'actions' });
  const { runUndoableAction } = useAction();
  const today = useAppSelector(selectToday);
  const [chosenTarget, setChosenTarget] = useState<MedicationSummary | null>(null);
  const { medication } = summary;
  const pickups = chosenTarget ? listMovablePickups(summary, script, chosenTarget) : [];
  const count = pickups.length;

  function closeSheet() {
    setChosenTarget(null);
    onClose();
  }

  function moveToMedication(target: MedicationSummary, shouldMovePickups: boolean) {
    const isSuperseded = chooseSaveMode(target, script, today).mode === 'keepCurrent';
    const message = t(isSuperseded ? 'movedToEarlier' : 'moved', {
      name: formatMedicationName(target.medication),
    });
    runUndoableAction(
      moveScript(script, target.medication.id, { shouldMovePickups }),
      message,
      closeSheet,
    );
  }

  function chooseTarget(target: MedicationSummary) {
    if (listMovablePickups(summary, script, target).length > 0) {
      setChosenTarget(target);
    } else {
      moveToMedication(target, false);
    }
  }

  return (
    <>
      <Sheet isOpen={isOpen && !chosenTarget} title={t('moveTitle')} onClose={closeSheet}>
        <MoveTargetList
          summaries={otherSummaries}
          profileId={medication.profileId}
          onSelect={chooseTarget}
        />
      </Sheet>
      {chosenTarget && (
        <Sheet isOpen={isOpen} title={t('pickups.title', { count })} onClose={closeSheet}>
          <RowGroup isPlain>
            <ListRow
              icon={PackageCheck}
              title={t('pickups.move', { count })}
              subtitle={t('pickups.moveDetail', {
                dates: uniq(pickups.map(({ date }) => formatShortDate(date, today))).join(', '),
                name: formatMedicationName(chosenTarget.medication),
              })}
              onPress={() => moveToMedication(chosenTarget, true)}
            />
            <ListRow
              icon={FileText}
              title={t('pickups.leave')}
              subtitle={t('pickups.leaveDetail', { name: formatMedicationName(medication) })}
              onPress={() => moveToMedication(chosenTarget, false)}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
