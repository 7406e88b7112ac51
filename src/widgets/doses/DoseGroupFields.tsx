import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  addDays,
  type CalendarDate,
  type Weekday,
  WEEKDAYS,
} from '../../domain/calendar/calendarDate';
import { ONE_UNIT } from '../../domain/quantity/quantity';
import { getDayParity } from '../../domain/schedules/recurrence';
import { SLOTS } from '../../domain/schedules/schedule';
import { createBlankGroup } from '../../features/doses/doseValues';
import { useDoseFormContext } from '../../features/doses/useDoseForm';
import { formatDate, formatRelativeDate } from '../../shared/format/formatDate';
import { FormStepper } from '../../shared/forms/FormField';
import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Chip } from '../../shared/ui/Chip';
import { Divider } from '../../shared/ui/Divider';
import { SLOT_APPEARANCES } from '../../shared/ui/domainIcons';
import { FieldFrame } from '../../shared/ui/FieldFrame';
import { WrapRow } from '../../shared/ui/WrapRow';

type GroupsName = 'dose.groups' | `dose.laterSteps.${number}.groups`;

type DoseGroupFieldsProps = { name: GroupsName; startDate: CalendarDate; today: CalendarDate };

/** The amounts of one dose step: four steppers, repeated for each set of days. */
export function DoseGroupFields({ name, startDate, today }: DoseGroupFieldsProps) {
  const { t } = useTranslation(['doses', 'common']);
  const frequency = useWatch({ control: useDoseFormContext().control, name: 'dose.frequency' });

  if (frequency === 'alternating') {
    return [startDate, addDays(startDate, 1)].map(date => (
      <Fragment key={getDayParity(date)}>
        <Divider />
        <AppText role="heading" variant="secondaryStrong">
          {t('form.alternatingDay', {
            date: startDate === today ? formatRelativeDate(date, today) : formatDate(date, today),
          })}
        </AppText>
        <SlotSteppers name={`${name}.${getDayParity(date)}.amounts`} />
      </Fragment>
    ));
  }
  return frequency === 'weekdays' ? (
    <WeekdayGroups name={name} />
  ) : (
    <SlotSteppers name={`${name}.0.amounts`} />
  );
}

type SlotSteppersProps = { name: `${GroupsName}.${number}.amounts` };

function SlotSteppers({ name }: SlotSteppersProps) {
  const { t } = useTranslation();
  const { control } = useDoseFormContext();
  const { unit } = useWatch({ control, name: 'dosageForm' });
  return (
    <View style={styles.steppers}>
      {SLOTS.map(slot => (
        <FormStepper
          key={slot}
          control={control}
          name={`${name}.${slot}`}
          label={t(`slots.${slot}`)}
          unit={unit}
          step={unit === 'tablet' ? ONE_UNIT / 2 : ONE_UNIT}
          {...SLOT_APPEARANCES[slot]}
        />
      ))}
    </View>
  );
}

type WeekdayGroupsProps = { name: GroupsName };

function WeekdayGroups({ name }: WeekdayGroupsProps) {
  const { t } = useTranslation('doses', { keyPrefix: 'form' });
  const { control, setValue } = useDoseFormContext();
  const groups = useWatch({ control, name });
  const setGroups = (nextGroups: typeof groups) =>
    setValue(name, nextGroups, { shouldDirty: true });

  return (
    <>
      {groups.map((group, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <WeekdayField name={`${name}.${index}.weekdays`} />
          <SlotSteppers name={`${name}.${index}.amounts`} />
          {index > 0 && (
            <Button
              isSmall
              variant="plain"
              label={t('removeGroup')}
              onPress={() => setGroups(groups.filter(other => other !== group))}
            />
          )}
        </Fragment>
      ))}
      {groups.length < WEEKDAYS.length && (
        <Button
          isSmall
          variant="secondary"
          icon={Plus}
          label={t('addGroup')}
          onPress={() => setGroups([...groups, createBlankGroup()])}
        />
      )}
    </>
  );
}

type WeekdayFieldProps = { name: `${GroupsName}.${number}.weekdays` };

function WeekdayField({ name }: WeekdayFieldProps) {
  const { t } = useTranslation(['doses', 'common']);
  const { field, fieldState } = useController({ control: useDoseFormContext().control, name });
  const isSelected = (weekday: Weekday) => field.value.includes(weekday);
  const toggleWeekday = (toggled: Weekday) =>
    field.onChange(
      WEEKDAYS.filter(weekday =>
        weekday === toggled ? !isSelected(weekday) : isSelected(weekday),
      ),
    );

  return (
    <FieldFrame label={t('form.weekdays')} errorMessage={fieldState.error?.message}>
      <WrapRow>
        {WEEKDAYS.map(weekday => (
          <Chip
            key={weekday}
            role="checkbox"
            label={t(`common:weekdays.${weekday}`)}
            accessibleName={t(`common:weekdayNames.${weekday}`)}
            isSelected={isSelected(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </WrapRow>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ steppers: { gap: spacing.xs } });
