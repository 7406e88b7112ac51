import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../features/actions/useAction';
import { selectIsCodeUnconfirmed } from '../../features/damage/damageSelectors';
import { confirmCode } from '../../features/damage/damageThunks';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { useAppSelector } from '../../store/hooks';

type CodeGateProps = { medicationId: string; children: ReactNode };

/** Withholds `children`, the code, until the user confirms it, if the medication may have lost a record. */
export function CodeGate({ medicationId, children }: CodeGateProps) {
  const { t } = useTranslation('damage', { keyPrefix: 'code' });
  const { runAction } = useAction();
  const isUnconfirmed = useAppSelector(state => selectIsCodeUnconfirmed(state, medicationId));
  // The code must show at the counter even if the confirmation cannot be saved.
  const [confirmedMedicationId, setConfirmedMedicationId] = useState<string | null>(null);
  if (!isUnconfirmed || confirmedMedicationId === medicationId) {
    return children;
  }

  function showCode() {
    setConfirmedMedicationId(medicationId);
    runAction(confirmCode(medicationId));
  }

  return (
    <>
      <Banner tone="warning" title={t('title')} message={t('message')} />
      <Button variant="secondary" label={t('confirm')} onPress={showCode} />
    </>
  );
}
