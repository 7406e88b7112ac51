import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { PastDose } from '../../features/doses/findPastDose';
import { useDoseFormContext } from '../../features/doses/useDoseForm';
import { formatDate } from '../../shared/format/formatDate';
import { ChipGroup } from '../../shared/ui/ChipGroup';

type PastDoseQuestionProps = { pastDose: PastDose; today: CalendarDate };

export function PastDoseQuestion({ pastDose: { dueDate, isTaken }, today }: PastDoseQuestionProps) {
  const { t } = useTranslation('doses', { keyPrefix: 'form.pastDose' });
  const { control } = useDoseFormContext();
  const { field, fieldState } = useController({ control, name: 'dose.pastDoseAnswers' });
  const answer = isTaken ? 'taken' : 'due';

  return (
    <ChipGroup
      label={t('question', { date: formatDate(dueDate, today) })}
      options={[
        { value: 'taken', label: t('taken') },
        { value: 'due', label: t('due') },
      ]}
      value={isTaken === null ? null : answer}
      errorMessage={fieldState.error?.message}
      onChange={value => field.onChange({ [dueDate]: value === 'taken' })}
    />
  );
}
