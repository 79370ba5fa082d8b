import {
  CircleLayer,
  FillLayer,
  ImageSource,
  LineLayer,
  RasterLayer,
  ShapeSource,
  SymbolLayer,
} from '@rnmapbox/maps';
import { memo, type ReactElement } from 'react';

import { getAnchorLayerId, type MapLayer, type MapSource } from '../mapSource';

function renderLayer(layer: MapLayer): ReactElement {
  const placement = { id: layer.id, belowLayerID: getAnchorLayerId(layer.slot) };
  switch (layer.type) {
    case 'line': {
      const style = {
        lineCap: layer.layout?.['line-cap'],
        lineJoin: layer.layout?.['line-join'],
        lineColor: layer.paint['line-color'],
        lineWidth: layer.paint['line-width'],
        lineOpacity: layer.paint['line-opacity'],
        lineDasharray: layer.paint['line-dasharray'],
      };
      return <LineLayer key={layer.id} {...placement} style={style} />;
    }
    case 'fill': {
      const style = {
        fillColor: layer.paint['fill-color'],
        fillOpacity: layer.paint['fill-opacity'],
        fillAntialias: layer.paint['fill-antialias'],
      };
      return <FillLayer key={layer.id} {...placement} style={style} />;
    }
    case 'circle': {
      const style = {
        circleColor: layer.paint['circle-color'],
        circleRadius: layer.paint['circle-radius'],
        circleOpacity: layer.paint['circle-opacity'],
        circleStrokeColor: layer.paint['circle-stroke-color'],
        circleStrokeWidth: layer.paint['circle-stroke-width'],
        circleStrokeOpacity: layer.paint['circle-stroke-opacity'],
      };
      return <CircleLayer key={layer.id} {...placement} style={style} />;
    }
    case 'symbol': {
      const style = {
        iconImage: layer.layout['icon-image'],
        iconSize: layer.layout['icon-size'],
        iconOffset: layer.layout['icon-offset'],
        iconRotate: layer.layout['icon-rotate'],
        iconAllowOverlap: true,
        iconIgnorePlacement: true,
        symbolZOrder: 'source' as const,
      };
      return <SymbolLayer key={layer.id} {...placement} style={style} />;
    }
  }
}

/** Memoized because `ShapeSource` serializes its whole shape on every render. */
export const MapboxSource = memo(function MapboxSource({
  source,
}: {
  source: MapSource;
}): ReactElement {
  if (source.type === 'image') {
    return (
      <ImageSource id={source.id} url={source.uri} coordinates={source.corners}>
        <RasterLayer
          id={source.id}
          belowLayerID={getAnchorLayerId('overlay')}
          style={{ rasterOpacity: source.opacity }}
        />
      </ImageSource>
    );
  }
  return (
    <ShapeSource id={source.id} shape={source.data}>
      {source.layers.map(renderLayer)}
    </ShapeSource>
  );
});
