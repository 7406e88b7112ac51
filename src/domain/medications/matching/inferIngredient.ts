import { parseNameTerms } from './parseNameTerms';

/**
 * Returns the ingredient that a script's `name` states, or an empty string. Scripts print an
 * ingredient in lower case and a brand with a capital, and either may be the one in brackets.
 */
export function inferIngredient(name: string): string {
  const [, ...bracketedTerms] = parseNameTerms(name);
  return bracketedTerms.find(({ text }) => /^[a-z]/.test(text))?.text ?? '';
}
