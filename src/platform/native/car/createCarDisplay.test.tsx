import { ManeuverType, TurnType } from '@iternio/react-native-auto-play';
import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry, Image, Platform } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';

import { ALERT, GUIDANCE, presentTestFrame } from '../../../../test/driving/presentTestFrame';
import { YandexMapView } from '../map/YandexMapView';
import { createCarDisplay } from './createCarDisplay';

// The library's own JavaScript runs. Only its native objects are replaced, by one recorder.
jest.mock('react-native-nitro-modules', () => {
  const nativeObject = new Proxy(
    {},
    {
      get: (methods, name: string) =>
        (methods[name] ??= jest.fn(() => (name.startsWith('add') ? () => {} : Promise.resolve()))),
    },
  );
  return { NitroModules: { createHybridObject: () => nativeObject } };
});
jest.mock('../map/YandexMapView', () => ({ YandexMapView: jest.fn(() => null) }));

const native = NitroModules.createHybridObject('AutoPlay');
const GUIDED = { navigation: { guidance: GUIDANCE } };
const ALERTED = { drive: { alerts: [ALERT] } };

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  native.isConnected.mockReturnValue(true);
  jest.spyOn(AppRegistry, 'registerComponent');
  // Like the real function, this returns a source that is already resolved unchanged.
  jest
    .spyOn(Image, 'resolveAssetSource')
    .mockImplementation((source) => (source.uri ? source : { uri: 'image.png', width: 144 }));
});

async function connectCar(firstFrame = presentTestFrame()) {
  const display = createCarDisplay();
  const onAction = jest.fn();
  display.subscribe({
    onConnect: () => display.showFrame(firstFrame),
    onDisconnect() {},
    onAction,
  });
  const events = Object.fromEntries(native.addListener.mock.calls);
  await events.didConnect();
  return { display, onAction, events, mapConfig: native.createMapTemplate.mock.lastCall[0] };
}

async function renderCarRoot() {
  const CarRoot = AppRegistry.registerComponent.mock.lastCall[1]();
  await render(<CarRoot colorScheme="light" window={{ width: 800, height: 480, scale: 2 }} />);
}

describe('the connection', () => {
  it('starts a trip in progress only after the map template is on screen', async () => {
    await connectCar(presentTestFrame(GUIDED));

    expect(native.startNavigation.mock.invocationCallOrder[0]).toBeGreaterThan(
      native.setRootTemplate.mock.invocationCallOrder[0],
    );
  });

  it('builds the templates and the trip anew after a reconnect', async () => {
    const { events } = await connectCar(presentTestFrame(GUIDED));

    events.didDisconnect();
    await events.didConnect();

    expect(native.createMapTemplate).toHaveBeenCalledTimes(2);
    expect(native.startNavigation).toHaveBeenCalledTimes(2);
  });

  it('does not end the route when a disconnect stops navigation', async () => {
    const { mapConfig, onAction } = await connectCar(presentTestFrame(GUIDED));
    native.isConnected.mockReturnValue(false);

    mapConfig.onStopNavigation();

    expect(onAction).not.toHaveBeenCalled();
  });

  it('keeps a failed native call from interrupting the drive', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { display } = await connectCar();
    native.startNavigation.mockImplementationOnce(() => {
      throw new Error('Scene not found');
    });

    display.showFrame(presentTestFrame(GUIDED));

    expect(warn).toHaveBeenCalledTimes(1);
  });

  it('sends nothing for an unchanged frame', async () => {
    const { display } = await connectCar(presentTestFrame({ ...GUIDED, ...ALERTED }));
    jest.clearAllMocks();

    display.showFrame(presentTestFrame({ ...GUIDED, ...ALERTED }));

    expect(Object.values(native).flatMap((method) => method.mock.calls)).toEqual([]);
  });
});

describe('guidance', () => {
  it('describes the maneuver for the screen and the instrument cluster', async () => {
    await connectCar(presentTestFrame(GUIDED));

    expect(native.updateManeuvers.mock.lastCall[1]).toMatchObject([
      {
        maneuverType: ManeuverType.Turn,
        turnType: TurnType.NormalRight,
        attributedInstructionVariants: [{ text: 'Elm Street' }],
        travelEstimates: { distanceRemaining: { unit: 'meters', value: 250 } },
        symbolImage: { width: 48, scale: 3 },
      },
    ]);
  });

  it('sends the remaining distance and time', async () => {
    await connectCar(presentTestFrame(GUIDED));

    expect(native.updateTravelEstimates.mock.lastCall[1][0].travelEstimates).toMatchObject({
      distanceRemaining: { unit: 'kilometers', value: 2.4 },
      timeRemaining: { seconds: 235 },
    });
  });

  it('marks the lanes to use', async () => {
    const lanes = [
      { directions: ['left'], active_direction: null },
      { directions: ['straight', 'right'], active_direction: 'right' },
    ];
    const guidance = { ...GUIDANCE, nextStep: { ...GUIDANCE.nextStep, lanes } };

    await connectCar(presentTestFrame({ navigation: { guidance } }));

    expect(native.updateManeuvers.mock.lastCall[1][0].linkedLaneGuidance.lanes).toMatchObject([
      { isPreferred: false, highlightedAngle: -90, angles: [] },
      { isPreferred: true, highlightedAngle: 90, angles: [0] },
    ]);
  });

  it('renews the id of the first maneuver when a second one joins it', async () => {
    const { display } = await connectCar(presentTestFrame(GUIDED));
    const guidance = { ...GUIDANCE, followingStep: GUIDANCE.route.steps[2] };

    display.showFrame(presentTestFrame({ navigation: { guidance } }));

    const [firstId, secondId] = native.updateManeuvers.mock.calls.map(([, [{ id }]]) => id);
    expect(secondId).not.toBe(firstId);
  });

  it('stops the navigation session with the route', async () => {
    const { display } = await connectCar(presentTestFrame(GUIDED));

    display.showFrame(presentTestFrame());

    expect(native.stopNavigation).toHaveBeenCalledTimes(1);
  });

  it('ends the route when another app takes over navigation', async () => {
    const { mapConfig, onAction } = await connectCar(presentTestFrame(GUIDED));

    mapConfig.onStopNavigation();

    expect(onAction).toHaveBeenCalledWith({ kind: 'endRoute' });
  });
});

describe('CarPlay', () => {
  it('shows the speed and the limit in the navigation bar', async () => {
    const { display } = await connectCar();

    display.showFrame(presentTestFrame({ drive: { speedKmh: 48, limitKmh: 60 } }));

    expect(native.setTemplateHeaderActions.mock.lastCall[1]).toContainEqual(
      expect.objectContaining({ title: '48 / 60 km/h' }),
    );
  });

  it('updates the distance of an alert without showing it again', async () => {
    const { display } = await connectCar(presentTestFrame(ALERTED));

    display.showFrame(presentTestFrame({ drive: { alerts: [{ ...ALERT, distanceM: 300 }] } }));

    expect(native.showNavigationAlert).toHaveBeenCalledTimes(1);
    expect(native.updateNavigationAlert.mock.lastCall[2]).toEqual({ text: '300 m' });
  });

  it('dismisses an alert that has ended', async () => {
    const { display } = await connectCar(presentTestFrame(ALERTED));

    display.showFrame(presentTestFrame());

    expect(native.dismissNavigationAlert).toHaveBeenCalledTimes(1);
  });

  it('draws nothing over the map', async () => {
    await connectCar(presentTestFrame(ALERTED));

    await renderCarRoot();

    expect(screen.queryByText(/./)).toBeNull();
  });

  it('has a pan button', async () => {
    const { mapConfig } = await connectCar();

    expect(mapConfig.mapButtons.map(({ type }) => type)).toContain('pan');
  });

  it('follows the car from day to night', async () => {
    const { mapConfig } = await connectCar();
    await renderCarRoot();

    await act(() => mapConfig.onAppearanceDidChange('dark'));

    expect(YandexMapView.mock.calls.map(([props]) => props.colorScheme)).toEqual(['light', 'dark']);
  });
});

describe('Android Auto', () => {
  it('draws the alert over the map instead of hiding the turn with a template', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await connectCar(presentTestFrame(ALERTED));

    await renderCarRoot();

    expect(screen.getByText('420 m')).toBeOnTheScreen();
    expect(native.showNavigationAlert).not.toHaveBeenCalled();
  });
});

describe('a menu', () => {
  const menuFrame = presentTestFrame({}, { menuId: 'report' });

  it('passes a pressed row on', async () => {
    const { onAction } = await connectCar(menuFrame);

    native.createListTemplate.mock.lastCall[0].sections[0].items[2].onPress();

    expect(onAction).toHaveBeenCalledWith({ kind: 'report', type: 'closure' });
  });

  it('is popped when the frame no longer has it', async () => {
    const { display } = await connectCar(menuFrame);

    display.showFrame(presentTestFrame());

    expect(native.popToRootTemplate).toHaveBeenCalledTimes(1);
  });

  it('reports that the system Back button closed it', async () => {
    const { onAction } = await connectCar(menuFrame);

    native.createListTemplate.mock.lastCall[0].onPopped();

    expect(onAction).toHaveBeenCalledWith({ kind: 'closeMenu' });
  });
});
