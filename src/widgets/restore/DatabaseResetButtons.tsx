import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RestoreSheet } from './RestoreSheet';
import { useAction } from '../../features/actions/useAction';
import { recoverWithEmptyDatabase } from '../../features/restore/recoveryThunks';
import { spacing } from '../../shared/theme/scales';
import { Button } from '../../shared/ui/Button';
import { Dialog } from '../../shared/ui/Dialog';

type DatabaseResetButtonsProps = { restoreVariant: 'primary' | 'secondary' };

/** The two ways to replace a database that cannot be opened. Each asks before it erases anything. */
export function DatabaseResetButtons({ restoreVariant }: DatabaseResetButtonsProps) {
  const { t } = useTranslation(['recovery', 'backup']);
  const { runAction, isPending } = useAction();
  const [openOverlay, setOpenOverlay] = useState<'restore' | 'erase' | null>(null);
  const closeOverlay = () => setOpenOverlay(null);

  return (
    <View style={styles.buttons}>
      <Button
        label={t('backup:restore.title')}
        icon={ArchiveRestore}
        variant={restoreVariant}
        onPress={() => setOpenOverlay('restore')}
      />
      <Button
        label={t('startAgain.action')}
        variant="neutral"
        onPress={() => setOpenOverlay('erase')}
      />
      <RestoreSheet isOpen={openOverlay === 'restore'} isRecovery onClose={closeOverlay} />
      <Dialog
        isOpen={openOverlay === 'erase'}
        title={t('startAgain.question')}
        message={t('startAgain.message')}
        confirmLabel={t('startAgain.confirm')}
        isDestructive
        isPending={isPending}
        onConfirm={() => runAction(recoverWithEmptyDatabase())}
        onClose={closeOverlay}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } });
