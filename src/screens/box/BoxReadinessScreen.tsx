import { Screen } from '../../shared/ui/Screen';

export function BoxReadinessScreen() {
  return <Screen title="BoxReadiness">{null}</Screen>;
}
