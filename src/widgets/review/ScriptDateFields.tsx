import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFieldStatus } from './useFieldStatus';
import { addDays } from '../../domain/calendar/calendarDate';
import { parseCalendarDate } from '../../domain/calendar/parseCalendarDate';
import {
  DEFAULT_VALIDITY_MONTHS,
  getDefaultExpiryDate,
  VALIDITY_MONTHS,
} from '../../domain/scripts/script';
import type { ReviewContext } from '../../features/review/reviewSchema';
import { changeScriptDate, changeValidity } from '../../features/review/scriptEdits';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { useScriptUpdate } from '../../features/review/useScriptUpdate';
import { formatDateWithYear } from '../../shared/format/formatDate';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { DateField } from '../../shared/ui/DateField';

type ScriptDateFieldsProps = { context: ReviewContext };

export function ScriptDateFields({ context }: ScriptDateFieldsProps) {
  const { t } = useTranslation(['review', 'scripts']);
  const { imported, today } = context;
  const { control } = useReviewFormContext();
  const updateScript = useScriptUpdate();
  const scriptDate = useController({ control, name: 'script.scriptDate' });
  const expiryDate = useController({ control, name: 'script.expiryDate' });
  const script = useWatch({ control, name: 'script' });
  const isExpiryBlank = script.expiryDate.trim() === '';
  const writtenDate = parseCalendarDate(script.scriptDate) ?? today;
  const defaultExpiryDate = getDefaultExpiryDate(writtenDate);

  return (
    <>
      <DateField
        ref={scriptDate.field.ref}
        value={script.scriptDate}
        onChangeText={text => updateScript(values => changeScriptDate(values, text, context))}
        errorMessage={scriptDate.fieldState.error?.message}
        label={t('script.scriptDate')}
        hint={script.scriptDate ? undefined : t('script.scriptDateHint')}
        maxDate={today}
        status={useFieldStatus(imported, 'script.scriptDate', 'scriptDate')}
      />
      <ChipGroup
        label={t('scripts:validity.label')}
        options={VALIDITY_MONTHS.map(value => ({
          value,
          label: t('scripts:validity.months', { count: value }),
        }))}
        value={script.validityMonths ?? (isExpiryBlank ? DEFAULT_VALIDITY_MONTHS : null)}
        onChange={months => updateScript(values => changeValidity(values, months, today))}
      />
      <DateField
        ref={expiryDate.field.ref}
        value={script.expiryDate}
        onChangeText={text =>
          updateScript(values => ({ ...values, expiryDate: text, validityMonths: null }))
        }
        errorMessage={expiryDate.fieldState.error?.message}
        label={t('script.expiryDate')}
        expectedRange={{ minDate: addDays(writtenDate, 1), maxDate: defaultExpiryDate }}
        hint={
          isExpiryBlank
            ? t('script.expiryHint', { date: formatDateWithYear(defaultExpiryDate) })
            : undefined
        }
        status={useFieldStatus(imported, 'script.expiryDate', 'expiryDate')}
      />
    </>
  );
}
