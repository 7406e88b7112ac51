import { Screen } from '../../shared/ui/Screen';

export function GuidedFillScreen() {
  return <Screen title="GuidedFill">{null}</Screen>;
}
