import { Screen } from '../../shared/ui/Screen';

export function PharmacyRunScreen() {
  return <Screen title="PharmacyRun">{null}</Screen>;
}
