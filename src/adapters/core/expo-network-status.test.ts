import { installExpoModules } from '../../../test/native/install-native-modules';

const nativeListeners = new Set<(state: object) => void>();
const getNetworkStateAsync = jest.fn();
installExpoModules({
  ExpoNetwork: {
    getNetworkStateAsync,
    addListener(_eventName: string, listener: (state: object) => void) {
      nativeListeners.add(listener);
      return { remove: () => nativeListeners.delete(listener) };
    },
  },
});
const { createExpoNetworkStatus } = require('./expo-network-status');

function emitState(isConnected: boolean): void {
  nativeListeners.forEach((listener) => listener({ isConnected }));
}

async function subscribeWhileOffline() {
  const status = createExpoNetworkStatus();
  const listener = jest.fn();
  const unsubscribe = status.subscribe(listener);
  await new Promise((resolve) => setTimeout(resolve));
  return { status, listener, unsubscribe };
}

beforeEach(() => {
  nativeListeners.clear();
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
});

describe('createExpoNetworkStatus', () => {
  it('reads the current state on subscription', async () => {
    const { status } = await subscribeWhileOffline();

    expect(status.getValue()).toBe(false);
  });

  it('notifies when the connection returns', async () => {
    const { status, listener } = await subscribeWhileOffline();
    listener.mockClear();

    emitState(true);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(status.getValue()).toBe(true);
  });

  it('stops watching the OS with the last subscriber', async () => {
    const { unsubscribe } = await subscribeWhileOffline();

    unsubscribe();

    expect(nativeListeners.size).toBe(0);
  });

  it('keeps watching the OS for a remaining subscriber', async () => {
    const { status } = await subscribeWhileOffline();

    status.subscribe(jest.fn())();

    expect(status.getValue()).toBe(false);
    expect(nativeListeners.size).toBe(1);
  });

  it('does not report an offline state that it no longer watches', async () => {
    const { status, unsubscribe } = await subscribeWhileOffline();

    unsubscribe();

    expect(status.getValue()).toBe(true);
  });
});
