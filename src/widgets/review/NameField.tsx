import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFieldStatus } from './useFieldStatus';
import { loadCatalogIndex } from '../../domain/catalog/loadCatalogIndex';
import { findCatalogEntry } from '../../domain/catalog/searchCatalog';
import type { ImportedScript } from '../../domain/importing/importedScript';
import { inferIngredient } from '../../domain/medications/matching/inferIngredient';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { TextField } from '../../shared/ui/TextField';

type NameFieldProps = {
  imported: ImportedScript | null;
  onChange: () => void;
  onSubmit: () => void;
};

export function NameField({ imported, onChange, onSubmit }: NameFieldProps) {
  const { t } = useTranslation('review', { keyPrefix: 'medication' });
  const { control, getValues, setValue } = useReviewFormContext();
  const { field, fieldState } = useController({ control, name: 'name' });

  function hasIngredient(name: string, ingredient: string): boolean {
    return (
      ingredient === inferIngredient(name) ||
      ingredient === findCatalogEntry({ name, ...getValues('dosageForm') })?.ingredient
    );
  }

  /** The ingredient of the previous name would keep matching that name's medication. */
  function changeName(name: string) {
    const ingredient = getValues('ingredient');
    if (ingredient && hasIngredient(field.value, ingredient) && !hasIngredient(name, ingredient)) {
      setValue('ingredient', '');
    }
    field.onChange(name);
    onChange();
  }

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={changeName}
      onFocus={loadCatalogIndex}
      onSubmitEditing={onSubmit}
      returnKeyType="next"
      submitBehavior="submit"
      errorMessage={fieldState.error?.message}
      label={t('name')}
      placeholder={t('namePlaceholder')}
      status={useFieldStatus(imported, 'name', 'name')}
    />
  );
}
