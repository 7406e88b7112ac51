import { Screen } from '../../shared/ui/Screen';

export function PaywallScreen() {
  return <Screen title="Paywall">{null}</Screen>;
}
