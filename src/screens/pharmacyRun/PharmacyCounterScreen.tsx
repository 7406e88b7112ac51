import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCounterLines } from '../../features/pharmacyRun/useCounterLines';
import { DiscardEditsGuard } from '../../shared/forms/DiscardEditsGuard';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/Screen';
import { CounterReview } from '../../widgets/pharmacyRun/CounterReview';
import { CounterStep } from '../../widgets/pharmacyRun/CounterStep';

/** One step for each item, and then a review that records them all. */
export function PharmacyCounterScreen({ navigation, route }: StackScreenProps<'PharmacyCounter'>) {
  const { t } = useTranslation('pharmacyRun', { keyPrefix: 'counter' });
  const { lines, hasEdits, updateDraft } = useCounterLines(route.params.itemIds);
  const [stepIndex, setStepIndex] = useState(0);
  const [isSaved, setIsSaved] = useState(false);
  const line = lines[stepIndex];

  // The guard must render as disabled before the screen can close.
  useEffect(() => {
    if (isSaved) {
      navigation.popToTop();
    }
  }, [isSaved, navigation]);

  if (lines.length === 0) {
    return (
      <Screen title={t('title')}>
        <EmptyState icon={ShoppingBag} title={t('emptyTitle')} message={t('emptyMessage')} />
      </Screen>
    );
  }

  return (
    <>
      {line ? (
        <CounterStep
          line={line}
          stepIndex={stepIndex}
          stepCount={lines.length}
          onStepChange={setStepIndex}
        />
      ) : (
        <CounterReview
          lines={lines}
          onDraftChange={updateDraft}
          onBack={() => setStepIndex(lines.length - 1)}
          onSaved={() => setIsSaved(true)}
        />
      )}
      <DiscardEditsGuard hasUnsavedEdits={hasEdits && !isSaved} />
    </>
  );
}
