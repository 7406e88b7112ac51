import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonQuestion } from './PersonQuestion';
import type { PeopleForm } from '../../features/restore/usePeopleForm';
import { selectEntitlement } from '../../features/settings/settingsSelectors';
import { FormTextField } from '../../shared/forms/FormField';
import { Banner } from '../../shared/ui/Banner';
import { Card } from '../../shared/ui/Card';
import { useAppSelector } from '../../store/hooks';

type PeopleFieldsProps = { form: PeopleForm };

export function PeopleFields({ form }: PeopleFieldsProps) {
  const { t } = useTranslation('transfer', { keyPrefix: 'people' });
  const isFree = useAppSelector(selectEntitlement) === 'free';
  // Restore is in a sheet, which is already a surface.
  const Section = form.mode === 'restore' ? Fragment : Card;
  return (
    <>
      {form.questions.people.map((person, index) => (
        <Section key={person.profile.id}>
          <PersonQuestion form={form} person={person} index={index} />
        </Section>
      ))}
      {form.isOwnNameRequired && (
        <Section>
          <FormTextField
            control={form.control}
            name="ownName"
            label={t('ownNameLabel')}
            hint={t('ownNameHint')}
            autoCapitalize="words"
          />
        </Section>
      )}
      {form.mode === 'restore' && form.hasNewPerson && isFree && (
        <Banner tone="warning" message={t('readOnlyNote')} />
      )}
    </>
  );
}
