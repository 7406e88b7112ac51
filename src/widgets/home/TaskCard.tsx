import { View } from 'react-native';

import { radius, spacing } from '../../shared/theme/scales';
import { createThemedStyles } from '../../shared/theme/useTheme';
import { HEADER_OVERLAP } from '../../shared/ui/BrandHeader';
import { TASK_DIVIDER_WIDTH, TaskRow } from '../../shared/ui/TaskRow';
import { ProtectionOfferTask } from '../backup/ProtectionOfferTask';
import { BoxTasks } from '../box/BoxTasks';
import { DamageTask } from '../damage/DamageTask';
import { CloudCopyTask } from '../deletion/CloudCopyTask';
import { DuplicateNotice } from '../duplicates/DuplicateNotice';
import { LinkDraftTask } from '../importing/LinkDraftTask';
import { PauseTasks } from '../pauses/PauseTasks';
import { PharmacyRunTask } from '../pharmacyRun/PharmacyRunTask';
import { ReadOnlyBanner } from '../profiles/ReadOnlyBanner';
import { ReminderFailureBanner } from '../reminders/ReminderFailureBanner';
import { ReminderOfferTask } from '../reminders/ReminderOfferTask';
import { FutureEntriesTask } from '../stock/FutureEntriesTask';
import { SyncProblemTask } from '../sync/SyncProblemTask';
import { TripTasks } from '../trip/TripTasks';

/** Home's tasks, most urgent first. To add one, add a component that renders a `TaskRow` or nothing. */
export function TaskCard() {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.card}>
        <View style={styles.rows}>
          <FutureEntriesTask />
          <DamageTask />
          <DuplicateNotice as={TaskRow} />
          <SyncProblemTask />
          <ReminderFailureBanner as={TaskRow} />
          <ReadOnlyBanner as={TaskRow} />
          <PauseTasks />
          <BoxTasks />
          <PharmacyRunTask />
          <LinkDraftTask />
          <TripTasks />
          <CloudCopyTask />
          <ReminderOfferTask />
          <ProtectionOfferTask />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Without a task the card has no height, and `minHeight` cancels the overlap.
  container: {
    minHeight: HEADER_OVERLAP,
    marginTop: -HEADER_OVERLAP,
    paddingHorizontal: spacing.md,
  },
  card: { borderRadius: radius.card, backgroundColor: colors.surface, overflow: 'hidden' },
  // Clips the divider above the first row.
  rows: { marginTop: -TASK_DIVIDER_WIDTH, paddingHorizontal: spacing.lg },
}));
