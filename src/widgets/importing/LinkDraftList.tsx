import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatScriptTitle } from './formatScriptTitle';
import { RemoveLinkButton } from './RemoveLinkButton';
import { getLocalDate } from '../../domain/calendar/calendarDate';
import type { LinkDraft } from '../../domain/importing/linkDraft';
import { useAction } from '../../features/actions/useAction';
import { assignLinkDraft } from '../../features/importing/linkDraftThunks';
import { useImportTarget } from '../../features/importing/useImportTarget';
import { selectHasSeveralProfiles } from '../../features/profiles/profileSelectors';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatDate } from '../../shared/format/formatDate';
import { joinDetails } from '../../shared/format/formatText';
import { spacing } from '../../shared/theme/scales';
import { ListRow } from '../../shared/ui/ListRow';
import { RowGroup } from '../../shared/ui/RowGroup';
import { SectionTitle } from '../../shared/ui/SectionTitle';
import { useAppSelector } from '../../store/hooks';
import { ProfileChips } from '../profiles/ProfileChips';

type LinkDraftListProps = { drafts: readonly LinkDraft[]; onSelect: (draft: LinkDraft) => void };

export function LinkDraftList({ drafts, onSelect }: LinkDraftListProps) {
  const { t } = useTranslation('importing', { keyPrefix: 'drafts' });
  const hasSeveralProfiles = useAppSelector(selectHasSeveralProfiles);
  return (
    <>
      <SectionTitle title={t('waiting', { count: drafts.length })} />
      <RowGroup>
        {drafts.map(draft => (
          <View key={draft.id}>
            <LinkDraftRow draft={draft} onPress={() => onSelect(draft)} />
            {hasSeveralProfiles && !draft.medicationId && <DraftProfileChips draft={draft} />}
          </View>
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
  const date = formatDate(getLocalDate(draft.createdAt), today);

  return (
    <ListRow
      icon={MessageSquareText}
      title={formatScriptTitle(draft)}
      subtitle={joinDetails(medication?.name, t('added', { date }))}
      onPress={onPress}
      actions={<RemoveLinkButton scriptLink={draft} />}
    />
  );
}

function DraftProfileChips({ draft }: Pick<LinkDraftRowProps, 'draft'>) {
  const { t } = useTranslation('importing', { keyPrefix: 'drafts' });
  const { runAction } = useAction();
  return (
    <View style={styles.profiles}>
      <ProfileChips
        label={t('owner')}
        value={draft.profileId}
        onChange={profileId => runAction(assignLinkDraft(draft, profileId))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ profiles: { paddingBottom: spacing.lg } });
