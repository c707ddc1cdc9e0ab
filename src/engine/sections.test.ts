import { createCamera, getPosition, type Offset } from '../../test/driving/fixtures';
import { EngineDrive } from '../../test/engine/EngineDrive';
import { createCameraTargetSet } from '.';

function createSection(id: string, fromM: number, toM: number, limitKmh: number) {
  const positions = [getPosition([0, fromM]), getPosition([0, toM])];
  const polyline = positions.map(({ lat, lon }): [number, number] => [lat, lon]);
  return { id, speed_limit_kmh: limitKmh, polyline };
}

/** Two northbound sections back to back: 4 km at 90 km/h, then 2 km at 70 km/h. */
function startDrive(start: Offset) {
  const set = createCameraTargetSet({
    cameras: [createCamera(getPosition([0, 3000]), { speed_limit_kmh: 110 })],
    sections: [createSection('first', 0, 4000, 90), createSection('second', 4000, 6000, 70)],
    approaches: null,
  });
  return new EngineDrive(start, [set]);
}

test('R5: half of a section at 120 km/h gives an advised speed of 72', () => {
  expect(startDrive([0, -510]).driveTo([0, 2000], 120).view.section).toEqual({
    limitKmh: 90,
    remainingDistanceM: 2000,
    averageKmh: 120,
    advisedKmh: 72,
  });
});

test('the advised speed brings the average back to the limit', () => {
  const drive = startDrive([0, -510]).driveTo([0, 2000], 120).driveTo([0, 3995], 72);

  expect(drive.view.section).toMatchObject({ averageKmh: 90, advisedKmh: null });
});

test('R6: joining a section midway gives its limit and no average', () => {
  const drive = startDrive([200, 1000]).driveTo([0, 1000], 50).driveTo([0, 1500], 100);

  expect(drive.view.section).toMatchObject({ limitKmh: 90, averageKmh: null, advisedKmh: null });
});

test('R6: the average resets at the boundary of two sections', () => {
  const drive = startDrive([0, -500]).driveTo([0, 4000], 120).driveTo([0, 5000], 60);

  expect(drive.view.section).toMatchObject({ limitKmh: 70, averageKmh: 60 });
});

test("overspeed follows the section's limit, not that of a camera in it", () => {
  const drive = startDrive([0, -500]).driveTo([0, 2900], 100);

  expect(drive.view).toMatchObject({ limitKmh: 90, isOverspeed: true });
});

test('no section shows before its start', () => {
  expect(startDrive([0, -500]).driveTo([0, -5], 90).view.section).toBeNull();
});

test('the section ends at its last point', () => {
  expect(startDrive([0, 5000]).driveTo([0, 6020], 72).view.section).toBeNull();
});

test('the opposite direction is not in the section', () => {
  expect(startDrive([0, 3500]).driveTo([0, 1000], 90).view.section).toBeNull();
});

test('a turn-off leaves the section', () => {
  const drive = startDrive([0, -500]).driveTo([0, 1000], 90).driveTo([70, 1000], 50);

  expect(drive.view.section).toBeNull();
});

test('the average survives a restart of the process', () => {
  const drive = startDrive([0, -500]).driveTo([0, 1000], 120).restartProcess();

  expect(drive.driveTo([0, 2000], 120).view.section?.averageKmh).toBe(120);
});

test("an entry saved on an earlier drive gives no average on today's", () => {
  const drive = startDrive([0, -500]).driveTo([0, 1000], 120).restartProcess();

  drive.timeMs += 24 * 3_600_000;

  expect(drive.driveTo([0, 2000], 120).view.section?.averageKmh).toBeNull();
});

test('the average is measured again after a tunnel', () => {
  const drive = startDrive([0, -500]).driveTo([0, 500], 90).loseSignal(100, [0, 3500]);

  expect(drive.driveTo([0, 3600], 90).view.section?.averageKmh).toBe(105);
});
