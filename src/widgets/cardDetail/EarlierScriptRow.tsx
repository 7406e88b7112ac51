import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScriptStateBadge } from './ScriptStateBadge';
import type { SegmentProps } from './SegmentProps';
import type { ResolvedScript } from '../../domain/scripts/script';
import { findSupplyPickup } from '../../domain/stock/stockEvent';
import { useAction } from '../../features/actions/useAction';
import { reactivateScript } from '../../features/scripts/scriptThunks';
import { formatShortDate } from '../../shared/format/formatDate';
import { Dialog } from '../../shared/ui/Dialog';
import { ListRow } from '../../shared/ui/ListRow';

type EarlierScriptRowProps = SegmentProps & { script: ResolvedScript };

export function EarlierScriptRow({ summary, script, today, isEditable }: EarlierScriptRowProps) {
  const { t } = useTranslation('cardDetail', { keyPrefix: 'scripts' });
  const { runUndoableAction } = useAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const pickup = findSupplyPickup(summary.stockEvents, script);
  const isReactivatable = isEditable && script.state === 'superseded' && script.expiryDate >= today;

  return (
    <>
      <ListRow
        title={t(pickup ? 'pickedUpOn' : 'savedOn', {
          date: formatShortDate(pickup?.date ?? script.savedDate, today),
        })}
        subtitle={script.prescriber}
        trailing={<ScriptStateBadge state={script.state} />}
        actionHint={isReactivatable ? t('reactivate') : undefined}
        onPress={isReactivatable ? () => setIsConfirming(true) : undefined}
      />
      <Dialog
        isOpen={isConfirming}
        title={t('reactivateTitle')}
        message={t('reactivateMessage')}
        confirmLabel={t('reactivateConfirm')}
        onConfirm={() =>
          runUndoableAction(reactivateScript(script.medicationId, script.id), t('reactivated'))
        }
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
