export type PickResult<Content> =
  | { status: 'picked'; name: string; content: Content }
  | { status: 'tooLarge'; sizeBytes: number }
  | { status: 'cancelled' };

export interface TextFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}

export interface FileService {
  /** Asks for one file and reads it as UTF-8. A file over `maxBytes` is refused unread. */
  pickText: (maxBytes: number) => Promise<PickResult<string>>;
  /** Like `pickText`, for a file whose encoding is unknown. */
  pickBytes: (maxBytes: number) => Promise<PickResult<Uint8Array>>;
  /** Opens the share sheet, or starts a download. Only iOS reports a cancellation. */
  saveFile: (file: TextFile) => Promise<'saved' | 'cancelled'>;
  /** A browser that has no share sheet copies `text` to the clipboard. */
  shareText: (text: string) => Promise<'shared' | 'copied' | 'cancelled'>;
  /** Deletes the copies that `saveFile` is still keeping for a receiving app. */
  deleteTemporaryFiles: () => void;
}
