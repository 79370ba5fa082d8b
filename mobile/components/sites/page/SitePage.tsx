import type { Site, SiteSummary } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecordingState } from '../../../hooks/hunts/live/useLiveState';
import { computeSiteBounds } from '../../../utils/sites/siteBounds';
import { HuntPanel, PanelToggle } from '../../hunts/detail/HuntPanel';
import { ScreenFooter } from '../../layout/Screen';
import { MarkerSheet } from '../../map/markers/MarkerSheet';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { SettingsRow } from '../../ui/SettingsRow';
import { SiteBoundaryEditor } from './SiteBoundaryEditor';
import { SiteCoverage } from './SiteCoverage';
import { SiteDetails } from './SiteDetails';
import { SiteFindList } from './SiteFindList';
import { SiteHeading } from './SiteHeading';
import { MIN_PANEL_HEIGHT, SiteMap } from './SiteMap';
import { SiteToolbar } from './SiteToolbar';
import { SiteTotals } from './SiteTotals';
import { SiteVisits } from './SiteVisits';

interface SitePageProps {
  summary: SiteSummary;
  /** The site that the user opened, when it is merged into this one. */
  mergedSite: Site | undefined;
}

export function SitePage({ summary, mergedSite }: SitePageProps): ReactElement {
  const { t } = useTranslation();
  const { site, visits, finds, openFlags } = summary;
  const bounds = useMemo(() => computeSiteBounds(summary), [summary]);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isDrawing, setIsDrawing] = useState(false);
  const [markerIds, setMarkerIds] = useState<string[]>([]);
  const hasHistory = visits.length > 0 || finds.length > 0;

  return (
    <View className="flex-1 bg-background">
      <View className="flex-1">
        {bounds && (
          <SiteMap
            summary={summary}
            bounds={bounds}
            selectedMarkerId={markerIds[0]}
            onMarkersPress={setMarkerIds}
          />
        )}
        <SiteToolbar site={site} hasMap={bounds !== null} onDraw={() => setIsDrawing(true)} />
        <HuntPanel isExpanded={isExpanded || !bounds} minHeight={MIN_PANEL_HEIGHT} hasFooter>
          <SiteFindList finds={finds}>
            <SiteHeading site={site}>
              {bounds && <PanelToggle isExpanded={isExpanded} onChange={setIsExpanded} />}
            </SiteHeading>
            {mergedSite && (
              <Notice
                tone="info"
                icon="git-merge-outline"
                message={t('sites.page.mergedFrom', { name: mergedSite.name })}
              />
            )}
            {bounds && <SiteCoverage summary={summary} />}
            {hasHistory && <SiteTotals summary={summary} />}
            <View className="gap-2">
              {openFlags.length > 0 && (
                <SettingsRow
                  icon="flag-outline"
                  label={t('sites.page.openFlags', { count: openFlags.length })}
                  onPress={() => setMarkerIds(openFlags.map(({ id }) => id))}
                />
              )}
              {!site.boundary && (
                <SettingsRow
                  icon="shapes-outline"
                  label={t('sites.menu.drawBoundary')}
                  hint={t('sites.page.drawHint')}
                  onPress={() => setIsDrawing(true)}
                />
              )}
              <SiteVisits visits={visits} />
            </View>
            <SiteDetails summary={summary} />
            {!bounds && !hasHistory && (
              <EmptyState
                illustration="noHunts"
                title={t('sites.page.unmappedTitle')}
                message={t('sites.page.unmappedMessage')}
              />
            )}
          </SiteFindList>
        </HuntPanel>
      </View>
      <ScreenFooter>
        <StartHuntHereButton siteId={site.id} />
      </ScreenFooter>
      <MarkerSheet markerIds={markerIds} onClose={() => setMarkerIds([])} />
      {isDrawing && (
        <SiteBoundaryEditor summary={summary} bounds={bounds} onClose={() => setIsDrawing(false)} />
      )}
    </View>
  );
}

function StartHuntHereButton({ siteId }: { siteId: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const hasActiveHunt = useRecordingState(({ huntId }) => huntId !== null);
  if (hasActiveHunt) {
    return (
      <Button
        icon="map-outline"
        label={t('sites.page.returnToHunt')}
        onPress={() => router.dismissTo('/')}
      />
    );
  }
  return (
    <Button
      icon="play"
      label={t('sites.page.startHunt')}
      onPress={() => router.dismissTo({ pathname: '/', params: { action: 'startHunt', siteId } })}
    />
  );
}
