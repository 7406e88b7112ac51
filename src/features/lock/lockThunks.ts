import { selectIsLockEnabled } from './lockSelectors';
import type { AuthenticationResult } from '../../services/BiometricsService';
import { i18n } from '../../shared/i18n/i18n';
import {
  authenticationMethodDetected,
  unlockFailed,
  unlockStarted,
  userAuthenticated,
} from '../../store/lockSlice';
import { toastShown } from '../../store/toastSlice';
import type { AppThunk } from '../../store/types';
import { withTimeout } from '../../utils/withTimeout';
import { logError, withFallback } from '../errorLog/errorLogThunks';
import { updateDeviceSettings } from '../settings/settingsThunks';

/** The lock switch ignores taps while its prompt is pending, so that prompt must settle. */
export const SETTING_PROMPT_TIMEOUT_MS = 60_000;

const t = i18n.getFixedT(null, 'lock');

/** Shows the system prompt, unless the device has no passcode to check. It never rejects. */
function requestAuthentication(
  promptMessage: string,
): AppThunk<Promise<AuthenticationResult | 'noPasscode'>> {
  return async (dispatch, _getState, { biometrics }) => {
    // If the method is unknown the prompt decides, so a fault neither opens nor blocks the app.
    const method = await dispatch(
      withFallback(
        'getAuthenticationMethod',
        withTimeout(biometrics.getAuthenticationMethod()),
        null,
      ),
    );
    dispatch(authenticationMethodDetected(method));
    if (method === 'none') {
      return 'noPasscode';
    }
    return dispatch(
      withFallback('authenticateUser', biometrics.authenticateUser(promptMessage), 'failed'),
    );
  };
}

/** A device without a passcode unlocks: removing the passcode required it, and nothing else could. */
export function unlockApp(): AppThunk {
  return async dispatch => {
    dispatch(unlockStarted());
    const result = await dispatch(requestAuthentication(t('prompts.unlock')));
    if (result === 'cancelled' || result === 'failed') {
      dispatch(unlockFailed(result));
      return;
    }
    dispatch(userAuthenticated());
    if (result === 'noPasscode') {
      dispatch(toastShown({ message: t('errors.passcodeRemoved'), isError: true }));
    }
  };
}

export function setLockEnabled(isLockEnabled: boolean): AppThunk {
  return async dispatch => {
    const authentication = dispatch(
      requestAuthentication(t(isLockEnabled ? 'prompts.enable' : 'prompts.disable')),
    );
    const result = await dispatch(
      withFallback(
        'authenticateUser',
        withTimeout(authentication, SETTING_PROMPT_TIMEOUT_MS),
        'failed',
      ),
    );
    if (result === 'failed') {
      dispatch(toastShown({ message: t('errors.settingUnchanged'), isError: true }));
    } else if (result === 'noPasscode' && isLockEnabled) {
      dispatch(toastShown({ message: t('errors.passcodeRequired'), isError: true }));
    } else if (result !== 'cancelled') {
      dispatch(userAuthenticated());
      await dispatch(updateDeviceSettings({ isLockEnabled, shouldOfferLock: false }));
    }
  };
}

export function updateAppSwitcherPrivacy(): AppThunk {
  return async (dispatch, getState, { biometrics }) => {
    const isLockEnabled = selectIsLockEnabled(getState());
    try {
      await withTimeout(biometrics.setAppSwitcherPrivacy(isLockEnabled));
    } catch (error) {
      dispatch(logError('setAppSwitcherPrivacy', error));
      // A failure to turn it off exposes nothing.
      if (isLockEnabled) {
        dispatch(toastShown({ message: t('errors.appSwitcherPrivacy'), isError: true }));
      }
    }
  };
}
