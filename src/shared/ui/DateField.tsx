import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateSheet } from './DateSheet';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';
import { TodayContext } from './TodayContext';
import {
  type DateRange,
  parseCalendarDate,
  parseDayAndMonth,
} from '../../domain/calendar/parseCalendarDate';
import { formatDateInput, formatWeekdayAndDate } from '../format/formatDate';

export type DateFieldProps = TextFieldProps &
  DateRange & {
    /** The range that gives a typed day and month its year, if narrower than the allowed one. */
    expectedRange?: DateRange;
  };

/**
 * A date that can be typed, day first, or chosen from a calendar. Its value is the text. A day and
 * month stay on screen as typed, while the value and the hint get the whole date.
 */
export function DateField({
  minDate,
  maxDate,
  expectedRange = { minDate, maxDate },
  ...fieldProps
}: DateFieldProps) {
  const { t } = useTranslation();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const [completion, setCompletion] = useState<{ typedText: string; value: string } | null>(null);
  const today = useContext(TodayContext);
  const { label, value, hint, onChangeText } = fieldProps;
  const date = parseCalendarDate(value);
  const isCompleted = completion?.value === value;

  function changeText(typedText: string) {
    const completedText = formatDateInput(parseDayAndMonth(typedText, today, expectedRange));
    setCompletion(completedText ? { typedText, value: completedText } : null);
    onChangeText(completedText || typedText);
  }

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
        value={isCompleted ? completion.typedText : value}
        hint={isCompleted && date ? formatWeekdayAndDate(date, true) : hint}
        onChangeText={changeText}
      />
      <DateSheet
        isOpen={isCalendarOpen}
        title={label}
        value={date}
        minDate={minDate}
        maxDate={maxDate}
        onSelect={selectedDate => changeText(formatDateInput(selectedDate))}
        onClose={() => setIsCalendarOpen(false)}
      />
    </>
  );
}
