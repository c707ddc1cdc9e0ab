import { createCamera, createEvent, getPosition, ORIGIN } from '../../test/driving/fixtures';
import { TRANSLATIONS } from '../i18n';
import { createMarkers, getRegionAround, parseMarkerId } from './mapMarkers';

const REGION = getRegionAround(ORIGIN);

function createCameraGrid(sideCount: number, spacingM: number) {
  return Array.from({ length: sideCount ** 2 }, (_, index) =>
    createCamera(
      getPosition([(index % sideCount) * spacingM, Math.floor(index / sideCount) * spacingM]),
      {
        id: `grid:${index}`,
      },
    ),
  );
}

test('dense cameras become one cluster', () => {
  const markers = createMarkers(createCameraGrid(3, 5), [], REGION, TRANSLATIONS.en);

  expect(markers.map(({ icon }) => icon)).toEqual([{ kind: 'cluster', count: 9 }]);
});

test('cameras outside the region have no marker', () => {
  const camera = createCamera(getPosition([0, 10_000]));

  expect(createMarkers([camera], [], REGION, TRANSLATIONS.en)).toEqual([]);
});

test('a crowded region keeps the nearest 199 markers', () => {
  const markerIds = createMarkers(createCameraGrid(20, 100), [], REGION, TRANSLATIONS.en).map(
    ({ id }) => id,
  );

  expect(markerIds).toHaveLength(199);
  expect(markerIds).toContain('camera/grid:0');
});

test('events keep their markers in a crowded region', () => {
  const event = createEvent(getPosition([2000, 2000]), { id: 'far' });

  const markers = createMarkers(createCameraGrid(20, 100), [event], REGION, TRANSLATIONS.en);

  expect(markers.map(({ id }) => id)).toContain('event/far');
});

test('parseMarkerId keeps a slash inside the camera id', () => {
  expect(parseMarkerId('camera/osm:node/1')).toEqual({ kind: 'camera', targetId: 'osm:node/1' });
});
