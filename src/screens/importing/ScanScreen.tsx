import { Screen } from '../../shared/ui/Screen';

export function ScanScreen() {
  return <Screen title="Scan">{null}</Screen>;
}
