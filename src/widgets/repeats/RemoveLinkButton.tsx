import { useTranslation } from 'react-i18next';

import { RowButton } from './RowButton';
import type { ScriptLink } from '../../domain/importing/linkDraft';
import { useAction } from '../../features/actions/useAction';
import { removeLinkDraft } from '../../features/importing/linkDraftThunks';

type RemoveLinkButtonProps = { scriptLink: ScriptLink; name: string };

export function RemoveLinkButton({ scriptLink, name }: RemoveLinkButtonProps) {
  const { t } = useTranslation('importing');
  const { runUndoableAction } = useAction();
  return (
    <RowButton
      variant="neutral"
      label={t('repeats.remove')}
      accessibleName={t('repeats.removeLabel', { name })}
      onPress={() => runUndoableAction(removeLinkDraft(scriptLink), t('drafts.removed'))}
    />
  );
}
