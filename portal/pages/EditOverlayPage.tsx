import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';

import { overlaysQuery } from '../api/overlayApi';
import { OverlayEditor } from '../components/editor/OverlayEditor';
import { QueryStatusPage } from '../components/layout/QueryStatusPage';
import { NotFoundPage } from './ErrorPages';

export function EditOverlayPage(): ReactElement {
  const { id } = useParams();
  // A refetch must not replace the overlay while it is being edited.
  const overlays = useQuery({ ...overlaysQuery, staleTime: Infinity });
  if (!overlays.data) return <QueryStatusPage query={overlays} />;

  const overlay = overlays.data.find((candidate) => candidate.id === id);
  return overlay ? <OverlayEditor key={id} draft={overlay} /> : <NotFoundPage />;
}
