import NetInfo from '@react-native-community/netinfo';

export const network = {
  /** Calls `listener(isConnected)` now and on every change. */
  subscribe(listener) {
    // NetInfo would otherwise poll a Google URL; the app probes its own server instead.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};
