import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { CounterDraft } from '../../domain/pharmacyRun/counterDraft';
import type { CounterLine } from '../../features/pharmacyRun/useCounterLines';
import { usePickupForm } from '../../features/pickup/usePickupForm';
import { selectToday } from '../../features/session/sessionSelectors';
import { formatQuantityInput } from '../../shared/format/formatQuantity';
import { Button } from '../../shared/ui/Button';
import { useAppSelector } from '../../store/hooks';
import { PickupQuantityFields } from '../pickup/PickupQuantityFields';
import { ScriptChoice } from '../pickup/ScriptChoice';

type CounterPickupFormProps = {
  line: CounterLine;
  onSubmit: (fields: Partial<CounterDraft>) => void;
};

/** The fields of Record Pickup, editing a draft instead of saving. */
export function CounterPickupForm({ line: { draft, summary }, onSubmit }: CounterPickupFormProps) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const pickup = usePickupForm(summary, undefined, today);
  const { reset: resetForm, handleSubmit } = pickup.form;
  const { unit } = summary.medication;

  useEffect(() => {
    resetForm(values => ({
      ...values,
      scriptId: draft.scriptId ?? values.scriptId,
      received: formatQuantityInput(draft.receivedQuantity, unit),
      owed: formatQuantityInput(draft.owedQuantity || null, unit),
      supplyCount: String(draft.supplyCount),
    }));
  }, [draft, resetForm, unit]);

  const submitForm = handleSubmit(({ scriptId, receivedQuantity, owedQuantity, supplyCount }) =>
    onSubmit({ scriptId, receivedQuantity, owedQuantity, supplyCount }),
  );

  return (
    <>
      {pickup.candidates.length > 1 && <ScriptChoice pickup={pickup} today={today} />}
      <PickupQuantityFields pickup={pickup} medication={summary.medication} />
      <Button label={t('actions.done')} onPress={submitForm} />
    </>
  );
}
