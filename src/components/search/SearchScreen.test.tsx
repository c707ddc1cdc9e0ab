import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createRoute, getPosition } from '../../../test/driving/fixtures';
import { advanceTime } from '../../../test/renderApp';
import { renderDrive } from '../../../test/renderDrive';

const ZOO = {
  name: 'City Zoo',
  address: 'Park Road 1',
  category: 'leisure',
  ...getPosition([0, 2000]),
};

async function openSearch(places = [ZOO]) {
  const app = await renderDrive();
  const route = createRoute([
    [0, 0],
    [0, 2000],
  ]);
  app.platform.network.setHandler('GET /places', () => Response.json({ places }));
  app.platform.network.setHandler('POST /routes', () => Response.json({ routes: [route] }));
  await pressButton('Where to?');
  return app;
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(100);
}

async function typeQuery(query: string, label = 'Where to?') {
  await fireEvent.changeText(screen.getByPlaceholderText(label), query);
  await advanceTime(300);
  await advanceTime(100);
}

test('fast typing sends one request', async () => {
  const { platform } = await openSearch();

  await fireEvent.changeText(screen.getByPlaceholderText('Where to?'), 'z');
  await typeQuery('zoo');

  const queries = platform.network.requests.flatMap(({ url }) =>
    new URL(url).searchParams.getAll('q'),
  );
  expect(queries).toEqual(['zoo']);
});

test('a query without matches says what to try', async () => {
  await openSearch([]);

  await typeQuery('qqq');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('an offline search says that a route needs a connection', async () => {
  const { platform } = await openSearch();
  await act(async () => platform.network.setOnline(false));

  await typeQuery('zoo');

  expect(screen.getByText('Route needs connection')).toBeOnTheScreen();
});

test('a result opens the route preview', async () => {
  await openSearch();
  await typeQuery('zoo');

  await pressButton(/City Zoo/);

  expect(screen.getByRole('radio')).toHaveTextContent(/3 min2 km.*No cameras/);
});

test('Go returns to Drive with guidance', async () => {
  const { getPathname } = await openSearch();
  await typeQuery('zoo');
  await pressButton(/City Zoo/);

  await pressButton('Go');

  expect(getPathname()).toBe('/');
  expect(screen.getByTestId('turn-banner')).toHaveTextContent(/City Zoo/);
});

test('leaving the preview cancels it', async () => {
  const { services } = await openSearch();
  await typeQuery('zoo');
  await pressButton(/City Zoo/);

  await pressButton('Back');

  expect(services.stores.navigation.getState()).toEqual({ preview: null, guidance: null });
});

test('a result is saved as Home while Home is being set', async () => {
  const { services } = await openSearch();
  await pressButton(/Home/);
  await typeQuery('zoo', 'Home address');

  await pressButton(/City Zoo/);

  expect(services.stores.destinations.getState().home).toMatchObject({ name: 'City Zoo' });
});
