import type { Unsubscribe } from '../types/common';

export interface NetworkProvider {
  /** Reports each change. The app assumes that it is online until the first report. */
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => Unsubscribe;
  sendRequest: (request: Request) => Promise<Response>;
  createWebSocket: (url: string, headers: Record<string, string>) => WebSocket;
}
