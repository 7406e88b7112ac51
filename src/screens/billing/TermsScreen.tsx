import { Screen } from '../../shared/ui/Screen';

export function TermsScreen() {
  return <Screen title="Terms">{null}</Screen>;
}
