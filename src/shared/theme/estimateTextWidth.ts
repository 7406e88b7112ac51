import { type TextVariant, typography } from './scales';
import { sumBy } from '../../domain/collections';

// Upper estimates of a bold glyph's width, in ems.
const WIDE_GLYPH_PATTERN = /[A-Zmw%]/;
const WIDE_GLYPH_WIDTH = 0.86;
const GLYPH_WIDTH = 0.56;

/** The width of `text` on one line at a font scale of 1, in points. */
export function estimateTextWidth(text: string, variant: TextVariant): number {
  return (
    typography[variant].fontSize *
    sumBy([...text], glyph => (WIDE_GLYPH_PATTERN.test(glyph) ? WIDE_GLYPH_WIDTH : GLYPH_WIDTH))
  );
}
