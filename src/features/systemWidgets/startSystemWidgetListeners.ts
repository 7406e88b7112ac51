import type { StartListening } from '../../store/types';

export function startSystemWidgetListeners(_startListening: StartListening): void {}
