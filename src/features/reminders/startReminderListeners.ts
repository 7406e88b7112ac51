import type { StartListening } from '../../store/types';

export function startReminderListeners(_startListening: StartListening): void {}
