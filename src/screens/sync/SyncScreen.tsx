import { Screen } from '../../shared/ui/Screen';

export function SyncScreen() {
  return <Screen title="Sync">{null}</Screen>;
}
