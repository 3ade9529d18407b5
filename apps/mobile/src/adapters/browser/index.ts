import type { DeviceServices } from '../../services/context';
import { connectivityService } from '../connectivity';
import { createBrowserDatabaseService } from './databases';
import { browserPackCache } from './pack-cache';
import { browserSpeechService } from './speech';

export function createDeviceServices(): DeviceServices {
  return {
    connectivity: connectivityService,
    databases: createBrowserDatabaseService(),
    packCache: browserPackCache,
    preferences: localStorage,
    speech: browserSpeechService,
  };
}
