import type { StartListening } from '../../store/types';

export function startDataListeners(_startListening: StartListening): void {}
