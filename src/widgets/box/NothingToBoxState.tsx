import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';

import { formatRemainingDates } from './formatBoxText';
import { getNextFill } from '../../domain/box/boxCycle';
import type { BoxModel } from '../../domain/box/boxModel';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';

type NothingToBoxStateProps = { model: BoxModel; isReadOnly: boolean };

export function NothingToBoxState({ model: { box, today }, isReadOnly }: NothingToBoxStateProps) {
  const { t } = useTranslation('box', { keyPrefix: 'nothingToBox' });
  const navigation = useNavigation();
  const dates = formatRemainingDates(getNextFill(box, today), today);
  return (
    <EmptyState icon={LayoutGrid} hue="violet" title={t('title')} message={t('message', { dates })}>
      {!isReadOnly && (
        <Button
          label={t('action')}
          variant="secondary"
          onPress={() => navigation.navigate('Add')}
        />
      )}
    </EmptyState>
  );
}
