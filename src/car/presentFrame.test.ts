import { createCamera, createEvent, getPosition, ORIGIN } from '../../test/driving/fixtures';
import { ALERT, GUIDANCE, presentTestFrame } from '../../test/driving/presentTestFrame';

function createDestination(name: string, eastM: number) {
  return { ...getPosition([eastM, 0]), name, address: '' };
}

function getDestinationTitles(destinations) {
  const { menu } = presentTestFrame({ destinations }, { menuId: 'destinations' });
  return menu.rows.map(({ title }) => title);
}

describe('the speed', () => {
  it.each([
    [{ speedKmh: null }, '— km/h'],
    [{ speedKmh: 48 }, '48 km/h'],
    [{ speedKmh: 48, limitKmh: 60 }, '48 / 60 km/h'],
    [{ speedKmh: 72, limitKmh: 60, isOverspeed: true }, '⚠️ 72 / 60 km/h'],
  ])('of %j reads "%s"', (drive, expectedSummary) => {
    expect(presentTestFrame({ drive }).speed.summary).toBe(expectedSummary);
  });
});

describe('the banner', () => {
  it('shows the type, distance and limit of the nearest alert', () => {
    const alerts = [ALERT, { ...ALERT, targetId: 'test:2', distanceM: 700 }];

    expect(presentTestFrame({ drive: { alerts } }).banner).toMatchObject({
      icon: 'fixed',
      title: '420 m',
      subtitle: 'Speed camera · limit 60',
    });
  });

  it('follows the language of the app', () => {
    expect(presentTestFrame({ drive: { alerts: [ALERT] } }, {}, 'ru').banner?.title).toBe('420 м');
  });

  it('shows the progress through an average-speed section', () => {
    const section = { limitKmh: 50, remainingDistanceM: 1200, averageKmh: 47, advisedKmh: null };

    expect(presentTestFrame({ drive: { section } }).banner).toMatchObject({
      title: 'Average 47 km/h',
      subtitle: '1.2 km left · limit 50',
    });
  });

  it('says that location is denied', () => {
    const device = { permissions: { foregroundLocation: 'denied' } };

    expect(presentTestFrame({ device }).banner?.title).toBe('No access to location');
  });
});

describe('the trip', () => {
  it('shows the next maneuver with its lanes', () => {
    const lanes = [{ directions: ['right'], active_direction: 'right' }];
    const guidance = { ...GUIDANCE, nextStep: { ...GUIDANCE.nextStep, lanes } };

    expect(presentTestFrame({ navigation: { guidance } }).trip?.card).toMatchObject({
      steps: [{ maneuver: 'right', text: 'Elm Street', distanceM: 250, durationS: 25, lanes }],
    });
  });

  it('adds a maneuver that follows closely', () => {
    const guidance = { ...GUIDANCE, followingStep: GUIDANCE.route.steps[2] };

    expect(presentTestFrame({ navigation: { guidance } }).trip?.card).toMatchObject({
      steps: [{ text: 'Elm Street' }, { text: 'Turn 2.', distanceM: 100 }],
    });
  });

  it.each([
    ['rerouting', 'Rerouting…'],
    ['off_route', 'Off route'],
    ['arrived', 'You’ve arrived'],
  ])('replaces the maneuver while the status is %s', (status, text) => {
    const { trip } = presentTestFrame({ navigation: { guidance: { ...GUIDANCE, status } } });

    expect(trip?.card).toEqual({ kind: 'message', text });
  });
});

describe('the map', () => {
  const drive = { position: ORIGIN, courseDeg: 90 };

  it('shows the chosen cursor along the course', () => {
    expect(presentTestFrame({ drive, settings: { cursorId: 'duck' } }).map.cursor).toEqual({
      cursorId: 'duck',
      ...drive,
    });
  });

  it('marks cameras, events and the destination', () => {
    const { map } = presentTestFrame({
      drive,
      cameras: { cameras: [createCamera(getPosition([0, 300]))] },
      events: { events: [createEvent(getPosition([0, 600]))] },
      navigation: { guidance: GUIDANCE },
    });

    expect(map.markers.map(({ id }) => id)).toEqual([
      'camera/test:1',
      'event/event-1',
      'destination',
    ]);
  });

  it('draws the rest of the route', () => {
    const guidance = { ...GUIDANCE, segmentIndex: 2 };

    expect(presentTestFrame({ navigation: { guidance } }).map.routes).toMatchObject([
      { polyline: GUIDANCE.route.polyline.slice(2) },
    ]);
  });
});

describe('the destinations', () => {
  it('lists Home, Work and the recents that are neither', () => {
    const home = createDestination('Elm Street 1', 100);
    const work = createDestination('Office', 200);
    const recents = [home, createDestination('Zoo', 300)];

    expect(getDestinationTitles({ home, work, recents })).toEqual(['Home', 'Work', 'Zoo']);
  });

  it('lists at most six', () => {
    const recents = Array.from({ length: 10 }, (_, index) => createDestination('Zoo', index));

    expect(getDestinationTitles({ recents })).toHaveLength(6);
  });

  it('explains an empty list', () => {
    expect(getDestinationTitles({})).toEqual(['No destinations yet']);
  });
});
