import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { pickChangedFields } from '../../domain/collections';
import { useAction } from '../../features/actions/useAction';
import {
  createPersonDetailsSchema,
  getPersonDetailsValues,
} from '../../features/medicationList/personDetailsForm';
import { selectActiveProfile } from '../../features/profiles/profileSelectors';
import { updateProfile } from '../../features/profiles/profileThunks';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { DiscardEditsGuard } from '../../shared/forms/DiscardEditsGuard';
import { FormTextField } from '../../shared/forms/FormField';
import { useCloseOnSave } from '../../shared/forms/useCloseOnSave';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { Screen } from '../../shared/ui/Screen';
import { SectionTitle } from '../../shared/ui/SectionTitle';
import { useAppSelector } from '../../store/hooks';
import { ContactFields } from '../../widgets/medicationList/ContactFields';

export function PersonDetailsScreen() {
  const { t } = useTranslation(['medicationList', 'common']);
  const today = useAppSelector(selectToday);
  // Only the fields that differ from this are saved, so that a sync during the edit is kept.
  const [initialProfile] = useState(useAppSelector(selectActiveProfile));
  const { runUndoableAction, isPending } = useAction();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: getPersonDetailsValues(initialProfile),
    resolver: zodResolver(createPersonDetailsSchema(today)),
  });
  const { isSaved, closeAsSaved } = useCloseOnSave();

  const saveDetails = handleSubmit(details =>
    runUndoableAction(
      updateProfile(initialProfile.id, pickChangedFields(details, initialProfile)),
      t('details.saved'),
      closeAsSaved,
    ),
  );

  const footer = (
    <>
      {Object.keys(formState.errors).length > 0 && (
        <AppText variant="secondaryStrong" color="danger" align="center">
          {t('details.errorSummary')}
        </AppText>
      )}
      <Button label={t('common:actions.save')} isLoading={isPending} onPress={saveDetails} />
    </>
  );

  return (
    <Screen title={t('details.title')} subtitle={useOwnerLabel(initialProfile.id)} footer={footer}>
      <Card>
        <AppText color="textSecondary">{t('details.introduction')}</AppText>
        <FormTextField
          control={control}
          name="fullName"
          label={t('details.fullName')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="birthDate"
          label={t('details.birthDate')}
          placeholder={t('common:dates.placeholder')}
          keyboardType="numbers-and-punctuation"
        />
        <FormTextField
          control={control}
          name="allergies"
          label={t('details.allergies')}
          hint={t('details.allergiesHint')}
          multiline
        />
      </Card>
      <ContactFields control={control} name="contacts" />
      <ContactFields control={control} name="prescribers" />
      <SectionTitle title={t('details.pharmacy')} />
      <Card>
        <FormTextField
          control={control}
          name="pharmacyName"
          label={t('details.pharmacyName')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="pharmacyPhone"
          label={t('details.pharmacyPhone')}
          keyboardType="phone-pad"
        />
      </Card>
      <DiscardEditsGuard hasUnsavedEdits={formState.isDirty && !isSaved} />
    </Screen>
  );
}
