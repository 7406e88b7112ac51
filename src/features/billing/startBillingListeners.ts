import type { StartListening } from '../../store/types';

export function startBillingListeners(_startListening: StartListening): void {}
