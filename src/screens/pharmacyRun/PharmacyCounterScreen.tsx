import { Screen } from '../../shared/ui/Screen';

export function PharmacyCounterScreen() {
  return <Screen title="PharmacyCounter">{null}</Screen>;
}
