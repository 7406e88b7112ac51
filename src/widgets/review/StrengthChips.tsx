import { useMemo, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StrengthField } from './StrengthField';
import { ValueChips } from './ValueChips';
import { findCatalogEntry } from '../../domain/catalog/searchCatalog';
import type { ImportedScript } from '../../domain/importing/importedScript';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { Button } from '../../shared/ui/Button';
import { Chip } from '../../shared/ui/Chip';
import { FieldFrame } from '../../shared/ui/FieldFrame';

/** A longer list collapses to the selected strength, which keeps the dose and the count on screen. */
const MAX_EXPANDED_COUNT = 4;

type StrengthChipsProps = { imported: ImportedScript | null };

/** The catalog's strengths of the chosen product. The catalog can lack one, so any other can be typed. */
export function StrengthChips({ imported }: StrengthChipsProps) {
  const { t } = useTranslation('review', { keyPrefix: 'medication' });
  const { control, setValue } = useReviewFormContext();
  const { errors } = useFormState({ control, name: 'strength' });
  const [name, strength, { form, unit }] = useWatch({
    control,
    name: ['name', 'strength', 'dosageForm'],
  });
  const strengths = useMemo(
    () => findCatalogEntry({ name, form, unit })?.strengths ?? [],
    [name, form, unit],
  );
  const [isOtherSelected, setIsOtherSelected] = useState(false);
  if (!isOtherSelected && strength !== '' && !strengths.includes(strength)) {
    setIsOtherSelected(true);
  }
  if (strengths.length === 0) {
    return <StrengthField imported={imported} />;
  }

  const isCollapsed = !isOtherSelected && strength !== '' && strengths.length > MAX_EXPANDED_COUNT;

  function selectStrength(listedStrength: string) {
    setValue('strength', listedStrength, { shouldDirty: true });
    setIsOtherSelected(false);
  }

  function selectOther() {
    if (!isOtherSelected) {
      setValue('strength', '', { shouldDirty: true });
      setIsOtherSelected(true);
    }
  }

  return (
    <>
      <FieldFrame
        label={isOtherSelected ? undefined : t('strength')}
        errorMessage={isOtherSelected ? undefined : errors.strength?.message}
      >
        <ValueChips
          accessibleName={t('listedStrengths')}
          options={isCollapsed ? [strength] : strengths}
          value={isOtherSelected ? null : strength}
          onChange={selectStrength}
        >
          {isCollapsed ? (
            <Button
              isSmall
              variant="plain"
              label={t('allStrengths')}
              onPress={() => selectStrength('')}
            />
          ) : (
            <Chip
              role="radio"
              isStretched
              isCompact
              label={t('otherStrength')}
              isSelected={isOtherSelected}
              onPress={selectOther}
            />
          )}
        </ValueChips>
      </FieldFrame>
      {isOtherSelected && <StrengthField imported={imported} autoFocus={strength === ''} />}
    </>
  );
}
