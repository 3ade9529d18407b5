import { Storage } from 'expo-sqlite/kv-store';
import type { DeviceServices } from '../../services/context';
import { connectivityService } from '../connectivity';
import { createSingleTabService } from '../single-tab';
import { createPhoneDatabaseService } from './databases';
import { createPhoneFileService } from './files';
import { PhotoCapture } from './photo-capture';
import { createPhoneReminderService } from './reminders';
import { phoneSpeechService } from './speech';
import { secureTokenStore } from './token-store';

const PACK_KEY = 'contentPack';

export function createDeviceServices(): DeviceServices {
  return {
    camera: { PhotoCapture },
    connectivity: connectivityService,
    databases: createPhoneDatabaseService(),
    files: createPhoneFileService(),
    packCache: {
      readPack: () => Storage.getItemAsync(PACK_KEY),
      writePack: (json) => Storage.setItemAsync(PACK_KEY, json),
    },
    preferences: {
      getItem: (key) => Storage.getItemSync(key),
      setItem: (key, value) => Storage.setItemSync(key, value),
      removeItem: (key) => Storage.removeItemSync(key),
      getKeys: () => Storage.getAllKeysSync(),
    },
    reminders: createPhoneReminderService(),
    speech: phoneSpeechService,
    tabs: createSingleTabService(),
    tokenStore: secureTokenStore,
  };
}
