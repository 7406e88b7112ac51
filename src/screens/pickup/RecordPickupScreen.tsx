import { Screen } from '../../shared/ui/Screen';

export function RecordPickupScreen() {
  return <Screen title="RecordPickup">{null}</Screen>;
}
