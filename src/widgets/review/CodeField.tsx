import Link from 'lucide-react-native/icons/link';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RejectedLinkNotice } from './RejectedLinkNotice';
import { useFieldStatus } from './useFieldStatus';
import { toIncomingScript } from '../../domain/importing/importedScript';
import { hasValidCheckCharacter } from '../../domain/importing/scriptToken';
import { isConfirmedStatus, isUnusableStatus } from '../../domain/scripts/codeCheck';
import type { ReviewContext } from '../../features/review/reviewSchema';
import { parseCodeField } from '../../features/review/scriptValues';
import { useCodeInput } from '../../features/review/useCodeInput';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { selectCodeCheck } from '../../features/scripts/codeCheckSelectors';
import { formatMedicationName } from '../../shared/format/formatText';
import { Banner } from '../../shared/ui/Banner';
import { TextField } from '../../shared/ui/TextField';
import { useAppSelector } from '../../store/hooks';
import { CodeCheckBanner } from '../codeCheck/CodeCheckBanner';

type CodeFieldProps = { context: ReviewContext };

export function CodeField({ context }: CodeFieldProps) {
  const { t } = useTranslation(['review', 'scripts']);
  const { field, fieldState } = useController({
    control: useReviewFormContext().control,
    name: 'script.code',
  });
  const { changeText, reading, rejectedLink, acceptLink, dismissLink } = useCodeInput(context);
  const { code } = parseCodeField(field.value);
  const check = useAppSelector(state => selectCodeCheck(state, code));
  const { fields, errorCode } = (reading !== 'pending' && reading) || {};
  const isInDoubt = Boolean(errorCode) || (check !== null && !isConfirmedStatus(check.status));

  return (
    <>
      <TextField
        ref={field.ref}
        value={field.value}
        onChangeText={changeText}
        errorMessage={fieldState.error?.message}
        label={t('script.code')}
        placeholder={t('script.codePlaceholder')}
        hint={field.value.trim() ? undefined : t('script.codeHint')}
        autoCapitalize="characters"
        status={useFieldStatus(context.imported, 'script.code', 'code')}
      />
      {reading === 'pending' ? (
        <Banner tone="neutral" icon={Link} message={t('scripts:codeField.reading')} />
      ) : (
        isInDoubt && <CodeCheckBanner check={check} errorCode={errorCode} />
      )}
      {fields?.name && !isUnusableStatus(check?.status) && (
        <Banner
          tone="accent"
          icon={Link}
          message={t('scripts:codeField.read', {
            name: formatMedicationName(toIncomingScript(fields)),
          })}
        />
      )}
      {rejectedLink && (
        <RejectedLinkNotice
          link={rejectedLink}
          profileId={context.profileId}
          onAccept={acceptLink}
          onQueued={dismissLink}
        />
      )}
      {code !== null && !hasValidCheckCharacter(code) && (
        <Banner tone="warning" message={t('script.codeSuspect')} />
      )}
    </>
  );
}
