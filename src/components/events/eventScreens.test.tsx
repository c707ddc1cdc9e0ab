import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { CAR_POSITION, getPositionNorthOfCar } from '../../../test/community/fixtures';
import { pressControl, renderCommunity, typeText } from '../../../test/community/renderCommunity';
import { advanceTime } from '../../../test/renderApp';

type App = Awaited<ReturnType<typeof renderCommunity>>;

function moveCar({ services }: App, distanceM: number) {
  return act(async () =>
    services.stores.drive.setState({ position: getPositionNorthOfCar(distanceM) }),
  );
}

describe('the Add event sheet', () => {
  test('sends the chosen options at the position where it was opened', async () => {
    const app = await renderCommunity('/report');
    await moveCar(app, 300);

    await pressControl(/Accident/, 'radio');
    await pressControl('Opposite', 'radio');
    await typeText('Comment', ' Left  lane ');
    await pressControl('Report');

    expect(app.server.getRequests('POST /events')).toMatchObject([
      { body: { ...CAR_POSITION, type: 'accident', direction: 'opposite', comment: 'Left lane' } },
    ]);
  });

  test('counts an emoji as one character and refuses the 141st', async () => {
    const { server } = await renderCommunity('/report');
    await pressControl(/Hazard/, 'radio');

    await typeText('Comment', '🚧'.repeat(141));
    await pressControl('Report');

    expect(screen.getByText('141/140')).toBeOnTheScreen();
    expect(server.getRequests('POST /events')).toEqual([]);
  });

  test('asks before the back button discards a comment', async () => {
    const app = await renderCommunity('/report');
    await typeText('Comment', 'Left lane');

    await act(async () => router.back());
    expect(app.getPathname()).toBe('/report');
    await pressControl('Discard');

    expect(app.getPathname()).toBe('/');
  });
});

describe('Event detail', () => {
  test('removes a reaction at the second tap', async () => {
    const { server } = await renderCommunity('/event/event-1');

    await pressControl('Thanks: 0', 'checkbox');
    await pressControl('Thanks: 1', 'checkbox');

    expect(server.events.get('event-1')?.reactions).toEqual([]);
  });

  test('turns voting off beyond 2 km', async () => {
    const app = await renderCommunity('/event/event-1');

    await moveCar(app, 2600);

    expect(screen.getByRole('button', { name: /Not there/ })).toBeDisabled();
  });

  test('reports abuse after a confirmation', async () => {
    const { server } = await renderCommunity('/event/event-1');
    await pressControl('More actions');
    await pressControl(/Report abuse/);
    expect(server.getRequests('POST /events/:id/flag')).toEqual([]);

    await pressControl(/Report abuse/);

    expect(server.getRequests('POST /events/:id/flag')).toHaveLength(1);
  });

  test('hides the driver’s events, also for a guest', async () => {
    const { platform } = await renderCommunity('/event/event-1', { isSignedIn: false });
    await pressControl('More actions');
    await pressControl(/Hide this driver’s events/);

    await pressControl('Hide');

    expect(platform.map.props?.markers).toEqual([]);
  });

  test('loads an event that is not in the store', async () => {
    const { server } = await renderCommunity('/');
    server.addEvent({ id: 'far-event', comment: 'In another city' });

    await act(async () => router.navigate('/event/far-event'));
    await advanceTime(100);

    expect(screen.getByText('In another city')).toBeOnTheScreen();
  });
});

test('the Events tab lists the events within 20 km, nearest first', async () => {
  const { server, services } = await renderCommunity('/');
  server.addEvent({ id: 'far', type: 'closure', ...getPositionNorthOfCar(21_000) });
  server.addEvent({ id: 'near', type: 'hazard', ...getPositionNorthOfCar(100) });
  await act(services.events.refreshEvents);

  await pressControl('Events');

  const rows = screen.getAllByTestId('event-row');
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/Hazard/);
});

describe('the “Still there?” card', () => {
  function passEvent({ services }: App) {
    const passedEvent = { eventId: 'event-1', passedAtMs: Date.now() };
    return act(async () => services.stores.drive.setState({ passedEvent }));
  }

  test('closes after 10 s without a vote', async () => {
    const app = await renderCommunity('/');
    await passEvent(app);

    await advanceTime(9900);
    expect(screen.getByText('Still there?')).toBeOnTheScreen();
    await advanceTime(100);

    expect(screen.queryByText('Still there?')).toBeNull();
    expect(app.server.getRequests('POST /events/:id/vote')).toEqual([]);
  });

  test('is not shown to a guest', async () => {
    await passEvent(await renderCommunity('/', { isSignedIn: false }));

    expect(screen.queryByText('Still there?')).toBeNull();
  });
});
