import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTACTS } from '../../domain/limits';
import type { PersonDetails } from '../../domain/profiles/profile';
import type { PersonDetailsValues } from '../../features/medicationList/personDetailsForm';
import { FormTextField } from '../../shared/forms/FormField';
import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { IconButton } from '../../shared/ui/IconButton';
import { SectionTitle } from '../../shared/ui/SectionTitle';

type ContactFieldsProps = {
  control: Control<PersonDetailsValues, unknown, PersonDetails>;
  name: 'contacts' | 'prescribers';
};

export function ContactFields({ control, name }: ContactFieldsProps) {
  const { t } = useTranslation('medicationList', { keyPrefix: 'details' });
  const { fields, append, remove } = useFieldArray({ control, name });

  function renderContact({ id }: { id: string }, index: number) {
    const item = t(`${name}.item`, { number: index + 1 });
    const getLabels = (label: string) => ({ label, 'aria-label': t('fieldName', { label, item }) });
    return (
      <Card key={id}>
        <View style={styles.heading}>
          <AppText role="heading" variant="subheading" style={styles.title}>
            {item}
          </AppText>
          <IconButton
            icon={X}
            variant="surface"
            label={t('remove', { item })}
            onPress={() => remove(index)}
          />
        </View>
        <FormTextField
          control={control}
          name={`${name}.${index}.name`}
          autoCapitalize="words"
          {...getLabels(t('name'))}
        />
        <FormTextField
          control={control}
          name={`${name}.${index}.role`}
          {...getLabels(t(`${name}.role`))}
        />
        <FormTextField
          control={control}
          name={`${name}.${index}.phone`}
          keyboardType="phone-pad"
          {...getLabels(t('phone'))}
        />
      </Card>
    );
  }

  return (
    <>
      <SectionTitle title={t(`${name}.title`)} />
      {fields.map(renderContact)}
      {fields.length < MAX_CONTACTS && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t(`${name}.add`)}
          onPress={() => append({ name: '', role: '', phone: '' })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
  },
  title: { flex: 1 },
});
