import type { PersonDescription } from './ExportDocument';
import type { Contact, Profile } from '../../domain/profiles/profile';
import { formatDateWithYear } from '../../shared/format/formatDate';
import { i18n } from '../../shared/i18n/i18n';

const t = i18n.getFixedT(null, 'documents', 'person');

/** Returns null while the profile has only its default name. */
export function findPersonName({ fullName, name }: Profile): string | null {
  return fullName || (name === i18n.t('primaryProfileName') ? null : name);
}

/** Returns the groups that are not empty. */
export function listContactGroups(profile: Profile) {
  const { pharmacyName, pharmacyPhone } = profile;
  const pharmacies: Contact[] =
    pharmacyName || pharmacyPhone ? [{ name: pharmacyName, role: '', phone: pharmacyPhone }] : [];
  const groups = [
    { kind: 'contacts', contacts: profile.contacts },
    { kind: 'prescribers', contacts: profile.prescribers },
    { kind: 'pharmacies', contacts: pharmacies },
  ] as const;
  return groups
    .filter(({ contacts }) => contacts.length > 0)
    .map(group => ({ ...group, label: t(group.kind, { count: group.contacts.length }) }));
}

/** "Anna Citizen (daughter) 0491 570 156" */
function formatContact({ name, role, phone }: Contact): string {
  return [name, role && `(${role})`, phone].filter(Boolean).join(' ');
}

export function describePerson(profile: Profile): PersonDescription {
  const { birthDate, allergies } = profile;
  return {
    name: findPersonName(profile),
    birthDate: birthDate ? t('born', { date: formatDateWithYear(birthDate) }) : '',
    allergies: allergies || t('notRecorded'),
    contactLines: listContactGroups(profile).map(
      ({ label, contacts }) => `${label}: ${contacts.map(formatContact).join('; ')}`,
    ),
  };
}
