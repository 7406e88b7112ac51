import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';

import { selectTrips } from './tripSelectors';
import type { TripDraft } from './tripThunks';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { DEFAULT_SPARE_DAYS, type Trip } from '../../domain/trip/trip';
import { useAppSelector } from '../../store/hooks';
import { selectActiveProfileId } from '../profiles/profileSelectors';

export type TripValues = Pick<Trip, 'spareDays' | 'profileIds'> & {
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
};

/** Holds only the edited fields, so a synced change to another field shows at once and is kept. */
export function useTripForm(tripId: string | undefined) {
  const activeProfileId = useAppSelector(selectActiveProfileId);
  const savedTrip = useAppSelector(selectTrips).find(trip => trip.id === tripId);
  const [edits, setEdits] = useState<Partial<TripValues>>({});

  const initialValues: TripValues = savedTrip ?? {
    startDate: null,
    endDate: null,
    spareDays: DEFAULT_SPARE_DAYS,
    profileIds: [activeProfileId],
  };
  const values = { ...initialValues, ...edits };
  const { startDate } = values;
  // A later departure can overtake the return.
  const endDate = startDate && values.endDate && values.endDate < startDate ? null : values.endDate;
  const draft: TripDraft | null =
    startDate && endDate ? { ...values, id: savedTrip?.id, startDate, endDate } : null;

  return {
    savedTrip,
    values: { ...values, endDate },
    draft,
    isDirty: !isEqual(values, initialValues),
    updateValues: (fields: Partial<TripValues>) => setEdits(current => ({ ...current, ...fields })),
  };
}
