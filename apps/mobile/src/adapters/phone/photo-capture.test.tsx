import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { PhotoCapture } from './photo-capture';

const mockDeleteFile = jest.fn();
const mockResize = jest.fn();
const mockSaveImage = jest.fn(async () => ({ uri: 'file:///cache/small.jpg', base64: 'AAAA' }));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  useCameraDevice: () => ({ hasFlash: false }),
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/cache/photo.jpg' }) }),
  VisionCamera: {
    requestCameraPermission: jest.fn(async () => true),
    createDeviceFactory: jest.fn(async () => ({ getDefaultCamera: () => ({}) })),
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ delete: () => mockDeleteFile(uri) })),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({
        width: 3000,
        height: 4000,
        saveAsync: mockSaveImage,
        release: jest.fn(),
      }),
    }),
  },
}));

const onResult = jest.fn();
const flushPromises = () => act(() => new Promise((resolve) => setTimeout(resolve)));

beforeEach(() => jest.clearAllMocks());

async function openCamera() {
  render(<PhotoCapture onResult={onResult} />);
  await flushPromises();
}

function pressShutter() {
  fireEvent(screen.UNSAFE_getByType('Camera'), 'started');
  fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));
}

async function takePhoto() {
  await openCamera();
  pressShutter();
  await flushPromises();
}

test('a photo is reported at 1,600 pixels on its longer side', async () => {
  await takePhoto();
  expect(mockResize).toHaveBeenCalledWith({ width: 1200 });
  expect(onResult).toHaveBeenCalledWith({ status: 'captured', jpegBase64: 'AAAA' });
});

test('the photo and its shrunk copy are deleted', async () => {
  await takePhoto();
  expect(mockDeleteFile.mock.calls.flat()).toEqual([
    'file:///cache/photo.jpg',
    'file:///cache/small.jpg',
  ]);
});

test('a photo that cannot be shrunk is deleted too', async () => {
  mockSaveImage.mockRejectedValueOnce(new Error('disk is full'));
  await takePhoto();
  expect(mockDeleteFile.mock.calls.flat()).toEqual(['file:///cache/photo.jpg']);
});

test('a photo that finishes after Close is not reported', async () => {
  await openCamera();
  pressShutter();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await flushPromises();
  expect(onResult.mock.calls).toEqual([[{ status: 'cancelled' }]]);
});

test('a refused permission is reported', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValueOnce(false);
  await openCamera();
  expect(onResult).toHaveBeenCalledWith({ status: 'failed', failure: 'denied' });
});

test('a phone without a back camera is reported', async () => {
  VisionCamera.createDeviceFactory.mockResolvedValueOnce({ getDefaultCamera: () => undefined });
  await openCamera();
  expect(onResult).toHaveBeenCalledWith({ status: 'failed', failure: 'unavailable' });
});
