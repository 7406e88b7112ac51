import { Platform } from 'react-native';

import { createBrightnessService } from './createBrightnessService';

let mockLevel = 0;

jest.mock('@adrianso/react-native-device-brightness', () => ({
  getBrightnessLevel: async () => mockLevel,
  setBrightnessLevel: async (level: number) => {
    mockLevel = level;
  },
}));

beforeEach(() => {
  jest.restoreAllMocks();
  mockLevel = 0.4;
});

it('sets the maximum level', async () => {
  await createBrightnessService().maximizeBrightness();

  expect(mockLevel).toBe(1);
});

it('restores the original level after overlapping calls', async () => {
  const brightness = createBrightnessService();

  await Promise.all([
    brightness.maximizeBrightness(),
    brightness.maximizeBrightness(),
    brightness.restoreBrightness(),
  ]);

  expect(mockLevel).toBe(0.4);
});

it('keeps a level that the user set after the last restore', async () => {
  const brightness = createBrightnessService();
  await brightness.maximizeBrightness();
  await brightness.restoreBrightness();
  mockLevel = 0.7;

  await brightness.restoreBrightness();

  expect(mockLevel).toBe(0.7);
});

it('restores the system setting with -1 on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const brightness = createBrightnessService();
  await brightness.maximizeBrightness();

  await brightness.restoreBrightness();

  expect(mockLevel).toBe(-1);
});
