import FileKey from 'lucide-react-native/icons/file-key';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isDiskFullError } from '../../domain/errors/isDiskFullError';
import { MAX_DATA_FILE_MEGABYTES } from '../../domain/limits';
import { useAction } from '../../features/actions/useAction';
import { exportAll } from '../../features/backup/exportAll';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Sheet } from '../../shared/ui/Sheet';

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
  const { runAction, isPending } = useAction();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function startExport() {
    setErrorMessage(null);
    runAction(exportAll(), {
      onSuccess: outcome =>
        outcome === 'complete'
          ? onExported()
          : setErrorMessage(t(outcome, { maxMegabytes: MAX_DATA_FILE_MEGABYTES })),
      onError: error => setErrorMessage(t(isDiskFullError(error) ? 'diskFull' : 'failed')),
    });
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
      <Button
        label={t(isPending ? 'pending' : 'confirm')}
        icon={Share}
        isLoading={isPending}
        onPress={startExport}
      />
    </>
  );
}
