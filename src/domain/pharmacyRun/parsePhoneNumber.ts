const MIN_DIGIT_COUNT = 6;
const MAX_DIGIT_COUNT = 15;

/** Returns the digits, with any leading `+`, of the first number in `text`. Null if it has none. */
export function parsePhoneNumber(text: string): string | null {
  const compactText = text
    .normalize('NFKC')
    // The trunk prefix in "+61 (0)2" is not dialled.
    .replace(/(\+\d+)\s*\(0\)/, '$1')
    .replace(/[\s().\u2010-\u2015-]/g, '');
  const [phoneNumber = null, digits = ''] = /\+?(\d+)/.exec(compactText) ?? [];
  return digits.length >= MIN_DIGIT_COUNT && digits.length <= MAX_DIGIT_COUNT ? phoneNumber : null;
}
