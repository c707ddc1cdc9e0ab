import * as fc from 'fast-check';

import { createTownSet, EngineDrive } from '../../../test/engine/EngineDrive';
import { movePosition } from '../geometry/spherical';

describe('on an approach path', () => {
  function startOnAvenue() {
    return new EngineDrive([0, -1000], [createTownSet('avenue')]);
  }

  test('acceptance 2: at 72 km/h the alert comes at 720 m, with overspeed', () => {
    const drive = startOnAvenue().driveTo([0, -720], 72);

    expect(drive.alerts).toMatchObject([{ distanceM: 720, limitKmh: 60 }]);
    expect(drive.view.isOverspeed).toBe(true);
  });

  test('the pass ends the alert', () => {
    const drive = startOnAvenue().driveTo([0, 20], 72);

    expect(drive.getEffects('pass')).toHaveLength(1);
    expect(drive.view.alerts).toEqual([]);
  });

  test('the opposite direction does not alert', () => {
    const drive = new EngineDrive([0, 900], [createTownSet('avenue')]);

    expect(drive.driveTo([0, -1000], 72).alerts).toEqual([]);
  });

  test('the card and the limit clear within four seconds of a turn-off', () => {
    const drive = startOnAvenue().driveTo([0, -400], 72).driveTo([40, -400], 36);

    expect(drive.view).toMatchObject({ alerts: [], limitKmh: null });
  });

  test('R3: a camera after a hairpin alerts 500 m before it by road', () => {
    const drive = new EngineDrive([0, -1000], [createTownSet('hairpin')]).driveTo([0, 375], 50);
    expect(drive.alerts).toEqual([]);

    drive.driveTo([150, 375], 50);

    expect(drive.alerts).toHaveLength(1);
    expect(drive.alerts[0]?.distanceM).toBeGreaterThan(500 - 50 / 3.6);
  });
});

describe('on another road', () => {
  test('R1: a bridge above a motorway camera gives no alert and no limit', () => {
    const drive = new EngineDrive([-1400, 0], [createTownSet('bridge')]).driveTo([-20, 0], 72);

    expect(drive.alerts).toEqual([]);
    expect(drive.view.limitKmh).toBeNull();
  });

  test('R1: the motorway under the bridge alerts', () => {
    const drive = new EngineDrive([0, -1400], [createTownSet('bridge')]);

    expect(drive.driveTo([0, 100], 110).alerts).toHaveLength(1);
  });

  test('R2: a parallel road 60 m away gives no alert', () => {
    const drive = new EngineDrive([-60, -2000], [createTownSet('avenue')]);

    expect(drive.driveTo([-60, 500], 72).alerts).toEqual([]);
  });

  test('carriageways 20 m apart are told apart despite a GPS bias of up to 7 m', () => {
    const biasesM = fc.integer({ min: -7, max: 7 });
    fc.assert(
      fc.property(biasesM, fc.boolean(), (biasM, isOnFrontage) => {
        const eastM = isOnFrontage ? 20 : 0;
        const drive = new EngineDrive([0, -2000], [createTownSet('frontage')]);
        drive.distortFix = (fix) => ({ ...fix, ...movePosition(fix, 90, biasM) });

        drive.driveTo([0, -1500], 60).driveTo([eastM, -1400], 60).driveTo([eastM, 100], 60);

        expect(drive.alerts).toHaveLength(isOnFrontage ? 0 : 1);
      }),
      { seed: 20_270_111, numRuns: 40 },
    );
  });

  test('a car that may be on either carriageway is alerted shortly before the camera', () => {
    const drive = new EngineDrive([11, -1000], [createTownSet('frontage')]).driveTo([11, 0], 72);

    expect(drive.alerts).toHaveLength(1);
    expect(drive.alerts[0]?.distanceM).toBeGreaterThan(150);
  });
});

describe('a camera just after a turn', () => {
  test('alerts a car that brakes for the corner', () => {
    const drive = new EngineDrive([0, -1000], [createTownSet('corner')]).driveTo([0, -450], 60);

    expect(drive.driveTo([0, -420], 35).alerts).toHaveLength(1);
  });

  test('keeps its card through the corner', () => {
    const drive = new EngineDrive([0, -600], [createTownSet('corner')]).driveTo([0, -400], 20);

    expect(drive.driveTo([20, -400], 20).view.alerts).toMatchObject([{ distanceM: 10 }]);
  });

  test('does not alert a car that is too fast to turn', () => {
    const drive = new EngineDrive([0, -1000], [createTownSet('corner')]);

    expect(drive.driveTo([0, 0], 60).alerts).toEqual([]);
  });

  test('alerts before an exit ramp, which needs no braking', () => {
    const drive = new EngineDrive([0, -1000], [createTownSet('exit')]);

    expect(drive.driveTo([0, -480], 90).alerts).toHaveLength(1);
  });
});

describe('geometric fallback', () => {
  test('a camera with no road under it alerts', () => {
    const drive = new EngineDrive([1300, -1000], [createTownSet('avenue')]).driveTo([1300, 0], 72);

    expect(drive.alerts).toMatchObject([{ targetId: 'unmapped' }]);
  });

  test('a car on an unmapped road is alerted when it heads straight for the camera', () => {
    const drive = new EngineDrive([612, -800], [createTownSet('avenue')]).driveTo([12, 0], 72);

    expect(drive.alerts).toMatchObject([{ targetId: 'camera', distanceM: 720 }]);
  });

  test('a car on an unmapped road is not alerted when it passes the camera by', () => {
    const drive = new EngineDrive([200, -1000], [createTownSet('avenue')]);

    expect(drive.driveTo([200, 500], 72).alerts).toEqual([]);
  });
});
