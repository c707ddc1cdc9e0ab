import NetInfo from '@react-native-community/netinfo';

import { createNetworkProvider } from './networkProvider';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const API_URL = 'https://api.example.com';

describe('createNetworkProvider', () => {
  it('probes our own server for reachability', async () => {
    createNetworkProvider(API_URL);
    const [options] = NetInfo.configure.mock.lastCall;

    expect(options).toMatchObject({
      reachabilityUrl: `${API_URL}/health`,
      reachabilityMethod: 'GET',
    });
    expect(await options.reachabilityTest({ ok: true, status: 200 })).toBe(true);
  });

  it.each([
    [null, null, true],
    [true, null, true],
    [true, false, false],
    [false, null, false],
  ])('reads connected=%s, reachable=%s as %s', (isConnected, isInternetReachable, expected) => {
    const listener = jest.fn();
    createNetworkProvider(API_URL).subscribeToConnectivity(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable });

    expect(listener).toHaveBeenCalledWith(expected);
  });

  it('sends the token in the WebSocket handshake', () => {
    const WebSocketMock = jest.fn();
    globalThis.WebSocket = WebSocketMock;
    const headers = { Authorization: 'Bearer token' };

    createNetworkProvider(API_URL).createWebSocket('wss://api.example.com/ws', headers);

    expect(WebSocketMock).toHaveBeenCalledWith('wss://api.example.com/ws', undefined, { headers });
  });
});
