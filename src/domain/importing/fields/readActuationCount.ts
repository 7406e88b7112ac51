import { QUANTITY_FIELD_PATTERN } from './fieldLabels';
import { type Quantity, toQuantity } from '../../quantity/quantity';
import { findUniqueValue } from '../findUniqueValue';
import { listCaptures } from '../patterns';

/** With one digit or a further word, as in "12 puffs as needed", the number is a dose. */
const ACTUATION_COUNT_PATTERN =
  /(?<![\d./]|\b\d )([1-9]\d{1,2})[ -]?(?:metered )?(?:actuation|dose|puff|inhalation(?=s))s?\b(?! [a-z])/i;

/** Returns the actuations in one inhaler. The prescribed quantity is skipped: it may cover several. */
export function readActuationCount(itemLines: readonly string[]): Quantity | undefined {
  const descriptions = itemLines.map(line => line.replace(QUANTITY_FIELD_PATTERN, ''));
  const countText = findUniqueValue(listCaptures(descriptions, ACTUATION_COUNT_PATTERN));
  return countText ? toQuantity(Number(countText)) : undefined;
}
