import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { FileService, PickResult, TextFile } from '../../services/files';

const OUTGOING_DIRECTORY_NAME = 'outgoing';

/** Android's share sheet closes before the receiving app, such as a cloud drive, has read the file. */
export const ANDROID_DELETION_DELAY_MS = 300_000;

function deleteIfPresent(entry: File | Directory) {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    console.warn(`could not delete ${entry.uri}`, error);
  }
}

async function pickFile<Content>(
  maxBytes: number,
  readFile: (file: File) => Promise<Content>,
): Promise<PickResult<Content>> {
  // No filter by type, because mail and cloud apps often mislabel JSON and CSV files.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
  if (!asset) return { status: 'cancelled' };
  const file = new File(asset.uri);
  try {
    const sizeBytes = asset.size ?? file.size;
    if (sizeBytes > maxBytes) return { status: 'tooLarge', sizeBytes };
    return { status: 'picked', name: asset.name, content: await readFile(file) };
  } finally {
    // iOS hands over a copy in the app's temporary directory; Android, the original.
    if (Platform.OS === 'ios') deleteIfPresent(file);
  }
}

async function shareFile({ uri }: File, mimeType: string) {
  if (Platform.OS === 'android') {
    await shareAsync(uri, { mimeType });
    return 'saved';
  }
  // Unlike expo-sharing, React Native's Share reports a dismissal, but takes files on iOS only.
  const { action } = await Share.share({ url: uri });
  return action === Share.dismissedAction ? 'cancelled' : 'saved';
}

async function shareText(text: string) {
  const { action } = await Share.share({ message: text });
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
}

export function createPhoneFileService(): FileService {
  const outgoingDirectory = new Directory(Paths.cache, OUTGOING_DIRECTORY_NAME);
  const deleteTemporaryFiles = () => deleteIfPresent(outgoingDirectory);
  let deletionTimer: ReturnType<typeof setTimeout> | undefined;

  async function saveFile({ name, mimeType, text }: TextFile) {
    clearTimeout(deletionTimer);
    try {
      const file = new File(outgoingDirectory, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      return await shareFile(file, mimeType);
    } finally {
      if (Platform.OS === 'ios') deleteTemporaryFiles();
      else deletionTimer = setTimeout(deleteTemporaryFiles, ANDROID_DELETION_DELAY_MS);
    }
  }

  // The last run may have been killed before its deletion.
  deleteTemporaryFiles();
  return {
    pickText: (maxBytes) => pickFile(maxBytes, (file) => file.text()),
    pickBytes: (maxBytes) => pickFile(maxBytes, (file) => file.bytes()),
    saveFile,
    shareText,
    deleteTemporaryFiles,
  };
}
