import { getDocumentAsync } from 'expo-document-picker';
import type { FileService, PickResult, TextFile } from '../../services/files';

/** A browser gives no sign of having finished reading a download's URL. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

async function pickFile<Content>(
  maxBytes: number,
  readFile: (file: File) => Promise<Content>,
): Promise<PickResult<Content>> {
  // By default the picker reads the whole file as base64 before it resolves.
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return { status: 'cancelled' };
  URL.revokeObjectURL(asset.uri);
  if (asset.file.size > maxBytes) return { status: 'tooLarge', sizeBytes: asset.file.size };
  return { status: 'picked', name: asset.name, content: await readFile(asset.file) };
}

function downloadFile({ name, mimeType, text }: TextFile): Promise<'saved'> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  return Promise.resolve('saved');
}

async function shareText(text: string) {
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
    // navigator.share is missing or not allowed.
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
}

export const browserFileService: FileService = {
  pickText: (maxBytes) => pickFile(maxBytes, (file) => file.text()),
  pickBytes: (maxBytes) =>
    pickFile(maxBytes, async (file) => new Uint8Array(await file.arrayBuffer())),
  saveFile: downloadFile,
  shareText,
  deleteTemporaryFiles: () => undefined,
};
