import { createRoute, getPosition, type Offset } from '../../../test/driving/fixtures';
import { createTownSet, createUnmappedSet, EngineDrive } from '../../../test/engine/EngineDrive';
import { createAlertRoute, createEventTargetSet } from '..';

const STRAIGHT: Offset[] = [
  [0, -2000],
  [0, 1000],
];

function createListedRoute(corners: Offset[]) {
  return createAlertRoute(createRoute(corners, { camera_ids: ['camera'] }));
}

test('a listed camera alerts at the alert distance', () => {
  const route = createListedRoute(STRAIGHT);
  const drive = new EngineDrive([0, -2000], [createUnmappedSet([[12, 0]])], { route });

  expect(drive.driveTo([0, 500], 72).alerts).toMatchObject([{ distanceM: 720 }]);
});

test('G1: a camera 200 m beyond the turn-off of the route does not alert', () => {
  const route = createAlertRoute(
    createRoute([
      [0, -2000],
      [0, -200],
      [800, -200],
    ]),
  );
  const drive = new EngineDrive([0, -2000], [createUnmappedSet([[0, 0]])], { route });

  expect(drive.driveTo([0, -200], 90).driveTo([500, -200], 50).alerts).toEqual([]);
});

test('G2: a camera 300 m away by air and 1 km by route gives no alert and no overspeed yet', () => {
  const route = createListedRoute([
    [0, -500],
    [0, 0],
    [350, 0],
    [350, 300],
    [-500, 300],
  ]);
  const set = createUnmappedSet([[0, 300], { speed_limit_kmh: 40 }]);

  const drive = new EngineDrive([0, -500], [set], { route }).driveTo([0, 0], 55);

  expect(drive.view).toMatchObject({ alerts: [], isOverspeed: false });
});

test('a route that doubles back alerts a two-way camera for each pass', () => {
  const route = createListedRoute([...STRAIGHT, [0, -2000]]);
  const drive = new EngineDrive([0, -2000], [createUnmappedSet([[0, 0]])], { route });

  drive.driveTo([0, 1000], 72).driveTo([0, -500], 72);

  expect(drive.alerts).toMatchObject([{ distanceM: 720 }, { distanceM: 720 }]);
});

test('a car that leaves the route is alerted as without one', () => {
  const route = createAlertRoute(createRoute(STRAIGHT));
  const drive = new EngineDrive([0, -2000], [createUnmappedSet([[900, -1000]])], { route });

  expect(drive.driveTo([0, -1000], 72).driveTo([800, -1000], 72).alerts).toHaveLength(1);
});

test('a car on the carriageway beside its route is alerted for the camera there', () => {
  const route = createAlertRoute(
    createRoute([
      [0, -2000],
      [0, -1500],
      [20, -1400],
      [20, 1000],
    ]),
  );
  const drive = new EngineDrive([0, -2000], [createTownSet('frontage')], { route });

  expect(drive.driveTo([0, -100], 60).alerts).toHaveLength(1);
});

test('a tile that loads during guidance adds its listed cameras', () => {
  const drive = new EngineDrive([0, -2000], [], { route: createListedRoute(STRAIGHT) });
  drive.driveTo([0, -600], 72);

  drive.context = { ...drive.context, targetSets: [createUnmappedSet([[0, 0]])] };

  expect(drive.driveTo([0, -580], 72).alerts).toHaveLength(1);
});

test('a camera downloaded after planning alerts when it is on the route', () => {
  const route = createAlertRoute(createRoute(STRAIGHT), 0, ['camera']);
  const drive = new EngineDrive([0, -2000], [createUnmappedSet([[5, 0]])], { route });

  expect(drive.driveTo([0, 0], 72).alerts).toHaveLength(1);
});

test.each([
  [5, 1],
  [60, 0],
])('an event reported after planning, %d m from the route, gives %d alerts', (eastM, count) => {
  const set = createEventTargetSet({
    id: 'event',
    type: 'hazard',
    ...getPosition([eastM, 0]),
    traffic_heading_deg: null,
    approaches: null,
  });
  const route = createAlertRoute(createRoute(STRAIGHT));

  expect(new EngineDrive([0, -2000], [set], { route }).driveTo([0, 0], 72).alerts).toHaveLength(
    count,
  );
});
