import { createRoute, getPosition } from '../../test/driving/fixtures';
import { createTownSet, createUnmappedSet, EngineDrive } from '../../test/engine/EngineDrive';
import { createAlertRoute } from '.';
import { getDistanceM } from './geometry/spherical';

/** The tunnel starts at [0, 0] and turns east after 600 m. Its camera is 1 km in. */
function enterTunnel() {
  return new EngineDrive([0, -500], [createTownSet('tunnel')]).driveTo([0, 0], 72);
}

test('R4: a camera in a tunnel alerts from the estimated position, without a speed', () => {
  const drive = enterTunnel().loseSignal(20);

  expect(drive.alerts).toHaveLength(1);
  expect(drive.alerts[0]?.distanceM).toBeGreaterThanOrEqual(700);
  expect(drive.view.speedKmh).toBeNull();
});

test('R4: a camera in a tunnel alerts along a route too', () => {
  const corners: [number, number][] = [
    [0, -500],
    [0, 600],
    [2000, 600],
  ];
  const route = createAlertRoute(createRoute(corners, { camera_ids: ['camera'] }));
  const drive = new EngineDrive([0, -500], [createUnmappedSet([[400, 600]])], { route });

  expect(drive.driveTo([0, 0], 72).loseSignal(20).alerts).toHaveLength(1);
});

test('a camera after a fork in a tunnel alerts before the fork', () => {
  const drive = new EngineDrive([0, -500], [createTownSet('tunnel_fork')]).driveTo([0, 0], 72);

  expect(drive.loseSignal(29).alerts).toHaveLength(1);
});

test('the estimate follows the road around a bend', () => {
  const { position } = enterTunnel().loseSignal(40).view;

  expect(getDistanceM(position!, getPosition([200, 600]))).toBeLessThan(5);
});

test('cell-tower fixes do not interrupt the estimate', () => {
  const drive = enterTunnel();

  for (let second = 0; second < 20; second++) drive.sendNextFix({ accuracyM: 900 });

  expect(drive.alerts).toHaveLength(1);
});

test('the estimate stops after three minutes', () => {
  const drive = enterTunnel().loseSignal(180);
  const { position } = drive.view;

  expect(drive.loseSignal(30).view.position).toEqual(position);
});

test('an estimate that ran past the camera causes no second alert', () => {
  const drive = enterTunnel().loseSignal(70, [100, 600]).driveTo([200, 600], 40);

  expect(drive.alerts).toHaveLength(1);
  expect(drive.view.alerts).toHaveLength(1);
});

test('without a known road no alert starts from an estimate', () => {
  const drive = new EngineDrive([0, -1500], [createUnmappedSet([[0, 0]])]).driveTo([0, -1000], 72);

  expect(drive.loseSignal(40).alerts).toEqual([]);
});

test('without a known road a started alert keeps counting down', () => {
  const drive = new EngineDrive([0, -1000], [createUnmappedSet([[0, 0]])]).driveTo([0, -600], 72);

  expect(drive.loseSignal(10).view.alerts).toMatchObject([{ distanceM: 400 }]);
});
