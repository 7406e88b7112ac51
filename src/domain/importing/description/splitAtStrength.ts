import { composePattern, toGlobalPattern } from '../patterns';

export const NUMBER_PATTERN = /[1-9]\d{0,2}(?:,\d{3}| 000){1,2}|(?:0|[1-9]\d{0,6})(?:[.,]\d{1,4})?/;

const UNIT = /(?:mg|mcg|micrograms?|[uμ]g|g|iu|(?:international )?units|mmol)(?![a-z])|%/;
const BASIS_UNIT = /(?:ml|actuation|dose|puff|hours?|hrs?|h|day)(?![a-z])/;
const DENOMINATOR = composePattern` ?(?:/|per|in\b) ?(?:${NUMBER_PATTERN} ?)?(?:${UNIT}|${BASIS_UNIT})`;
const AMOUNT = composePattern`(?:${NUMBER_PATTERN}(?: ?/ ?|-)){0,3}${NUMBER_PATTERN} ?${UNIT}${DENOMINATOR}{0,3}`;
const RATIO = composePattern`${NUMBER_PATTERN}(?:/${NUMBER_PATTERN}){1,2}(?![\w/])`;
const STRENGTH_PATTERN = toGlobalPattern(composePattern`(?<![\w./]|\d,)(?:${AMOUNT}|${RATIO})`);

/** The text between the strengths of a combination: a separator and the next ingredient. */
const NEXT_INGREDIENT_PATTERN = /^ ?(?:[+;,/&]|-$|and |with )([a-z ()-]*)$/i;

type StrengthSplit = {
  /** The text before the strength. For a combination, its ingredients joined by ` + `. */
  head: string;
  strength: string;
  tail: string;
};

function formatStrength(text: string): string {
  return text
    .toLowerCase()
    .replace(/(?<=[1-9]\d{0,2}(?:[, ]\d{3})?)[, ](?=\d{3}(?!\d))/g, '')
    .replace(/,/g, '.')
    .replace(/ ?([/-]|per|\bin\b) ?/g, '/')
    .replace(/[uμ]g/g, 'mcg')
    .replace(/(\d)([a-z])/g, '$1 $2')
    .replace(/\bml\b/g, 'mL')
    .replace(/\biu\b/g, 'IU');
}

/** Returns null when `description` has no strength. */
export function splitAtStrength(description: string): StrengthSplit | null {
  const ingredients: string[] = [];
  const strengths: string[] = [];
  let tailIndex = 0;
  for (const match of description.matchAll(STRENGTH_PATTERN)) {
    const precedingText = description.slice(tailIndex, match.index);
    const ingredient =
      strengths.length === 0 ? precedingText : NEXT_INGREDIENT_PATTERN.exec(precedingText)?.[1];
    if (ingredient === undefined) {
      break;
    }
    ingredients.push(ingredient.trim());
    strengths.push(formatStrength(match[0]));
    tailIndex = match.index + match[0].length;
  }
  if (strengths.length === 0) {
    return null;
  }
  return {
    head: ingredients.filter(Boolean).join(' + '),
    strength: strengths.join(' + '),
    tail: description.slice(tailIndex),
  };
}
