import { createContext, use } from 'react';
import type { AuthService } from './auth';
import type { CameraService } from './camera';
import type { ConnectivityService } from './connectivity';
import type { ContentService, PackCache } from './content';
import type { FileService } from './files';
import type { FlagService } from './flags';
import type { GradingService } from './grading';
import type { ReminderService } from './reminders';
import type { SpeechService } from './speech';
import type { DatabaseService, KeyValueStore, TokenStore } from './storage';
import type { TabService } from './tabs';

/** What differs between a phone and a browser. */
export interface DeviceServices {
  camera: CameraService;
  connectivity: ConnectivityService;
  databases: DatabaseService;
  files: FileService;
  packCache: PackCache;
  preferences: KeyValueStore;
  reminders: ReminderService;
  speech: SpeechService;
  tabs: TabService;
  tokenStore: TokenStore;
}

/** What talks to the server in production, and has a stand-in in the dev entry. */
export interface BackendServices {
  auth: AuthService;
  content: ContentService;
  flags: FlagService;
  grading: GradingService;
}

export type Services = DeviceServices & BackendServices;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
