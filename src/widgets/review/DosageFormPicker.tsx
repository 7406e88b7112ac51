import { upperFirst } from 'es-toolkit/string';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type DoseUnit,
  MEDICATION_FORMS,
  type MedicationForm,
  UNITS_BY_FORM,
} from '../../domain/medications/medication';
import { useReviewFormContext } from '../../features/review/useReviewForm';
import { formatDosageForm } from '../../shared/format/formatProduct';
import { formatUnit } from '../../shared/format/formatQuantity';
import { minHeight, radius, spacing } from '../../shared/theme/scales';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { AppText } from '../../shared/ui/AppText';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { FORM_ICONS } from '../../shared/ui/domainIcons';
import { FieldFrame } from '../../shared/ui/FieldFrame';
import { Icon } from '../../shared/ui/Icon';
import { PressableScale } from '../../shared/ui/PressableScale';
import { Sheet } from '../../shared/ui/Sheet';

/** Names the form, and opens the choice of form and unit. */
export function DosageFormPicker() {
  const { t } = useTranslation(['review', 'common']);
  const styles = useStyles();
  const { field } = useController({ control: useReviewFormContext().control, name: 'dosageForm' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { form, unit } = field.value;
  const label = upperFirst(formatDosageForm(field.value));

  /** The sheet stays open while there is a unit to choose. */
  function selectForm(nextForm: MedicationForm) {
    const units = UNITS_BY_FORM[nextForm];
    field.onChange({ form: nextForm, unit: nextForm === form ? unit : units[0] });
    setIsSheetOpen(units.length > 1);
  }

  function selectUnit(nextUnit: DoseUnit) {
    field.onChange({ form, unit: nextUnit });
    setIsSheetOpen(false);
  }

  return (
    <>
      <FieldFrame label={t('medication.form')}>
        <PressableScale
          aria-label={t('medication.formButton', { label })}
          onPress={() => setIsSheetOpen(true)}
          style={styles.pill}
        >
          <AppText style={styles.label}>{label}</AppText>
          <Icon icon={ChevronDown} color="textSecondary" size={18} />
        </PressableScale>
      </FieldFrame>
      <Sheet
        isOpen={isSheetOpen}
        title={t('medication.form')}
        onClose={() => setIsSheetOpen(false)}
      >
        <ChipGroup
          label={t('medication.formHint')}
          options={MEDICATION_FORMS.map(value => ({
            value,
            label: t(`common:forms.${value}`),
            icon: FORM_ICONS[value],
          }))}
          value={form}
          onChange={selectForm}
        />
        {UNITS_BY_FORM[form].length > 1 && (
          <ChipGroup
            label={t('medication.unit')}
            options={UNITS_BY_FORM[form].map(value => ({ value, label: formatUnit(value) }))}
            value={unit}
            onChange={selectUnit}
          />
        )}
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: minHeight.input,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.inputBackground,
  },
  label: { flex: 1 },
}));
