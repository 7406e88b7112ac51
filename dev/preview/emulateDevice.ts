import { BackHandler, Dimensions, TextInput } from 'react-native';

import { getMaxFontScale, type TextVariant, typography } from '../../src/shared/theme/scales';

// react-native-web reports the browser window and has no system text size. This module makes its
// public APIs report the phone frame and a chosen text size instead.

const VARIANTS = Object.keys(typography) as TextVariant[];
const SCALED_PROPERTIES = ['fontSize', 'lineHeight'] as const;

const overrideElement = document.createElement('style');
let fontScale = 1;

function buildOverrideRule({ selectorText, style }: CSSStyleRule): string {
  if (style.cssText.includes('apple-system')) {
    return `${selectorText}:not([class*='r-fontFamily']) { font-family: 'Inter Variable' }`;
  }
  const declarations = SCALED_PROPERTIES.flatMap(property => {
    const size = parseFloat(style[property]);
    const variant = VARIANTS.find(candidate => typography[candidate][property] === size);
    const name = property === 'fontSize' ? 'font-size' : 'line-height';
    return variant ? `${name}: ${size * Math.min(fontScale, getMaxFontScale(variant))}px` : [];
  });
  return selectorText.startsWith('.r-') ? `${selectorText} { ${declarations.join(';')} }` : '';
}

export function setFontScale(scale: number): void {
  fontScale = scale;
  const sheet = document.querySelector<HTMLStyleElement>('#react-native-stylesheet')?.sheet;
  overrideElement.textContent = [...(sheet?.cssRules ?? [])]
    .filter(rule => rule instanceof CSSStyleRule)
    .map(buildOverrideRule)
    .join('\n');
  window.dispatchEvent(new Event('resize'));
}

export function emulateDevice(getScreenSize: () => { width: number; height: number }): void {
  document.head.append(overrideElement);

  Dimensions.get = () => ({ ...getScreenSize(), scale: window.devicePixelRatio, fontScale });
  Dimensions.addEventListener = (_type, listener) => {
    const reportSize = () =>
      listener({ window: Dimensions.get('window'), screen: Dimensions.get('screen') });
    window.addEventListener('resize', reportSize);
    const subscription = { remove: () => window.removeEventListener('resize', reportSize) };
    return subscription as ReturnType<typeof Dimensions.addEventListener>;
  };

  // A browser has no hardware back button.
  BackHandler.addEventListener = () => ({ remove: () => {} });

  // The bottom sheet's text input calls this method, which react-native-web has under its old name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}
