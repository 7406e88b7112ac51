import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ExpandableCard } from './ExpandableCard';
import { SaveModeChoice } from './SaveModeChoice';
import { ScriptFields } from './ScriptFields';
import { getDefaultLocation } from '../../domain/scripts/getDefaultLocation';
import { readScriptIdentity } from '../../features/review/readScriptIdentity';
import { hasScript, type ReviewContext } from '../../features/review/reviewSchema';
import { getBaseScript } from '../../features/review/reviewValues';
import { areRepeatsMissing, getScriptLocation } from '../../features/review/scriptValues';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { joinDetails } from '../../shared/format/formatText';
import { FormSwitch } from '../../shared/forms/FormField';

type ScriptSectionProps = { context: ReviewContext };

export function ScriptSection({ context }: ScriptSectionProps) {
  const { t } = useTranslation('review', { keyPrefix: 'script' });
  const { control } = useReviewFormContext();
  const { errors } = useFormState({ control });
  const [isPrescription, prescriber, script] = useWatch({
    control,
    name: ['isPrescription', 'prescriber', 'script'],
  });
  const { isScriptExpected, editedScript, allSummaries, profileId, today } = context;
  const isScriptEntered = hasScript({ isPrescription, script }, context);

  function formatSummary(): string {
    if (!isPrescription) {
      return t('summary.notNeeded');
    }
    if (!isScriptEntered) {
      return prescriber.trim() || t('summary.blank');
    }
    const baseScript = getBaseScript(context);
    const location = getScriptLocation(
      script,
      baseScript,
      getDefaultLocation(allSummaries, profileId),
    );
    return joinDetails(
      prescriber.trim(),
      areRepeatsMissing(script)
        ? t('summary.repeatsMissing')
        : t('summary.repeats', {
            count: readScriptIdentity(script, baseScript, today).repeatsLeft,
          }),
      location !== 'phone' && t(`summary.locations.${location}`),
    );
  }

  return (
    <ExpandableCard
      label={t('title')}
      summary={formatSummary()}
      isInitiallyOpen={isScriptExpected || editedScript !== null}
      hasError={Boolean(errors.script ?? errors.prescriber)}
      footer={isScriptEntered && !editedScript && <SaveModeChoice context={context} />}
    >
      {!isScriptExpected && (
        <FormSwitch
          control={control}
          name="isPrescription"
          title={t('isPrescription')}
          subtitle={t('isPrescriptionOff')}
        />
      )}
      {isPrescription && <ScriptFields context={context} />}
    </ExpandableCard>
  );
}
