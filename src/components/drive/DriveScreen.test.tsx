import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createCamera, getPosition } from '../../../test/driving/fixtures';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { renderDrive } from '../../../test/renderDrive';

const CAMERA = createCamera(getPosition([0, 800]), { id: 'city:7', source: 'city' });

test('the map follows the car', async () => {
  const { platform, driveNorthTo } = await renderDrive();

  await driveNorthTo(40);

  expect(platform.map.viewpoints.at(-1)).toMatchObject({ target: getPosition([0, 40]) });
});

test('a pan pauses following', async () => {
  const { platform, driveNorthTo } = await renderDrive();

  await act(() => platform.map.props?.onPan?.());
  await driveNorthTo(40);

  expect(platform.map.props?.viewpoint).toBeNull();
});

test('Recenter resumes following', async () => {
  const { platform } = await renderDrive();
  await act(() => platform.map.props?.onPan?.());

  await fireEvent.press(screen.getByRole('button', { name: 'Recenter' }));

  expect(platform.map.props?.viewpoint).toMatchObject({ target: getPosition([0, 0]) });
});

test('a fix leaves the marker list unchanged', async () => {
  const { platform, driveNorthTo } = await renderDrive({ cameras: [CAMERA] });
  const markers = platform.map.props?.markers;

  await driveNorthTo(40);

  expect(markers).toHaveLength(1);
  expect(platform.map.props?.markers).toBe(markers);
});

test('tapping a camera shows its details', async () => {
  const { platform } = await renderDrive({ cameras: [CAMERA] });

  await act(() => platform.map.props?.onMarkerPress?.(platform.map.props.markers[0].id));

  expect(screen.getByLabelText('Speed camera')).toHaveTextContent(
    /Limit 60 km\/h.*city.*January 1, 2020/,
  );
});

test('Mute silences an alert', async () => {
  const { platform, driveNorthTo } = await renderDrive({ cameras: [CAMERA] });

  await fireEvent.press(screen.getByRole('button', { name: 'Mute' }));
  await driveNorthTo(120);

  expect(screen.getByTestId('alert-card')).toBeOnTheScreen();
  expect([...platform.audio.tones, ...platform.audio.spokenTexts]).toEqual([]);
});

test('alerts show when the map fails to load', async () => {
  const platform = createFakePlatform();
  platform.map.loadResult = 'failed';
  const { driveNorthTo } = await renderDrive({ platform, cameras: [CAMERA] });

  await driveNorthTo(120);

  expect(screen.getByText('The map didn’t load')).toBeOnTheScreen();
  expect(screen.getByTestId('alert-card')).toBeOnTheScreen();
});

test('a long-press beyond 1 km does not offer a report', async () => {
  const { platform } = await renderDrive();

  await act(() => platform.map.props?.onLongPress?.(getPosition([0, 1100])));

  expect(screen.getByRole('button', { name: 'Report here' })).toBeDisabled();
});

test('the language follows the phone', async () => {
  const platform = createFakePlatform();
  platform.device.languageCodes = ['kk', 'ru', 'en'];

  await renderDrive({ platform });

  expect(screen.getByText('Куда едем?')).toBeOnTheScreen();
});
