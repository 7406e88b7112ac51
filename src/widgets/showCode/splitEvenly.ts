import { chunk } from 'es-toolkit/array';

/** Splits `text` into the fewest lines of at most `maxLength`, as equal in length as they can be. */
export function splitEvenly(text: string, maxLength: number): string[] {
  const lineCount = Math.ceil(text.length / maxLength);
  return chunk([...text], Math.ceil(text.length / lineCount)).map(line => line.join(''));
}
