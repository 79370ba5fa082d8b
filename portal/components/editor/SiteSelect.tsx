import type { PortalSite } from '@furrow/core';
import { ChevronDown } from 'lucide-react';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showArea } from './createEditorMap';

interface SiteSelectProps {
  sites: readonly PortalSite[];
  map: MapLibreMap | null;
}

export function SiteSelect({ sites, map }: SiteSelectProps): ReactElement {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState('');
  const kinds = [...new Set(sites.map(({ kind }) => kind))];

  function showSite(siteId: string): void {
    const site = sites.find(({ id }) => id === siteId);
    if (!site || !map) return;
    showArea(map, site.bbox);
    setSelectedId(siteId);
    // Selecting the current option fires no event, so the selection ends when the map moves again.
    void map.once('movestart', () => setSelectedId(''));
  }

  return (
    <label className="relative flex flex-col gap-2">
      <span className="field-label">{t('editor.site')}</span>
      <select
        value={selectedId}
        onChange={({ target }) => showSite(target.value)}
        className="field-input cursor-pointer appearance-none truncate pr-12"
      >
        <option value="" disabled>
          {t('editor.sitePlaceholder')}
        </option>
        {kinds.map((kind) => (
          <optgroup key={kind} label={t(`editor.siteKinds.${kind}`)}>
            {sites
              .filter((site) => site.kind === kind)
              .map(({ id, name }) => (
                <option key={id} value={id}>
                  {name ?? t('editor.unnamedSite')}
                </option>
              ))}
          </optgroup>
        ))}
      </select>
      <ChevronDown
        size={20}
        className="pointer-events-none absolute bottom-4 right-4 text-secondary"
      />
    </label>
  );
}
