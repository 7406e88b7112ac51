import { Screen } from '../../shared/ui/Screen';

export function BoxSetupScreen() {
  return <Screen title="BoxSetup">{null}</Screen>;
}
