import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProfileAvatar } from './ProfileAvatar';
import { pickChangedFields } from '../../domain/collections';
import { chooseProfileHue, PRIMARY_PROFILE_ID, type Profile } from '../../domain/profiles/profile';
import { HUES } from '../../domain/records/fieldSchemas';
import { getErrorMessage } from '../../features/actions/getErrorMessage';
import { useAction } from '../../features/actions/useAction';
import { createProfileFormSchema } from '../../features/profiles/createProfileFormSchema';
import { selectProfiles } from '../../features/profiles/profileSelectors';
import {
  addProfile,
  type ProfileFields,
  updateProfile,
} from '../../features/profiles/profileThunks';
import { FormTextField } from '../../shared/forms/FormField';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { SwatchPicker } from '../../shared/ui/SwatchPicker';
import { useAppSelector } from '../../store/hooks';

type ProfileFormProps = {
  /** The profile to edit. Without it, the form adds one. */
  profile?: Profile;
  onSaved: (name: string) => void;
};

export function ProfileForm({ profile, onSaved }: ProfileFormProps) {
  const { t } = useTranslation(['profiles', 'common']);
  const { runAction, isPending } = useAction();
  const otherProfiles = useAppSelector(selectProfiles).filter(({ id }) => id !== profile?.id);
  const [initialFields] = useState({
    name: profile?.name ?? '',
    hue: profile?.hue ?? chooseProfileHue(otherProfiles),
  });
  const { control, formState, handleSubmit, setError, setValue, watch } = useForm({
    resolver: zodResolver(createProfileFormSchema(otherProfiles)),
    defaultValues: initialFields,
  });
  const { name, hue } = watch();

  const saveFields = (fields: ProfileFields) =>
    profile
      ? updateProfile(profile.id, pickChangedFields(fields, initialFields))
      : addProfile(fields);

  const saveProfile = handleSubmit(fields =>
    runAction(saveFields(fields), {
      onSuccess: () => onSaved(fields.name),
      onError: error => setError('root', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        hint={profile?.id === PRIMARY_PROFILE_ID ? t('form.primaryHint') : undefined}
        autoCapitalize="words"
      />
      <SwatchPicker
        label={t('form.hue')}
        options={HUES.map(value => ({
          value,
          label: t(`hues.${value}`),
          swatch: <ProfileAvatar profile={{ id: profile?.id, name, hue: value }} size={40} />,
        }))}
        value={hue}
        onChange={nextHue => setValue('hue', nextHue)}
      />
      {formState.errors.root && <Banner tone="danger" message={formState.errors.root.message} />}
      <Button label={t('common:actions.save')} isLoading={isPending} onPress={saveProfile} />
    </>
  );
}
