import { isAnyOf } from '@reduxjs/toolkit';

import { rebuildReminders } from './rebuildReminders';
import { startRebuildListener } from './startRebuildListener';
import { reminderPermissionAnswered, reminderSchedulingRetried } from '../../store/remindersSlice';
import type { StartListening } from '../../store/types';

export function startReminderListeners(startListening: StartListening): void {
  startRebuildListener(
    startListening,
    rebuildReminders(),
    isAnyOf(reminderPermissionAnswered, reminderSchedulingRetried),
  );
}
