import { createFakeAdapters } from '@furrow/dev/fakes/createFakeAdapters';
import { FakeMapView } from '@furrow/dev/fakes/FakeMapView';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useFollowCamera } from '../../../hooks/map/useFollowCamera';
import { AdaptersContext } from '../../../hooks/useServices';
import { i18n } from '../../../i18n/i18n';
import { buildFindInput } from '../../../test-utils/buildFindInput';
import type { MapMarker } from '../../../utils/map/markerStacks';
import { FieldMap } from '../FieldMap';

const CENTER = { lat: 52, lon: 0 };
const MAP_PROPS = { baseStyle: 'satellite', initialCamera: { center: CENTER, zoom: 18 } } as const;

function buildMarker(id: string, position = CENTER): MapMarker {
  return { id, position, glyph: 'coin', getAccessibilityLabel: () => id };
}

function renderWithAdapters(element: ReactElement) {
  const adapters = { ...createFakeAdapters(0), CameraView: () => null, MapView: FakeMapView };
  render(
    <I18nextProvider i18n={i18n}>
      <AdaptersContext value={adapters}>{element}</AdaptersContext>
    </I18nextProvider>,
  );
}

function FollowingMap() {
  const { mapRef, handleCameraChange } = useFollowCamera({ lat: 53, lon: 1 });
  return <FieldMap {...MAP_PROPS} ref={mapRef} onCameraChange={handleCameraChange} />;
}

test('reports every marker of a pressed stack', () => {
  const onMarkersPress = jest.fn();
  const markers = ['Groat', 'Buckle', 'Nail', 'Flag'].map((id) => buildMarker(id));
  renderWithAdapters(<FieldMap {...MAP_PROPS} markers={markers} onMarkersPress={onMarkersPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Groat, and 3 more here' }));

  expect(onMarkersPress).toHaveBeenCalledWith(['Groat', 'Buckle', 'Nail', 'Flag']);
});

test('reports a press away from the markers as a map press', () => {
  const onPress = jest.fn();
  renderWithAdapters(
    <FieldMap
      {...MAP_PROPS}
      markers={[buildMarker('Groat')]}
      onMarkersPress={jest.fn()}
      onPress={onPress}
    />,
  );

  fireEvent(screen.getByTestId('map'), 'press', { lat: 52, lon: 0.001 });

  expect(onPress).toHaveBeenCalledWith({ lat: 52, lon: 0.001 });
});

test.each([
  ['reports a pressed dot', [], ['dot']],
  ['gives a press to a marker, and not to the dot below it', [buildMarker('Groat')], ['Groat']],
])('%s', (_description, markers, expectedIds) => {
  const onMarkersPress = jest.fn();
  const dotFinds = [buildFindInput({ id: 'dot', ...CENTER })];
  renderWithAdapters(
    <FieldMap
      {...MAP_PROPS}
      markers={markers}
      dotFinds={dotFinds}
      onMarkersPress={onMarkersPress}
    />,
  );

  fireEvent(screen.getByTestId('map'), 'press', { lat: 52, lon: 0.00004 });

  expect(onMarkersPress).toHaveBeenCalledWith(expectedIds);
});

test('separates a stack when the map zooms in', () => {
  const markers = [buildMarker('Groat'), buildMarker('Buckle', { lat: 52, lon: 0.00005 })];
  renderWithAdapters(<FieldMap {...MAP_PROPS} markers={markers} onMarkersPress={jest.fn()} />);

  fireEvent(screen.getByTestId('map'), 'cameraChange', { center: CENTER, zoom: 20 });

  expect(screen.getAllByRole('button')).toHaveLength(2);
});

test('annotates 60 of 400 markers', () => {
  const markers = Array.from({ length: 400 }, (_, index) =>
    buildMarker(`Find ${index}`, {
      lat: 52 + Math.floor(index / 20) / 1e4,
      lon: (index % 20) / 1e4,
    }),
  );

  renderWithAdapters(<FieldMap {...MAP_PROPS} markers={markers} onMarkersPress={jest.fn()} />);

  expect(screen.getAllByRole('button')).toHaveLength(60);
});

test('moves the camera to a followed position', () => {
  renderWithAdapters(<FollowingMap />);

  expect(screen.getByTestId('map').props.camera).toEqual({ center: { lat: 53, lon: 1 } });
});
