import { useTranslation } from 'react-i18next';

import { useAction } from '../../features/actions/useAction';
import { queueScriptLinks } from '../../features/importing/linkDraftThunks';
import { parseCodeField } from '../../features/review/scriptValues';
import type { RejectedLink } from '../../features/review/useCodeInput';
import { Banner } from '../../shared/ui/Banner';
import { Button } from '../../shared/ui/Button';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';

type RejectedLinkNoticeProps = {
  link: RejectedLink;
  profileId: string;
  onAccept: (link: RejectedLink) => void;
  onQueued: () => void;
};

export function RejectedLinkNotice({
  link,
  profileId,
  onAccept,
  onQueued,
}: RejectedLinkNoticeProps) {
  const { t } = useTranslation('scripts', { keyPrefix: 'codeField' });
  const dispatch = useAppDispatch();
  const { runAction, isPending } = useAction();
  const { linkName, formName } = link;

  function queueLink() {
    runAction(queueScriptLinks([parseCodeField(link.text)], profileId), {
      onSuccess: drafts => {
        if (drafts.length > 0) {
          dispatch(toastShown({ message: t('queued', { linkName }) }));
        }
        onQueued();
      },
    });
  }

  return (
    <>
      <Banner tone="danger" message={t('otherMedication', { linkName, formName })} />
      <Button
        isSmall
        variant="secondary"
        label={t('queue')}
        isLoading={isPending}
        onPress={queueLink}
      />
      {link.canBeSameProduct && (
        <Button isSmall variant="neutral" label={t('accept')} onPress={() => onAccept(link)} />
      )}
    </>
  );
}
