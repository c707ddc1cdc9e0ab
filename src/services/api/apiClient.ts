import createClient, { type Client } from 'openapi-fetch';

import type { NetworkProvider } from '../../platform/network';
import type { ErrorCode } from '../../types/api';
import type { paths } from '../../types/openapi';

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

export function createApiClient(apiUrl: string, network: NetworkProvider): ApiClient {
  return createClient<paths>({
    baseUrl: apiUrl,
    fetch: (request) => sendWithTimeout(network, request),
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

async function sendWithTimeout(network: NetworkProvider, request: Request): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, HEADERS_TIMEOUT_MS);
  request.signal.addEventListener('abort', abortRequest);
  try {
    const response = await network.sendRequest(new Request(request, { signal: controller.signal }));
    clearTimeout(timer);
    timer = setTimeout(abortRequest, BODY_TIMEOUT_MS);
    // The body is read here because it can stall after the headers, as when entering a tunnel.
    const body = await response.text();
    return new Response(body || null, { status: response.status, headers: response.headers });
  } finally {
    clearTimeout(timer);
  }
}

function isErrorResponse(body: unknown): body is { code: ErrorCode; message: string } {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}
