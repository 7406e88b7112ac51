import { Screen } from '../../shared/ui/Screen';

export function CardDetailScreen() {
  return <Screen>{null}</Screen>;
}
