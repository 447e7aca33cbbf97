import { DeviceEventEmitter } from 'react-native';
import '../../../jest/nativeModules.js';
import { network } from './network.js';

const listener = jest.fn();

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  network.subscribe(listener);
  await jest.runOnlyPendingTimersAsync();
});

test('reports the current state on subscription', () => {
  expect(listener).toHaveBeenLastCalledWith(true);
});

test.each([
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'unknown', isConnected: null }, true],
])('reports the native state %j as %s', (nativeState, expected) => {
  listener.mockClear();
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState);
  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('sends no reachability request to a third party', () => {
  expect(fetch).not.toHaveBeenCalled();
});
