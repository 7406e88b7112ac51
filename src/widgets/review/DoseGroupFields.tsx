import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Weekday, WEEKDAYS } from '../../domain/calendar/calendarDate';
import { ONE_UNIT } from '../../domain/quantity/quantity';
import { SLOTS } from '../../domain/schedules/schedule';
import { createBlankGroup } from '../../features/review/doseValues';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { formatUnit } from '../../shared/format/formatQuantity';
import { FormStepper } from '../../shared/forms/FormField';
import { Button } from '../../shared/ui/Button';
import { Chip } from '../../shared/ui/Chip';
import { Divider } from '../../shared/ui/Divider';
import { SLOT_APPEARANCES } from '../../shared/ui/domainIcons';
import { FieldFrame } from '../../shared/ui/FieldFrame';
import { WrapRow } from '../../shared/ui/WrapRow';

type GroupsName = 'dose.groups' | `dose.laterSteps.${number}.groups`;

type DoseGroupFieldsProps = { name: GroupsName };

/** The amounts of one dose step: four steppers, repeated for each set of weekdays. */
export function DoseGroupFields({ name }: DoseGroupFieldsProps) {
  const { t } = useTranslation(['review', 'common']);
  const { control, setValue } = useReviewFormContext();
  const [groups, frequency, { unit }] = useWatch({
    control,
    name: [name, 'dose.frequency', 'dosageForm'],
  });
  const hasWeekdays = frequency === 'weekdays';
  const visibleGroups = hasWeekdays ? groups : groups.slice(0, 1);
  const setGroups = (nextGroups: typeof groups) =>
    setValue(name, nextGroups, { shouldDirty: true });

  return (
    <>
      {visibleGroups.map((group, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {hasWeekdays && <WeekdayField name={`${name}.${index}.weekdays`} />}
          <FieldFrame label={t('dose.amountHint', { unit: formatUnit(unit) })}>
            {SLOTS.map(slot => (
              <FormStepper
                key={slot}
                control={control}
                name={`${name}.${index}.amounts.${slot}`}
                label={t(`common:slots.${slot}`)}
                unit={unit}
                step={unit === 'tablet' ? ONE_UNIT / 2 : ONE_UNIT}
                {...SLOT_APPEARANCES[slot]}
              />
            ))}
          </FieldFrame>
          {index > 0 && (
            <Button
              isSmall
              variant="plain"
              label={t('dose.removeGroup')}
              onPress={() => setGroups(groups.filter(other => other !== group))}
            />
          )}
        </Fragment>
      ))}
      {hasWeekdays && groups.length < WEEKDAYS.length && (
        <Button
          isSmall
          variant="secondary"
          icon={Plus}
          label={t('dose.addGroup')}
          onPress={() => setGroups([...groups, createBlankGroup()])}
        />
      )}
    </>
  );
}

type WeekdayFieldProps = { name: `${GroupsName}.${number}.weekdays` };

function WeekdayField({ name }: WeekdayFieldProps) {
  const { t } = useTranslation(['review', 'common']);
  const { field, fieldState } = useController({ control: useReviewFormContext().control, name });
  const isSelected = (weekday: Weekday) => field.value.includes(weekday);
  const toggleWeekday = (toggled: Weekday) =>
    field.onChange(
      WEEKDAYS.filter(weekday =>
        weekday === toggled ? !isSelected(weekday) : isSelected(weekday),
      ),
    );

  return (
    <FieldFrame label={t('dose.weekdays')} errorMessage={fieldState.error?.message}>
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
