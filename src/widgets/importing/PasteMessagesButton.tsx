import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useTranslation } from 'react-i18next';

import type { LinkDraft } from '../../domain/importing/linkDraft';
import { useAction } from '../../features/actions/useAction';
import { queueClipboardLinks } from '../../features/importing/linkDraftThunks';
import type { AddScriptParams } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/Button';

type PasteMessagesButtonProps = Pick<AddScriptParams, 'earlierStepCount'>;

/** Imports every script link on the clipboard. If there is none, a toast says so. */
export function PasteMessagesButton({ earlierStepCount }: PasteMessagesButtonProps) {
  const { t } = useTranslation('importing', { keyPrefix: 'link' });
  const navigation = useNavigation();
  const { runAction, isPending } = useAction();

  function openDrafts(requests: LinkDraft[]) {
    if (requests.length > 0) {
      navigation.navigate('NewRepeats', { requests, earlierStepCount });
    }
  }

  return (
    <Button
      icon={ClipboardPaste}
      label={t('pasteMessages')}
      isLoading={isPending}
      onPress={() => runAction(queueClipboardLinks(), { onSuccess: openDrafts })}
    />
  );
}
