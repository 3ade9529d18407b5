import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { CaptureResult } from '../services/camera';

/** Keeps a label's small print legible in an upload of a few hundred kilobytes. */
const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

async function saveShrunkJpeg(uri: string) {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    original.release();
    const scale = MAX_SIDE_PIXELS / Math.max(width, height);
    if (scale < 1) context.resize({ width: Math.round(width * scale) });

    const image = await context.renderAsync();
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true })
      .finally(() => image.release());
  } finally {
    context.release();
  }
}

/** Reads the photo at `uri` as a small JPEG. Calls `deleteFile` for it and for the shrunk copy. */
export async function shrinkPhoto(
  uri: string,
  deleteFile: (uri: string) => void,
): Promise<CaptureResult> {
  const jpeg = await saveShrunkJpeg(uri).catch(() => undefined);
  deleteFile(uri);
  if (jpeg) deleteFile(jpeg.uri);
  return jpeg?.base64
    ? { status: 'captured', jpegBase64: jpeg.base64 }
    : { status: 'failed', failure: 'invalidImage' };
}
