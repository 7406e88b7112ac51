import { intersection, union } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FillStep } from '../../../domain/box/listFillSteps';
import { toEpochDay } from '../../../domain/calendar/calendarDate';
import type { Slot } from '../../../domain/schedules/schedule';
import type { StockCount } from '../../../domain/stock/stockChanges';
import { useAction } from '../../../features/actions/useAction';
import { selectSummary } from '../../../features/medications/medicationSelectors';
import { selectToday } from '../../../features/runtime/runtimeSelectors';
import { createBlankCountValues } from '../../../features/stock/countValues';
import { recountStock } from '../../../features/stock/stockThunks';
import { formatNumber } from '../../../shared/format/formatQuantity';
import { formatMedicationName } from '../../../shared/format/formatText';
import { Button } from '../../../shared/ui/Button';
import { Sheet } from '../../../shared/ui/Sheet';
import { useAppSelector } from '../../../store/hooks';
import { CountForm } from '../../stock/CountForm';

type PackCountButtonProps = {
  step: FillStep;
  /** The answer from an earlier count of this fill. */
  takenSlots: readonly Slot[];
  onCounted: (takenSlots: Slot[]) => void;
};

/** Corrects the pack stock in the middle of a step, which recalculates the step's cells. */
export function PackCountButton({ step, takenSlots, onCounted }: PackCountButtonProps) {
  const { t } = useTranslation(['box', 'common']);
  const { medication } = step.entry;
  const today = useAppSelector(selectToday);
  const summary = useAppSelector(state => selectSummary(state, medication.id));
  const { runAction, isPending } = useAction();
  const [isOpen, setIsOpen] = useState(false);
  // The fill began by asking about today's cells, and `step.takenPackSlots` is that answer.
  const answeredSlots = step.cells
    .filter(cell => cell.day === toEpochDay(today) && cell.scheduledAmount > 0)
    .map(cell => cell.slot);

  function saveCount(count: StockCount) {
    const slots = union(count.takenSlots, intersection(step.takenPackSlots, answeredSlots));
    runAction(recountStock(medication.id, { ...count, takenSlots: slots }), {
      onSuccess: () => {
        onCounted(count.takenSlots);
        setIsOpen(false);
      },
    });
  }

  return (
    <>
      <Button
        label={t('step.correctCount')}
        variant="plain"
        isSmall
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('packCount.title')}
        subtitle={formatMedicationName(medication)}
        onClose={() => setIsOpen(false)}
      >
        {summary && (
          <CountForm
            summary={summary}
            initialValues={createBlankCountValues(summary, takenSlots)}
            answeredSlots={answeredSlots}
            label={t('packCount.label')}
            hint={t('packCount.hint', { quantity: formatNumber(step.packQuantity) })}
            submitLabel={t('common:actions.save')}
            isPending={isPending}
            onSubmit={saveCount}
          />
        )}
      </Sheet>
    </>
  );
}
