import {
  combinePolygons,
  getBoundaryPolygons,
  isSameField,
  mergeBoundaries,
  type Boundary,
} from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecentSites } from '../../hooks/sites/useSites';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';

interface BoundaryProps {
  boundary: Boundary | null;
  onChange: (boundary: Boundary | null) => void;
}

/** Opens a sheet that adds the boundaries of sites to `boundary`, so that none is drawn twice. */
export function SiteOutlinesChip(boundaryProps: BoundaryProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const outlines = useRecentSites().flatMap(({ id, name, boundary }) =>
    boundary ? { id, name, outline: boundary } : [],
  );
  if (outlines.length === 0) return null;

  return (
    <View className="flex-row">
      <Chip icon="add" label={t('permissions.boundary.useSites')} onPress={() => setIsOpen(true)} />
      <Sheet
        isVisible={isOpen}
        title={t('permissions.boundary.sitesTitle')}
        footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
        onClose={() => setIsOpen(false)}
      >
        <View className="gap-2">
          {outlines.map(({ id, ...outlineProps }) => (
            <OutlineSwitch key={id} {...outlineProps} {...boundaryProps} />
          ))}
        </View>
      </Sheet>
    </View>
  );
}

function OutlineSwitch({
  name,
  outline,
  boundary,
  onChange,
}: BoundaryProps & { name: string; outline: Boundary }): ReactElement {
  const polygons = boundary ? getBoundaryPolygons(boundary) : [];
  const otherPolygons = polygons.filter(
    (polygon) => !getBoundaryPolygons(outline).some((field) => isSameField(field, polygon)),
  );
  return (
    <SwitchRow
      label={name}
      isOn={otherPolygons.length < polygons.length}
      onChange={(isOn) =>
        onChange(isOn ? mergeBoundaries(boundary, outline) : combinePolygons(otherPolygons))
      }
    />
  );
}
