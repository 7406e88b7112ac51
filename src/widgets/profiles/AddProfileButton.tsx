import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileForm } from './ProfileForm';
import { useAction } from '../../features/actions/useAction';
import { checkProfileCanBeAdded } from '../../features/profiles/profileThunks';
import { Button } from '../../shared/ui/Button';
import { Sheet } from '../../shared/ui/Sheet';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';

export function AddProfileButton() {
  const { t } = useTranslation('profiles');
  const dispatch = useAppDispatch();
  const { runAction } = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    runAction(checkProfileCanBeAdded(), { onSuccess: () => setIsSheetOpen(true) });
  }

  function confirmAddition(name: string) {
    setIsSheetOpen(false);
    dispatch(toastShown({ message: t('added', { name }) }));
  }

  return (
    <>
      <Button label={t('add')} icon={Plus} onPress={openSheet} />
      <Sheet isOpen={isSheetOpen} title={t('add')} onClose={() => setIsSheetOpen(false)}>
        <ProfileForm onSaved={confirmAddition} />
      </Sheet>
    </>
  );
}
