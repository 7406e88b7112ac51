import { fireEvent, type screen } from '@testing-library/react-native';

let timestamp = 0;

/** Presses with a touch, `delayMs` after the previous one. `fireEvent.press` alone has no touch. */
export function tapElement(
  element: ReturnType<typeof screen.getByRole>,
  { delayMs = 1000, pageX = 0 } = {},
): void {
  timestamp += delayMs;
  fireEvent(element, 'pressIn', { nativeEvent: { pageX, pageY: 0, timestamp } });
  fireEvent.press(element);
}
