import type { StockEvent } from './stockEvent';

export function findScriptPickup(
  stockEvents: readonly StockEvent[],
  scriptId: string,
): StockEvent | undefined {
  return stockEvents.find(event => event.kind === 'pickup' && event.scriptId === scriptId);
}
