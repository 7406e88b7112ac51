import { Screen } from '../../shared/ui/Screen';

export function ProfilesScreen() {
  return <Screen title="Profiles">{null}</Screen>;
}
