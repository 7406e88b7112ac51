import { useTranslation } from 'react-i18next';

import type { CounterDraft } from '../../domain/pharmacyRun/counterDraft';
import type { CounterLine } from '../../features/pharmacyRun/useCounterLines';
import { usePickupForm } from '../../features/pickup/usePickupForm';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatDateInput, formatUseByInput } from '../../shared/format/formatDate';
import { formatQuantityInput } from '../../shared/format/formatQuantity';
import { Button } from '../../shared/ui/Button';
import { useAppSelector } from '../../store/hooks';
import { PickupQuantityFields } from '../pickup/PickupQuantityFields';
import { ScriptChoice } from '../pickup/ScriptChoice';

type CounterPickupFormProps = {
  line: CounterLine;
  isToday: boolean;
  onSubmit: (fields: Partial<CounterDraft>) => void;
};

/** The fields of Record Pickup, editing a draft instead of saving. The run supplies the date. */
export function CounterPickupForm({
  line: { draft, summary },
  isToday,
  onSubmit,
}: CounterPickupFormProps) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const { unit } = summary.medication;
  const pickup = usePickupForm(summary, undefined, today, {
    ...(draft.scriptId && { scriptId: draft.scriptId }),
    date: formatDateInput(today),
    received: formatQuantityInput(draft.receivedQuantity, unit),
    owed: formatQuantityInput(draft.owedQuantity || null, unit),
    supplyCount: String(draft.supplyCount),
    useByDate: formatUseByInput(draft.useByDate),
  });

  return (
    <>
      {pickup.candidates.length > 1 && <ScriptChoice pickup={pickup} today={today} />}
      <PickupQuantityFields pickup={pickup} medication={summary.medication} isToday={isToday} />
      <Button
        label={t('actions.done')}
        onPress={pickup.form.handleSubmit(fields => onSubmit(fields))}
      />
    </>
  );
}
