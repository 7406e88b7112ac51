type ProfileSwitcherProps = { variant: 'onBrand' | 'surface' };

export function ProfileSwitcher(_props: ProfileSwitcherProps) {
  return null;
}
