import Repeat from 'lucide-react-native/icons/repeat';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipTextField } from './ChipTextField';
import { CodeField } from './CodeField';
import { LastScriptButton } from './LastScriptButton';
import { ScriptDateFields } from './ScriptDateFields';
import { useFieldStatus } from './useFieldStatus';
import { getDefaultLocation } from '../../domain/scripts/getDefaultLocation';
import { listPrescribers } from '../../domain/scripts/prescriberHistory';
import { countSupplies, SCRIPT_LOCATIONS } from '../../domain/scripts/script';
import { readScriptIdentity } from '../../features/review/readScriptIdentity';
import { hasScript, type ReviewContext } from '../../features/review/reviewSchema';
import { getBaseScript, getTypedCountingRules } from '../../features/review/reviewValues';
import { changeFirstSupply } from '../../features/review/scriptEdits';
import { areRepeatsMissing, getScriptLocation } from '../../features/review/scriptValues';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { useScriptUpdate } from '../../features/review/useScriptUpdate';
import { FormSwitch, FormTextField } from '../../shared/forms/FormField';
import { FormQuantityField } from '../../shared/forms/FormQuantityField';
import { Banner } from '../../shared/ui/Banner';
import { ChipGroup } from '../../shared/ui/ChipGroup';

const COMMON_REPEAT_COUNTS = ['0', '1', '2', '3', '4', '5'];
const MAX_PRESCRIBER_COUNT = 6;

type ScriptFieldsProps = { context: ReviewContext };

export function ScriptFields({ context }: ScriptFieldsProps) {
  const { t } = useTranslation('review', { keyPrefix: 'script' });
  const { t: tScripts } = useTranslation('scripts');
  const { imported, editedScript, allSummaries, profileId, today } = context;
  const { control } = useReviewFormContext();
  const [script, dosageForm, usesPerUnit, discardAfterDays] = useWatch({
    control,
    name: ['script', 'dosageForm', 'usesPerUnit', 'discardAfterDays'],
  });
  const rules = getTypedCountingRules({ dosageForm, usesPerUnit, discardAfterDays });
  const baseScript = getBaseScript(context);
  const supplyCount = countSupplies(readScriptIdentity(script, baseScript, today));
  const profileLocation = getDefaultLocation(allSummaries, profileId);
  const updateScript = useScriptUpdate();

  return (
    <>
      {!imported && !editedScript && <LastScriptButton context={context} />}
      <ChipTextField
        name="prescriber"
        options={listPrescribers(allSummaries, profileId).slice(0, MAX_PRESCRIBER_COUNT)}
        optionsName={t('usedPrescribers')}
        label={t('prescriber')}
        autoCapitalize="words"
        status={useFieldStatus(imported, 'prescriber', 'prescriber')}
      />
      <CodeField context={context} />
      <FormQuantityField
        control={control}
        name="script.quantity"
        medication={rules}
        label={t('quantity')}
        status={useFieldStatus(imported, 'script.quantity', 'quantity')}
      />
      <ChipTextField
        name="script.repeatsLeft"
        options={COMMON_REPEAT_COUNTS}
        optionsName={t('commonRepeatCounts')}
        label={t('repeatsLeft')}
        inputMode="numeric"
        status={useFieldStatus(imported, 'script.repeatsLeft', 'repeatsLeft')}
      />
      <FormSwitch
        control={control}
        name="script.isFirstSupplyPending"
        title={t('isFirstSupplyPending')}
        onChange={isOn => updateScript(values => changeFirstSupply(values, isOn, context))}
      />
      {hasScript({ isPrescription: true, script }, context) && !areRepeatsMissing(script) && (
        <Banner
          tone={supplyCount > 0 ? 'accent' : 'warning'}
          icon={Repeat}
          message={t('supplyCount', { count: supplyCount })}
        />
      )}
      <ScriptDateFields context={context} />
      <ChipGroup
        label={tScripts('location.label')}
        options={SCRIPT_LOCATIONS.map(value => ({
          value,
          label: tScripts(`location.options.${value}`),
        }))}
        value={getScriptLocation(script, baseScript, profileLocation)}
        onChange={location => updateScript(values => ({ ...values, location }))}
      />
      <FormTextField
        control={control}
        name="script.supplyIntervalDays"
        label={tScripts('supplyInterval.label')}
        hint={tScripts('supplyInterval.hint')}
        inputMode="numeric"
      />
    </>
  );
}
