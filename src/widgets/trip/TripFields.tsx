import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import House from 'lucide-react-native/icons/house';
import Minus from 'lucide-react-native/icons/minus';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { TravellersRow } from './TravellersRow';
import { TripDateRow } from './TripDateRow';
import { getLaterDate } from '../../domain/calendar/calendarDate';
import { MAX_SPARE_DAYS } from '../../domain/trip/trip';
import { selectHasSeveralProfiles } from '../../features/profiles/profileSelectors';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import type { TripValues } from '../../features/trip/useTripForm';
import { IconButton } from '../../shared/ui/IconButton';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { useAppSelector } from '../../store/hooks';

type TripFieldsProps = { values: TripValues; onChange: (fields: Partial<TripValues>) => void };

export function TripFields({ values, onChange }: TripFieldsProps) {
  const { t } = useTranslation(['trip', 'common']);
  const today = useAppSelector(selectToday);
  const hasSeveralProfiles = useAppSelector(selectHasSeveralProfiles);
  const { spareDays } = values;

  return (
    <RowGroup>
      <TripDateRow
        icon={PlaneTakeoff}
        label={t('startDate')}
        date={values.startDate}
        minDate={today}
        onSelect={startDate => onChange({ startDate })}
      />
      <TripDateRow
        icon={House}
        label={t('endDate')}
        date={values.endDate}
        minDate={getLaterDate(values.startDate ?? today, today)}
        onSelect={endDate => onChange({ endDate })}
      />
      <ListRow
        icon={CalendarPlus}
        label={t('spareDays')}
        title={t('common:dates.dayCount', { count: spareDays })}
        actions={
          <>
            <IconButton
              isRepeatable
              icon={Minus}
              variant="accent"
              label={t('common:actions.decrease', { label: t('spareDays') })}
              isDisabled={spareDays === 0}
              onPress={() => onChange({ spareDays: spareDays - 1 })}
            />
            <IconButton
              isRepeatable
              icon={Plus}
              variant="accent"
              label={t('common:actions.increase', { label: t('spareDays') })}
              isDisabled={spareDays === MAX_SPARE_DAYS}
              onPress={() => onChange({ spareDays: spareDays + 1 })}
            />
          </>
        }
      />
      {hasSeveralProfiles && (
        <TravellersRow
          profileIds={values.profileIds}
          onChange={profileIds => onChange({ profileIds })}
        />
      )}
    </RowGroup>
  );
}
