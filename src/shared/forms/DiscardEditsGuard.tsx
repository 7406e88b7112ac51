import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../ui/Dialog';

type DiscardEditsGuardProps = { hasUnsavedEdits: boolean };

/** Asks before the back button, a back gesture or a deep link closes a screen with unsaved edits. */
export function DiscardEditsGuard({ hasUnsavedEdits }: DiscardEditsGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedEdits, ({ data }) => setBlockedAction(data.action));

  function discardEdits() {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <Dialog
      isOpen={blockedAction !== null}
      title={t('discardEdits.title')}
      message={t('discardEdits.message')}
      confirmLabel={t('discardEdits.confirm')}
      cancelLabel={t('discardEdits.cancel')}
      isDestructive
      onConfirm={discardEdits}
      onClose={() => setBlockedAction(null)}
    />
  );
}
