import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import type { AppThunk } from '../../store/types';
import { useAction } from '../actions/useAction';

/** Runs a thunk that opens a system prompt or settings page. A failure says where to find the page. */
export function usePermissionAction(): (thunk: AppThunk) => void {
  const { t } = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const { runAction } = useAction();
  const onError = () => dispatch(toastShown({ message: t('permissionFailed'), isError: true }));
  return thunk => runAction(thunk, { onError });
}
