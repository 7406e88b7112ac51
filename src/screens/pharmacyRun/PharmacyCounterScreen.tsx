import { useIsFocused } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { getScriptReadiness } from '../../domain/pharmacyRun/pharmacyRunQueries';
import { splitCounterLines } from '../../features/pharmacyRun/splitCounterLines';
import { type CounterLine, useCounterLines } from '../../features/pharmacyRun/useCounterLines';
import { DiscardEditsGuard } from '../../shared/forms/DiscardEditsGuard';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/Screen';
import { CounterReview } from '../../widgets/pharmacyRun/CounterReview';
import { CounterStep } from '../../widgets/pharmacyRun/CounterStep';
import { NextCodesOffer } from '../../widgets/pharmacyRun/NextCodesOffer';

function isAwaitingNextCode({ draft, summary, isRecorded }: CounterLine): boolean {
  return isRecorded && !draft.owingId && getScriptReadiness(summary) === 'awaitingCode';
}

/** A step for each code and one for all other items, a review that records them, and their next codes. */
export function PharmacyCounterScreen({ navigation, route }: StackScreenProps<'PharmacyCounter'>) {
  const { t } = useTranslation('pharmacyRun', { keyPrefix: 'counter' });
  const { itemIds, isAlreadyCollected } = route.params;
  const isFocused = useIsFocused();
  const { lines, hasEdits, updateDraft } = useCounterLines(itemIds);
  const [stage, setStage] = useState<'counter' | 'review' | 'saved'>(
    isAlreadyCollected ? 'review' : 'counter',
  );
  const [requestedStepIndex, setRequestedStepIndex] = useState(0);
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);

  const { ticketLines, requestLines } = splitCounterLines(lines);
  const stepCount = ticketLines.length + (requestLines.length > 0 ? 1 : 0);
  const stepIndex = Math.min(requestedStepIndex, stepCount - 1);
  const awaitingLines = lines.filter(isAwaitingNextCode);
  const isFinished = stage === 'saved' && awaitingLines.length === 0;

  // The guard must render as disabled before the screen can close.
  useEffect(() => {
    if (isFinished && isFocused) {
      navigation.popToTop();
    }
  }, [isFinished, isFocused, navigation]);

  if (lines.length === 0) {
    return (
      <Screen title={t('title')}>
        <EmptyState icon={ShoppingBag} title={t('emptyTitle')} message={t('emptyMessage')} />
      </Screen>
    );
  }
  if (stage === 'saved' && !isFinished) {
    return <NextCodesOffer lines={awaitingLines} onClose={() => navigation.popToTop()} />;
  }

  return (
    <>
      {stage === 'counter' ? (
        <CounterStep
          ticketLine={ticketLines[stepIndex]}
          requestLines={requestLines}
          stepIndex={stepIndex}
          stepCount={stepCount}
          onStepChange={index =>
            index < stepCount ? setRequestedStepIndex(index) : setStage('review')
          }
        />
      ) : (
        <CounterReview
          lines={lines}
          chosenDate={chosenDate}
          isAlreadyCollected={isAlreadyCollected}
          onDateChange={setChosenDate}
          onDraftChange={updateDraft}
          onBack={isAlreadyCollected ? undefined : () => setStage('counter')}
          onSaved={() => setStage('saved')}
        />
      )}
      <DiscardEditsGuard hasUnsavedEdits={hasEdits && stage !== 'saved'} />
    </>
  );
}
