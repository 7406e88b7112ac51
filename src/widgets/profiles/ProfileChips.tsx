import { selectProfiles } from '../../features/profiles/profileSelectors';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { useAppSelector } from '../../store/hooks';

type ProfileChipsProps = {
  label: string;
  value: string | null;
  onChange: (profileId: string) => void;
};

export function ProfileChips(props: ProfileChipsProps) {
  const profiles = useAppSelector(selectProfiles);
  return (
    <ChipGroup {...props} options={profiles.map(({ id, name }) => ({ value: id, label: name }))} />
  );
}
