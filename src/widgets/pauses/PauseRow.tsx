import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PauseSheet } from './PauseSheet';
import { isPausedOn, type Pause } from '../../domain/schedules/pause';
import { useAction } from '../../features/actions/useAction';
import { selectActiveSummaries } from '../../features/medications/medicationSelectors';
import { describeResumption } from '../../features/pauses/describeResumption';
import { endPause } from '../../features/pauses/pauseThunks';
import { selectToday } from '../../features/runtime/runtimeSelectors';
import { formatShortDate } from '../../shared/format/formatDate';
import { Button } from '../../shared/ui/Button';
import { ListRow } from '../../shared/ui/ListRow';
import { TaskRow } from '../../shared/ui/TaskRow';
import { useAppSelector, useAppStore } from '../../store/hooks';

type PauseRowProps = { pause: Pause; isEditable: boolean; isTask?: boolean };

/** A pause's dates. Tapping edits them, and a pause in effect can be resumed. */
export function PauseRow({ pause, isEditable, isTask }: PauseRowProps) {
  const { t } = useTranslation('pauses');
  const navigation = useNavigation();
  const store = useAppStore();
  const today = useAppSelector(selectToday);
  const { runUndoableAction } = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const start = formatShortDate(pause.startDate, today);

  function resumeDoses() {
    const message = describeResumption(pause, selectActiveSummaries(store.getState()), today);
    runUndoableAction(endPause(pause), message, () => {
      if (pause.medicationId === null) {
        navigation.navigate('PauseReview', { profileId: pause.profileId });
      }
    });
  }

  const dates = pause.endDate
    ? t('range', { start, end: formatShortDate(pause.endDate, today) })
    : t('openRange', { start });
  const action =
    isEditable && isPausedOn(pause, today)
      ? { label: t('resume'), onPress: resumeDoses }
      : undefined;
  const pausedKey = pause.medicationId ? 'pausedOne' : 'pausedAll';
  const rowProps = {
    icon: CirclePause,
    tone: 'neutral',
    title: t(pause.isArchivePeriod ? 'archived' : pausedKey),
    onPress: isEditable ? () => setIsSheetOpen(true) : undefined,
  } as const;

  return (
    <>
      {isTask ? (
        <TaskRow {...rowProps} message={dates} action={action} />
      ) : (
        <ListRow
          {...rowProps}
          subtitle={dates}
          actions={action && <Button isSmall variant="secondary" {...action} />}
        />
      )}
      <PauseSheet isOpen={isSheetOpen} pause={pause} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
