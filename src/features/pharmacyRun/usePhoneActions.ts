import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/useServices';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import { logError } from '../errorLog/errorLogThunks';

/** Opens the phone's own apps. The user still places the call or sends the message. */
export function usePhoneActions(phoneNumber: string) {
  const { t } = useTranslation('pharmacyRun', { keyPrefix: 'pharmacy' });
  const { linking } = useServices();
  const dispatch = useAppDispatch();

  function showFailure(error: unknown, message: string) {
    dispatch(logError('userAction', error));
    dispatch(toastShown({ message, isError: true }));
  }

  function startCall() {
    linking
      .openDialer(phoneNumber)
      .catch(error => showFailure(error, t('callFailed', { phoneNumber })));
  }

  function composeMessage(body: string) {
    linking
      .openTextMessage(phoneNumber, body)
      .catch(error => showFailure(error, t('textFailed', { phoneNumber })));
  }

  return { startCall, composeMessage };
}
