import type { RootState } from '../../store/types';

export const selectToday = (state: RootState) => state.session.today;
export const selectDatabaseStatus = (state: RootState) => state.session.databaseStatus;
export const selectIsDatabaseDeleted = (state: RootState) => state.session.isDatabaseDeleted;
export const selectIsAppActive = (state: RootState) => state.session.lifecycleState === 'active';
