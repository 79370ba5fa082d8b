import { expandBoundingBox, type BoundingBox, type SiteSummary } from '@furrow/core';
import { useState, type ReactElement } from 'react';

import { useSearchedGroundSources } from '../../../hooks/sites/useSearchedGroundSources';
import { useSiteActions } from '../../../hooks/sites/useSiteActions';
import { BoundaryEditorModal } from '../../permissions/BoundaryEditorModal';

/** The field's edges are usually outside the ground searched so far. */
const MARGIN_M = 50;

interface SiteBoundaryEditorProps {
  summary: SiteSummary;
  bounds: BoundingBox | null;
  onClose: () => void;
}

/** It opens when it mounts. */
export function SiteBoundaryEditor({
  summary: { site, visits },
  bounds,
  onClose,
}: SiteBoundaryEditorProps): ReactElement {
  const { saveBoundary } = useSiteActions(site);
  const [area] = useState(() => bounds && { bbox: expandBoundingBox(bounds, MARGIN_M) });
  const sources = useSearchedGroundSources(area, visits);
  return (
    <BoundaryEditorModal
      initialBoundary={site.boundary}
      initialBounds={site.boundary ? bounds : area?.bbox}
      sources={sources}
      onConfirm={(boundary) => saveBoundary(boundary, onClose)}
      onClose={onClose}
    />
  );
}
