import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DirectionsSheet } from './DirectionsSheet';
import type { Medication } from '../../domain/medications/medication';
import { describeMedication } from '../../features/documents/describeMedication';
import { ListRow } from '../../shared/ui/ListRow';

type DirectionsRowProps = { medication: Medication; isEditable: boolean };

/** A medication's directions and purpose. Tapping edits them. */
export function DirectionsRow({ medication, isEditable }: DirectionsRowProps) {
  const { t } = useTranslation(['medicationList', 'documents']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { directions, purpose } = describeMedication(medication);
  return (
    <>
      <ListRow
        label={t('usage.directions')}
        title={directions || t(isEditable ? 'usage.add' : 'documents:person.notRecorded')}
        subtitle={purpose}
        onPress={isEditable ? () => setIsSheetOpen(true) : undefined}
      />
      <DirectionsSheet
        medication={medication}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
