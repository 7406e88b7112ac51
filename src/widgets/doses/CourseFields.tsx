import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { Fragment } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DoseGroupFields } from './DoseGroupFields';
import { addDays, type CalendarDate } from '../../domain/calendar/calendarDate';
import { parseCalendarDate } from '../../domain/calendar/parseCalendarDate';
import { createBlankGroup } from '../../features/doses/doseValues';
import { useDoseFormContext } from '../../features/doses/useDoseForm';
import { FormDateField } from '../../shared/forms/FormField';
import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Divider } from '../../shared/ui/Divider';
import { IconButton } from '../../shared/ui/IconButton';

type CourseFieldsProps = { startDate: CalendarDate; today: CalendarDate };

/** The dated steps of a taper, and the last day of a course. */
export function CourseFields({ startDate, today }: CourseFieldsProps) {
  const { t } = useTranslation('doses', { keyPrefix: 'form' });
  const { control, getValues, setValue } = useDoseFormContext();
  const steps = useWatch({ control, name: 'dose.laterSteps' });
  const setSteps = (nextSteps: typeof steps) =>
    setValue('dose.laterSteps', nextSteps, { shouldDirty: true });

  function addStep() {
    const groups = getValues('dose.groups').map(group => createBlankGroup(group.weekdays));
    setSteps([...steps, { startDate: '', groups }]);
  }

  return (
    <>
      {steps.map((step, index) => (
        <Fragment key={index}>
          <View style={styles.stepHeader}>
            <AppText role="heading" variant="subheading" style={styles.stepTitle}>
              {t('stepTitle', { number: index + 1 })}
            </AppText>
            <IconButton
              icon={Trash}
              variant="surface"
              label={t('removeStep', { number: index + 1 })}
              onPress={() => setSteps(steps.filter(other => other !== step))}
            />
          </View>
          <FormDateField
            control={control}
            name={`dose.laterSteps.${index}.startDate`}
            label={t('stepStart', { number: index + 1 })}
            minDate={addDays(startDate, 1)}
          />
          <DoseGroupFields
            name={`dose.laterSteps.${index}.groups`}
            startDate={parseCalendarDate(step.startDate) ?? startDate}
            today={today}
          />
          <Divider />
        </Fragment>
      ))}
      <Button isSmall variant="secondary" icon={Plus} label={t('addStep')} onPress={addStep} />
      <FormDateField
        control={control}
        name="dose.endDate"
        label={t('endDate')}
        hint={t('endDateHint')}
        minDate={startDate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stepHeader: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm },
  stepTitle: { flex: 1 },
});
