import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { loadDeviceServices } from './src/adapters/device';
import { createHttpClient } from './src/adapters/http/api-client';
import { parseApiUrl } from './src/adapters/http/api-url';
import { createBackendServices } from './src/adapters/http/backend-services';
import { Root } from './src/root';

const servicesPromise = loadDeviceServices().then((device) => {
  const callApi = createHttpClient(parseApiUrl(process.env.EXPO_PUBLIC_API_URL));
  return { ...device, ...createBackendServices(callApi, device) };
});

registerRootComponent(() => <Root servicesPromise={servicesPromise} />);
