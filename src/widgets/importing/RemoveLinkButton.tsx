import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { getScriptEnding } from './formatScriptTitle';
import type { ScriptLink } from '../../domain/importing/linkDraft';
import { useAction } from '../../features/actions/useAction';
import { removeLinkDraft } from '../../features/importing/linkDraftThunks';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Button } from '../../shared/ui/Button';
import { IconButton } from '../../shared/ui/IconButton';

type RemoveLinkButtonProps = {
  scriptLink: ScriptLink;
  /** Shows text instead of the icon, as large text always does. */
  isLabelled?: boolean;
};

export function RemoveLinkButton({ scriptLink, isLabelled }: RemoveLinkButtonProps) {
  const { t } = useTranslation('importing', { keyPrefix: 'drafts' });
  const { runUndoableAction } = useAction();
  const isLargeText = useIsLargeText();
  const label = t('removeLabel', { ending: getScriptEnding(scriptLink) });
  const removeDraft = () => runUndoableAction(removeLinkDraft(scriptLink), t('removed'));

  return isLargeText || isLabelled ? (
    <Button
      isSmall
      variant="neutral"
      label={t('remove')}
      accessibleName={label}
      onPress={removeDraft}
    />
  ) : (
    <IconButton variant="surface" icon={X} label={label} onPress={removeDraft} />
  );
}
