import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { createServiceContext } from '../serviceContext';
import { ConnectionError, readResponse } from './apiClient';

function searchWithHandler(
  handler: (request: Request) => Response | Promise<Response>,
  { api, platform } = createServiceContext(createFakePlatform()),
) {
  platform.network.setHandler('GET /places', handler);
  return readResponse(api.GET('/places', { params: { query: { q: 'zoo' } } }));
}

function waitUntilAborted({ signal }: Request) {
  return new Promise<Response>((_resolve, reject) => signal.addEventListener('abort', reject));
}

afterEach(() => jest.useRealTimers());

test("the server's error shape becomes an ApiError with its code", async () => {
  const call = searchWithHandler(() =>
    Response.json({ code: 'no_map', message: '' }, { status: 503 }),
  );

  await expect(call).rejects.toMatchObject({ status: 503, code: 'no_map' });
});

test.each([200, 403])('an HTML page with status %d is a ConnectionError', async (status) => {
  const call = searchWithHandler(() => new Response('<html>Sign in to Wi-Fi</html>', { status }));

  await expect(call).rejects.toThrow(ConnectionError);
});

test('a request without an answer times out', async () => {
  jest.useFakeTimers();
  const call = searchWithHandler(waitUntilAborted).catch((error) => error);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await call).toBeInstanceOf(ConnectionError);
});

test('a request times out at a fix while timers are suspended', async () => {
  jest.useFakeTimers();
  const context = createServiceContext(createFakePlatform());
  const onError = jest.fn();
  searchWithHandler(waitUntilAborted, context).catch(onError);
  await jest.advanceTimersByTimeAsync(0);

  jest.setSystemTime(Date.now() + 15_000);
  context.stores.drive.setState({ speedKmh: 50 });
  await jest.advanceTimersByTimeAsync(0);

  expect(onError).toHaveBeenCalledWith(expect.any(ConnectionError));
});

test('a body that stalls after the headers times out', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const call = searchWithHandler(({ signal }) => {
    const body = new ReadableStream({
      start: (stream) => signal.addEventListener('abort', () => stream.error(signal.reason)),
    });
    return new Response(body);
  }).catch((error) => error);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await call).toBeInstanceOf(ConnectionError);
});
