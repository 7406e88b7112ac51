import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScriptActionsSheet } from './ScriptActionsSheet';
import { ScriptStateBadge } from './ScriptStateBadge';
import type { SegmentProps } from './SegmentProps';
import { isUnusableStatus } from '../../domain/scripts/codeCheck';
import type { ResolvedScript } from '../../domain/scripts/script';
import { isReactivatable } from '../../domain/scripts/scriptQueries';
import { formatShortDate } from '../../shared/format/formatDate';
import { ListRow } from '../../shared/ui/ListRow';

type EarlierScriptRowProps = SegmentProps & { script: ResolvedScript };

export function EarlierScriptRow({ summary, script, today, isEditable }: EarlierScriptRowProps) {
  const { t } = useTranslation('medicationDetail', { keyPrefix: 'scripts' });
  const { t: tScripts } = useTranslation('scripts');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { pickupDate, check } = script;
  const isInvalid = !script.isUsed && isUnusableStatus(check?.status);
  // Moving or deleting a dispensed supply would let its code be used again.
  const hasActions = isEditable && !script.isUsed;

  return (
    <>
      <ListRow
        title={t(pickupDate ? 'pickedUpOn' : 'savedOn', {
          date: formatShortDate(pickupDate ?? script.savedDate, today),
        })}
        subtitle={script.prescriber}
        trailing={<ScriptStateBadge state={isInvalid ? 'invalid' : script.state} />}
        actionHint={
          hasActions
            ? tScripts(isReactivatable(script, today) ? 'actions.openEarlier' : 'actions.open')
            : undefined
        }
        onPress={hasActions ? () => setIsSheetOpen(true) : undefined}
      />
      {hasActions && (
        <ScriptActionsSheet
          isOpen={isSheetOpen}
          summary={summary}
          script={script}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
