import FileKey from 'lucide-react-native/icons/file-key';
import FileText from 'lucide-react-native/icons/file-text';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isDiskFullError } from '../../domain/errors/errorCauses';
import { MAX_DATA_FILE_MEGABYTES } from '../../domain/limits';
import { useAction } from '../../features/actions/useAction';
import {
  exportAll,
  type ExportOutcome,
  saveBackup,
  type SaveOutcome,
} from '../../features/backup/exportAll';
import { useServices } from '../../services/useServices';
import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Sheet } from '../../shared/ui/Sheet';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';

type ExportSheetProps = { isOpen: boolean; onClose: () => void };

export function ExportSheet({ isOpen, onClose }: ExportSheetProps) {
  const { t } = useTranslation('backup', { keyPrefix: 'export' });
  return (
    <Sheet isOpen={isOpen} title={t('title')} onClose={onClose}>
      <ExportForm onExported={onClose} />
    </Sheet>
  );
}

type ExportFormProps = { onExported: () => void };

function ExportForm({ onExported }: ExportFormProps) {
  const { t } = useTranslation('backup', { keyPrefix: 'export' });
  const dispatch = useAppDispatch();
  const { shareSheet } = useServices();
  const { runAction, isPending } = useAction();
  const [method, setMethod] = useState<'save' | 'share'>('save');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function startExport(chosenMethod: typeof method) {
    setMethod(chosenMethod);
    setErrorMessage(null);
    runAction<ExportOutcome | SaveOutcome>(chosenMethod === 'save' ? saveBackup() : exportAll(), {
      onSuccess: showOutcome,
      onError: error => setErrorMessage(t(isDiskFullError(error) ? 'diskFull' : 'failed')),
    });
  }

  function showOutcome(outcome: ExportOutcome | SaveOutcome) {
    if (outcome === 'saved') {
      dispatch(toastShown({ message: t('saved') }));
      onExported();
    } else if (outcome === 'complete') {
      onExported();
    } else if (outcome !== 'cancelled') {
      setErrorMessage(t(outcome, { maxMegabytes: MAX_DATA_FILE_MEGABYTES }));
    }
  }

  return (
    <>
      <RowGroup isPlain>
        <ListRow
          icon={FileKey}
          tone="owing"
          title={t('backupTitle')}
          subtitle={t('backupSubtitle')}
        />
        <ListRow icon={FileText} title={t('summaryTitle')} subtitle={t('summarySubtitle')} />
      </RowGroup>
      <Banner tone="warning" message={t('warning')} />
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <View style={styles.buttons}>
        <Button
          label={t('save')}
          icon={FolderDown}
          isLoading={isPending && method === 'save'}
          onPress={() => startExport('save')}
        />
        <Button
          variant="secondary"
          label={t('share')}
          icon={Share}
          isLoading={isPending && method === 'share'}
          onPress={() => startExport('share')}
        />
        {!shareSheet.isDeliveryReported && (
          <AppText variant="secondary" color="textSecondary" align="center">
            {t('shareNotCounted')}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } });
