import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import TicketX from 'lucide-react-native/icons/ticket-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from './NoticeCard';
import { SavedCodeNotice } from './SavedCodeNotice';
import type { ImportedScript } from '../../domain/importing/importedScript';
import type { LinkRequest } from '../../domain/importing/linkDraft';
import { MAX_PAGE_MEGABYTES } from '../../domain/limits';
import type { LinkProblem } from '../../features/importing/importScriptLink';
import type { ScriptPageErrorCode } from '../../services/ScriptPageService';
import { Button } from '../../shared/ui/Button';

type LinkProblemNoticeProps = {
  request: LinkRequest;
  problem: LinkProblem;
  onRetry: (request: LinkRequest) => void;
  onOpenReview: (request: LinkRequest, imported: ImportedScript) => void;
  onDismiss: () => void;
};

function getFailureMessageKey({ code }: LinkRequest, errorCode: ScriptPageErrorCode) {
  if (errorCode === 'httpStatus') {
    return 'refusedMessage';
  }
  return code ? 'messageWithCode' : 'message';
}

/** Says why a link did not open Review, and offers the ways on. */
export function LinkProblemNotice({
  request,
  problem,
  onRetry,
  onOpenReview,
  onDismiss,
}: LinkProblemNoticeProps) {
  const { t } = useTranslation(['importing', 'common']);
  const dismissButton = <Button label={t('link.useAnother')} onPress={onDismiss} />;

  switch (problem.kind) {
    case 'alreadySaved':
      return (
        <SavedCodeNotice savedCode={problem.savedCode} errorCode={problem.errorCode}>
          {dismissButton}
        </SavedCodeNotice>
      );
    case 'unusable': {
      const { status, imported } = problem;
      return (
        <NoticeCard
          icon={TicketX}
          hue="orange"
          title={t(`unusable.${status}.title`)}
          message={t(`unusable.${status}.message`)}
        >
          {dismissButton}
          {imported && (
            <Button
              variant="secondary"
              label={t('unusable.addWithoutCode')}
              onPress={() => onOpenReview(request, imported)}
            />
          )}
        </NoticeCard>
      );
    }
    case 'fetchFailed':
      return (
        <NoticeCard
          icon={problem.errorCode === 'network' ? WifiOff : CloudAlert}
          hue="amber"
          title={t(`fetchFailed.titles.${problem.errorCode}`, { max: MAX_PAGE_MEGABYTES })}
          message={t(`fetchFailed.${getFailureMessageKey(request, problem.errorCode)}`)}
        >
          <Button label={t('common:actions.retry')} onPress={() => onRetry(request)} />
          <Button
            variant="secondary"
            label={t('fetchFailed.typeDetails')}
            onPress={() => onOpenReview(request, problem.imported)}
          />
        </NoticeCard>
      );
  }
}
