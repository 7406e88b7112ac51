import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useReviewFormContext } from '../../features/review/useReviewForm';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';

type NextMedicationRowsProps = { onAddAnother: () => void; onAddStrength: () => void };

/** Each row saves the form and opens a new one. With large text, the footer has room only for Save. */
export function NextMedicationRows({ onAddAnother, onAddStrength }: NextMedicationRowsProps) {
  const { t } = useTranslation('review', { keyPrefix: 'next' });
  const isLargeText = useIsLargeText();
  const name = useWatch({ control: useReviewFormContext().control, name: 'name' }).trim();
  if (!name) {
    return null;
  }

  return (
    <RowGroup>
      <ListRow
        icon={Layers}
        title={t('addStrength')}
        subtitle={t('addStrengthDetail')}
        onPress={onAddStrength}
      />
      {isLargeText && <ListRow icon={Plus} title={t('addAnother')} onPress={onAddAnother} />}
    </RowGroup>
  );
}
