import { getPosition } from '../../test/driving/fixtures';
import { createUnmappedSet, EngineDrive } from '../../test/engine/EngineDrive';

function startDrive() {
  return new EngineDrive([0, 0], []).driveTo([0, 100], 72);
}

describe('speed', () => {
  test('is the mean of the last three samples', () => {
    const drive = startDrive().sendNextFix({ speedMps: 10 }).sendNextFix({ speedMps: 15 });

    expect(drive.view.speedKmh).toBe(54);
  });

  test.each([
    [50, 72],
    [51, null],
    [2000, null],
  ])('at an accuracy of %d m is %s', (accuracyM, expectedKmh) => {
    expect(startDrive().sendNextFix({ speedMps: 20, accuracyM }).view.speedKmh).toBe(expectedKmh);
  });

  test.each([
    [5, 72],
    [6, null],
  ])('%d s after the last fix is %s', (ageS, expectedKmh) => {
    expect(startDrive().loseSignal(ageS).view.speedKmh).toBe(expectedKmh);
  });

  test('is 0 when it is derived from the jitter of a parked car', () => {
    const drive = new EngineDrive([0, 0], []).sendNextFix({ speedMps: null });

    drive.sendNextFix({ ...getPosition([0.4, 0]), speedMps: null });

    expect(drive.view.speedKmh).toBe(0);
  });

  test('does not include samples from before a gap', () => {
    expect(startDrive().loseSignal(30).sendNextFix({ speedMps: 5 }).view.speedKmh).toBe(18);
  });
});

describe('course', () => {
  test('is derived from positions, like the speed, when the fixes lack them', () => {
    const drive = new EngineDrive([0, 0], []);
    drive.distortFix = (fix) => ({ ...fix, speedMps: null, courseDeg: null });

    drive.driveTo([200, 0], 72);

    expect(drive.view).toMatchObject({ speedKmh: 72, courseDeg: expect.closeTo(90, 0) });
  });

  test('is kept while the car stands', () => {
    expect(startDrive().sendNextFix({ speedMps: 0.1, courseDeg: 200 }).view.courseDeg).toBe(0);
  });
});

describe('bad fixes', () => {
  test('A8: a fix that jumps 5,000 km is ignored', () => {
    const drive = startDrive();
    const { view } = drive;

    expect(drive.sendNextFix({ lat: 10, speedMps: 90 }).view).toEqual(view);
  });

  test('A8: a fix with a repeated timestamp is ignored', () => {
    const drive = startDrive();
    const { view } = drive;

    expect(drive.sendFix({ ...getPosition([30, 100]), speedMps: 0 }).view).toEqual(view);
  });

  test('a wrong first fix is abandoned after three consistent ones', () => {
    const drive = new EngineDrive([0, 0], []).sendNextFix({ lat: 10 }).driveTo([0, 60], 72);

    expect(drive.view.position).toEqual(getPosition([0, 60]));
  });

  test.each([50, 3600])('alerts continue after the clock is set back by %d s', (changeS) => {
    const drive = new EngineDrive([0, -1200], [createUnmappedSet([[0, 0]])]).driveTo(
      [0, -1000],
      72,
    );

    drive.timeMs -= 1000 * changeS;

    expect(drive.driveTo([0, -500], 72).alerts).toHaveLength(1);
  });

  test('one fix with a future timestamp does not suppress the fixes after it', () => {
    const drive = startDrive();

    drive.sendNextFix({ timestampMs: drive.timeMs + 45_000 }).driveTo([0, 200], 72);

    expect(drive.view.position).toEqual(getPosition([0, 200]));
  });

  test('fixes that are delivered again are ignored', () => {
    const drive = startDrive();

    for (const timeS of [1, 2, 3]) {
      drive.sendFix({ ...getPosition([0, 20 * timeS]), timestampMs: 1000 * timeS });
    }

    expect(drive.view.position).toEqual(getPosition([0, 100]));
  });

  test('a cell-tower fix positions the map when there is nothing better', () => {
    const drive = new EngineDrive([0, 0], []).sendNextFix({ accuracyM: 3000 });

    expect(drive.view.position).toEqual(getPosition([0, 0]));
  });
});
