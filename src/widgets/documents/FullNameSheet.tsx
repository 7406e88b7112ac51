import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Profile } from '../../domain/profiles/profile';
import { useAction } from '../../features/actions/useAction';
import { findPersonName } from '../../features/documents/describePerson';
import { updateProfile } from '../../features/profiles/profileThunks';
import { updateDeviceSettings } from '../../features/settings/settingsThunks';
import { FormTextField } from '../../shared/forms/FormField';
import { createTextInput } from '../../shared/forms/inputSchemas';
import { i18n } from '../../shared/i18n/i18n';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Sheet } from '../../shared/ui/Sheet';

const fullNameFormSchema = z.object({
  fullName: createTextInput().min(1, i18n.t('documents:namePrompt.required')),
});

type FullNameFormProps = {
  profile: Profile;
  /** Called once the answer is saved. `fullName` is empty if the user declined. */
  onAnswer: (fullName: string) => void;
};

type FullNameSheetProps = FullNameFormProps & { isOpen: boolean; onClose: () => void };

export function FullNameSheet({ isOpen, onClose, ...formProps }: FullNameSheetProps) {
  const { t } = useTranslation('documents', { keyPrefix: 'namePrompt' });
  return (
    <Sheet isOpen={isOpen} title={t('title')} onClose={onClose}>
      <FullNameForm {...formProps} />
    </Sheet>
  );
}

function FullNameForm({ profile, onAnswer }: FullNameFormProps) {
  const { t } = useTranslation('documents', { keyPrefix: 'namePrompt' });
  const { runAction, isPending } = useAction();
  const { control, handleSubmit } = useForm({
    defaultValues: { fullName: '' },
    resolver: zodResolver(fullNameFormSchema),
  });
  const name = findPersonName(profile);
  const saveName = handleSubmit(({ fullName }) =>
    runAction(updateProfile(profile.id, { fullName }), { onSuccess: () => onAnswer(fullName) }),
  );

  function declineName() {
    runAction(updateDeviceSettings({ hasDeclinedNamePrompt: true }), {
      onSuccess: () => onAnswer(''),
    });
  }

  return (
    <>
      <AppText color="textSecondary">{t('message')}</AppText>
      <FormTextField
        control={control}
        name="fullName"
        label={t('label')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <Button label={t('save')} isLoading={isPending} onPress={saveName} />
      <Button
        label={name ? t('keepName', { name }) : t('skip')}
        variant="plain"
        onPress={declineName}
      />
    </>
  );
}
