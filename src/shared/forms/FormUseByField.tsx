import { useContext } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Binding, useTextBinding } from './FormField';
import { parseUseByDate } from '../../domain/calendar/parseUseByDate';
import { formatDateWithYear } from '../format/formatDate';
import { TextField } from '../ui/TextField';
import { TodayContext } from '../ui/TodayContext';

type FormUseByFieldProps = { 'aria-label'?: string };

/** The hint reads the date back, because "May 27" can be meant as a day or as a year. */
export function FormUseByField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output, string> & FormUseByFieldProps) {
  const { t } = useTranslation('stock', { keyPrefix: 'useBy' });
  const today = useContext(TodayContext);
  const binding = useTextBinding({ control, name });
  const date = parseUseByDate(binding.value);
  const hint = date
    ? t(date < today ? 'passed' : 'usableUntil', { date: formatDateWithYear(date) })
    : t('hint');

  return (
    <TextField
      label={t('label')}
      hint={hint}
      placeholder={t('placeholder')}
      keyboardType="numbers-and-punctuation"
      {...props}
      {...binding}
    />
  );
}
