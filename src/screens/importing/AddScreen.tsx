import { Screen } from '../../shared/ui/Screen';

export function AddScreen() {
  return <Screen title="Add">{null}</Screen>;
}
