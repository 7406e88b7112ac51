import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarProps } from './Calendar';
import { DateSheet } from './DateSheet';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';
import { parseCalendarDate } from '../../domain/calendar/parseCalendarDate';
import { formatDateInput } from '../format/formatDate';

export type DateFieldProps = TextFieldProps & Pick<CalendarProps, 'minDate' | 'maxDate'>;

/** A date that can be typed, day first, or chosen from a calendar. Its value is the text. */
export function DateField({ minDate, maxDate, ...fieldProps }: DateFieldProps) {
  const { t } = useTranslation();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { label, value, onChangeText } = fieldProps;

  return (
    <>
      <TextField
        placeholder={t('dates.placeholder')}
        keyboardType="numbers-and-punctuation"
        trailing={
          <IconButton
            icon={CalendarIcon}
            label={t('dates.openCalendar', { label })}
            onPress={() => setIsCalendarOpen(true)}
          />
        }
        {...fieldProps}
      />
      <DateSheet
        isOpen={isCalendarOpen}
        title={label}
        value={parseCalendarDate(value)}
        minDate={minDate}
        maxDate={maxDate}
        onSelect={date => onChangeText(formatDateInput(date))}
        onClose={() => setIsCalendarOpen(false)}
      />
    </>
  );
}
