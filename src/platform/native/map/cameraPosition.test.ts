import { projectPosition } from '../../../utils/mercator';
import { computeCameraPosition, type CameraPosition } from './cameraPosition';

const SIZE = { width: 400, height: 800 };
const INSETS = { top: 100, right: 0, bottom: 200, left: 80 };
const TARGET = { lat: 55.75, lon: 37.6 };

/** The forward projection of a pinhole camera with a vertical field of view of 30°. */
function projectToScreen(position, { center, zoom, bearingDeg, tiltDeg }: CameraPosition) {
  const [bearingRad, tiltRad] = [bearingDeg, tiltDeg].map((angle) => (angle * Math.PI) / 180);
  const east = (projectPosition(position).x - projectPosition(center).x) * 2 ** zoom;
  const north = (projectPosition(center).y - projectPosition(position).y) * 2 ** zoom;
  const ahead = north * Math.cos(bearingRad) + east * Math.sin(bearingRad);
  const right = east * Math.cos(bearingRad) - north * Math.sin(bearingRad);
  const focalLength = SIZE.height / 2 / Math.tan(Math.PI / 12);
  const depth = focalLength + ahead * Math.sin(tiltRad);
  return {
    x: Math.round(SIZE.width / 2 + (focalLength * right) / depth),
    y: Math.round(SIZE.height / 2 - (focalLength * ahead * Math.cos(tiltRad)) / depth),
  };
}

describe('computeCameraPosition', () => {
  it.each([
    [0, 0],
    [0, 55],
    [130, 55],
    [275, 30],
  ])('draws the target at its anchor with bearing %s and tilt %s', (bearingDeg, tiltDeg) => {
    const viewpoint = { kind: 'point', target: TARGET, verticalAnchor: 0.9, zoom: 16 };

    const camera = computeCameraPosition({ ...viewpoint, bearingDeg, tiltDeg }, SIZE, INSETS);

    expect(projectToScreen(TARGET, camera)).toEqual({ x: 240, y: 550 });
  });

  it('fits bounds between the insets, with a margin for markers', () => {
    const bounds = { south: 55.7, west: 37.4, north: 55.75, east: 37.8 };

    const camera = computeCameraPosition({ kind: 'bounds', bounds }, SIZE, INSETS);

    expect(projectToScreen({ lat: 55.725, lon: bounds.west }, camera)).toEqual({ x: 108, y: 350 });
    expect(projectToScreen({ lat: 55.725, lon: bounds.east }, camera)).toEqual({ x: 372, y: 350 });
  });

  it('shows bounds without an area at street zoom', () => {
    const bounds = { south: 55, west: 37, north: 55, east: 37 };

    expect(computeCameraPosition({ kind: 'bounds', bounds }, SIZE, INSETS).zoom).toBe(16);
  });
});
