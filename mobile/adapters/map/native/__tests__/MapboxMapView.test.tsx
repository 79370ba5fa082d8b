import { FakeConnectivity } from '@furrow/dev/fakes/FakeConnectivity';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules, processColor, View } from 'react-native';

import { mapboxModule } from '../../../../test-utils/fakeMapboxModules';
import { buildReplayPositionSource } from '../../../../utils/map/pointSources';
import { buildHeadingSource } from '../../../../utils/map/spriteSources';
import type { MapHandle, MapViewProps } from '../../mapView';
import { createMapboxMapView } from '../createMapboxMapView';
import { MapboxMapView } from '../MapboxMapView';

// The library addresses a native view by its handle, which the test renderer does not assign.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({ findNodeHandle: () => 1 }));

const CENTER = { lat: 52, lon: -1 };
const VIEWPORT = { center: [-1, 52], zoom: 17, bounds: { sw: [-2, 51], ne: [0, 53] } };
const ANNOTATION = { id: 'a', position: CENTER, accessibilityLabel: 'Groat' };
const PIN = { ...ANNOTATION, content: <View />, onDragEnd: () => undefined };
const { updateCameraStop } = NativeModules.RNMBXCameraModule;
const connectivity = new FakeConnectivity();

function buildMap(props: Partial<MapViewProps>) {
  return (
    <MapboxMapView
      baseStyle="satellite"
      initialCamera={{ center: CENTER, zoom: 16 }}
      connectivity={connectivity}
      {...props}
    />
  );
}

/** The library mounts its native views once it has a size. */
function layOutMap() {
  const layout = { width: 390, height: 844 };
  fireEvent(
    screen.root.find(({ props }) => props.onLayout),
    'layout',
    { nativeEvent: { layout } },
  );
}

function renderMap(props: Partial<MapViewProps> = {}) {
  const ref = createRef<MapHandle>();
  render(buildMap({ ref, ...props }), { createNodeMock: () => ({}) });
  layOutMap();
  return ref;
}

function getNativeProps(viewName) {
  return screen.UNSAFE_getByType(viewName).props;
}

/** Android sends each `payload` as JSON text. */
function emitEvent(viewName, eventName, payload, type = '') {
  const nativeEvent = { type, payload: JSON.stringify(payload) };
  fireEvent(screen.UNSAFE_getByType(viewName), eventName, { nativeEvent });
}

function emitMapChange(type) {
  emitEvent('RNMBXMapView', 'mapChange', { properties: VIEWPORT }, type);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('configuration', () => {
  test('does not call Mapbox before the first map', () => {
    createMapboxMapView('pk.test', connectivity);

    expect(mapboxModule.setAccessToken).not.toHaveBeenCalled();
  });

  test('disables telemetry once, and then shows the maps', async () => {
    const MapView = createMapboxMapView('pk.test', connectivity);
    const maps = ['first', 'second'].map((key) => <MapView key={key} {...buildMap({}).props} />);
    render(<View />);

    await act(async () => screen.rerender(<View>{maps}</View>));

    expect(mapboxModule.setTelemetryEnabled.mock.calls).toEqual([[false]]);
    expect(screen.getAllByTestId('map')).toHaveLength(2);
  });
});

describe('sources', () => {
  test('inserts a layer below the anchor of its slot', () => {
    renderMap({ sources: [buildReplayPositionSource(CENTER)] });

    expect(getNativeProps('RNMBXCircleLayer').belowLayerID).toBe('anchor-position');
  });

  test('translates paint properties to the names that the library reads', () => {
    renderMap({ sources: [buildReplayPositionSource(CENTER)] });

    expect(getNativeProps('RNMBXCircleLayer').reactStyle).toMatchObject({
      circleColor: { stylevalue: { value: processColor('#F4F1E0') } },
      circleRadius: { stylevalue: { value: 7 } },
    });
  });

  test('draws every sprite of a symbol layer, in the order of its features', () => {
    renderMap({ sources: [buildHeadingSource(CENTER, 90)] });

    expect(getNativeProps('RNMBXSymbolLayer').reactStyle).toMatchObject({
      iconAllowOverlap: { stylevalue: { value: true } },
      symbolZOrder: { stylevalue: { value: 'source' } },
    });
  });

  test('does not serialize an unchanged source again', () => {
    const { data, ...source } = buildReplayPositionSource(CENTER);
    const toJSON = jest.fn(() => data);
    const sources = [{ ...source, data: { toJSON } }];
    renderMap({ sources });

    screen.rerender(buildMap({ sources: [...sources] }));

    expect(toJSON).toHaveBeenCalledTimes(1);
  });
});

describe('camera', () => {
  const centerCoordinate = expect.stringContaining('[-2,53]');

  test('sends no zoom for a move that keeps the zoom', () => {
    renderMap().current?.moveCamera({ center: { lat: 53, lon: -2 } });

    expect(updateCameraStop.mock.lastCall[1]).toMatchObject({ centerCoordinate, mode: 'Ease' });
    expect(updateCameraStop.mock.lastCall[1]).not.toHaveProperty('zoom');
  });

  test('starts at the target of a move made before the camera mounts', () => {
    const ref = createRef<MapHandle>();
    render(buildMap({ ref }));

    act(() => ref.current?.moveCamera({ center: { lat: 53, lon: -2 } }));
    layOutMap();

    expect(getNativeProps('RNMBXCamera').defaultStop).toMatchObject({ centerCoordinate, zoom: 16 });
  });

  test.each(['DidFinishLoadingStyle', 'DidFinishLoadingMap'])(
    'applies the latest target again on %s',
    (type) => {
      renderMap().current?.moveCamera({ center: { lat: 53, lon: -2 } });

      emitMapChange(type);

      expect(updateCameraStop.mock.lastCall[1]).toMatchObject({
        centerCoordinate,
        zoom: 16,
        duration: 0,
      });
    },
  );

  test('keeps the camera of a map that was touched while it loaded', () => {
    renderMap();
    fireEvent(screen.getByTestId('map'), 'touchStart');

    emitMapChange('DidFinishLoadingMap');

    expect(updateCameraStop).not.toHaveBeenCalled();
  });

  test('fits bounds inside their padding', () => {
    renderMap().current?.fitBounds({
      bounds: [-2, 51, -1, 52],
      padding: { top: 1, right: 2, bottom: 3, left: 4 },
    });

    expect(updateCameraStop.mock.lastCall[1]).toMatchObject({
      bounds: expect.stringMatching(/\[-1,52].*\[-2,51]/),
      paddingTop: 1,
      paddingRight: 2,
      paddingBottom: 3,
      paddingLeft: 4,
    });
  });

  test('reports a camera change and its cause', () => {
    const onCameraChange = jest.fn();
    renderMap({ onCameraChange });

    emitEvent('RNMBXMapView', 'cameraChanged', {
      properties: VIEWPORT,
      gestures: { isGestureActive: true },
    });

    expect(onCameraChange).toHaveBeenCalledWith({
      center: CENTER,
      zoom: 17,
      bounds: [-2, 51, 0, 53],
      isGesture: true,
    });
  });
});

describe('input', () => {
  test('remains touched while one of two fingers is down', () => {
    const onTouchChange = jest.fn();
    renderMap({ onTouchChange });
    fireEvent(screen.getByTestId('map'), 'touchStart');

    fireEvent(screen.getByTestId('map'), 'touchEnd', { nativeEvent: { touches: [{}] } });

    expect(onTouchChange.mock.calls).toEqual([[true]]);
  });

  test('reports the position of a press', () => {
    const onPress = jest.fn();
    renderMap({ onPress });

    emitEvent('RNMBXMapView', 'press', { geometry: { coordinates: [-1, 52] } });

    expect(onPress).toHaveBeenCalledWith(CENTER);
  });

  test('reports a press at an annotation that a screen reader activates', () => {
    const onPress = jest.fn();
    renderMap({ annotations: [ANNOTATION], onPress });
    emitMapChange('MapIdle');

    fireEvent(screen.getByRole('button', { name: 'Groat' }), 'accessibilityAction');

    expect(onPress).toHaveBeenCalledWith(CENTER);
  });

  test('lets a touch on an annotation reach the map', () => {
    renderMap({ annotations: [ANNOTATION], onPress: jest.fn() });

    emitMapChange('MapIdle');

    expect(screen.getByRole('button', { name: 'Groat' })).toHaveStyle({
      pointerEvents: 'none',
      left: '50%',
      top: '50%',
    });
  });

  test('reports a press on a pin', () => {
    const onPress = jest.fn();
    renderMap({ pins: [{ ...PIN, onPress }] });

    emitEvent('RNMBXPointAnnotation', 'mapboxPointAnnotationSelected', {});

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('reports where a pin is dropped', () => {
    const onDragEnd = jest.fn();
    renderMap({ pins: [{ ...PIN, onDragEnd }] });

    emitEvent('RNMBXPointAnnotation', 'mapboxPointAnnotationDragEnd', {
      geometry: { coordinates: [-2, 53] },
    });

    expect(onDragEnd).toHaveBeenCalledWith({ lat: 53, lon: -2 });
  });
});

test('raises the logo and attribution above the ornament inset', () => {
  renderMap({ ornamentInsets: { bottom: 180 } });

  expect(getNativeProps('RNMBXMapView')).toMatchObject({
    logoPosition: { bottom: 188, left: 8 },
    attributionPosition: { bottom: 188, left: 96 },
  });
});
