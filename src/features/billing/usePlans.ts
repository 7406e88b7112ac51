import { useEffect, useState } from 'react';

import { loadPlans } from './billingThunks';
import type { Plan } from '../../services/BillingService';
import { useAppDispatch } from '../../store/hooks';
import { logError } from '../errorLog/errorLogThunks';

type PlansRequest = { status: 'loading' | 'loaded' | 'failed'; plans: Plan[] };

const LOADING_REQUEST: PlansRequest = { status: 'loading', plans: [] };

/** Asks the store on every mount, because prices and trial eligibility can change. */
export function usePlans() {
  const dispatch = useAppDispatch();
  const [{ status, plans }, setRequest] = useState(LOADING_REQUEST);

  useEffect(() => {
    if (status === 'loading') {
      dispatch(loadPlans()).then(
        loadedPlans => setRequest({ status: 'loaded', plans: loadedPlans }),
        error => {
          dispatch(logError('loadPlans', error));
          setRequest({ status: 'failed', plans: [] });
        },
      );
    }
  }, [dispatch, status]);

  return { status, plans, reloadPlans: () => setRequest(LOADING_REQUEST) };
}
