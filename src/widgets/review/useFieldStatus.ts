import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Link from 'lucide-react-native/icons/link';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { type FieldPathByValue, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ImportedFields, ImportedScript } from '../../domain/importing/importedScript';
import type { ReviewValues } from '../../features/review/reviewValues';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import type { BadgeProps } from '../../shared/ui/Badge';

/** After an import, marks a field as prefilled until it is edited, or as missing while it is empty. */
export function useFieldStatus(
  imported: ImportedScript | null,
  name: FieldPathByValue<ReviewValues, string>,
  importedName: keyof ImportedFields,
): BadgeProps | undefined {
  const { t } = useTranslation('review', { keyPrefix: 'status' });
  const value = useWatch({ control: useReviewFormContext().control, name });
  const [initialValue] = useState(value);

  if (!imported) {
    return undefined;
  }
  if (value === '') {
    return {
      label: t(name === 'name' ? 'missing' : 'notFound'),
      icon: CircleDashed,
      tone: 'warning',
    };
  }
  const isPrefilled = imported.fields[importedName] !== undefined && value === initialValue;
  return isPrefilled
    ? {
        label: t(imported.source),
        icon: imported.source === 'link' ? Link : ScanLine,
        tone: 'success',
      }
    : undefined;
}
