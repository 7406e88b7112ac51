import Luggage from 'lucide-react-native/icons/luggage';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../features/actions/useAction';
import type { CommitThunk } from '../../features/records/commitChanges';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { deleteTrip, saveTrip } from '../../features/trip/tripThunks';
import { useTripForm } from '../../features/trip/useTripForm';
import { DiscardEditsGuard } from '../../shared/forms/DiscardEditsGuard';
import type { StackScreenProps } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { IconButton } from '../../shared/ui/IconButton';
import { Screen } from '../../shared/ui/Screen';
import { useAppSelector } from '../../store/hooks';
import { PastTripList } from '../../widgets/trip/PastTripList';
import { TripFields } from '../../widgets/trip/TripFields';
import { TripPlan } from '../../widgets/trip/TripPlan';

export function TripScreen({ navigation, route }: StackScreenProps<'Trip'>) {
  const { t } = useTranslation('trip');
  const today = useAppSelector(selectToday);
  const { savedTrip, values, draft, isDirty, updateValues } = useTripForm(route.params?.tripId);
  const { runUndoableAction, isPending } = useAction();
  const [isCommitted, setIsCommitted] = useState(false);
  // Midnight can end the trip while the screen is open.
  const trip = draft && draft.endDate >= today ? draft : null;

  // The screen closes only after a render has released the guard.
  useEffect(() => {
    if (isCommitted) {
      navigation.goBack();
    }
  }, [isCommitted, navigation]);

  function commitAndClose(thunk: CommitThunk, message: string) {
    if (!isCommitted) {
      runUndoableAction(thunk, message, () => setIsCommitted(true));
    }
  }

  return (
    <>
      <Screen
        title={t(savedTrip ? 'savedTitle' : 'title')}
        headerAction={
          savedTrip && (
            <IconButton
              icon={Trash}
              label={t('delete')}
              onPress={() => commitAndClose(deleteTrip(savedTrip.id), t('deleted'))}
            />
          )
        }
        footer={
          trip &&
          isDirty && (
            <Button
              label={t('save')}
              isLoading={isPending}
              onPress={() => commitAndClose(saveTrip(trip), t('saved'))}
            />
          )
        }
      >
        <TripFields values={values} onChange={updateValues} />
        {trip ? (
          <TripPlan trip={trip} />
        ) : (
          <>
            <EmptyState
              icon={Luggage}
              hue="teal"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
            <PastTripList />
          </>
        )}
      </Screen>
      <DiscardEditsGuard hasUnsavedEdits={isDirty && !isCommitted} />
    </>
  );
}
