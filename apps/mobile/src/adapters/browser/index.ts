import type { DeviceServices } from '../../services/context';
import { connectivityService } from '../connectivity';
import { createBrowserDatabaseService } from './databases';
import { browserFileService } from './files';
import { browserPackCache } from './pack-cache';
import { PhotoCapture } from './photo-capture';
import { browserPreferences } from './preferences';
import { browserReminderService } from './reminders';
import { browserSpeechService } from './speech';
import { browserTabService } from './tabs';
import { createPlainTokenStore } from './token-store';

export function createDeviceServices(): DeviceServices {
  return {
    camera: { PhotoCapture },
    connectivity: connectivityService,
    databases: createBrowserDatabaseService(),
    files: browserFileService,
    packCache: browserPackCache,
    preferences: browserPreferences,
    reminders: browserReminderService,
    speech: browserSpeechService,
    tabs: browserTabService,
    tokenStore: createPlainTokenStore(browserPreferences),
  };
}
