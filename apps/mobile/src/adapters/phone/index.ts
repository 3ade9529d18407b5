import { Storage } from 'expo-sqlite/kv-store';
import type { DeviceServices } from '../../services/context';
import { connectivityService } from '../connectivity';
import { createPhoneDatabaseService } from './databases';
import { phoneSpeechService } from './speech';

const PACK_KEY = 'contentPack';

export function createDeviceServices(): DeviceServices {
  return {
    connectivity: connectivityService,
    databases: createPhoneDatabaseService(),
    packCache: {
      readPack: () => Storage.getItemAsync(PACK_KEY),
      writePack: (json) => Storage.setItemAsync(PACK_KEY, json),
    },
    preferences: {
      getItem: (key) => Storage.getItemSync(key),
      setItem: (key, value) => Storage.setItemSync(key, value),
      removeItem: (key) => Storage.removeItemSync(key),
    },
    speech: phoneSpeechService,
  };
}
