import { useTranslation } from 'react-i18next';

import { DuplicateChoice } from './DuplicateChoice';
import { areDuplicates, type DuplicatePair } from '../../domain/duplicates/listDuplicatePairs';
import { selectSummary } from '../../features/medications/medicationSelectors';
import { formatMedicationName } from '../../shared/format/formatText';
import { Sheet } from '../../shared/ui/Sheet';
import { useAppSelector } from '../../store/hooks';

type DuplicateSheetProps = { pair: DuplicatePair | undefined; onClose: () => void };

/** Open while `pair` is set and undecided, so it also closes when another device decides. */
export function DuplicateSheet({ pair, onClose }: DuplicateSheetProps) {
  const { t } = useTranslation('duplicates');
  const earlier = useAppSelector(state => pair && selectSummary(state, pair[0].id));
  const later = useAppSelector(state => pair && selectSummary(state, pair[1].id));
  const isOpen = !!earlier && !!later && areDuplicates(earlier.medication, later.medication);

  return (
    <Sheet
      isOpen={isOpen}
      title={t('title')}
      subtitle={pair && formatMedicationName(pair[0])}
      onClose={onClose}
    >
      {isOpen && <DuplicateChoice earlier={earlier} later={later} onSaved={onClose} />}
    </Sheet>
  );
}
