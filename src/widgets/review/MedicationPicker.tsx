import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isActiveMedication, type Medication } from '../../domain/medications/medication';
import { ListRow } from '../../shared/ui/ListRow';
import { MedicationRow } from '../../shared/ui/MedicationRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Sheet } from '../../shared/ui/Sheet';

type MedicationPickerProps = {
  medications: readonly Medication[];
  onPick: (medicationId: string) => void;
};

/** For a script whose brand name matches no medication. */
export function MedicationPicker({ medications, onPick }: MedicationPickerProps) {
  const { t } = useTranslation('review', { keyPrefix: 'target' });
  const [isOpen, setIsOpen] = useState(false);
  const activeMedications = medications.filter(isActiveMedication);
  if (activeMedications.length === 0) {
    return null;
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Layers}
          title={t('pick')}
          subtitle={t('pickDetail')}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <Sheet isOpen={isOpen} title={t('pickTitle')} onClose={() => setIsOpen(false)}>
        <RowGroup isPlain>
          {activeMedications.map(medication => (
            <MedicationRow
              key={medication.id}
              medication={medication}
              onPress={() => onPick(medication.id)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
