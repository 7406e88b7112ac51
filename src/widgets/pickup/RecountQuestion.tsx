import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { DoseUnit } from '../../domain/medications/medication';
import type { Recount } from '../../domain/stock/stockEvent';
import { formatDate } from '../../shared/format/formatDate';
import { formatQuantity } from '../../shared/format/formatQuantity';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { FieldFrame } from '../../shared/ui/FieldFrame';

const ANSWERS = ['included', 'excluded'] as const;

type RecountQuestionProps = {
  recount: Recount;
  unit: DoseUnit;
  today: CalendarDate;
  isIncluded: boolean | null;
  errorMessage?: string;
  onChange: (isIncluded: boolean) => void;
};

/** Asks whether `recount` included an entry that is not dated after it. */
export function RecountQuestion({
  recount,
  unit,
  today,
  isIncluded,
  errorMessage,
  onChange,
}: RecountQuestionProps) {
  const { t } = useTranslation('stock', { keyPrefix: 'recountQuestion' });
  const answer = isIncluded ? 'included' : 'excluded';
  const isAnswered = isIncluded !== null;
  return (
    <FieldFrame hint={isAnswered ? t(`${answer}Hint`) : undefined}>
      <ChipGroup
        label={t('label', {
          quantity: formatQuantity(recount.quantity, unit),
          date: formatDate(recount.date, today),
        })}
        options={ANSWERS.map(value => ({ value, label: t(value) }))}
        value={isAnswered ? answer : null}
        errorMessage={errorMessage}
        onChange={value => onChange(value === 'included')}
      />
    </FieldFrame>
  );
}
