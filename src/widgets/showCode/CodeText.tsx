import { useWindowDimensions } from 'react-native';

import { splitEvenly } from './splitEvenly';
import { getMaxFontScale, spacing, typography } from '../../shared/theme/scales';
import { AppText } from '../../shared/ui/AppText';

/** A monospaced glyph's width, in ems, rounded up. */
const GLYPH_WIDTH = 0.61;
/** The screen's padding and the ticket's, on both sides. */
const HORIZONTAL_PADDING = 2 * (spacing.md + spacing.xl);

type CodeTextProps = { code: string };

/** The code on one line, or on lines of equal length when the text is too large for that. */
export function CodeText({ code }: CodeTextProps) {
  const { width, fontScale } = useWindowDimensions();
  const { fontSize, letterSpacing } = typography.code;
  const glyphWidth =
    GLYPH_WIDTH * fontSize * Math.min(fontScale, getMaxFontScale('code')) + letterSpacing;
  const maxLength = Math.floor((width - HORIZONTAL_PADDING) / glyphWidth);
  return (
    <AppText selectable variant="code" align="center">
      {splitEvenly(code, maxLength).join('\n')}
    </AppText>
  );
}
