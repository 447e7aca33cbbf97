// The app's one WebSocket to /live. It is open while the app is in the foreground and something
// is subscribed. An entry point may pass `createSocket(url)` to replace the WebSocket.
import { AppState } from 'react-native';
import { platform } from './platform.js';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const PING_INTERVAL_MS = 20_000;
const RESPONSE_TIMEOUT_MS = 10_000;

const subscriptions = new Set();
let socket = null;
let isOpen = false;
let isConnected = false;
let failureCount = 0;
// The one pending step: the next ping, a response timeout or a reconnection.
let timer = null;
let appStateSubscription = null;

/** Exponential backoff with jitter, so that clients dropped together do not return together. */
export function getReconnectDelayMs(previousFailureCount, random = Math.random()) {
  const ceilingMs = Math.min(
    MIN_RECONNECT_DELAY_MS * 2 ** (previousFailureCount + 1),
    MAX_RECONNECT_DELAY_MS,
  );
  return MIN_RECONNECT_DELAY_MS + random * (ceilingMs - MIN_RECONNECT_DELAY_MS);
}

function scheduleStep(step, delayMs) {
  clearTimeout(timer);
  timer = setTimeout(step, delayMs);
}

const sendMessage = (message) => socket.send(JSON.stringify(message));

function setConnected(newIsConnected) {
  if (isConnected === newIsConnected) return;
  isConnected = newIsConnected;
  for (const subscription of subscriptions) subscription.onConnectionChange?.(isConnected);
}

function closeSocket() {
  clearTimeout(timer);
  if (socket) {
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  }
  socket = null;
  isOpen = false;
  setConnected(false);
}

function handleFailure() {
  closeSocket();
  scheduleStep(openSocket, getReconnectDelayMs(failureCount));
  failureCount += 1;
}

// A socket can die without a close event, so a ping that goes unanswered counts as a failure.
function sendPing() {
  scheduleStep(handleFailure, RESPONSE_TIMEOUT_MS);
  sendMessage({ ping: true });
}

function handleOpen() {
  isOpen = true;
  for (const { channel } of subscriptions) sendMessage({ subscribe: channel });
  // The server answers in order, so the first pong also confirms the subscriptions.
  sendPing();
}

function handleMessage(event) {
  const { channel, pong, ...message } = JSON.parse(event.data);
  if (pong) {
    failureCount = 0;
    scheduleStep(sendPing, PING_INTERVAL_MS);
    setConnected(true);
  }
  for (const subscription of subscriptions) {
    if (subscription.channel === channel) subscription.onMessage(message);
  }
}

/** Connects now if a connection is needed, which skips any backoff in progress. */
export function openSocket() {
  if (socket || subscriptions.size === 0 || AppState.currentState === 'background') return;
  const url = `${platform.serverUrl.replace(/^http/, 'ws')}/live`;
  socket = platform.createSocket ? platform.createSocket(url) : new WebSocket(url);
  Object.assign(socket, { onopen: handleOpen, onmessage: handleMessage, onclose: handleFailure });
  scheduleStep(handleFailure, RESPONSE_TIMEOUT_MS);
}

function handleAppStateChange(appState) {
  if (appState === 'background') closeSocket();
  else openSocket();
}

/**
 * `onConnectionChange(isConnected)` is called now and on every change. Messages sent while
 * disconnected are lost, so a subscriber refetches on connection. Returns the unsubscribe function.
 */
export function subscribeToLiveChannel(channel, { onMessage, onConnectionChange }) {
  const subscription = { channel, onMessage, onConnectionChange };
  subscriptions.add(subscription);
  appStateSubscription ??= AppState.addEventListener('change', handleAppStateChange);
  if (isOpen) sendMessage({ subscribe: channel });
  openSocket();
  onConnectionChange?.(isConnected);

  return () => {
    subscriptions.delete(subscription);
    if (subscriptions.size === 0) closeSocket();
  };
}
