import { useState } from 'react';

import { selectSyncConfiguration } from '../../features/sync/syncSelectors';
import type { SyncDirectory } from '../../services/SyncService';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { SyncIntroStep } from '../../widgets/sync/SyncIntroStep';
import { SyncJoinStep } from '../../widgets/sync/SyncJoinStep';
import { SyncKeyStep } from '../../widgets/sync/SyncKeyStep';
import { SyncStatusStep } from '../../widgets/sync/SyncStatusStep';

type Step = { name: 'overview' | 'key' } | { name: 'join'; directory: SyncDirectory };

export function SyncScreen({ route }: StackScreenProps<'Sync'>) {
  const configuration = useAppSelector(selectSyncConfiguration);
  const [step, setStep] = useState<Step>({ name: 'overview' });
  const showOverview = () => setStep({ name: 'overview' });
  const showKey = () => setStep({ name: 'key' });

  if (step.name === 'join') {
    return <SyncJoinStep directory={step.directory} onJoined={showOverview} onReset={showKey} />;
  }
  if (!configuration) {
    return (
      <SyncIntroStep
        isJoining={route.params?.isJoining ?? false}
        onEnabled={showKey}
        onKeyRequired={directory => setStep({ name: 'join', directory })}
      />
    );
  }
  return step.name === 'key' ? (
    <SyncKeyStep configuration={configuration} onClose={showOverview} />
  ) : (
    <SyncStatusStep configuration={configuration} onShowKey={showKey} />
  );
}
