import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo would keep calling a server of Google's to see whether it can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the device is on a network again. The result unsubscribes. */
export const onReconnect = (listener: () => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => isConnected && listener());
