import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SnoozeForm } from './SnoozeForm';
import type { PharmacyRunItem } from '../../domain/pharmacyRun/planPharmacyRun';
import { ListRow } from '../../shared/ui/ListRow';
import { Sheet } from '../../shared/ui/Sheet';

type SnoozeRowProps = { items: readonly PharmacyRunItem[] };

export function SnoozeRow({ items }: SnoozeRowProps) {
  const { t } = useTranslation('pharmacyRun', { keyPrefix: 'snooze' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={BellOff}
        title={t('title')}
        subtitle={t('subtitle')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('title')} onClose={() => setIsOpen(false)}>
        <SnoozeForm items={items} onSaved={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
