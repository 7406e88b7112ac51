import { useTranslation } from 'react-i18next';

import { useFieldStatus } from './useFieldStatus';
import type { ImportedScript } from '../../domain/importing/importedScript';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { FormTextField } from '../../shared/forms/FormField';
import type { TextFieldProps } from '../../shared/ui/TextField';

type StrengthFieldProps = Pick<TextFieldProps, 'autoFocus' | 'onFocus'> & {
  imported: ImportedScript | null;
};

export function StrengthField({ imported, ...inputProps }: StrengthFieldProps) {
  const { t } = useTranslation('review', { keyPrefix: 'medication' });
  return (
    <FormTextField
      {...inputProps}
      control={useReviewFormContext().control}
      name="strength"
      label={t('strength')}
      placeholder={t('strengthPlaceholder')}
      autoCapitalize="none"
      status={useFieldStatus(imported, 'strength', 'strength')}
    />
  );
}
