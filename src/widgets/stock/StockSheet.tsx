import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CountForm } from './CountForm';
import { QuantityForm } from './QuantityForm';
import type { MedicationSummary } from '../../domain/medications/summarizeMedication';
import type { StockCount } from '../../domain/stock/stockChanges';
import { useAction } from '../../features/actions/useAction';
import { recountStock } from '../../features/stock/stockThunks';
import { useStockAdjustment } from '../../features/stock/useStockAdjustment';
import { formatQuantity } from '../../shared/format/formatQuantity';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { MedicationSheet } from '../medication/MedicationSheet';

const MODES = ['set', 'add', 'remove'] as const;

type StockFormProps = { summary: MedicationSummary; onClose: () => void };

export function StockSheet({ isOpen, summary, onClose }: StockFormProps & { isOpen: boolean }) {
  const { t } = useTranslation('cardDetail');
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
  const { t } = useTranslation(['cardDetail', 'common']);
  const { id, unit } = summary.medication;
  const { runUndoableAction } = useAction();
  const applyAdjustment = useStockAdjustment(summary.medication);
  const [mode, setMode] = useState<(typeof MODES)[number]>('set');

  function saveCount(count: StockCount) {
    runUndoableAction(
      recountStock(id, count),
      t('stock.counted', { quantity: formatQuantity(count.packQuantity, unit) }),
      onClose,
    );
  }

  return (
    <>
      <SegmentedControl
        options={MODES.map(value => ({ value, label: t(`stock.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'set' ? (
        <CountForm summary={summary} submitLabel={t('common:actions.save')} onSubmit={saveCount} />
      ) : (
        <QuantityForm
          label={t(`stock.amounts.${mode}`)}
          hint={mode === 'add' ? t('stock.addHint') : undefined}
          unit={unit}
          onSubmit={quantity => applyAdjustment(mode === 'add' ? quantity : -quantity, onClose)}
        />
      )}
    </>
  );
}
