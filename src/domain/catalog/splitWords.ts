const WORD_PATTERN = /[a-z]+|\d+(?:\.\d+)?/g;

/** Returns the runs of letters and the numbers of `text`, in lower case: `Neo-B12` has three. */
export function splitWords(text: string): string[] {
  return text.toLowerCase().match(WORD_PATTERN) ?? [];
}
