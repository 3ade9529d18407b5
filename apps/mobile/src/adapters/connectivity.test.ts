import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { expect, test, vi } from 'vitest';
import { connectivityService } from './connectivity';

vi.mock('react-native', () => ({ AppState: {} }));
vi.mock('expo-network', () => ({
  addNetworkStateListener: vi.fn(),
  getNetworkStateAsync: vi.fn(),
}));

function recordStates() {
  const states = [];
  connectivityService.isOnline$.subscribe((isOnline) => states.push(isOnline));
  return states;
}

test('a slow initial reading does not replace a newer change', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  const states = recordStates();

  addNetworkStateListener.mock.lastCall[0]({ isConnected: true });
  await new Promise(setImmediate);

  expect(states).toEqual([true]);
});

test('a failed initial reading counts as online', async () => {
  getNetworkStateAsync.mockRejectedValue(new Error('no access to the network state'));
  const states = recordStates();

  await new Promise(setImmediate);

  expect(states).toEqual([true]);
});
