import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SaveModeChoice } from './SaveModeChoice';
import { ScriptFields } from './ScriptFields';
import { SectionCard } from './SectionCard';
import { hasScript, type ReviewContext } from '../../features/review/reviewSchema';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { FormSwitch } from '../../shared/forms/FormField';
import { Disclosure } from '../../shared/ui/Disclosure';

type ScriptSectionProps = { context: ReviewContext };

export function ScriptSection({ context }: ScriptSectionProps) {
  const { t } = useTranslation('review');
  const { control } = useReviewFormContext();
  const { errors } = useFormState({ control });
  const [isPrescription, script] = useWatch({ control, name: ['isPrescription', 'script'] });
  const { isScriptExpected, editedScript } = context;
  const isNewScript = !editedScript && hasScript({ isPrescription, script }, context);
  const isFolded = !isScriptExpected && !editedScript;

  return (
    <SectionCard title={t('sections.script')}>
      {!isScriptExpected && (
        <FormSwitch
          control={control}
          name="isPrescription"
          title={t('script.isPrescription')}
          subtitle={t('script.isPrescriptionOff')}
        />
      )}
      {isPrescription && !isFolded && <ScriptFields context={context} />}
      {isPrescription && isFolded && (
        <Disclosure label={t('script.more')} hasError={Boolean(errors.script ?? errors.prescriber)}>
          <ScriptFields context={context} />
        </Disclosure>
      )}
      {isNewScript && <SaveModeChoice context={context} />}
    </SectionCard>
  );
}
