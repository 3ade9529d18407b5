import { ApiError, type ReadLabelResponse } from '@coach/core/api';
import sharp from 'sharp';
import type { Examiner } from './examiner';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_INPUT_PIXELS = 65_000_000;
const MAX_EDGE_PIXELS = 1600;

/** Returns an upright JPEG without metadata, which sharp omits unless asked to keep it. */
async function preparePhoto(file: Buffer): Promise<Buffer> {
  try {
    // Some phones write JPEGs that raise warnings and decode well.
    const image = sharp(file, { limitInputPixels: MAX_INPUT_PIXELS, failOn: 'error' });
    const { format } = await image.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`Unsupported format: ${format}`);
    return await image
      .autoOrient()
      .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch (error) {
    throw new ApiError('label_unreadable', { cause: error });
  }
}

/** The photo exists only in memory, for the length of the request. */
export async function readLabel(
  examiner: Examiner,
  imageBase64: string,
  signal: AbortSignal,
): Promise<ReadLabelResponse> {
  const jpeg = await preparePhoto(Buffer.from(imageBase64, 'base64'));
  const label = await examiner.readLabel(jpeg, signal);
  const namesWine = [...label.grapes, label.region, label.producer, label.name].some(Boolean);
  if (!namesWine) throw new ApiError('label_unreadable');
  return { ...examiner.source, ...label };
}
