import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFieldStatus } from './useFieldStatus';
import type { ImportedScript } from '../../domain/importing/importedScript';
import { inferIngredient } from '../../domain/medications/matching/inferIngredient';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { TextField } from '../../shared/ui/TextField';

type NameFieldProps = { imported: ImportedScript | null };

export function NameField({ imported }: NameFieldProps) {
  const { t } = useTranslation('review', { keyPrefix: 'medication' });
  const { control, getValues, setValue } = useReviewFormContext();
  const { field, fieldState } = useController({ control, name: 'name' });

  /** The ingredient of the previous name would keep matching that name's medication. */
  function changeName(name: string) {
    const ingredient = getValues('ingredient');
    if (ingredient === inferIngredient(field.value) && ingredient !== inferIngredient(name)) {
      setValue('ingredient', '');
    }
    field.onChange(name);
  }

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={changeName}
      errorMessage={fieldState.error?.message}
      label={t('name')}
      placeholder={t('namePlaceholder')}
      status={useFieldStatus(imported, 'name', 'name')}
    />
  );
}
