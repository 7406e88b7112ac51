import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SlotCheckboxes } from './SlotCheckboxes';
import { BOX_LENGTHS, type BoxLayout, MAX_START_OFFSET_DAYS } from '../../domain/box/box';
import { listWeekDates } from '../../domain/box/boxCycle';
import { addDays, type CalendarDate } from '../../domain/calendar/calendarDate';
import { parseCalendarDate } from '../../domain/calendar/parseCalendarDate';
import { SLOTS } from '../../domain/schedules/schedule';
import type { BoxLayoutValues } from '../../features/box/boxLayoutForm';
import { formatDateInput, formatDatePattern } from '../../shared/format/formatDate';
import { FormDateField, FormSwitch } from '../../shared/forms/FormField';
import { Card } from '../../shared/ui/Card';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { FieldFrame } from '../../shared/ui/FieldFrame';
import { OptionRow } from '../../shared/ui/OptionRow';
import { RowGroup } from '../../shared/ui/RowGroup';

type FieldsProps = { control: Control<BoxLayoutValues, unknown, BoxLayout> };

export function LengthFields({ control }: FieldsProps) {
  const { t } = useTranslation(['box', 'common']);
  const { field } = useController({ control, name: 'lengthDays' });
  return (
    <>
      <RowGroup>
        {BOX_LENGTHS.map(lengthDays => (
          <OptionRow
            key={lengthDays}
            role="radio"
            title={t('common:dates.dayCount', { count: lengthDays })}
            subtitle={t(`setup.lengthDays.${lengthDays}`)}
            isSelected={field.value === lengthDays}
            onPress={() => field.onChange(lengthDays)}
          />
        ))}
      </RowGroup>
      <Card>
        <FormSwitch
          control={control}
          name="isTransposed"
          title={t('setup.transposed.title')}
          subtitle={t('setup.transposed.subtitle')}
        />
      </Card>
    </>
  );
}

export function SlotFields({ control }: FieldsProps) {
  const { field, fieldState } = useController({ control, name: 'slots' });
  return (
    <FieldFrame errorMessage={fieldState.error?.message}>
      <SlotCheckboxes slots={SLOTS} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

export function StartDateFields({ control, today }: FieldsProps & { today: CalendarDate }) {
  const { t } = useTranslation('box', { keyPrefix: 'setup.startDate' });
  const { field } = useController({ control, name: 'startDate' });
  return (
    <Card>
      <ChipGroup
        label={t('nextDays')}
        options={listWeekDates(today).map(date => ({
          value: date,
          label: formatDatePattern(date, 'EEE d'),
        }))}
        value={parseCalendarDate(field.value)}
        onChange={date => field.onChange(formatDateInput(date))}
      />
      <FormDateField
        control={control}
        name="startDate"
        label={t('label')}
        hint={t('hint')}
        minDate={addDays(today, -MAX_START_OFFSET_DAYS)}
        maxDate={addDays(today, MAX_START_OFFSET_DAYS)}
      />
    </Card>
  );
}
