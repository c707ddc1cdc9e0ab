import type { NetworkProvider } from '../../src/platform/network';

type RequestHandler = (request: Request) => Response | Promise<Response>;

/** A socket that stays connecting until the test calls `emitOpen`. */
export class FakeWebSocket extends EventTarget {
  readyState = 0;
  sentMessages: unknown[] = [];

  constructor(
    readonly url: string,
    readonly headers: Record<string, string>,
  ) {
    super();
  }

  send(text: string) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.readyState = 3;
  }

  emitOpen() {
    this.readyState = 1;
    this.dispatchEvent(new Event('open'));
  }

  emitMessage(message: unknown) {
    this.dispatchEvent(Object.assign(new Event('message'), { data: JSON.stringify(message) }));
  }

  emitClose(code = 1006) {
    this.readyState = 3;
    this.dispatchEvent(Object.assign(new Event('close'), { code, reason: '' }));
  }
}

export class FakeNetwork implements NetworkProvider {
  requests: Request[] = [];
  sockets: FakeWebSocket[] = [];
  private isOnline = true;
  private handlers = new Map<string, RequestHandler>();
  private listeners = new Set<(isOnline: boolean) => void>();

  /** Registers the handler for a method and path, such as `GET /cameras`. */
  setHandler(route: string, handler: RequestHandler) {
    this.handlers.set(route, handler);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }

  subscribeToConnectivity(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  }

  async sendRequest(request: Request) {
    const handler = this.handlers.get(`${request.method} ${new URL(request.url).pathname}`);
    if (!this.isOnline || !handler) {
      throw new TypeError('Network request failed');
    }
    this.requests.push(request.clone());
    return handler(request);
  }

  createWebSocket(url: string, headers: Record<string, string>) {
    const socket = new FakeWebSocket(url, headers);
    this.sockets.push(socket);
    return socket as unknown as WebSocket;
  }
}
