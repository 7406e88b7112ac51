import type { Fill, FillItem } from './box';
import { getReplacedItemId } from '../records/derivedIds';
import type { StrengthChange } from '../stock/stockEvent';

/** True if `item` was put in before the last of `strengthChanges`. */
export function isReplacedItem(
  item: FillItem,
  strengthChanges: readonly StrengthChange[],
): boolean {
  return item.strengthChangeId === undefined
    ? strengthChanges.length > 0
    : strengthChanges.slice(0, -1).some(({ id }) => id === item.strengthChangeId);
}

/** Gives the tablets of a previous strength their own key, so that both strengths can share a cell. */
export function separateReplacedItems(
  fill: Fill,
  strengthChangesById: ReadonlyMap<string, readonly StrengthChange[]>,
): Fill {
  const items = Object.entries(fill.items).map(([id, item]): [string, FillItem] =>
    isReplacedItem(item, strengthChangesById.get(id) ?? [])
      ? [getReplacedItemId(id, item.strengthChangeId), { ...item, replacedMedicationId: id }]
      : [id, item],
  );
  return { ...fill, items: Object.fromEntries(items) };
}
