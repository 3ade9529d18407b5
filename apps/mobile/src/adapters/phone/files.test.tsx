import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { ANDROID_DELETION_DELAY_MS, createPhoneFileService } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/node-file-system'));

const BACKUP = { name: 'backup.json', mimeType: 'application/json', text: '"Côte-Rôtie"' };
const isAndroid = Platform.OS === 'android';

let sharedTexts;

function pickSampleFile(size) {
  const uri = path.join(Paths.cache, 'picked.json');
  writeFileSync(uri, BACKUP.text);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'picked.json', size }] });
  return uri;
}

beforeEach(() => {
  jest.useFakeTimers();
  Paths.cache = mkdtempSync(path.join(tmpdir(), 'coach-cache-'));
  sharedTexts = [];
  const receiveFile = async (uri) => void sharedTexts.push(readFileSync(uri, 'utf8'));
  shareAsync.mockImplementation(receiveFile);
  jest.spyOn(Share, 'share').mockImplementation(async ({ url }) => {
    await receiveFile(url);
    return { action: Share.sharedAction };
  });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
  rmSync(Paths.cache, { recursive: true });
});

test('the share sheet receives the whole file', async () => {
  await createPhoneFileService().saveFile(BACKUP);
  expect(sharedTexts).toEqual([BACKUP.text]);
});

test('only Android keeps the file after its share sheet closes', async () => {
  await createPhoneFileService().saveFile(BACKUP);
  expect(readdirSync(Paths.cache)).toHaveLength(isAndroid ? 1 : 0);
});

test.each([
  ['the delay', () => jest.advanceTimersByTime(ANDROID_DELETION_DELAY_MS)],
  ['the next launch', () => createPhoneFileService()],
  ['deleteTemporaryFiles', (service) => service.deleteTemporaryFiles()],
])('no copy is in the cache after %s', async (_, triggerDeletion) => {
  const service = createPhoneFileService();
  await service.saveFile(BACKUP);
  triggerDeletion(service);
  expect(readdirSync(Paths.cache)).toHaveLength(0);
});

test('only iOS reports a dismissed share sheet', async () => {
  Share.share.mockResolvedValue({ action: Share.dismissedAction });
  expect(await createPhoneFileService().saveFile(BACKUP)).toBe(isAndroid ? 'saved' : 'cancelled');
});

test('a picked file is read as text', async () => {
  pickSampleFile(14);
  expect(await createPhoneFileService().pickText(100)).toMatchObject({ content: BACKUP.text });
});

test("iOS's copy of a picked file is deleted, and Android's original is not", async () => {
  const uri = pickSampleFile(14);
  await createPhoneFileService().pickText(100);
  expect(existsSync(uri)).toBe(isAndroid);
});

test.each([
  [200_000_000, 200_000_000],
  [undefined, 14],
])('a file over the limit, reported as %s bytes, is refused unread', async (size, sizeBytes) => {
  const readText = jest.spyOn(File.prototype, 'text');
  pickSampleFile(size);
  expect(await createPhoneFileService().pickText(10)).toEqual({ status: 'tooLarge', sizeBytes });
  expect(readText).not.toHaveBeenCalled();
});
