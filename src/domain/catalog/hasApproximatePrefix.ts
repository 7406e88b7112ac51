function matchFrom(
  word: string,
  wordIndex: number,
  prefix: string,
  prefixIndex: number,
  maxEditCount: number,
): boolean {
  if (prefixIndex >= prefix.length) {
    return true;
  }
  if (word[wordIndex] === prefix[prefixIndex]) {
    return matchFrom(word, wordIndex + 1, prefix, prefixIndex + 1, maxEditCount);
  }
  if (maxEditCount === 0) {
    return false;
  }
  const isTransposed =
    word[wordIndex] === prefix[prefixIndex + 1] && word[wordIndex + 1] === prefix[prefixIndex];
  return (
    matchFrom(word, wordIndex + 1, prefix, prefixIndex + 1, maxEditCount - 1) ||
    matchFrom(word, wordIndex + 1, prefix, prefixIndex, maxEditCount - 1) ||
    matchFrom(word, wordIndex, prefix, prefixIndex + 1, maxEditCount - 1) ||
    (isTransposed && matchFrom(word, wordIndex + 2, prefix, prefixIndex + 2, maxEditCount - 1))
  );
}

/**
 * True when `word` starts with `prefix` after at most `maxEditCount` substitutions, insertions,
 * deletions or transpositions of adjacent characters. The cost is exponential in `maxEditCount`.
 */
export function hasApproximatePrefix(word: string, prefix: string, maxEditCount: 1 | 2): boolean {
  return matchFrom(word, 0, prefix, 0, maxEditCount);
}
