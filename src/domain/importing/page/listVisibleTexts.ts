import { ElementType, parseDocument } from 'htmlparser2';

import { MAX_LINE_LENGTH } from '../fields/fieldLabels';
import { normalizeText } from '../normalizeText';

type HtmlNode = ReturnType<typeof parseDocument>['children'][number];
type HtmlElement = Extract<HtmlNode, { attribs: unknown }>;
type HtmlText = Extract<HtmlNode, { data: string }>;

/** Deeper elements are skipped, which bounds the recursion. */
const MAX_DEPTH = 200;

const HIDDEN_TAGS = new Set('script style template noscript title svg button select'.split(' '));
const INLINE_TAGS = new Set(
  'a abbr b code em font i label small span strong sup time u'.split(' '),
);
const LABEL_TAGS = new Set(['th', 'dt']);
const VALUE_TAGS = new Set(['td', 'dd', 'div']);
const HIDDEN_STYLE_PATTERN = /display: ?none|visibility: ?hidden/i;

export type VisibleText = {
  text: string;
  /** It is a table header or a definition term. */
  isMarkedAsLabel: boolean;
  isLineStart: boolean;
  /** The depth of the innermost element that also contains the previous text. */
  sharedDepth: number;
};

function isVisibleElement(node: HtmlNode): node is HtmlElement {
  return (
    'attribs' in node &&
    !HIDDEN_TAGS.has(node.name) &&
    !('hidden' in node.attribs) &&
    !HIDDEN_STYLE_PATTERN.test(node.attribs.style ?? '')
  );
}

function splitLines({ data, parent }: HtmlText): string[] {
  const isPreformatted = parent?.type === ElementType.Tag && parent.name === 'pre';
  return isPreformatted ? data.split('\n') : [data];
}

/** Returns the texts in reading order. A column's header is repeated before each of its cells. */
export function listVisibleTexts(html: string): VisibleText[] {
  const texts: VisibleText[] = [];
  let isLineStart = true;
  let sharedDepth = 1;
  let columnHeaders: string[] = [];

  function addText(rawText: string, depth: number, isMarkedAsLabel: boolean) {
    const text = normalizeText(rawText);
    if (text) {
      texts.push({ text, isMarkedAsLabel, isLineStart, sharedDepth });
      isLineStart = false;
      sharedDepth = depth;
    }
  }

  function markBoundary(element: HtmlElement, depth: number) {
    isLineStart ||= !INLINE_TAGS.has(element.name);
    sharedDepth = Math.min(sharedDepth, depth);
    if (element.name === 'table') {
      columnHeaders = [];
    }
  }

  function visitCells(cells: HtmlElement[], depth: number) {
    if (cells.length > 1 && cells.every(cell => cell.name === 'th')) {
      const firstTextIndex = texts.length;
      columnHeaders = cells.map(cell => {
        visitNode(cell, depth, true);
        return texts
          .splice(firstTextIndex)
          .map(({ text }) => text)
          .join(' ')
          .slice(0, MAX_LINE_LENGTH);
      });
      return;
    }
    cells.forEach((cell, index) => {
      isLineStart = true;
      addText(columnHeaders[index] ?? '', depth, true);
      visitNode(cell, depth, false);
    });
  }

  function visitNode(node: HtmlNode, depth: number, isInLabel: boolean) {
    if (node.type === ElementType.Text) {
      splitLines(node).forEach((line, index) => {
        isLineStart ||= index > 0;
        addText(line, depth, isInLabel);
      });
    }
    if (!isVisibleElement(node) || depth > MAX_DEPTH) {
      return;
    }
    const textCount = texts.length;
    markBoundary(node, depth);
    if (node.name === 'tr') {
      visitCells(node.children.filter(isVisibleElement), depth + 1);
    } else {
      const isLabel = isInLabel || LABEL_TAGS.has(node.name);
      node.children.forEach(child => visitNode(child, depth + 1, isLabel));
    }
    // After an empty value, depth 0 keeps its label from pairing with the text that follows.
    const isEmptyValue = VALUE_TAGS.has(node.name) && texts.length === textCount;
    markBoundary(node, isEmptyValue ? 0 : depth);
  }

  parseDocument(html).children.forEach(node => visitNode(node, 1, false));
  return texts;
}
