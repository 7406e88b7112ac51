import { Screen } from '../../shared/ui/Screen';

export function VisitPrepScreen() {
  return <Screen title="VisitPrep">{null}</Screen>;
}
