import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UnknownPerson } from '../../domain/household/peopleQuestions';
import { isDefaultName } from '../../features/restore/createPeopleFormSchema';
import type { PeopleForm } from '../../features/restore/usePeopleForm';
import { formatList } from '../../shared/format/formatText';
import { FormTextField } from '../../shared/forms/FormField';
import { spacing } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';
import { FieldFrame } from '../../shared/ui/FieldFrame';
import { OptionRow } from '../../shared/ui/OptionRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { ProfileAvatar } from '../profiles/ProfileAvatar';

const MAX_NAMED_MEDICATIONS = 3;

type PersonQuestionProps = { form: PeopleForm; person: UnknownPerson; index: number };

/** Asks who one incoming profile is. */
export function PersonQuestion({
  form: { control, mode, questions },
  person: { profile, medicationNames },
  index,
}: PersonQuestionProps) {
  const { t } = useTranslation('transfer', { keyPrefix: 'people' });
  const { field, fieldState } = useController({ control, name: `people.${index}.choice` });
  const bindOption = (choice: typeof field.value) => ({
    role: 'radio' as const,
    isSelected: field.value === choice,
    onPress: () => field.onChange(choice),
  });
  // Asking who "Me" is would invite the answer "Me".
  const question =
    isDefaultName(profile) && medicationNames.length > 0
      ? t('unnamedQuestion')
      : t('question', { name: profile.name });
  const hiddenCount = medicationNames.length - MAX_NAMED_MEDICATIONS;
  const medicationLabels =
    hiddenCount > 0
      ? [
          ...medicationNames.slice(0, MAX_NAMED_MEDICATIONS),
          t('moreMedications', { count: hiddenCount }),
        ]
      : medicationNames;

  return (
    <View style={[styles.container, mode === 'restore' && index > 0 && styles.separated]}>
      <View>
        <AppText role="heading" variant="subheading">
          {question}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {medicationLabels.length > 0 ? formatList(medicationLabels) : t('noMedications')}
        </AppText>
      </View>
      <FieldFrame errorMessage={fieldState.error?.message}>
        <View role="radiogroup" aria-label={question}>
          <RowGroup isPlain>
            {questions.candidates.map((candidate, candidateIndex) => (
              <OptionRow
                key={candidate.id}
                leading={<ProfileAvatar profile={candidate} />}
                title={candidate.name}
                subtitle={t('existingSubtitle')}
                {...bindOption(candidateIndex)}
              />
            ))}
            <OptionRow
              icon={UserPlus}
              title={t('new')}
              subtitle={t('newSubtitle')}
              {...bindOption('new')}
            />
            {mode === 'restore' && (
              <OptionRow
                icon={UserX}
                tone="neutral"
                title={t('omitted')}
                subtitle={t('omittedSubtitle')}
                {...bindOption('omitted')}
              />
            )}
          </RowGroup>
        </View>
      </FieldFrame>
      {field.value === 'new' && (
        <FormTextField
          control={control}
          name={`people.${index}.name`}
          label={t('nameLabel')}
          autoCapitalize="words"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  separated: { marginTop: spacing.md },
});
