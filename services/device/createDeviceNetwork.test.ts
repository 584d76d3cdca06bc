/** Starts the library's own JavaScript on the state that iOS reports, which has no `isInternetReachable`. */
async function listenToState(nativeState) {
  jest.resetModules();
  const nativeModule = {
    configure: jest.fn(),
    getCurrentState: async () => nativeState,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  require('react-native').NativeModules.RNCNetInfo = nativeModule;
  const listener = jest.fn();
  const {createDeviceNetwork} = require('./createDeviceNetwork');
  createDeviceNetwork().addConnectionListener(listener);
  await jest.advanceTimersByTimeAsync(120_000);
  return listener;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({status: 204});
});

test.each([
  [{type: 'wifi', isConnected: true}, true],
  [{type: 'none', isConnected: false}, false],
  [{type: 'unknown', isConnected: null}, true],
])('reports %j as isOnline %s', async (nativeState, expectedIsOnline) => {
  const listener = await listenToState(nativeState);
  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});

test('sends no reachability request', async () => {
  await listenToState({type: 'wifi', isConnected: true});
  expect(fetch).not.toHaveBeenCalled();
});
