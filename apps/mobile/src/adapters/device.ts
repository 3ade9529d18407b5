import { Platform } from 'react-native';
import type { DeviceServices } from '../services/context';

/** Imports one platform's adapters only, because phone modules throw when a browser loads them. */
export async function loadDeviceServices(): Promise<DeviceServices> {
  const adapters = Platform.OS === 'web' ? await import('./browser') : await import('./phone');
  return adapters.createDeviceServices();
}
