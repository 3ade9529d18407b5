import { BehaviorSubject, of, Subject } from 'rxjs';
import { createLocalAuthService } from '../../../dev/app/local-auth';
import { localGradingService } from '../../../dev/app/local-grading';
import { SAMPLE_USER } from '../../../dev/app/sample-accounts';
import { createSqliteStorage } from '../src/adapters/phone/sqlite/storage';
import { createSingleTabService } from '../src/adapters/single-tab';
import { openNodeConnection } from './node-sqlite';

export function createMemoryStore() {
  const values = new Map();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
    getKeys: () => [...values.keys()],
  };
}

/** The phone's storage on in-memory SQLite. Data outlives a close; `disk.isFull` fails writes. */
export function createTestDatabaseService() {
  const connections = new Map();
  const disk = { isFull: false };
  const storage = createSqliteStorage((databaseName) => {
    const connection = connections.get(databaseName) ?? openNodeConnection();
    connections.set(databaseName, connection);
    return {
      ...connection,
      runSync(source, parameters) {
        if (disk.isFull) throw new Error('SQLITE_FULL: database or disk is full');
        return connection.runSync(source, parameters);
      },
      closeSync: () => undefined,
    };
  });
  return {
    options: { storage, multiInstance: false },
    acquireLock: () => of(undefined),
    deleteDatabase: async (databaseName) => void connections.delete(databaseName),
    disk,
  };
}

/** `scheduled` holds the current reminders; a prompt for permission ends in `promptAnswer`. */
export function createTestReminderService({
  permission = 'granted',
  promptAnswer = 'granted',
} = {}) {
  const service = {
    isSupported: true,
    permission,
    scheduled: [],
    hasPermission: async () => service.permission === 'granted',
    async requestPermission() {
      if (service.permission === 'undetermined') service.permission = promptAnswer;
    },
    async replaceReminders(reminders) {
      service.scheduled = reminders;
    },
    tappedId$: new Subject(),
  };
  return service;
}

/** The picker returns `fileToPick`, as `{ name?, text, sizeBytes? }`; null cancels it. */
function createTestFileService() {
  async function pickFile(maxBytes, encodeText) {
    if (!service.fileToPick) return { status: 'cancelled' };
    const { name = 'file.txt', text, sizeBytes = Buffer.byteLength(text) } = service.fileToPick;
    if (sizeBytes > maxBytes) return { status: 'tooLarge', sizeBytes };
    return { status: 'picked', name, content: encodeText(text) };
  }
  const service = {
    fileToPick: null,
    savedFiles: [],
    sharedTexts: [],
    pickText: (maxBytes) => pickFile(maxBytes, String),
    pickBytes: (maxBytes) => pickFile(maxBytes, (text) => Uint8Array.from(Buffer.from(text))),
    async saveFile(file) {
      service.savedFiles.push(file);
      return 'saved';
    },
    async shareText(text) {
      service.sharedTexts.push(text);
      return 'shared';
    },
    deleteTemporaryFiles: () => undefined,
  };
  return service;
}

/** Every service that needs no React Native module, so that Vitest can use them too. */
export function createTestServices({ user = {}, isSignedIn = true, ...overrides } = {}) {
  const preferences = createMemoryStore();
  return {
    auth: createLocalAuthService(preferences, { ...SAMPLE_USER, ...user }, { isSignedIn }),
    camera: { PhotoCapture: () => null },
    connectivity: { isOnline$: new BehaviorSubject(true), foreground$: new Subject() },
    databases: createTestDatabaseService(),
    content: { downloadPack: async () => null },
    files: createTestFileService(),
    flags: { sendFlag: async () => undefined },
    grading: localGradingService,
    packCache: {
      readPack: async () => preferences.getItem('pack'),
      writePack: async (json) => preferences.setItem('pack', json),
    },
    preferences,
    reminders: createTestReminderService(),
    tabs: createSingleTabService(),
    ...overrides,
  };
}
