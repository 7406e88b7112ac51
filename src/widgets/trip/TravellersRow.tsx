import { xor } from 'es-toolkit/array';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectProfiles } from '../../features/profiles/profileSelectors';
import { formatList } from '../../shared/format/formatText';
import { Button } from '../../shared/ui/Button';
import { ListRow } from '../../shared/ui/ListRow';
import { OptionRow } from '../../shared/ui/OptionRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { Sheet } from '../../shared/ui/Sheet';
import { useAppSelector } from '../../store/hooks';
import { ProfileAvatar } from '../profiles/ProfileAvatar';

type TravellersRowProps = { profileIds: string[]; onChange: (profileIds: string[]) => void };

export function TravellersRow({ profileIds, onChange }: TravellersRowProps) {
  const { t } = useTranslation('trip');
  const travellers = useAppSelector(selectProfiles).filter(({ id }) => profileIds.includes(id));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function confirmSelection(selectedIds: string[]) {
    onChange(selectedIds);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon={Users}
        label={t('travellers')}
        title={formatList(travellers.map(({ name }) => name))}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={t('travellers')} onClose={() => setIsSheetOpen(false)}>
        <TravellersForm profileIds={profileIds} onChange={confirmSelection} />
      </Sheet>
    </>
  );
}

function TravellersForm({ profileIds, onChange }: TravellersRowProps) {
  const { t } = useTranslation('trip');
  const profiles = useAppSelector(selectProfiles);
  const [selectedIds, setSelectedIds] = useState(profileIds);

  return (
    <>
      <RowGroup isPlain>
        {profiles.map(profile => (
          <OptionRow
            key={profile.id}
            role="checkbox"
            title={profile.name}
            leading={<ProfileAvatar profile={profile} />}
            isSelected={selectedIds.includes(profile.id)}
            onPress={() => setSelectedIds(xor(selectedIds, [profile.id]))}
          />
        ))}
      </RowGroup>
      <Button
        label={t('confirmTravellers')}
        isDisabled={selectedIds.length === 0}
        onPress={() => onChange(selectedIds)}
      />
    </>
  );
}
