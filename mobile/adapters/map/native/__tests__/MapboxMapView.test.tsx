import { FakeConnectivity } from '@furrow/dev/fakes/FakeConnectivity';
import * as Mapbox from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';

import { buildReplayPositionSource } from '../../../../utils/map/pointSources';
import { buildHeadingSource } from '../../../../utils/map/spriteSources';
import type { MapHandle, MapViewProps } from '../../mapView';
import { createMapboxMapView } from '../createMapboxMapView';
import { MapboxMapView } from '../MapboxMapView';

jest.mock('@rnmapbox/maps', () => ({
  Camera: 'Camera',
  CircleLayer: 'CircleLayer',
  Images: 'Images',
  LineLayer: 'LineLayer',
  MapView: 'MapView',
  PointAnnotation: 'PointAnnotation',
  RasterLayer: 'RasterLayer',
  RasterSource: 'RasterSource',
  ShapeSource: jest.fn(({ children }) => children),
  SymbolLayer: 'SymbolLayer',
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
}));

const CENTER = { lat: 52, lon: -1 };
const VIEWPORT = { center: [-1, 52], zoom: 17, bounds: { sw: [-2, 51], ne: [0, 53] } };
const ANNOTATION = { id: 'a', position: CENTER, accessibilityLabel: 'Groat' };
const PIN = { ...ANNOTATION, content: <View />, onDragEnd: () => undefined };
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

function renderMap(props: Partial<MapViewProps> = {}) {
  const ref = createRef<MapHandle>();
  const setCamera = jest.fn();
  render(buildMap({ ref, ...props }), { createNodeMock: () => ({ setCamera }) });
  return { ref, setCamera };
}

function getNativeMap() {
  return screen.UNSAFE_getByType(Mapbox.MapView);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('configuration', () => {
  test('does not call Mapbox before the first map', () => {
    createMapboxMapView('pk.test', connectivity);

    expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
  });

  test('disables telemetry once, and then shows the maps', async () => {
    const MapView = createMapboxMapView('pk.test', connectivity);
    const maps = ['first', 'second'].map((key) => <MapView key={key} {...buildMap({}).props} />);
    render(<View />);

    await act(async () => screen.rerender(<View>{maps}</View>));

    expect(jest.mocked(Mapbox.setTelemetryEnabled).mock.calls).toEqual([[false]]);
    expect(screen.getAllByTestId('map')).toHaveLength(2);
  });
});

describe('sources', () => {
  test('inserts a layer below the anchor of its slot', () => {
    renderMap({ sources: [buildReplayPositionSource(CENTER)] });

    expect(screen.UNSAFE_getByType(Mapbox.CircleLayer).props.belowLayerID).toBe('anchor-position');
  });

  test('translates paint properties to the names that the library reads', () => {
    renderMap({ sources: [buildReplayPositionSource(CENTER)] });

    expect(screen.UNSAFE_getByType(Mapbox.CircleLayer).props.style).toEqual({
      circleColor: '#F4F1E0',
      circleRadius: 7,
      circleStrokeColor: '#060705',
      circleStrokeWidth: 3,
    });
  });

  test('draws every sprite of a symbol layer, in the order of its features', () => {
    renderMap({ sources: [buildHeadingSource(CENTER, 90)] });

    expect(screen.UNSAFE_getByType(Mapbox.SymbolLayer).props.style).toMatchObject({
      iconImage: ['get', 'name'],
      iconAllowOverlap: true,
      symbolZOrder: 'source',
    });
  });

  test('does not render an unchanged source again', () => {
    const source = buildReplayPositionSource(CENTER);
    renderMap({ sources: [source] });
    jest.mocked(Mapbox.ShapeSource).mockClear();

    screen.rerender(buildMap({ sources: [source] }));

    expect(Mapbox.ShapeSource).not.toHaveBeenCalled();
  });
});

describe('camera', () => {
  test('sends no zoom level for a move that keeps the zoom', () => {
    const { ref, setCamera } = renderMap();

    ref.current?.moveCamera({ center: { lat: 53, lon: -2 } });

    expect(setCamera.mock.lastCall[0]).toMatchObject({
      centerCoordinate: [-2, 53],
      zoomLevel: undefined,
    });
  });

  test('starts at the target of a move made before the camera mounts', () => {
    const ref = createRef<MapHandle>();
    render(buildMap({ ref }));

    act(() => ref.current?.moveCamera({ center: { lat: 53, lon: -2 } }));

    expect(screen.UNSAFE_getByType(Mapbox.Camera).props.defaultSettings).toMatchObject({
      centerCoordinate: [-2, 53],
      zoomLevel: 16,
    });
  });

  test.each(['didFinishLoadingStyle', 'didFinishLoadingMap'])(
    'applies the latest target again on %s',
    (eventName) => {
      const { ref, setCamera } = renderMap();
      ref.current?.moveCamera({ center: { lat: 53, lon: -2 } });

      fireEvent(getNativeMap(), eventName);

      expect(setCamera.mock.lastCall[0]).toMatchObject({
        centerCoordinate: [-2, 53],
        zoomLevel: 16,
        animationDuration: 0,
      });
    },
  );

  test('keeps the camera of a map that was touched while it loaded', () => {
    const { setCamera } = renderMap();
    fireEvent(screen.getByTestId('map'), 'touchStart');

    fireEvent(getNativeMap(), 'didFinishLoadingMap');

    expect(setCamera).not.toHaveBeenCalled();
  });

  test('fits bounds inside their padding', () => {
    const { ref, setCamera } = renderMap();

    ref.current?.fitBounds({
      bounds: [-2, 51, -1, 52],
      padding: { top: 1, right: 2, bottom: 3, left: 4 },
    });

    expect(setCamera.mock.lastCall[0]).toMatchObject({
      bounds: { sw: [-2, 51], ne: [-1, 52] },
      padding: { paddingTop: 1, paddingRight: 2, paddingBottom: 3, paddingLeft: 4 },
    });
  });

  test('reports a camera change and its cause', () => {
    const onCameraChange = jest.fn();
    renderMap({ onCameraChange });

    fireEvent(getNativeMap(), 'cameraChanged', {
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

  test('reports a press at an annotation that a screen reader activates', () => {
    const onPress = jest.fn();
    renderMap({ annotations: [ANNOTATION], onPress });
    fireEvent(getNativeMap(), 'mapIdle', { properties: VIEWPORT });

    fireEvent(screen.getByRole('button', { name: 'Groat' }), 'accessibilityAction');

    expect(onPress).toHaveBeenCalledWith(CENTER);
  });

  test('lets a touch on an annotation reach the map', () => {
    renderMap({ annotations: [ANNOTATION], onPress: jest.fn() });

    fireEvent(getNativeMap(), 'mapIdle', { properties: VIEWPORT });

    expect(screen.getByRole('button', { name: 'Groat' })).toHaveStyle({
      pointerEvents: 'none',
      left: '50%',
      top: '50%',
    });
  });

  test('reports a press on a pin', () => {
    const onPress = jest.fn();
    renderMap({ pins: [{ ...PIN, onPress }] });

    fireEvent(screen.getByLabelText('Groat'), 'selected');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('reports where a pin is dropped', () => {
    const onDragEnd = jest.fn();
    renderMap({ pins: [{ ...PIN, onDragEnd }] });

    fireEvent(screen.getByLabelText('Groat'), 'dragEnd', { geometry: { coordinates: [-2, 53] } });

    expect(onDragEnd).toHaveBeenCalledWith({ lat: 53, lon: -2 });
  });
});

test('raises the logo and attribution above the ornament inset', () => {
  renderMap({ ornamentInsets: { bottom: 180 } });

  expect(getNativeMap().props).toMatchObject({
    logoPosition: { bottom: 188, left: 8 },
    attributionPosition: { bottom: 188, left: 96 },
  });
});
