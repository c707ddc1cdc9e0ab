import type { NetworkProvider } from '../../src/platform/network';
import { simulatorStore } from '../simulator/simulatorStore';

function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  return simulatorStore.subscribe(({ isOffline }) => !isOffline, listener, {
    fireImmediately: true,
  });
}

export const simulatedNetwork: NetworkProvider = {
  subscribeToConnectivity,
  async sendRequest(request) {
    if (simulatorStore.getState().isOffline) {
      throw new TypeError('The simulated phone is offline');
    }
    return fetch(request);
  },
  // A browser cannot send handshake headers, so the socket is a guest's.
  createWebSocket(url) {
    const socket = new WebSocket(url);
    const unsubscribe = subscribeToConnectivity((isOnline) => isOnline || socket.close());
    socket.addEventListener('close', unsubscribe);
    return socket;
  },
};
