import type { StartListening } from '../../store/types';

export function startSyncListeners(_startListening: StartListening): void {}
