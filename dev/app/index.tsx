import '@expo/metro-runtime';
import { ApiError } from '@coach/core/api';
import { loadDeviceServices } from '@coach/mobile/src/adapters/device';
import { Root } from '@coach/mobile/src/root';
import { registerRootComponent } from 'expo';
import { createLocalAuthService } from './local-auth';
import { localGradingService } from './local-grading';
import { prepareSampleAccount } from './prepare-sample-account';
import { SAMPLE_USER } from './sample-accounts';

async function createServices() {
  const device = await loadDeviceServices();
  const services = {
    ...device,
    auth: createLocalAuthService(device.preferences, SAMPLE_USER, { tabs: device.tabs }),
    content: { downloadPack: () => Promise.resolve(null) },
    flags: { sendFlag: () => Promise.reject(new ApiError('service_unavailable')) },
    grading: localGradingService,
  };
  await prepareSampleAccount(services);
  return services;
}

const servicesPromise = createServices();

registerRootComponent(() => <Root servicesPromise={servicesPromise} />);
