import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseScannedScript } from '../../domain/importing/parseScannedScript';
import type { Scan } from '../../domain/importing/scan';
import type { SavedCode } from '../../domain/medications/findSavedCode';
import { selectSavedCode } from '../../features/importing/linkDraftSelectors';
import { useImportNavigation } from '../../features/importing/useImportNavigation';
import { useImportTarget } from '../../features/importing/useImportTarget';
import { joinDetails } from '../../shared/format/formatText';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/Button';
import { Screen } from '../../shared/ui/Screen';
import { useAppStore } from '../../store/hooks';
import { PhotoScanner } from '../../widgets/importing/PhotoScanner';
import { SavedCodeNotice } from '../../widgets/importing/SavedCodeNotice';

export function ScanScreen({ navigation, route }: StackScreenProps<'Scan'>) {
  const { t } = useTranslation('importing', { keyPrefix: 'scan' });
  const store = useAppStore();
  const { openScript } = useImportNavigation();
  const { medication, profileId, ownerLabel } = useImportTarget(route.params?.medicationId);
  const [savedCode, setSavedCode] = useState<SavedCode | null>(null);
  const medicationId = medication?.id;
  const earlierStepCount = (route.params?.earlierStepCount ?? 0) + 1;

  function importScan(scan: Scan): boolean {
    const fields = parseScannedScript(scan);
    if (!fields.name && !fields.strength && !fields.code && !fields.prescriber) {
      return false;
    }
    const existingCode = selectSavedCode(store.getState(), fields.code);
    if (existingCode) {
      setSavedCode(existingCode);
    } else {
      const request = { link: null, code: fields.code ?? null, profileId, medicationId };
      openScript(request, { source: 'scan', fields, hasParseFailed: false }, earlierStepCount);
    }
    return true;
  }

  return (
    <Screen title={t('title')} subtitle={joinDetails(ownerLabel, medication?.name)}>
      {savedCode ? (
        <SavedCodeNotice savedCode={savedCode}>
          <Button label={t('scanAnother')} onPress={() => setSavedCode(null)} />
        </SavedCodeNotice>
      ) : (
        <PhotoScanner
          permissionMessage={t('permissionMessage')}
          hint={t('hint')}
          nothingFoundMessage={t('nothingFound')}
          typeInsteadLabel={t('typeInstead')}
          onTypeInstead={() =>
            navigation.navigate('Review', { mode: 'add', medicationId, earlierStepCount })
          }
          onScan={importScan}
        />
      )}
    </Screen>
  );
}
