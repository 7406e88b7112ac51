import { Screen } from '../../shared/ui/Screen';

export function RecoveryScreen() {
  return <Screen title="Recovery">{null}</Screen>;
}
