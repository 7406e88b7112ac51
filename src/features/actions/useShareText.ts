import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/useServices';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import { logError } from '../errorLog/errorLogThunks';

/** The share sheet can stay open indefinitely, so the call has no timeout or pending state. */
export function useShareText(): (title: string, text: string) => void {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const dispatch = useAppDispatch();

  return (title, text) => {
    shareSheet.shareText(title, text).catch(error => {
      dispatch(logError('shareText', error));
      dispatch(toastShown({ message: t('errors.shareFailed'), isError: true }));
    });
  };
}
