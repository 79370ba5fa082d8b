import { getBoundingBoxAround } from '@furrow/core';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';
import { FIELD_ORIGIN } from './walking';

export function panMapTo(center) {
  const bounds = getBoundingBoxAround(center, 60);
  fireEvent(screen.getByTestId('map'), 'cameraChange', {
    center,
    zoom: 18,
    bounds,
    isGesture: true,
  });
}

/** Renders the Map tab with its viewport at `FIELD_ORIGIN`. */
export async function renderLiveMap(app) {
  const view = await renderApp(app);
  panMapTo(FIELD_ORIGIN);
  return view;
}
