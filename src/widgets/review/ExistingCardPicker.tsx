import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isActiveMedication, type Medication } from '../../domain/medications/medication';
import { formatMedicationName } from '../../shared/format/formatText';
import { ListRow } from '../../shared/ui/ListRow';
import { MedicationAvatar } from '../../shared/ui/MedicationAvatar';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Sheet } from '../../shared/ui/Sheet';

type ExistingCardPickerProps = {
  medications: readonly Medication[];
  onPick: (medicationId: string) => void;
};

/** For a script whose brand name matches no card. */
export function ExistingCardPicker({ medications, onPick }: ExistingCardPickerProps) {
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
            <ListRow
              key={medication.id}
              leading={<MedicationAvatar medication={medication} />}
              title={formatMedicationName(medication)}
              onPress={() => onPick(medication.id)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
