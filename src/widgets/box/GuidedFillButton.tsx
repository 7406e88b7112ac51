import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { FillAction } from '../../domain/box/fillOptions';
import { Button } from '../../shared/ui/Button';

type GuidedFillButtonProps = { action: FillAction; isSecondary?: boolean };

export function GuidedFillButton({
  action,
  isSecondary = action === 'startEarly',
}: GuidedFillButtonProps) {
  const { t } = useTranslation('box');
  const navigation = useNavigation();
  return (
    <Button
      label={t(`actions.${action}`)}
      variant={isSecondary ? 'secondary' : 'primary'}
      onPress={() => navigation.navigate('GuidedFill', { action })}
    />
  );
}
