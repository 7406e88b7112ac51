import { createRecognitionService } from './createRecognitionService';

jest.mock('@react-native-ml-kit/barcode-scanning', () => ({ scan: jest.fn() }));
jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));
jest.mock('daysworth-native', () => ({}));

const barcodeScanning = jest.requireMock('@react-native-ml-kit/barcode-scanning');
const textRecognition = jest.requireMock('@react-native-ml-kit/text-recognition');
const nativeModules = jest.requireMock('daysworth-native');

const FRAME = { left: 10, top: 20, width: 300, height: 40 };

const recognizePhoto = () => createRecognitionService().recognizePhoto('/cache/photo.jpg');

beforeEach(() => {
  nativeModules.NativeVisionIOS = null;
  barcodeScanning.scan.mockResolvedValue([]);
  textRecognition.recognize.mockResolvedValue({ blocks: [] });
});

it('uses Vision where that module exists', async () => {
  const scan = { lines: [{ text: 'Qty 30', frame: FRAME }], barcodes: [] };
  nativeModules.NativeVisionIOS = { recognizePhoto: async () => scan };

  await expect(recognizePhoto()).resolves.toBe(scan);
});

it('passes ML Kit a file URL', async () => {
  await recognizePhoto();

  expect(textRecognition.recognize).toHaveBeenCalledWith('file:///cache/photo.jpg');
  expect(barcodeScanning.scan).toHaveBeenCalledWith('file:///cache/photo.jpg');
});

it('flattens the blocks of ML Kit into lines', async () => {
  textRecognition.recognize.mockResolvedValue({
    blocks: [
      { lines: [{ text: 'Qty 30', frame: FRAME, elements: [] }] },
      { lines: [{ text: '5 repeats', elements: [] }] },
    ],
  });

  const { lines } = await recognizePhoto();

  expect(lines).toEqual([{ text: 'Qty 30', frame: FRAME }, { text: '5 repeats' }]);
});

it('omits a barcode that has no text value', async () => {
  barcodeScanning.scan.mockResolvedValue([{ value: null }, { value: 'CODE' }]);

  const { barcodes } = await recognizePhoto();

  expect(barcodes).toEqual(['CODE']);
});
