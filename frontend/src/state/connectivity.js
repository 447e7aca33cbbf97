// Decides, once for the whole app, whether it is offline.
import { create } from 'zustand';
import { fetchHealth } from '../services/api/health.js';
import { platform } from '../services/platform.js';

const PROBE_DELAYS_MS = [1000, 2000, 4000, 8000, 15_000];

export const useConnectivity = create(() => ({ hasNetwork: true, isServerReachable: true }));

/** Patchy data often reports a network that carries nothing, so both signals count. */
export function selectIsOffline({ hasNetwork, isServerReachable }) {
  return !hasNetwork || !isServerReachable;
}

export const useIsOffline = () => useConnectivity(selectIsOffline);
export const isOffline = () => selectIsOffline(useConnectivity.getState());

let probeTimer = null;
let failedProbeCount = 0;

function probeServer() {
  clearTimeout(probeTimer);
  probeTimer = null;
  // The HTTP client reports the outcome to setServerReachable.
  if (useConnectivity.getState().hasNetwork) fetchHealth().catch(() => {});
}

export function setServerReachable(isServerReachable) {
  useConnectivity.setState({ isServerReachable });
  if (isServerReachable) {
    failedProbeCount = 0;
  } else if (probeTimer === null) {
    probeTimer = setTimeout(
      probeServer,
      PROBE_DELAYS_MS[failedProbeCount] ?? PROBE_DELAYS_MS.at(-1),
    );
    failedProbeCount += 1;
  }
}

export const connectivitySubject = {
  start() {
    platform.network.subscribe((hasNetwork) => {
      useConnectivity.setState({ hasNetwork });
      if (!useConnectivity.getState().isServerReachable) probeServer();
    });
  },
};
