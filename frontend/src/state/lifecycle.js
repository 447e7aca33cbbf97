// Loads the app's state at launch, and synchronizes it when the app or the network returns.
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { configureHttpClient } from '../services/httpClient.js';
import { openSocket } from '../services/liveSocket.js';
import { recordServerTime, updateTick } from './clock.js';
import { isOffline, selectIsOffline, setServerReachable, useConnectivity } from './connectivity.js';
import { restorePersistedQueries } from './queryClient.js';
import {
  handleRejectedToken,
  loadCredentials,
  markMemberSuspended,
  useCredentials,
} from './session.js';
import { subjects } from './subjects.js';

const MAX_LAUNCH_SYNC_DELAY_MS = 2000;

/** A subject whose sync fails keeps its state and tries again on the next call. */
export async function syncSubjects() {
  if (!isOffline()) await Promise.allSettled(subjects.map((subject) => subject.sync?.()));
}

function handleConnectivityChange(connectivity, previousConnectivity) {
  const isOnline = !selectIsOffline(connectivity);
  onlineManager.setOnline(isOnline);
  if (isOnline && selectIsOffline(previousConnectivity)) {
    openSocket();
    syncSubjects();
  }
}

function handleAppStateChange(appState) {
  focusManager.setFocused(appState === 'active');
  if (appState === 'active') {
    updateTick();
    syncSubjects();
  }
}

/** Resolves when the first screen can render. It reads only from the device. */
export async function startState() {
  configureHttpClient({
    getDeviceId: () => useCredentials.getState().deviceId,
    getToken: () => useCredentials.getState().token,
    onTokenRejected: handleRejectedToken,
    onAccountSuspended: markMemberSuspended,
    onReachabilityChange: setServerReachable,
    onServerTime: recordServerTime,
  });

  const stores = subjects.flatMap((subject) => subject.stores ?? []);
  await Promise.all([
    restorePersistedQueries(),
    ...stores.map((store) => store.persist.rehydrate()),
  ]);
  await loadCredentials();
  await Promise.all(subjects.map((subject) => subject.start?.()));

  useConnectivity.subscribe(handleConnectivityChange);
  AppState.addEventListener('change', handleAppStateChange);
  // Starting a dozen requests now would delay the first card.
  requestIdleCallback(syncSubjects, { timeout: MAX_LAUNCH_SYNC_DELAY_MS });
}
