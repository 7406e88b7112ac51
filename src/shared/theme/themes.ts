import type { AvatarHue } from '../../domain/medications/medication';
import type { Hue } from '../../domain/records/fieldSchemas';

export type Tone = 'accent' | 'danger' | 'warning' | 'success' | 'owing' | 'neutral';

export type ColorName =
  | Tone
  | 'background'
  | 'surface'
  | 'inputBackground'
  | 'divider'
  | 'controlTrack'
  | 'controlThumb'
  | 'controlOutline'
  | 'text'
  | 'textSecondary'
  /** Text on a solid tone or on `text`. */
  | 'textInverse'
  /** Text on a gradient. */
  | 'onBrand'
  /** A translucent tile on the brand gradient. */
  | 'brandTile'
  | 'toastAction'
  | 'scrim';

/** `icon` has a contrast of at least 4.5 on `tint`. An avatar fades from `tint` to `shade`. */
export type HueColors = { icon: string; tint: string; shade: string };

export type Theme = {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** The background that each tone's colour sits on. */
  tints: Record<Tone, string>;
  gradients: Record<'brand' | 'button', readonly string[]>;
  shadows: Record<'raised' | 'floating', string>;
};

/** Scanners need black on white in both themes. */
export const QR_COLORS = { foreground: '#000000', background: '#FFFFFF' };

/** Artwork and avatars keep these in both themes, because a darkened yellow or orange is brown. */
export const HUE_COLORS: Record<Hue, HueColors> = {
  violet: { icon: '#5430C4', tint: '#EFEBFF', shade: '#C5BAFB' },
  blue: { icon: '#0C5AA6', tint: '#E4F1FD', shade: '#A6D0F8' },
  teal: { icon: '#006655', tint: '#DFF6F1', shade: '#93DFD0' },
  green: { icon: '#2F6A14', tint: '#EBF7DF', shade: '#B5E095' },
  amber: { icon: '#7A5600', tint: '#FFF6D6', shade: '#F9DB7A' },
  orange: { icon: '#964400', tint: '#FFF0DE', shade: '#FFC592' },
  red: { icon: '#B01625', tint: '#FEE9E9', shade: '#FCA9A9' },
  pink: { icon: '#A31C72', tint: '#FDE9F5', shade: '#F6B0DB' },
};

const BUTTON_GRADIENT = ['#7F4FD1', '#1F6FD0', '#7F4FD1'];

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#F7F6FB',
    surface: '#FFFFFF',
    inputBackground: '#F1F0F9',
    divider: '#F1F0F9',
    controlTrack: '#E8E7F2',
    controlThumb: '#FFFFFF',
    controlOutline: '#8F8CB0',
    text: '#1D1A49',
    textSecondary: '#625F87',
    textInverse: '#FFFFFF',
    onBrand: '#FFFFFF',
    brandTile: 'rgba(20, 16, 70, 0.28)',
    toastAction: '#8CC8FF',
    scrim: 'rgba(18, 16, 43, 0.5)',
    accent: '#0F68BD',
    danger: '#C21B2B',
    warning: '#A14B00',
    success: '#00735F',
    owing: '#6A35C7',
    neutral: '#625F87',
  },
  tints: {
    accent: '#E4F1FD',
    danger: '#FEE9E9',
    warning: '#FFF0DE',
    success: '#DFF6F1',
    owing: '#F0E8FD',
    neutral: '#F1F0F9',
  },
  gradients: { brand: ['#7A3FD8', '#1F6FD0', '#8A5CDB'], button: BUTTON_GRADIENT },
  shadows: {
    raised: '0 1px 4px rgba(29, 26, 73, 0.1)',
    floating: '0 6px 18px rgba(45, 30, 120, 0.28)',
  },
};

/** The colours that a tablet can have. */
export const AVATAR_COLORS: Record<AvatarHue, HueColors> = {
  ...HUE_COLORS,
  white: { icon: '#4A4770', tint: '#FFFFFF', shade: '#FAFAFD' },
  cream: { icon: '#6B5626', tint: '#FFFCF0', shade: '#F3E8C6' },
  brown: { icon: '#4A2A10', tint: '#E6CFB8', shade: '#BE9068' },
  grey: { icon: '#3D3D47', tint: '#ECECEF', shade: '#BDBDC6' },
};
export const AVATAR_OUTLINE_COLOR = 'rgba(29, 26, 73, 0.2)';

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#12102B',
    surface: '#1E1B40',
    inputBackground: '#2A2752',
    divider: '#2A2752',
    controlTrack: '#353262',
    controlThumb: '#5A5694',
    controlOutline: '#7F7CAB',
    text: '#F3F2FC',
    textSecondary: '#ABA9CC',
    textInverse: '#12102B',
    onBrand: '#FFFFFF',
    brandTile: 'rgba(12, 10, 40, 0.32)',
    toastAction: '#0F68BD',
    scrim: 'rgba(4, 3, 16, 0.66)',
    accent: '#6DB9FF',
    danger: '#FF9A9A',
    warning: '#FFB866',
    success: '#4FD8BC',
    owing: '#C9ADFF',
    neutral: '#ABA9CC',
  },
  tints: {
    accent: '#1B3158',
    danger: '#47203A',
    warning: '#43302E',
    success: '#153C47',
    owing: '#372868',
    neutral: '#2A2752',
  },
  gradients: { brand: ['#4B2596', '#164C96', '#53379B'], button: BUTTON_GRADIENT },
  shadows: { raised: '0 1px 4px rgba(0, 0, 0, 0.3)', floating: '0 6px 18px rgba(0, 0, 0, 0.45)' },
};
