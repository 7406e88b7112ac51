import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { StrengthChange } from '../../domain/stock/stockEvent';
import { formatDate } from '../../shared/format/formatDate';
import { joinDetails } from '../../shared/format/formatText';
import { ListRow } from '../../shared/ui/ListRow';

type StrengthChangeRowProps = { change: StrengthChange; today: CalendarDate };

export function StrengthChangeRow({ change, today }: StrengthChangeRowProps) {
  const { t } = useTranslation('strength');
  const { date, previousStrength, strength } = change;
  return (
    <ListRow
      icon={ArrowRightLeft}
      tone="owing"
      title={t('historyTitle')}
      subtitle={joinDetails(formatDate(date, today), t('change', { previousStrength, strength }))}
    />
  );
}
