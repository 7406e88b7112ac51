import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { FillAction } from '../../domain/box/fillSession';
import { Button } from '../../shared/ui/Button';

type GuidedFillButtonProps = { action: FillAction };

export function GuidedFillButton({ action }: GuidedFillButtonProps) {
  const { t } = useTranslation('box');
  const navigation = useNavigation();
  return (
    <Button
      label={t(`actions.${action}`)}
      variant={action === 'startEarly' ? 'secondary' : 'primary'}
      onPress={() => navigation.navigate('GuidedFill')}
    />
  );
}
