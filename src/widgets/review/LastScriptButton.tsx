import { useTranslation } from 'react-i18next';

import { findLastPrescribedScript } from '../../domain/scripts/prescriberHistory';
import type { ReviewContext } from '../../features/review/reviewSchema';
import { changeScriptDate } from '../../features/review/scriptEdits';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { useScriptUpdate } from '../../features/review/useScriptUpdate';
import { formatDate, formatDateInput } from '../../shared/format/formatDate';
import { Button } from '../../shared/ui/Button';
import { FieldFrame } from '../../shared/ui/FieldFrame';

type LastScriptButtonProps = { context: ReviewContext };

/** Scripts from one appointment share their prescriber and date. */
export function LastScriptButton({ context }: LastScriptButtonProps) {
  const { t } = useTranslation('review', { keyPrefix: 'script' });
  const { setValue } = useReviewFormContext();
  const updateScript = useScriptUpdate();
  const lastScript = findLastPrescribedScript(context.allSummaries, context.profileId);
  if (!lastScript) {
    return null;
  }
  const { prescriber, scriptDate } = lastScript;

  function copyLastScript() {
    setValue('prescriber', prescriber, { shouldDirty: true });
    updateScript(values => changeScriptDate(values, formatDateInput(scriptDate), context));
  }

  return (
    <FieldFrame hint={t('lastScript', { prescriber, date: formatDate(scriptDate, context.today) })}>
      <Button isSmall variant="secondary" label={t('copyLastScript')} onPress={copyLastScript} />
    </FieldFrame>
  );
}
