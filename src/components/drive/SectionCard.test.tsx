import { act, screen } from 'expo-router/testing-library';

import { renderApp } from '../../../test/renderApp';

const SECTION = { limitKmh: 90, remainingDistanceM: 2000, averageKmh: 120, advisedKmh: 72 };
const END_CAMERA = {
  targetId: 'test:1',
  type: 'average_speed',
  distanceM: 900,
  initialDistanceM: 1200,
  limitKmh: 90,
};

async function renderDriveState(state) {
  const { services } = await renderApp();
  await act(() => services.stores.drive.setState(state));
}

test('shows the average, the advised speed and the distance left', async () => {
  await renderDriveState({ section: SECTION });

  expect(screen.getByTestId('section-card')).toHaveTextContent(
    /Average 120 km\/h.*72 km\/h.*2 km left/,
  );
});

test('shows no average after joining midway', async () => {
  await renderDriveState({ section: { ...SECTION, averageKmh: null, advisedKmh: null } });

  expect(screen.getByTestId('section-card')).toHaveTextContent(/Average speed zone/);
});

test("replaces the card of the section's end camera", async () => {
  await renderDriveState({ section: SECTION, alerts: [END_CAMERA] });

  expect(screen.queryByTestId('alert-card')).toBeNull();
});
