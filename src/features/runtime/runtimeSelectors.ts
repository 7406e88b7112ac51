import type { RootState } from '../../store/types';

export const selectToday = (state: RootState) => state.runtime.today;
export const selectDatabaseStatus = (state: RootState) => state.runtime.databaseStatus;
export const selectIsDatabaseDeleted = (state: RootState) => state.runtime.isDatabaseDeleted;
export const selectIsAppActive = (state: RootState) => state.runtime.lifecycleState === 'active';
