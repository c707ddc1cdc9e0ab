import { getPosition } from '../../test/driving/fixtures';
import { createUnmappedSet, EngineDrive } from '../../test/engine/EngineDrive';
import { createEventTargetSet } from '.';

function approachCamera(toleranceKmh = 0) {
  const drive = new EngineDrive([0, -1000], [createUnmappedSet([[0, 0]])], { toleranceKmh });
  return drive.driveTo([0, -720], 72);
}

describe('limit', () => {
  test('is unknown before the camera alerts', () => {
    const drive = new EngineDrive([0, -1000], [createUnmappedSet([[0, 0]])]).driveTo([0, -740], 72);

    expect(drive.view).toMatchObject({ limitKmh: null, isOverspeed: false });
  });

  test('is that of the nearest alerting camera', () => {
    const set = createUnmappedSet([[0, 200], { id: 'far', speed_limit_kmh: 40 }], [[0, 0]]);

    expect(new EngineDrive([0, -400], [set]).driveTo([0, -300], 72).view.limitKmh).toBe(60);
  });

  test('ends at the camera', () => {
    expect(approachCamera().driveTo([0, 20], 72).view.limitKmh).toBeNull();
  });

  test('A7: an unknown limit leaves the type and distance', () => {
    const set = createUnmappedSet([[0, 0], { speed_limit_kmh: null }]);

    const drive = new EngineDrive([0, -1000], [set]).driveTo([0, -720], 72);

    expect(drive.alerts).toMatchObject([{ type: 'fixed', distanceM: 720, limitKmh: null }]);
  });
});

describe('overspeed', () => {
  test.each([
    [11, true],
    [12, false],
  ])('at 12 km/h over the limit with a tolerance of %d is %s', (toleranceKmh, isOverspeed) => {
    expect(approachCamera(toleranceKmh).view.isOverspeed).toBe(isOverspeed);
  });

  test.each([
    [9, 1],
    [10, 2],
    [20, 3],
  ])('has after %d s played %d tones', (durationS, expectedCount) => {
    const drive = approachCamera().driveTo([0, -720 + 20 * durationS], 72);

    expect(drive.getEffects('overspeed_tone')).toHaveLength(expectedCount);
  });

  test('ends when the speed becomes unknown', () => {
    expect(approachCamera().loseSignal(6).view.isOverspeed).toBe(false);
  });
});

describe('alert types', () => {
  test('a disabled type does not alert', () => {
    const drive = new EngineDrive([0, -1000], [createUnmappedSet([[0, 0]])], {
      enabledTypes: ['red_light'],
    });

    expect(drive.driveTo([0, 0], 72).alerts).toEqual([]);
  });

  test('disabling a type clears its card at once', () => {
    const drive = approachCamera();

    drive.context = { ...drive.context, enabledTypes: [] };

    expect(drive.loseSignal(1).view.alerts).toEqual([]);
  });
});

describe('road events', () => {
  function passEvent(trafficHeadingDeg: number | null) {
    const set = createEventTargetSet({
      id: 'event',
      type: 'accident',
      ...getPosition([0, 0]),
      traffic_heading_deg: trafficHeadingDeg,
      approaches: null,
    });
    return new EngineDrive([0, -1000], [set]).driveTo([0, 100], 72);
  }

  test('alert like cameras', () => {
    expect(passEvent(null).alerts).toMatchObject([{ type: 'accident', distanceM: 720 }]);
  });

  test('do not alert the opposite direction', () => {
    expect(passEvent(180).alerts).toEqual([]);
  });

  test('report their pass once', () => {
    expect(passEvent(0).getEffects('pass')).toEqual([
      { type: 'pass', targetId: 'event', targetType: 'accident' },
    ]);
  });
});

describe('restart', () => {
  test('A11: there is no second alert mid-approach', () => {
    expect(approachCamera().restartProcess().driveTo([0, 100], 72).alerts).toHaveLength(1);
  });

  test('A11: the card returns mid-approach', () => {
    expect(approachCamera().restartProcess().driveTo([0, -700], 72).view.alerts).toHaveLength(1);
  });

  test('an alert saved on an earlier drive does not silence the camera', () => {
    const drive = approachCamera().restartProcess();

    drive.timeMs += 3_600_000;

    expect(drive.driveTo([0, -600], 72).alerts).toHaveLength(2);
  });
});
