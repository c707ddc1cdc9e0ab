import NetInfo from '@react-native-community/netinfo';

import type { NetworkProvider } from '../network';

/** React Native's constructor takes a third argument, which the DOM types lack. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function createNetworkProvider(apiUrl: string): NetworkProvider {
  // The default probe goes to a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
  return {
    subscribeToConnectivity: (listener) =>
      // Either field is `null` while its state is unknown.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
    sendRequest: (request) => fetch(request),
    createWebSocket: (url, headers) =>
      new (WebSocket as NativeWebSocketConstructor)(url, undefined, { headers }),
  };
}
