import { Screen } from '../../shared/ui/Screen';

export function TripScreen() {
  return <Screen title="Trip">{null}</Screen>;
}
