import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileAvatar } from './ProfileAvatar';
import { ProfileForm } from './ProfileForm';
import { ReadOnlyBanner } from './ReadOnlyBanner';
import { PRIMARY_PROFILE_ID } from '../../domain/profiles/profile';
import { useAction } from '../../features/actions/useAction';
import { deleteProfile } from '../../features/profiles/profileThunks';
import type { ProfileOverview } from '../../features/profiles/selectProfileOverviews';
import { joinDetails } from '../../shared/format/formatText';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Dialog } from '../../shared/ui/Dialog';
import { ListRow } from '../../shared/ui/ListRow';
import { Sheet } from '../../shared/ui/Sheet';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';

type ProfileRowProps = { overview: ProfileOverview };

/** A row that opens the sheet for editing or deleting its profile. */
export function ProfileRow({
  overview: { profile, medicationCount, isReadOnly },
}: ProfileRowProps) {
  const { t } = useTranslation(['profiles', 'common']);
  const dispatch = useAppDispatch();
  const { runAction, isPending } = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const { id, name } = profile;

  function requestDeletion() {
    closeSheet();
    setIsDialogOpen(true);
  }

  function confirmDeletion() {
    runAction(deleteProfile(id), {
      onSuccess: () => dispatch(toastShown({ message: t('deletion.done', { name }) })),
    });
  }

  return (
    <>
      <ListRow
        leading={<ProfileAvatar profile={profile} />}
        title={name}
        subtitle={joinDetails(
          t('status.medicationCount', { count: medicationCount }),
          isReadOnly && t('status.readOnly'),
        )}
        trailing={
          <AppText variant="bodyStrong" color="accent">
            {t('editAction')}
          </AppText>
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={isReadOnly ? name : t('edit')} onClose={closeSheet}>
        {isReadOnly ? (
          <ReadOnlyBanner profileId={id} />
        ) : (
          <ProfileForm profile={profile} onSaved={closeSheet} />
        )}
        {id !== PRIMARY_PROFILE_ID && (
          <Button
            label={t('deletion.action')}
            icon={Trash}
            variant="danger"
            onPress={requestDeletion}
          />
        )}
      </Sheet>
      <Dialog
        isOpen={isDialogOpen}
        title={t('deletion.title', { name })}
        message={t('deletion.message')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        isPending={isPending}
        onConfirm={confirmDeletion}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
