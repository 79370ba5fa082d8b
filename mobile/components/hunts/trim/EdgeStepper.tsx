import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrimRange } from '../../../hooks/hunts/trim/useTrimRange';
import { GlassSurface } from '../../ui/GlassSurface';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';

/** Moves the handle that was last touched by single steps, which a drag in gloves cannot hit. */
export function EdgeStepper({
  trim: { selectedEdge, stepEdge },
}: {
  trim: TrimRange;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <GlassSurface className="flex-row items-center">
      <IconButton
        isRepeatable
        icon="remove"
        label={t(`hunts.trim.edges.${selectedEdge}.earlier`)}
        onPress={() => stepEdge(selectedEdge, -1)}
      />
      <Text aria-hidden variant="labelBold" className="min-w-9 text-center">
        {t(`hunts.trim.edges.${selectedEdge}.name`)}
      </Text>
      <IconButton
        isRepeatable
        icon="add"
        label={t(`hunts.trim.edges.${selectedEdge}.later`)}
        onPress={() => stepEdge(selectedEdge, 1)}
      />
    </GlassSurface>
  );
}
