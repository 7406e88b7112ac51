import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit/array';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAction } from '../../features/actions/useAction';
import { deleteAll } from '../../features/deletion/deleteThunks';
import { selectEntitlement } from '../../features/settings/settingsSelectors';
import { selectCloudDirectories } from '../../features/sync/syncSelectors';
import { formatList } from '../../shared/format/formatText';
import { FormTextField } from '../../shared/forms/FormField';
import { i18n } from '../../shared/i18n/i18n';
import { AppText } from '../../shared/ui/AppText';
import { Dialog } from '../../shared/ui/Dialog';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';

const confirmationSchema = z.object({
  keyword: z
    .string()
    .trim()
    .refine(text => text === i18n.t('deletion:keyword'), i18n.t('deletion:keywordMismatch')),
});

type DeleteAllDialogProps = { onClose: () => void };

/** Mount it only while it is open, so that the keyword must be typed each time. */
export function DeleteAllDialog({ onClose }: DeleteAllDialogProps) {
  const { t } = useTranslation('deletion');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const hasSubscription = useAppSelector(selectEntitlement) !== 'free';
  const directoryNames = useAppSelector(state =>
    formatList(uniq(selectCloudDirectories(state).map(({ name }) => t('directoryName', { name })))),
  );
  const { runAction, isPending } = useAction();
  const [abortController] = useState(() => new AbortController());
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(confirmationSchema),
    defaultValues: { keyword: '' },
  });

  const confirmDeletion = handleSubmit(() =>
    runAction(deleteAll(abortController.signal), {
      onSuccess: failures => {
        if (failures === 'cancelled') {
          return;
        }
        const isError = failures.length > 0;
        const message = isError
          ? failures.map(failure => t(failure)).join(' ')
          : t(directoryNames ? 'deletedWithCloudCopies' : 'deleted', { directoryNames });
        dispatch(toastShown({ message, isError }));
        onClose();
        navigation.navigate('Tabs', { screen: 'Home' });
      },
    }),
  );

  // The dialog is pending only while it waits for the drive: erasing the device unmounts it.
  function cancelDeletion() {
    abortController.abort();
    onClose();
  }

  return (
    <Dialog
      isOpen
      title={t('question')}
      message={t('message')}
      confirmLabel={t(isPending ? 'removingCloudCopy' : 'confirm')}
      isDestructive
      isPending={isPending}
      onConfirm={confirmDeletion}
      onClose={cancelDeletion}
    >
      <AppText variant="secondaryStrong" align="center">
        {t(directoryNames ? 'knownCloudCopies' : 'unknownCloudCopies', { directoryNames })}
      </AppText>
      {hasSubscription && (
        <AppText variant="secondaryStrong" align="center">
          {t('subscriptionNote')}
        </AppText>
      )}
      <FormTextField
        control={control}
        name="keyword"
        label={t('fieldLabel')}
        autoCapitalize="characters"
      />
    </Dialog>
  );
}
