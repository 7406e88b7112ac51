import { createContext } from 'react';

import { fromEpochDay } from '../../domain/calendar/calendarDate';

/** The store's `today`, for kit components, which cannot read the store. */
export const TodayContext = createContext(fromEpochDay(0));
