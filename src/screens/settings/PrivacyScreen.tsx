import { Screen } from '../../shared/ui/Screen';

export function PrivacyScreen() {
  return <Screen title="Privacy">{null}</Screen>;
}
