import type { StartListening } from '../../store/types';

export function startLockListeners(_startListening: StartListening): void {}
