import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFieldStatus } from './useFieldStatus';
import {
  hasValidCheckCharacter,
  isPrescriberToken,
  isScriptToken,
} from '../../domain/importing/scriptToken';
import type { ReviewContext } from '../../features/review/reviewSchema';
import { parseCodeField } from '../../features/review/scriptValues';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { Banner } from '../../shared/ui/Banner';
import { TextField } from '../../shared/ui/TextField';

const PREDICTED_FIELDS = ['script.repeatsLeft', 'script.scriptDate', 'script.expiryDate'] as const;

type CodeFieldProps = { context: ReviewContext };

export function CodeField({ context }: CodeFieldProps) {
  const { t } = useTranslation('review', { keyPrefix: 'script' });
  const { control, getFieldState, getValues, setValue } = useReviewFormContext();
  const { field, fieldState } = useController({ control, name: 'script.code' });
  const { code } = parseCodeField(field.value);

  /** An original is a new script, so the values predicted for the medication's next repeat do not apply. */
  function markAsOriginal() {
    if (context.mode === 'add' && !context.imported && !getValues('script.isFirstSupplyPending')) {
      PREDICTED_FIELDS.filter(name => !getFieldState(name).isDirty).forEach(name =>
        setValue(name, ''),
      );
    }
    setValue('script.isFirstSupplyPending', true);
  }

  function changeCode(text: string) {
    field.onChange(text);
    const nextCode = parseCodeField(text).code;
    if (nextCode && nextCode !== code && isScriptToken(nextCode) && isPrescriberToken(nextCode)) {
      markAsOriginal();
    }
  }

  return (
    <>
      <TextField
        ref={field.ref}
        value={field.value}
        onChangeText={changeCode}
        errorMessage={fieldState.error?.message}
        label={t('code')}
        placeholder={t('codePlaceholder')}
        hint={code ? undefined : t('codeHint')}
        autoCapitalize="characters"
        status={useFieldStatus(context.imported, 'script.code', 'code')}
      />
      {code !== null && !hasValidCheckCharacter(code) && (
        <Banner tone="warning" message={t('codeSuspect')} />
      )}
    </>
  );
}
