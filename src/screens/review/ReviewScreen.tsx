import { Screen } from '../../shared/ui/Screen';

export function ReviewScreen() {
  return <Screen title="Review">{null}</Screen>;
}
