import type { ComponentType } from 'react';

export type CameraFailure = 'denied' | 'unavailable' | 'invalidImage';

export type CaptureResult =
  | { status: 'captured'; jpegBase64: string }
  | { status: 'cancelled' }
  | { status: 'failed'; failure: CameraFailure };

export interface PhotoCaptureProps {
  onResult: (result: CaptureResult) => void;
}

export interface CameraService {
  /** Asks for one photo when it mounts. No file of the photo is left behind. */
  PhotoCapture: ComponentType<PhotoCaptureProps>;
}
