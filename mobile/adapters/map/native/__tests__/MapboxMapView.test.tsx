import * as Mapbox from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';

import { buildReplayPositionSource } from '../../../../utils/map/pointSources';
import type { MapHandle, MapViewProps } from '../../mapView';
import { configureMapbox } from '../configureMapbox';
import { MapboxMapView } from '../MapboxMapView';

jest.mock('@rnmapbox/maps', () => ({
  Camera: 'Camera',
  CircleLayer: 'CircleLayer',
  LineLayer: 'LineLayer',
  MapView: 'MapView',
  MarkerView: 'MarkerView',
  PointAnnotation: 'PointAnnotation',
  RasterLayer: 'RasterLayer',
  RasterSource: 'RasterSource',
  ShapeSource: jest.fn(({ children }) => children),
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
}));

const CENTER = { lat: 52, lon: -1 };
const OUTDOORS_URL = 'mapbox://styles/mapbox/outdoors-v12';
const ANNOTATION = { id: 'a', position: CENTER, accessibilityLabel: 'Groat', content: <View /> };

function buildMap(props: Partial<MapViewProps>) {
  return (
    <MapboxMapView baseStyle="satellite" initialCamera={{ center: CENTER, zoom: 16 }} {...props} />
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

test('disables telemetry', async () => {
  await configureMapbox('pk.test');

  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

describe('base style', () => {
  test('loads satellite from a style that needs no download', () => {
    renderMap();

    expect(JSON.parse(getNativeMap().props.styleURL).sources).toEqual({});
  });

  test('reverts to the local style when outdoors fails to load', () => {
    renderMap({ baseStyle: 'outdoors' });

    fireEvent(getNativeMap(), 'mapLoadingError');

    expect(JSON.parse(getNativeMap().props.styleURL).sources).toEqual({});
  });

  test('reverts to the local style when outdoors times out', () => {
    renderMap({ baseStyle: 'outdoors' });

    act(() => jest.advanceTimersByTime(8000));

    expect(JSON.parse(getNativeMap().props.styleURL).sources).toEqual({});
  });

  test('keeps a loaded outdoors style when a tile fails', () => {
    renderMap({ baseStyle: 'outdoors' });
    fireEvent(getNativeMap(), 'didFinishLoadingStyle');

    fireEvent(getNativeMap(), 'mapLoadingError');

    expect(getNativeMap().props.styleURL).toBe(OUTDOORS_URL);
  });

  test('retries outdoors when it is selected again', () => {
    renderMap({ baseStyle: 'outdoors' });
    fireEvent(getNativeMap(), 'mapLoadingError');

    screen.rerender(buildMap({ baseStyle: 'satellite' }));
    screen.rerender(buildMap({ baseStyle: 'outdoors' }));

    expect(getNativeMap().props.styleURL).toBe(OUTDOORS_URL);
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
      properties: { center: [-1, 52], zoom: 17, bounds: { sw: [-2, 51], ne: [0, 53] } },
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

    fireEvent(screen.getByRole('button', { name: 'Groat' }), 'accessibilityAction');

    expect(onPress).toHaveBeenCalledWith(CENTER);
  });

  test('reports where a pin is dropped', () => {
    const onDragEnd = jest.fn();
    renderMap({ pins: [{ ...ANNOTATION, onDragEnd }] });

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
