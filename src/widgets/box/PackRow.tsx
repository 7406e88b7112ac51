import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRequiredStock } from './formatBoxText';
import type { ReadinessItem } from '../../domain/box/assessReadiness';
import { MedicationRow } from '../../shared/ui/MedicationRow';
import { PackSizeSheet } from '../stock/PackSizeSheet';

type PackRowProps = { item: ReadinessItem; isReadOnly: boolean };

/** One row of "Packs to gather". Without a pack size, it asks for one. */
export function PackRow({ item, isReadOnly }: PackRowProps) {
  const { t } = useTranslation('box', { keyPrefix: 'readiness' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { medication } = item.entry;
  const shouldAsk = item.packCount === null && !isReadOnly;
  return (
    <>
      <MedicationRow
        medication={medication}
        subtitle={formatRequiredStock(item)}
        value={item.packCount ? t('packCount', { count: item.packCount }) : undefined}
        actionHint={shouldAsk ? t('addPackSize') : undefined}
        onPress={shouldAsk ? () => setIsSheetOpen(true) : undefined}
      />
      <PackSizeSheet
        isOpen={isSheetOpen}
        medication={medication}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
