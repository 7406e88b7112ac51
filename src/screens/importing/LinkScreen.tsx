import { Screen } from '../../shared/ui/Screen';

export function LinkScreen() {
  return <Screen title="Link">{null}</Screen>;
}
