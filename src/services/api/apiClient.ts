import createClient, { type Client } from 'openapi-fetch';

import type { ErrorCode } from '../../types/api';
import type { paths } from '../../types/openapi';
import { createTimer, type TimerContext } from '../scheduling/timer';

const HEADERS_TIMEOUT_MS = 15_000;
/** Enough for the largest camera tile on a 2G connection. */
const BODY_TIMEOUT_MS = 60_000;

export type ApiClient = Client<paths>;

/** The Roadcue server answered with its error shape. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly headers: Headers = new Headers(),
  ) {
    super(message);
  }
}

/** No answer came from the Roadcue server: no connection, a timeout, or a proxy's own page. */
export class ConnectionError extends Error {}

export function createApiClient(context: TimerContext): ApiClient {
  return createClient<paths>({
    baseUrl: context.platform.config.apiUrl,
    fetch: (request) => sendWithTimeout(context, request),
  });
}

/** Returns the body of a successful call; otherwise throws `ApiError` or `ConnectionError`. */
export async function readResponse<Body>(
  call: Promise<{ data?: Body; error?: unknown; response: Response }>,
): Promise<Body> {
  const { data, error, response } = await call.catch((cause: unknown) => {
    throw new ConnectionError('The request failed or its body is not JSON', { cause });
  });
  if (isErrorResponse(error)) {
    throw new ApiError(response.status, error.code, error.message, response.headers);
  }
  if (!response.ok || (data === undefined && response.status !== 204)) {
    throw new ConnectionError(`Status ${response.status} came without a Roadcue response body`);
  }
  return data as Body;
}

async function sendWithTimeout(context: TimerContext, request: Request): Promise<Response> {
  const { network } = context.platform;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = createTimer(context, abortRequest);
  timer.schedule(HEADERS_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortRequest);
  try {
    const response = await network.sendRequest(new Request(request, { signal: controller.signal }));
    timer.schedule(BODY_TIMEOUT_MS);
    // The body is read here because it can stall after the headers, as when entering a tunnel.
    const body = await response.text();
    return new Response(body || null, { status: response.status, headers: response.headers });
  } finally {
    timer.cancel();
  }
}

function isErrorResponse(body: unknown): body is { code: ErrorCode; message: string } {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}
