import { STATUS_HEADING_PATTERN } from './findUnusableStatus';
import { listVisibleTexts, type VisibleText } from './listVisibleTexts';
import { createBareLabelPattern } from '../fields/fieldLabels';

const BARE_LABEL_PATTERN = createBareLabelPattern();
const COLON_LABEL_PATTERN = /^[a-z][a-z .'()/-]{0,40}:/i;

function isLabel({ text, isMarkedAsLabel, isLineStart }: VisibleText): boolean {
  // In "<b>5</b> repeats" the lower-case word continues the line.
  const isLineContinuation = !isLineStart && /^[a-z]/.test(text);
  return (
    isMarkedAsLabel ||
    (text.endsWith(':') && COLON_LABEL_PATTERN.test(text)) ||
    (BARE_LABEL_PATTERN.test(text) && !isLineContinuation)
  );
}

/** A label that is nested more closely with the text before it, as in a tile, has no value after it. */
function isValueOfLabel(value: VisibleText, label: VisibleText): boolean {
  return (
    isLabel(label) &&
    !COLON_LABEL_PATTERN.test(value.text) &&
    value.sharedDepth > 0 &&
    value.sharedDepth >= label.sharedDepth
  );
}

function isStatusBadge({ text }: VisibleText): boolean {
  return /^[A-Z]/.test(text) && STATUS_HEADING_PATTERN.test(text);
}

/** Returns the page's visible text as lines, with each label and its value as `Label: value`. */
export function listPageLines(html: string): string[] {
  const parts = listVisibleTexts(html).map((current, index, texts) => {
    const previous = texts[index - 1];
    if (!previous || isLabel(current)) {
      const isSameLabel = previous?.isMarkedAsLabel && !current.isLineStart;
      return `${isSameLabel ? ' ' : '\n'}${current.text}`;
    }
    if (isValueOfLabel(current, previous)) {
      return `: ${current.text}`;
    }
    return `${current.isLineStart || isStatusBadge(current) ? '\n' : ' '}${current.text}`;
  });
  return parts.join('').replace(/: ?:/g, ':').split('\n');
}
