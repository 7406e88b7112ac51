import { useTranslation } from 'react-i18next';

import type { LinkDraft } from '../../domain/importing/linkDraft';
import { useAction } from '../../features/actions/useAction';
import { moveLinkDrafts } from '../../features/importing/linkDraftThunks';
import { selectActiveProfileId, selectProfiles } from '../../features/profiles/profileSelectors';
import { Card } from '../../shared/ui/Card';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { useAppSelector } from '../../store/hooks';

type DraftProfileCardProps = { drafts: readonly LinkDraft[] };

/** A shared link is saved under whichever profile was active, so a carer can reassign it. */
export function DraftProfileCard({ drafts }: DraftProfileCardProps) {
  const { t } = useTranslation('importing');
  const profiles = useAppSelector(selectProfiles);
  const activeProfileId = useAppSelector(selectActiveProfileId);
  const { runAction } = useAction();
  const movableDrafts = drafts.filter(draft => draft.medicationId === undefined);
  if (profiles.length === 1 || movableDrafts.length === 0) {
    return null;
  }

  return (
    <Card>
      <ChipGroup
        label={t('drafts.owner', { count: movableDrafts.length })}
        options={profiles.map(({ id, name }) => ({ value: id, label: name }))}
        value={activeProfileId}
        onChange={profileId => runAction(moveLinkDrafts(movableDrafts, profileId))}
      />
    </Card>
  );
}
