import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { ResolvedScript } from '../../domain/scripts/script';
import type { PickupForm } from '../../features/pickup/usePickupForm';
import { formatDate } from '../../shared/format/formatDate';
import { formatQuantityInput } from '../../shared/format/formatQuantity';
import { FieldFrame } from '../../shared/ui/FieldFrame';
import { OptionRow } from '../../shared/ui/OptionRow';
import { RowGroup } from '../../shared/ui/RowGroup';

type ScriptChoiceProps = { pickup: PickupForm; today: CalendarDate };

export function ScriptChoice({ pickup: { form, candidates }, today }: ScriptChoiceProps) {
  const { t } = useTranslation('pickup', { keyPrefix: 'scriptChoice' });
  const { t: tCodeless } = useTranslation('scripts', { keyPrefix: 'codelessSupply' });
  const { field, fieldState } = useController({ control: form.control, name: 'scriptId' });

  function chooseScript({ id, quantity }: ResolvedScript) {
    field.onChange(id);
    form.resetField('supplyCount');
    if (quantity && !form.getFieldState('received').isDirty) {
      form.resetField('received', { defaultValue: formatQuantityInput(quantity) });
    }
  }

  function describeScript({ state, code, savedDate }: ResolvedScript) {
    const key = state === 'active' ? 'current' : 'previous';
    return code === null
      ? { title: tCodeless(key), subtitle: tCodeless('detail') }
      : { title: t(key), subtitle: t('savedOn', { date: formatDate(savedDate, today) }) };
  }

  return (
    <FieldFrame label={t('label')} errorMessage={fieldState.error?.message}>
      <RowGroup isPlain>
        {candidates.map(script => (
          <OptionRow
            key={script.id}
            role="radio"
            {...describeScript(script)}
            isSelected={script.id === field.value}
            onPress={() => chooseScript(script)}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
