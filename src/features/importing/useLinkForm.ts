import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { scriptLinksInput } from './scriptLinksInput';
import type { ScriptLink } from '../../domain/importing/linkDraft';
import { useServices } from '../../services/useServices';
import { useAppDispatch } from '../../store/hooks';
import { logError } from '../errorLog/errorLogThunks';

const linkFormSchema = z.object({ links: scriptLinksInput });

export function useLinkForm(onSubmit: (scriptLinks: ScriptLink[], clearField: () => void) => void) {
  const { t } = useTranslation('importing', { keyPrefix: 'link.errors' });
  const { clipboard } = useServices();
  const dispatch = useAppDispatch();
  const { control, formState, handleSubmit, reset, setError, setValue } = useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: { links: '' },
  });
  const submitField = handleSubmit(({ links }) => onSubmit(links, reset));

  function submitText(text: string) {
    if (text.trim() === '') {
      setError('links', { message: t('clipboardEmpty') });
    } else {
      setValue('links', text, { shouldDirty: true });
      void submitField();
    }
  }

  function submitClipboard() {
    // iOS asks the user before it lets an app paste, so this call has no timeout.
    clipboard.readText().then(submitText, error => {
      dispatch(logError('readClipboard', error));
      setError('links', { message: t('pasteFailed') });
    });
  }

  return { control, hasText: formState.isDirty, submitField, submitClipboard };
}

export type LinkForm = ReturnType<typeof useLinkForm>;
