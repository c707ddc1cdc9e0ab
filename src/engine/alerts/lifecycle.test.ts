import * as fc from 'fast-check';

import { createUnmappedSet, EngineDrive } from '../../../test/engine/EngineDrive';
import { movePosition } from '../geometry/spherical';

const SEEDED = { seed: 20_270_111, numRuns: 40 };

function startNorthbound(headingDeg: number | null = null, northM = -2000) {
  return new EngineDrive([0, northM], [createUnmappedSet([[0, 0], { heading_deg: headingDeg }])]);
}

describe('start of an alert', () => {
  test('A1: a southbound camera does not alert northbound', () => {
    expect(startNorthbound(180).driveTo([0, 1000], 72).alerts).toEqual([]);
  });

  test('A1: a southbound camera alerts once southbound', () => {
    expect(startNorthbound(180, 1000).driveTo([0, -1000], 72).alerts).toHaveLength(1);
  });

  test.each([
    [45, 1],
    [46, 0],
  ])('a heading of %d degrees off the course gives %d alerts', (headingDeg, expectedCount) => {
    expect(startNorthbound(headingDeg).driveTo([0, 100], 72).alerts).toHaveLength(expectedCount);
  });

  test('A3: at 120 km/h the alert comes at 1,200 m', () => {
    expect(startNorthbound().driveTo([0, 0], 120).alerts).toMatchObject([{ distanceM: 1200 }]);
  });

  test('at 18 km/h the alert comes at the minimum of 300 m', () => {
    expect(startNorthbound().driveTo([0, 0], 18).alerts).toMatchObject([{ distanceM: 300 }]);
  });

  test('A6: a camera 12 m beside the road alerts', () => {
    const drive = new EngineDrive([0, -1000], [createUnmappedSet([[12, 0]])]);

    expect(drive.driveTo([0, 100], 72).alerts).toHaveLength(1);
  });

  test('a camera 400 m beside the line of travel does not alert', () => {
    const drive = new EngineDrive([0, -2000], [createUnmappedSet([[400, 0]])]);

    expect(drive.driveTo([0, 100], 120).alerts).toEqual([]);
  });

  test.each([
    [140, [true, false]],
    [160, [true, true]],
  ])('two cameras %d m apart are announced as %j', (gapM, expected) => {
    const set = createUnmappedSet([[0, 0]], [[0, gapM], { id: 'second' }]);

    const effects = new EngineDrive([0, -1000], [set]).driveTo([0, 0], 72).getEffects('alert');

    expect(effects.map(({ isAnnounced }) => isAnnounced)).toEqual(expected);
  });
});

describe('end of an alert', () => {
  test('A4: the card stays after braking', () => {
    const drive = startNorthbound().driveTo([0, -720], 72).driveTo([0, -600], 20);

    expect(drive.view.alerts).toMatchObject([{ distanceM: 600, initialDistanceM: 720 }]);
  });

  test('A4: the card stays until the pass', () => {
    const drive = startNorthbound().driveTo([0, -720], 72).driveTo([0, -3], 20);

    expect(drive.view.alerts).toHaveLength(1);
    expect(drive.driveTo([0, 3], 20).view.alerts).toEqual([]);
  });

  test('the card stays while the car waits at a light', () => {
    const drive = startNorthbound().driveTo([0, -100], 72);

    for (let second = 0; second < 120; second++) drive.sendNextFix();

    expect(drive.view.alerts).toHaveLength(1);
  });

  test('the card clears within four seconds of a turn-off', () => {
    const drive = startNorthbound().driveTo([0, -400], 72).driveTo([40, -400], 36);

    expect(drive.view.alerts).toEqual([]);
  });

  test('a turn-off is not a pass', () => {
    const drive = startNorthbound().driveTo([0, -400], 72).driveTo([900, -400], 36);

    expect(drive.getEffects('pass')).toEqual([]);
  });
});

describe('re-arming', () => {
  test.each([60, 1500])('A2: a U-turn %d m after the camera gives a second alert', (turnM) => {
    const drive = startNorthbound().driveTo([0, turnM], 50);
    expect(drive.alerts).toHaveLength(1);

    expect(drive.driveTo([0, -1000], 50).alerts).toHaveLength(2);
  });

  test('a lap around the block gives a second alert', () => {
    const drive = startNorthbound(0).driveTo([0, 100], 50).driveTo([200, 100], 50);

    drive.driveTo([200, -200], 50).driveTo([0, -200], 50).driveTo([0, 100], 50);

    expect(drive.alerts).toHaveLength(2);
  });

  test('a car that was parked before the camera without ticks is alerted on its next trip', () => {
    const drive = startNorthbound().driveTo([0, -400], 72).sendNextFix();

    drive.timeMs += 8 * 3_600_000;

    expect(drive.driveTo([0, -100], 36).alerts).toHaveLength(2);
  });

  test('an estimate that runs ahead of the car causes no second alert', () => {
    const drive = startNorthbound().driveTo([0, -600], 72).loseSignal(28, [0, -300]);

    expect(drive.driveTo([0, -20], 36).alerts).toHaveLength(1);
  });

  test('a ramp that loops around to the far side of the camera gives no second alert', () => {
    const drive = new EngineDrive([150, -900], [createUnmappedSet([[0, 0]])]);

    drive.driveTo([150, 200], 72).driveTo([0, 200], 36).driveTo([0, 20], 36);

    expect(drive.alerts).toHaveLength(1);
    expect(drive.view.alerts).toHaveLength(1);
  });

  test('A2: a U-turn after a pass without fixes gives a second alert', () => {
    const drive = startNorthbound().driveTo([0, -200], 72).loseSignal(20, [0, 200]);

    expect(drive.driveTo([0, 300], 72).driveTo([0, 20], 72).alerts).toHaveLength(2);
  });

  test('a short detour restores the card without a second alert', () => {
    const drive = startNorthbound().driveTo([0, -500], 72).driveTo([150, -500], 36);

    drive.driveTo([0, -200], 50);

    expect(drive.alerts).toHaveLength(1);
    expect(drive.view.alerts).toHaveLength(1);
  });
});

describe('with random noise', () => {
  const noiseSamples = fc.array(fc.integer({ min: -100, max: 100 }), {
    minLength: 50,
    maxLength: 50,
  });

  function addNoise(drive: EngineDrive, samples: number[], courseDeg: number, positionM: number) {
    let sampleIndex = 0;
    const getSample = () => (samples[sampleIndex++ % samples.length] ?? 0) / 100;
    drive.distortFix = (fix) => ({
      ...fix,
      ...movePosition(fix, 180 * getSample(), positionM * getSample()),
      courseDeg: ((fix.courseDeg ?? 0) + courseDeg * getSample() + 360) % 360,
    });
    return drive;
  }

  test('A5: ten minutes of crawling across the 300 m boundary give exactly one alert', () => {
    fc.assert(
      fc.property(noiseSamples, (samples) => {
        const drive = addNoise(startNorthbound(0, -560), samples, 120, 6);

        expect(drive.driveTo([0, -60], 3).alerts).toHaveLength(1);
      }),
      SEEDED,
    );
  });

  test('a pass at any speed and lateral offset alerts once and then clears', () => {
    const speedsKmh = fc.integer({ min: 10, max: 200 });
    const offsetsM = fc.integer({ min: -30, max: 30 });
    fc.assert(
      fc.property(speedsKmh, offsetsM, noiseSamples, (speedKmh, offsetM, samples) => {
        const drive = new EngineDrive([0, -2200], [createUnmappedSet([[offsetM, 0]])]);

        addNoise(drive, samples, 15, 4).driveTo([0, 300], speedKmh);

        expect(drive.alerts).toHaveLength(1);
        expect(drive.view.alerts).toEqual([]);
      }),
      SEEDED,
    );
  });
});
