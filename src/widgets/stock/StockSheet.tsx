import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CountForm } from './CountForm';
import { QuantityForm } from './QuantityForm';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { StockCount } from '../../domain/stock/stockChanges';
import { describeCountResult } from '../../features/stock/describeStock';
import { recountStock } from '../../features/stock/stockThunks';
import { useStockAction } from '../../features/stock/useStockAction';
import { useStockAdjustment } from '../../features/stock/useStockAdjustment';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { MedicationSheet } from '../medication/MedicationSheet';

const MODES = ['set', 'add', 'remove'] as const;

type StockFormProps = { summary: MedicationSummary; onClose: () => void };

export function StockSheet({ isOpen, summary, onClose }: StockFormProps & { isOpen: boolean }) {
  const { t } = useTranslation('medicationDetail');
  return (
    <MedicationSheet
      isOpen={isOpen}
      title={t('stock.sheetTitle')}
      medication={summary.medication}
      onClose={onClose}
    >
      <StockForm summary={summary} onClose={onClose} />
    </MedicationSheet>
  );
}

function StockForm({ summary, onClose }: StockFormProps) {
  const { t } = useTranslation(['medicationDetail', 'common']);
  const { id } = summary.medication;
  const { runStockAction, isPending } = useStockAction(id);
  const applyAdjustment = useStockAdjustment(summary.medication);
  const [mode, setMode] = useState<(typeof MODES)[number]>('set');

  function saveCount(count: StockCount) {
    runStockAction(recountStock(id, count), result => describeCountResult(count, result), onClose);
  }

  return (
    <>
      <SegmentedControl
        options={MODES.map(value => ({ value, label: t(`stock.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'set' ? (
        <CountForm
          summary={summary}
          submitLabel={t('common:actions.save')}
          isPending={isPending}
          onSubmit={saveCount}
        />
      ) : (
        <QuantityForm
          label={t(`stock.amounts.${mode}`)}
          hint={mode === 'add' ? t('stock.addHint') : undefined}
          medication={summary.medication}
          onSubmit={quantity => applyAdjustment(mode === 'add' ? quantity : -quantity, onClose)}
        />
      )}
    </>
  );
}
