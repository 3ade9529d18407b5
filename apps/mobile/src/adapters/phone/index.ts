import { Storage } from 'expo-sqlite/kv-store';
import type { DeviceServices } from '../../services/context';
import { connectivityService } from '../connectivity';
import { createSingleTabService } from '../single-tab';
import { createPhoneDatabaseService } from './databases';
import { createPhoneFileService } from './files';
import { PhotoCapture } from './photo-capture';
import { createPhonePreferences } from './preferences';
import { createPhoneReminderService } from './reminders';
import { createPhoneSpeechService } from './speech';
import { secureTokenStore } from './token-store';

const PACK_KEY = 'contentPack';

export function createDeviceServices(): DeviceServices {
  const preferences = createPhonePreferences();
  return {
    camera: { PhotoCapture },
    connectivity: connectivityService,
    databases: createPhoneDatabaseService(),
    files: createPhoneFileService(),
    packCache: {
      readPack: () => Storage.getItemAsync(PACK_KEY),
      writePack: (json) => Storage.setItemAsync(PACK_KEY, json),
    },
    preferences,
    reminders: createPhoneReminderService(),
    speech: createPhoneSpeechService(preferences),
    tabs: createSingleTabService(),
    tokenStore: secureTokenStore,
  };
}
