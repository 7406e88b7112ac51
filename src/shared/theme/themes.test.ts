import { darkTheme, HUE_COLORS, lightTheme, type Theme, type Tone } from './themes';

const MIN_CONTRAST = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function getLuminance(hexColor: string): number {
  return LUMINANCE_WEIGHTS.reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      luminance +
      weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(colorPair: string[]): number {
  const luminances = colorPair.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function listTextPairs({ colors, tints, gradients }: Theme): string[][] {
  const tones = Object.keys(tints) as Tone[];
  return [
    ...tones.flatMap(tone =>
      [tints[tone], colors.surface, colors.background, colors.textInverse].map(other => [
        colors[tone],
        other,
      ]),
    ),
    ...Object.values(HUE_COLORS).map(hue => [hue.icon, hue.tint]),
    ...Object.values(gradients)
      .flat()
      .map(stopColor => [colors.onBrand, stopColor]),
    [colors.textSecondary, colors.controlTrack],
    [colors.text, colors.controlThumb],
    [colors.toastAction, colors.text],
  ];
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, theme) => {
  it('gives all text a contrast of at least 4.5', () => {
    expect(listTextPairs(theme).filter(pair => getContrast(pair) < MIN_CONTRAST)).toEqual([]);
  });
});
