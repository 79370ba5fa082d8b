import type { Position } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Drawing } from '../../../hooks/map/useDrawing';
import { useFormatters } from '../../../hooks/useFormatters';
import type { drawing as drawingTexts } from '../../../i18n/en/map/drawing';
import { hasMaxVertexCount } from '../../../utils/map/drawing/drawingState';
import { canCloseLoop } from '../../../utils/map/drawing/measureDrawing';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';

function getHintKey({ shape, vertices, measurement }: Drawing): keyof typeof drawingTexts.hints {
  if (measurement.crossings.length > 0) return 'selfCrossing';
  if (hasMaxVertexCount(vertices)) return 'full';
  if (canCloseLoop(shape, vertices)) return 'closeLoop';
  const isComplete = shape === 'line' ? vertices.length > 1 : measurement.polygon !== null;
  return isComplete ? 'edit' : shape;
}

interface DrawingPanelProps {
  drawing: Drawing;
  currentPosition: Position | null;
  error?: string;
}

/** The live figures, the hint and the editing buttons. */
export function DrawingPanel({ drawing, currentPosition, error }: DrawingPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatArea, formatDistance } = useFormatters();
  const { shape, vertices, measurement, canUndo, editDrawing } = drawing;
  const area = measurement.areaM2 === null ? null : formatArea(measurement.areaM2);
  const length = formatDistance(measurement.lengthM);
  const hintKey = getHintKey(drawing);
  const hasError = error !== undefined || hintKey === 'selfCrossing';
  const statProps = { size: 'medium', isLive: true, className: 'flex-1' } as const;

  return (
    <>
      <View aria-live="polite" className="gap-2 px-1">
        <View className="flex-row gap-4">
          {shape === 'polygon' && (
            <Stat
              {...statProps}
              label={t('map.drawing.area')}
              value={area?.value ?? t('map.drawing.noValue')}
              unit={area?.unit}
            />
          )}
          <Stat
            {...statProps}
            label={t(`map.drawing.length.${shape}`)}
            value={length.value}
            unit={length.unit}
          />
        </View>
        <Text
          role={hasError ? 'alert' : undefined}
          variant="footnote"
          color={hasError ? 'error' : 'secondary'}
        >
          {error ?? t(`map.drawing.hints.${hintKey}`)}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <Button
          label={t('map.drawing.addAtPosition')}
          accessibilityLabel={t('map.drawing.addAtPositionLabel')}
          icon="locate-outline"
          variant="secondary"
          size="compact"
          className="flex-1 px-2"
          isDisabled={!currentPosition}
          onPress={() => currentPosition && editDrawing({ type: 'add', position: currentPosition })}
        />
        <IconButton
          isRepeatable
          icon="arrow-undo-outline"
          variant="secondary"
          label={t('common.undo')}
          isDisabled={!canUndo}
          onPress={() => editDrawing({ type: 'undo' })}
        />
        <IconButton
          icon="trash-outline"
          variant="secondary"
          label={t('map.drawing.clear')}
          isDisabled={vertices.length === 0}
          onPress={() => editDrawing({ type: 'clear' })}
        />
      </View>
    </>
  );
}
