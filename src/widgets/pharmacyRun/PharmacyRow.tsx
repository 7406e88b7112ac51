import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderButtons } from './OrderButtons';
import { PharmacyForm } from './PharmacyForm';
import { parsePhoneNumber } from '../../domain/pharmacyRun/parsePhoneNumber';
import type { PharmacyRunItem } from '../../domain/pharmacyRun/planPharmacyRun';
import type { Profile } from '../../domain/profiles/profile';
import { useOwnerLabel } from '../../features/profiles/useOwnerLabel';
import { ListRow } from '../../shared/ui/ListRow';
import { Sheet } from '../../shared/ui/Sheet';

type PharmacyRowProps = {
  profile: Profile;
  /** The selected items of `profile`. */
  items: readonly PharmacyRunItem[];
};

/** One person's pharmacy, which a tap edits. */
export function PharmacyRow({ profile, items }: PharmacyRowProps) {
  const { t } = useTranslation('pharmacyRun', { keyPrefix: 'pharmacy' });
  const ownerLabel = useOwnerLabel(profile.id);
  const [isEditing, setIsEditing] = useState(false);
  const { pharmacyName, pharmacyPhone } = profile;
  const phoneNumber = parsePhoneNumber(pharmacyPhone);

  return (
    <>
      <ListRow
        icon={Store}
        label={ownerLabel}
        title={pharmacyName || t(phoneNumber ? 'title' : 'add')}
        subtitle={phoneNumber ? pharmacyPhone : t('addHint')}
        onPress={() => setIsEditing(true)}
      />
      {phoneNumber ? (
        <OrderButtons profile={profile} items={items} phoneNumber={phoneNumber} />
      ) : null}
      <Sheet
        isOpen={isEditing}
        title={t('title')}
        subtitle={ownerLabel}
        onClose={() => setIsEditing(false)}
      >
        <PharmacyForm profile={profile} onSaved={() => setIsEditing(false)} />
      </Sheet>
    </>
  );
}
