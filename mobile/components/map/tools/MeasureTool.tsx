import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordingState } from '../../../hooks/hunts/live/useLiveState';
import { useHuntTrailSources } from '../../../hooks/hunts/useHuntTrailSources';
import { useDrawing } from '../../../hooks/map/useDrawing';
import { useToolCamera } from '../../../hooks/map/useToolCamera';
import { useBoundarySources } from '../../../hooks/permissions/useBoundarySources';
import { useGoBack } from '../../../hooks/useGoBack';
import type { DrawingShape } from '../../../utils/map/drawing/measureDrawing';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { DrawingEditor, FIELD_ZOOM } from '../drawing/DrawingEditor';
import { PreciseFigure } from './PreciseFigure';

const SHAPES: DrawingShape[] = ['line', 'polygon'];

export function MeasureTool(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const initialCamera = useToolCamera(FIELD_ZOOM);
  const boundarySources = useBoundarySources();
  const trailSources = useHuntTrailSources(useRecordingState((state) => state.huntId));
  const [shape, setShape] = useState<DrawingShape>('line');
  const drawing = useDrawing(shape);

  return (
    <DrawingEditor
      drawing={drawing}
      title={t('map.tools.measure.title')}
      initialCamera={initialCamera}
      sources={[...boundarySources, ...trailSources]}
      onClose={goBack}
      onLoopClose={() => setShape('polygon')}
    >
      <PreciseFigure drawing={drawing} />
      <SegmentedControl
        accessibilityLabel={t('map.tools.measure.title')}
        options={SHAPES.map((value) => ({ value, label: t(`map.tools.measure.shapes.${value}`) }))}
        value={shape}
        onChange={setShape}
      />
    </DrawingEditor>
  );
}
