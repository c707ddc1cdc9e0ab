import { createCamera, createRoute, getPosition } from '../../test/driving/fixtures';
import { startCarDrive, startCarService } from '../../test/driving/startCarDrive';
import { installFakeTimers, TestDrive } from '../../test/driving/TestDrive';

installFakeTimers();

const CAMERA = createCamera(getPosition([0, 1000]));
const ROUTE = createRoute([
  [0, 0],
  [0, 2000],
  [1000, 2000],
]);
const HOME = { ...ROUTE.destination, name: 'Elm Street 1', address: '' };

describe('the connection', () => {
  it('draws nothing without a car', async () => {
    const { drive, display } = await startCarDrive();
    display.setConnected(false);
    display.frames = [];

    await drive.driveTo([0, 100]);

    expect(display.frames).toEqual([]);
  });

  it('shows the route in progress when the car connects', async () => {
    const { drive, display } = await startCarDrive();
    display.setConnected(false);
    await drive.startGuidance(ROUTE);
    await drive.driveTo([0, 500]);

    display.setConnected(true);

    expect(display.getLastFrame().trip?.distanceM).toBeCloseTo(2500, -1);
  });

  it('keeps guiding on the phone when the car disconnects', async () => {
    const { drive, display } = await startCarDrive();
    await drive.startGuidance(ROUTE);

    display.setConnected(false);
    await drive.driveTo([0, 500]);

    expect(drive.guidance?.remainingDistanceM).toBeCloseTo(2500, -1);
  });

  it('sounds an alert once, although the car reconnects during it', async () => {
    const { drive, display } = await startCarDrive([CAMERA]);
    await drive.driveTo([0, 600], 54);

    display.setConnected(false);
    await drive.driveTo([0, 700], 54);
    display.setConnected(true);
    await drive.driveTo([0, 1100], 54);

    expect(drive.platform.audio.tones).toEqual(['alert']);
  });

  it('alerts by voice when the car launches the app on a locked phone', async () => {
    const drive = new TestDrive([CAMERA]);
    drive.platform.device.setForeground(false);
    drive.platform.carDisplay.setConnected(true);
    await drive.start();
    const { display } = await startCarService(drive);

    await drive.driveTo([0, 600], 54);

    expect(display.getLastFrame().banner?.title).toBe('400 m');
    expect(drive.spokenTexts).toHaveLength(1);
  });
});

describe('routes', () => {
  it('starts guidance from a destination row', async () => {
    const { drive, display } = await startCarDrive();
    drive.serveRoutes(ROUTE);
    drive.stores.destinations.setState({ home: HOME });
    display.sendAction(display.getLastFrame().buttons.route.action);

    display.sendAction(display.getLastFrame().menu.rows[0].action);
    await drive.wait(0);

    expect(display.getLastFrame()).toMatchObject({
      menu: null,
      banner: null,
      trip: { destination: HOME },
    });
  });

  it('says in the car why there is no route, and leaves no preview on the phone', async () => {
    const { drive, display } = await startCarDrive();
    drive.platform.network.setOnline(false);

    display.sendAction({ kind: 'startRoute', destination: HOME });
    await drive.wait(0);

    expect(display.getLastFrame().banner?.title).toBe('Route needs connection');
    expect(drive.stores.navigation.getState().preview).toBeNull();
  });

  it('does not start a route that the phone planned meanwhile', async () => {
    const { drive, display } = await startCarDrive();
    drive.serveRoutes(ROUTE);

    display.sendAction({ kind: 'startRoute', destination: HOME });
    void drive.services.navigation.planRoute({ ...HOME, ...getPosition([0, 9000]) });
    await drive.wait(0);

    expect(drive.guidance).toBeNull();
  });

  it('ends guidance with the End button', async () => {
    const { drive, display } = await startCarDrive();
    await drive.startGuidance(ROUTE);

    display.sendAction(display.getLastFrame().buttons.route.action);

    expect(drive.guidance).toBeNull();
  });
});

describe('controls', () => {
  it('mutes the phone and the car together', async () => {
    const { drive, display } = await startCarDrive();

    display.sendAction(display.getLastFrame().buttons.mute.action);

    expect(drive.stores.settings.getState().isMuted).toBe(true);
    expect(display.getLastFrame().buttons.mute.icon).toBe('muted');
  });

  it('stops following the car after a pan', async () => {
    const { drive, display } = await startCarDrive();
    display.sendAction({ kind: 'pan', deltaX: 100, deltaY: 0 });
    const { viewpoint } = display.getLastFrame().map;

    await drive.driveTo([0, 100]);

    expect(display.getLastFrame().map.viewpoint).toEqual(viewpoint);
  });

  it('shows what lies to the west after a drag to the right', async () => {
    const { drive, display } = await startCarDrive();

    display.sendAction({ kind: 'pan', deltaX: 100, deltaY: 0 });

    expect(display.getLastFrame().map.viewpoint.target.lon).toBeLessThan(drive.position.lon);
  });

  it('restores the position and the zoom on recenter', async () => {
    const { display } = await startCarDrive();
    const { viewpoint } = display.getLastFrame().map;
    display.sendAction({ kind: 'pan', deltaX: 100, deltaY: 0 });
    display.sendAction({ kind: 'zoom', levelDelta: -1 });

    display.sendAction({ kind: 'recenter' });

    expect(display.getLastFrame().map.viewpoint).toEqual(viewpoint);
  });

  it('limits zooming out to four levels', async () => {
    const { display } = await startCarDrive();
    const { zoom } = display.getLastFrame().map.viewpoint;

    display.sendAction({ kind: 'zoom', levelDelta: -10 });

    expect(display.getLastFrame().map.viewpoint.zoom).toBe(zoom - 4);
  });
});

describe('the banner', () => {
  async function dismissFirstAlert() {
    const nextCamera = createCamera(getPosition([0, 2000]), { id: 'test:2' });
    const { drive, display } = await startCarDrive([CAMERA, nextCamera]);
    await drive.driveTo([0, 500]);

    display.sendAction({ kind: 'dismissBanner', bannerId: display.getLastFrame().banner.id });
    return { drive, display };
  }

  it('stays dismissed for its own camera', async () => {
    const { drive, display } = await dismissFirstAlert();

    await drive.driveTo([0, 600]);

    expect(display.getLastFrame().banner).toBeNull();
  });

  it('returns for the next camera after a dismissal', async () => {
    const { drive, display } = await dismissFirstAlert();

    await drive.driveTo([0, 1500]);

    expect(display.getLastFrame().banner?.title).toBe('500 m');
  });

  it('drops a message after five seconds', async () => {
    const { drive, display } = await startCarDrive();
    display.sendAction({ kind: 'openMenu', menuId: 'report' });

    await drive.park(5);

    expect(display.getLastFrame().banner).toBeNull();
  });

  it('replaces a message with a new alert at once', async () => {
    const { drive, display } = await startCarDrive([CAMERA]);
    await drive.driveTo([0, 260]);
    display.sendAction({ kind: 'openMenu', menuId: 'report' });

    await drive.driveTo([0, 300]);

    expect(display.getLastFrame().banner?.title).toBe('700 m');
  });
});
