import { MINUTE_MS } from '../../../test/community/fixtures';
import { advanceTime, TestCommunity } from '../../../test/community/TestCommunity';

async function launchConnected() {
  const app = await new TestCommunity().launch();
  const socket = await app.openSocket();
  return { app, socket, sockets: app.platform.network.sockets };
}

test('sends the token in a header, not in the URL', async () => {
  const app = await TestCommunity.launchSignedIn();
  const [token] = app.server.tokens.keys();

  await app.launch();

  expect(app.platform.network.sockets.at(-1)).toMatchObject({
    url: 'ws://localhost/ws',
    headers: { Authorization: `Bearer ${token}` },
  });
});

test('waits longer after each failed connection', async () => {
  const { sockets } = await launchConnected();
  const delaysMs = [];

  for (let socketCount = 1; socketCount <= 4; socketCount++) {
    const closedAtMs = Date.now();
    sockets.at(-1)!.emitClose();
    while (sockets.length === socketCount) await jest.advanceTimersToNextTimerAsync();
    delaysMs.push(Date.now() - closedAtMs);
  }

  delaysMs.forEach((delayMs, index) => {
    expect(delayMs).toBeGreaterThanOrEqual(1000 * 2 ** index);
    expect(delayMs).toBeLessThanOrEqual(2000 * 2 ** index);
  });
});

test('replaces a socket whose ping gets no answer', async () => {
  const { socket, sockets } = await launchConnected();

  await advanceTime(37_000);

  expect(socket.sentMessages.at(-1)).toEqual({ type: 'ping' });
  expect(sockets.map(({ readyState }) => readyState)).toEqual([3, 0]);
});

test('keeps a socket that answers its pings', async () => {
  const { socket, sockets } = await launchConnected();

  for (let index = 0; index < 4; index++) {
    await advanceTime(26_000);
    socket.emitMessage({ type: 'pong', server_time: new Date().toISOString() });
  }

  expect(sockets).toHaveLength(1);
});

test('reconnects at a fix while timers are suspended', async () => {
  const { app, socket, sockets } = await launchConnected();
  socket.emitClose();

  jest.setSystemTime(Date.now() + 2000);
  app.stores.drive.setState({ speedKmh: 50 });

  expect(sockets).toHaveLength(2);
});

test('makes no attempt while offline and one as soon as it is online', async () => {
  const { app, sockets } = await launchConnected();
  await app.setOnline(false);
  await advanceTime(10 * MINUTE_MS);

  await app.setOnline(true);

  expect(sockets).toHaveLength(2);
});

test('leaves no timer or socket after stop', async () => {
  const { app, socket } = await launchConnected();

  app.services.stop();

  expect(socket.readyState).toBe(3);
  expect(jest.getTimerCount()).toBe(0);
});
