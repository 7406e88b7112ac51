import { Platform, type TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = { cell: 14, inset: 20, sheet: 24, card: 28, pill: 999 } as const;

/** Minimums only: text that grows must be able to push a control taller. */
export const minHeight = { touchTarget: 44, input: 48, button: 52, row: 64 } as const;

type TypeStyle = Pick<TextStyle, 'fontWeight' | 'letterSpacing' | 'fontFamily'> & {
  fontSize: number;
  lineHeight: number;
};

export const typography = {
  figureLarge: { fontSize: 40, lineHeight: 46, fontWeight: '700', letterSpacing: -1 },
  tabTitle: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.6 },
  rowFigure: { fontSize: 24, lineHeight: 26, fontWeight: '700', letterSpacing: -0.5 },
  figure: { fontSize: 28, lineHeight: 32, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.5 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  subheading: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  bodyLarge: { fontSize: 18, lineHeight: 24, fontWeight: '400' },
  bodyLargeStrong: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  // The grid variants sit in fixed columns, such as the box and the tab bar, so they scale least.
  gridFigure: { fontSize: 19, lineHeight: 24, fontWeight: '700' },
  gridLabel: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  code: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '700',
    letterSpacing: 1,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof typography;

/** Body text follows the system text size to 200%. Large text grows less, as it does in the OS. */
export function getMaxFontScale(variant: TextVariant): number {
  if (variant === 'gridFigure' || variant === 'gridLabel') {
    return 1.2;
  }
  const { fontSize } = typography[variant];
  if (fontSize >= typography.title.fontSize) {
    return 1.4;
  }
  return fontSize >= typography.heading.fontSize ? 1.7 : 2;
}

/** The size of `variant` at `fontScale`, for text that does not leave its scaling to the system. */
export function getScaledSize(variant: TextVariant, fontScale: number) {
  const { fontSize, lineHeight } = typography[variant];
  const scale = Math.min(fontScale, getMaxFontScale(variant));
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}
