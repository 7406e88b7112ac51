import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '../../domain/calendar/calendarDate';
import type { LinkDraft } from '../../domain/importing/linkDraft';
import { useAction } from '../../features/actions/useAction';
import { removeLinkDraft } from '../../features/importing/linkDraftThunks';
import { useImportTarget } from '../../features/importing/useImportTarget';
import { selectToday } from '../../features/session/sessionSelectors';
import { formatDate } from '../../shared/format/formatDate';
import { joinDetails } from '../../shared/format/formatText';
import { useIsLargeText } from '../../shared/theme/useIsLargeText';
import { Button } from '../../shared/ui/Button';
import { IconButton } from '../../shared/ui/IconButton';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionTitle } from '../../shared/ui/SectionTitle';
import { useAppSelector } from '../../store/hooks';

const ENDING_LENGTH = 4;

type LinkDraftListProps = { drafts: readonly LinkDraft[]; onSelect: (draft: LinkDraft) => void };

export function LinkDraftList({ drafts, onSelect }: LinkDraftListProps) {
  const { t } = useTranslation('importing', { keyPrefix: 'drafts' });
  return (
    <>
      <SectionTitle title={t('waiting', { count: drafts.length })} />
      <RowGroup>
        {drafts.map(draft => (
          <LinkDraftRow key={draft.id} draft={draft} onPress={() => onSelect(draft)} />
        ))}
      </RowGroup>
    </>
  );
}

type LinkDraftRowProps = { draft: LinkDraft; onPress: () => void };

function LinkDraftRow({ draft, onPress }: LinkDraftRowProps) {
  const { t } = useTranslation('importing', { keyPrefix: 'drafts' });
  const today = useAppSelector(selectToday);
  const { medication } = useImportTarget(draft.medicationId);
  const { runUndoableAction } = useAction();
  const isLargeText = useIsLargeText();
  const ending = (draft.code ?? draft.link)?.slice(-ENDING_LENGTH);
  const date = formatDate(getLocalDate(draft.createdAt), today);
  const removeLabel = t('removeLabel', { ending });
  const removeDraft = () => runUndoableAction(removeLinkDraft(draft), t('removed'));

  return (
    <ListRow
      icon={MessageSquareText}
      title={t('title', { ending })}
      subtitle={joinDetails(medication?.name, t('added', { date }))}
      onPress={onPress}
      actions={
        isLargeText ? (
          <Button
            isSmall
            variant="neutral"
            label={t('remove')}
            accessibleName={removeLabel}
            onPress={removeDraft}
          />
        ) : (
          <IconButton variant="surface" icon={X} label={removeLabel} onPress={removeDraft} />
        )
      }
    />
  );
}
