import type { ApiSchemas } from '../../types/api';
import { createAuthorizationHeaders, type Session } from '../account/session';
import { computeRetryDelayMs } from '../scheduling/backoff';
import { createTimer } from '../scheduling/timer';
import type { ServiceContext } from '../serviceContext';

const PING_INTERVAL_MS = 25_000;
/** The time that the server has to complete the handshake or to answer a ping. */
const RESPONSE_TIMEOUT_MS = 10_000;

export type ServerMessage = ApiSchemas['ServerMessage'];

interface RealtimeListener {
  onOpen: () => void;
  onMessage: (message: ServerMessage) => void;
  /** Called when a connection or an attempt fails, not after `disconnect`. */
  onFailure: () => void;
}

interface RealtimeClient {
  /** Does nothing while the client is connected or waiting to reconnect. */
  connect: () => void;
  disconnect: () => void;
  /** Returns `false`, and drops `message`, unless the socket is open. */
  sendMessage: (message: ApiSchemas['ClientMessage']) => boolean;
}

/**
 * A WebSocket that detects a broken connection with JSON pings and reconnects with backoff. Reconnection
 * libraries wait on `setTimeout` alone, which Android suspends in the background.
 */
export function createRealtimeClient(
  context: ServiceContext,
  session: Session,
  listener: RealtimeListener,
): RealtimeClient {
  const { config, network } = context.platform;
  const reconnectTimer = createTimer(context, openSocket);
  const responseTimer = createTimer(context, handleFailure);
  const pingTimer = createTimer(context, () => {
    responseTimer.schedule(RESPONSE_TIMEOUT_MS);
    sendMessage({ type: 'ping' });
  });
  let socket: WebSocket | null = null;
  let isOpen = false;
  let failureCount = 0;

  function openSocket(): void {
    const token = session.getCredentials()?.token;
    const url = `${config.apiUrl.replace(/^http/, 'ws')}/ws`;
    socket = network.createWebSocket(url, token ? createAuthorizationHeaders(token) : {});
    socket.addEventListener('open', handleOpen);
    socket.addEventListener('message', handleMessage);
    socket.addEventListener('close', handleFailure);
    responseTimer.schedule(RESPONSE_TIMEOUT_MS);
  }

  function closeSocket(): void {
    [reconnectTimer, responseTimer, pingTimer].forEach((timer) => timer.cancel());
    socket?.removeEventListener('open', handleOpen);
    socket?.removeEventListener('message', handleMessage);
    socket?.removeEventListener('close', handleFailure);
    socket?.close();
    socket = null;
    isOpen = false;
  }

  function handleOpen(): void {
    isOpen = true;
    listener.onOpen();
  }

  function handleMessage({ data }: MessageEvent<string>): void {
    const message = parseMessage(data);
    if (!message) return handleFailure();
    responseTimer.cancel();
    if (!pingTimer.isScheduled()) pingTimer.schedule(PING_INTERVAL_MS);
    // Only a connection that has lasted until a ping resets the backoff.
    if (message.type === 'pong') failureCount = 0;
    listener.onMessage(message);
  }

  function handleFailure(): void {
    closeSocket();
    reconnectTimer.schedule(computeRetryDelayMs(failureCount++));
    listener.onFailure();
  }

  function sendMessage(message: ApiSchemas['ClientMessage']): boolean {
    if (isOpen) socket?.send(JSON.stringify(message));
    return isOpen;
  }

  return {
    connect() {
      if (!socket && !reconnectTimer.isScheduled()) openSocket();
    },
    disconnect() {
      closeSocket();
      failureCount = 0;
    },
    sendMessage,
  };
}

function parseMessage(text: string): ServerMessage | null {
  try {
    return JSON.parse(text) as ServerMessage;
  } catch {
    return null;
  }
}
