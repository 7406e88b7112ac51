import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAction } from '../../features/actions/useAction';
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
  profileId: string;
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

function FullNameForm({ profileId, onAnswer }: FullNameFormProps) {
  const { t } = useTranslation('documents', { keyPrefix: 'namePrompt' });
  const { runAction, isPending } = useAction();
  const { control, handleSubmit } = useForm({
    defaultValues: { fullName: '' },
    resolver: zodResolver(fullNameFormSchema),
  });
  const saveName = handleSubmit(({ fullName }) =>
    runAction(updateProfile(profileId, { fullName }), { onSuccess: () => onAnswer(fullName) }),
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
      <Button label={t('skip')} variant="plain" onPress={declineName} />
    </>
  );
}
