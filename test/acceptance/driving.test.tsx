import { fireEvent, screen } from 'expo-router/testing-library';

import { COLORS } from '../../src/theme';
import { createCamera, getPosition } from '../driving/fixtures';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { advanceTime, launchApp, renderApp } from '../renderApp';
import { renderDrive } from '../renderDrive';

// Half a meter short of 1 km, so that rounding cannot move the alert by one fix.
const CAMERA = createCamera(getPosition([0, 999.5]), { speed_limit_kmh: 60 });

describe('acceptance 1: a fresh install with permissions granted', () => {
  test('shows the start animation first', async () => {
    await launchApp({ settings: null });

    expect(screen.getByTestId('start-screen')).toBeOnTheScreen();
  });

  test('ends the start animation within 2 s', async () => {
    await launchApp({ settings: null });

    await advanceTime(2000);

    expect(screen.queryByTestId('start-screen')).toBeNull();
  });

  test('opens Drive after onboarding, with the speedometer and no error', async () => {
    const { services } = await renderDrive({ settings: null });

    for (const name of ['Allow location', 'Allow all the time', 'Allow notifications']) {
      await fireEvent.press(screen.getByRole('button', { name }));
    }

    expect(screen.getByLabelText('Speed 72 km/h')).toBeOnTheScreen();
    expect(services.stores.toasts.getState().toasts).toEqual([]);
  });
});

describe('acceptance 2: a limit-60 camera 1 km ahead at 72 km/h', () => {
  test('does not alert at 740 m', async () => {
    const { driveNorthTo } = await renderDrive({ cameras: [CAMERA] });

    await driveNorthTo(260);

    expect(screen.queryByTestId('alert-card')).toBeNull();
  });

  test('alerts at 720 m', async () => {
    const { driveNorthTo } = await renderDrive({ cameras: [CAMERA] });

    await driveNorthTo(280);

    expect(screen.getByTestId('alert-card')).toHaveTextContent(/720 mSpeed camera60/);
  });

  test('turns the bubble red', async () => {
    const { driveNorthTo } = await renderDrive({
      cameras: [CAMERA],
      settings: { toleranceKmh: 0 },
    });

    await driveNorthTo(280);

    expect(screen.getByTestId('speed-bubble')).toHaveStyle({
      backgroundColor: COLORS.light.dangerFill,
    });
  });
});

describe('acceptance 3: 72 km/h past a limit of 60', () => {
  test('plays no overspeed tone with a tolerance of 15', async () => {
    const { driveNorthTo, platform } = await renderDrive({
      cameras: [CAMERA],
      settings: { toleranceKmh: 15 },
    });

    await driveNorthTo(600);

    expect(platform.audio.tones).toEqual(['alert']);
  });

  test('plays the overspeed tone with a tolerance of 10', async () => {
    const { driveNorthTo, platform } = await renderDrive({
      cameras: [CAMERA],
      settings: { toleranceKmh: 10 },
    });

    await driveNorthTo(600);

    expect(platform.audio.tones).toContain('overspeed');
  });
});

test('acceptance 9: a cached camera alerts after a restart in airplane mode', async () => {
  const { platform, services } = await renderDrive({ cameras: [CAMERA] });
  services.stop();
  await screen.unmount();
  platform.network.setOnline(false);

  const { driveNorthTo } = await renderDrive({ platform });
  await driveNorthTo(280);

  expect(screen.getByTestId('alert-card')).toHaveTextContent(/Speed camera/);
});

describe('acceptance 10: location denied', () => {
  function renderWithoutLocation() {
    const platform = createFakePlatform();
    platform.permissions.state.foregroundLocation = 'denied';
    return renderApp({ platform });
  }

  test('shows a banner whose button opens the system settings', async () => {
    const { platform } = await renderWithoutLocation();

    await fireEvent.press(screen.getByRole('button', { name: 'Settings' }));

    expect(screen.getByText('Location is off')).toBeOnTheScreen();
    expect(platform.permissions.openSettingsCount).toBe(1);
  });

  test('shows a dash for the speed', async () => {
    await renderWithoutLocation();

    expect(screen.getByTestId('speed-bubble')).toHaveTextContent(/—/);
  });

  test("centers the map on the phone's country", async () => {
    const { platform } = await renderWithoutLocation();

    expect(platform.map.props?.viewpoint).toMatchObject({ target: { lat: 51, lon: 9 } });
  });
});
