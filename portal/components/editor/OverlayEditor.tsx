import { useQuery } from '@tanstack/react-query';
import { ChevronLeft } from 'lucide-react';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, useNavigate } from 'react-router';

import { fetchEditorResources, type EditorResources } from '../../api/editorApi';
import { useOverlayForm, type OverlayDraft } from '../../hooks/useOverlayForm';
import { QueryStatusPage } from '../layout/QueryStatusPage';
import { IconButton } from '../ui/IconButton';
import { EditorMap } from './EditorMap';
import { HandleLegend } from './HandleLegend';
import { OverlayFields } from './OverlayFields';
import { SiteSelect } from './SiteSelect';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

function LoadedEditor({
  draft,
  resources,
}: {
  draft: OverlayDraft;
  resources: EditorResources;
}): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const form = useOverlayForm(draft, resources);
  if (form.isSaved) return <Navigate to="/" replace />;

  return (
    <main className="grid min-h-dvh grid-cols-1 grid-rows-[auto_max(52dvh,20rem)_1fr] bg-sheet md:h-dvh md:grid-cols-[23rem_1fr] md:grid-rows-[auto_minmax(0,1fr)]">
      <header className="flex items-center gap-3 px-4 py-2 md:px-6 md:pt-6">
        <IconButton icon={ChevronLeft} label={t('editor.back')} onClick={() => navigate('/')} />
        <h1 className="text-2xl">{t('editor.title')}</h1>
      </header>
      <div className="relative isolate border-hairline bg-surface md:row-span-2 md:border-l">
        <EditorMap map={map} onMapChange={setMap} resources={resources} form={form} />
      </div>
      <OverlayFields form={form}>
        {resources.sites.length > 0 && <SiteSelect sites={resources.sites} map={map} />}
        <HandleLegend />
      </OverlayFields>
      {form.hasUnsavedChanges && <UnsavedChangesGuard />}
    </main>
  );
}

export function OverlayEditor({ draft }: { draft: OverlayDraft }): ReactElement {
  const resources = useQuery({
    queryKey: ['editorResources', draft.imageKey],
    queryFn: () => fetchEditorResources(draft.imageKey),
    staleTime: 'static',
    gcTime: 0,
  });
  if (!resources.data) return <QueryStatusPage query={resources} />;
  return <LoadedEditor draft={draft} resources={resources.data} />;
}
