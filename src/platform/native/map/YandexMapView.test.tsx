import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image, PixelRatio } from 'react-native';

import { getFollowViewpoint } from '../../../utils/mapViewpoints';
import type { MapViewProps } from '../../mapView';
import { initializeMapKit } from './mapKit';
import { YandexMapView } from './YandexMapView';

const mockCommands = {
  setCenter: jest.fn(),
  getVisibleRegion: jest.fn(),
  animatedMoveTo: jest.fn(),
  animatedRotateTo: jest.fn(),
};

jest.mock('./mapKit', () => ({ initializeMapKit: jest.fn() }));
jest.mock('react-native-yamap-plus', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const createComponent = (testID) =>
    function NativeComponent({ ref, ...props }) {
      useImperativeHandle(ref, () => mockCommands);
      return createElement('View', { ...props, testID });
    };
  return {
    Animation: jest.requireActual('react-native-yamap-plus/src/interfaces').Animation,
    Yamap: createComponent('yamap'),
    Marker: createComponent('marker'),
    Polyline: createComponent('polyline'),
  };
});

const POSITION = { lat: 55, lon: 37 };
const CURSOR = { cursorId: 'arrow', position: POSITION, courseDeg: 350 } as const;
const MARKER = { id: 'camera/1', position: POSITION, icon: { kind: 'destination' } };
const PROPS: MapViewProps = {
  colorScheme: 'light',
  viewpoint: null,
  insets: { top: 0, right: 0, bottom: 100, left: 20 },
  cursor: null,
  markers: [],
  routes: [],
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: 'file:///marker.png' });
  initializeMapKit.mockResolvedValue(undefined);
});

async function renderMap(props = {}) {
  await render(<YandexMapView {...PROPS} {...props} />);
  const layout = { width: 400, height: 800 };
  await fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout } });
}

function emitMapEvent(name: string, nativeEvent = {}) {
  return fireEvent(screen.getByTestId('yamap'), name, { nativeEvent });
}

describe('loading', () => {
  it('mounts no map before MapKit is initialized', async () => {
    initializeMapKit.mockReturnValue(new Promise(() => {}));

    await renderMap();

    expect(screen.queryByTestId('yamap')).toBeNull();
  });

  it('reports a failed initialization', async () => {
    initializeMapKit.mockRejectedValue(new Error('No key'));
    const onError = jest.fn();

    await renderMap({ onError });

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('reports a map that has not loaded in 15 s', async () => {
    const onError = jest.fn();
    await renderMap({ onError });

    await act(() => jest.advanceTimersByTime(15_000));

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('cancels the timeout when the map loads', async () => {
    const [onLoad, onError] = [jest.fn(), jest.fn()];
    await renderMap({ onLoad, onError });

    await emitMapEvent('mapLoaded');
    await act(() => jest.advanceTimersByTime(15_000));

    expect(onLoad).toHaveBeenCalledTimes(1);
    expect(onError).not.toHaveBeenCalled();
  });
});

describe('the camera', () => {
  it('follows with a linear move whose duration is in seconds', async () => {
    await renderMap({ viewpoint: getFollowViewpoint(POSITION, 90, 0) });

    const [, , bearingDeg, , durationS, animation] = mockCommands.setCenter.mock.lastCall;
    expect({ bearingDeg, durationS, animation }).toEqual({
      bearingDeg: 90,
      durationS: 1,
      animation: 1,
    });
  });

  it('reports a gesture once, and none of its own moves', async () => {
    const onPan = jest.fn();
    await renderMap({ onPan });

    for (const reason of ['APPLICATION', 'GESTURES', 'GESTURES']) {
      await emitMapEvent('cameraPositionChange', { reason, finished: false });
    }

    expect(onPan).toHaveBeenCalledTimes(1);
  });

  it('reports the box around a rotated view', async () => {
    const onViewportChange = jest.fn();
    await renderMap({ onViewportChange });

    await emitMapEvent('cameraPositionChangeEnd', { zoom: 14 });
    mockCommands.getVisibleRegion.mock.lastCall[0]({
      topLeft: { lat: 56, lon: 37 },
      topRight: { lat: 55, lon: 38 },
      bottomRight: { lat: 54, lon: 37 },
      bottomLeft: { lat: 55, lon: 36 },
    });

    expect(onViewportChange).toHaveBeenCalledWith({
      bounds: { south: 54, west: 36, north: 56, east: 38 },
      zoom: 14,
    });
  });

  it('keeps the logo inside the insets, in pixels', async () => {
    await renderMap();

    expect(screen.getByTestId('yamap').props.logoPadding).toEqual({
      horizontal: 28 * PixelRatio.get(),
      vertical: 108 * PixelRatio.get(),
    });
  });
});

describe('map objects', () => {
  it('glides the cursor without changing a prop, which would make it jump', async () => {
    await renderMap({ cursor: CURSOR });
    const position = { lat: 55.001, lon: 37 };

    await screen.rerender(
      <YandexMapView {...PROPS} cursor={{ ...CURSOR, position, courseDeg: 10 }} />,
    );

    expect(mockCommands.animatedMoveTo).toHaveBeenLastCalledWith(position, 1000);
    expect(mockCommands.animatedRotateTo).toHaveBeenLastCalledWith(10, 1000);
    expect(screen.getByTestId('marker').props.point).toEqual(POSITION);
  });

  it.each([
    ['file:///marker.png', PixelRatio.get() / 3],
    ['assets_images_markers_destination', 1 / 3],
  ])('scales the image at %s to its size in points', async (uri, expectedScale) => {
    Image.resolveAssetSource.mockReturnValue({ uri });

    await renderMap({ markers: [MARKER] });

    expect(screen.getByTestId('marker').props.scale).toBe(expectedScale);
  });

  it('reports the id of a pressed marker', async () => {
    const onMarkerPress = jest.fn();
    await renderMap({ markers: [MARKER], onMarkerPress });

    await fireEvent.press(screen.getByTestId('marker'));

    expect(onMarkerPress).toHaveBeenCalledWith('camera/1');
  });

  it('draws the selected route above the alternatives', async () => {
    const polyline = [[55, 37]];
    const routes = [true, false].map((isSelected) => ({
      id: `${isSelected}`,
      polyline,
      isSelected,
    }));

    await renderMap({ routes });

    const [selected, alternative] = screen.getAllByTestId('polyline');
    expect(selected.props.zIndex).toBeGreaterThan(alternative.props.zIndex);
  });
});
