import { Screen } from '../../shared/ui/Screen';

export function BoxScreen() {
  return <Screen title="Box">{null}</Screen>;
}
