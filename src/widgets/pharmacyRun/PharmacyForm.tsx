import { zodResolver } from '@hookform/resolvers/zod';
import { uniqBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { pickChangedFields } from '../../domain/collections';
import type { Profile } from '../../domain/profiles/profile';
import { useAction } from '../../features/actions/useAction';
import { pharmacyFormSchema } from '../../features/pharmacyRun/pharmacyFormSchema';
import { selectProfiles } from '../../features/profiles/profileSelectors';
import { updateProfile } from '../../features/profiles/profileThunks';
import { FormTextField } from '../../shared/forms/FormField';
import { Button } from '../../shared/ui/Button';
import { useAppSelector } from '../../store/hooks';

type PharmacyFormProps = { profile: Profile; onSaved: () => void };

export function PharmacyForm({ profile, onSaved }: PharmacyFormProps) {
  const { t, i18n } = useTranslation('pharmacyRun', { keyPrefix: 'pharmacy' });
  const { runAction, isPending } = useAction();
  const profiles = useAppSelector(selectProfiles);
  const [defaultValues] = useState(() =>
    pick(profile, ['pharmacyName', 'pharmacyPhone', 'fullName']),
  );
  const { control, handleSubmit, setValue } = useForm({
    defaultValues,
    resolver: zodResolver(pharmacyFormSchema),
  });
  const otherPharmacies = uniqBy(profiles, other => other.pharmacyPhone).filter(
    ({ pharmacyPhone }) => pharmacyPhone && pharmacyPhone !== profile.pharmacyPhone,
  );

  function copyPharmacy({ pharmacyName, pharmacyPhone }: Profile) {
    setValue('pharmacyName', pharmacyName);
    setValue('pharmacyPhone', pharmacyPhone, { shouldValidate: true });
  }

  const savePharmacy = handleSubmit(fields =>
    runAction(updateProfile(profile.id, pickChangedFields(fields, defaultValues)), {
      onSuccess: onSaved,
    }),
  );

  return (
    <>
      {otherPharmacies.map(other => (
        <Button
          key={other.id}
          isSmall
          variant="secondary"
          label={t('copy', { name: other.pharmacyName || other.pharmacyPhone })}
          onPress={() => copyPharmacy(other)}
        />
      ))}
      <FormTextField
        control={control}
        name="pharmacyName"
        label={t('name')}
        autoCapitalize="words"
      />
      <FormTextField control={control} name="pharmacyPhone" label={t('phone')} inputMode="tel" />
      <FormTextField
        control={control}
        name="fullName"
        label={t('fullName')}
        hint={t('fullNameHint')}
        autoCapitalize="words"
      />
      <Button label={i18n.t('actions.save')} isLoading={isPending} onPress={savePharmacy} />
    </>
  );
}
