import { AppState } from 'react-native';
import { getReconnectDelayMs, subscribeToLiveChannel } from './liveSocket.js';
import { installPlatform } from './platform.js';

jest.useFakeTimers();

let sockets;
let connectionStates;
let unsubscribe;

function createSocket(url) {
  sockets.push({ url, send: jest.fn(), close: jest.fn() });
  return sockets.at(-1);
}

const changeAppState = (appState) => AppState.addEventListener.mock.calls[0][1](appState);

beforeEach(() => {
  sockets = [];
  connectionStates = [];
  installPlatform({ serverUrl: 'https://news.example.com', createSocket });
  unsubscribe = subscribeToLiveChannel('matches', {
    onMessage() {},
    onConnectionChange: (isConnected) => connectionStates.push(isConnected),
  });
  sockets[0].onopen();
  sockets[0].onmessage({ data: '{"pong":true}' });
});
afterEach(() => unsubscribe());

test("subscribes on the server's /live endpoint", () => {
  expect(sockets[0].url).toBe('wss://news.example.com/live');
  expect(sockets[0].send).toHaveBeenCalledWith('{"subscribe":"matches"}');
});

test('replaces a socket that stops answering pings', () => {
  jest.advanceTimersByTime(32_000);
  expect(connectionStates).toEqual([false, true, false]);
  expect(sockets).toHaveLength(2);
});

test('closes in the background and reconnects in the foreground', () => {
  changeAppState('background');
  expect(sockets[0].close).toHaveBeenCalled();
  changeAppState('active');
  expect(sockets).toHaveLength(2);
});

test('the reconnection delay is jittered under a ceiling that doubles up to 30 seconds', () => {
  expect([0, 1, 2, 9].map((failureCount) => getReconnectDelayMs(failureCount, 1))).toEqual([
    2000, 4000, 8000, 30_000,
  ]);
  expect(getReconnectDelayMs(9, 0)).toBe(1000);
});
