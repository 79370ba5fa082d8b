import type { Site } from '@furrow/core';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo, useState } from 'react';

import { useLocationState } from '../hunts/live/useLiveState';
import { useHuntPermission, type HuntPermission } from '../permissions/useHuntPermission';
import { useAccount } from '../useServices';
import { useSitePermission } from './useSitePermission';
import { useSiteIndex } from './useSites';

interface StartHuntValues {
  siteName: string;
  detectorDescription: string;
}

interface StartHuntForm extends StartHuntValues {
  /** The existing site that `siteName` names. */
  site: Site | null;
  isAtSite: boolean;
  huntPermission: HuntPermission;
  changeValues: (changes: Partial<StartHuntValues>) => void;
  startHunt: () => Promise<void>;
  /** Call it once the sheet has left the screen. */
  handleClosed: () => void;
}

/**
 * Until the user edits them, `siteName` is that of the route's `siteId` or of the site at the current
 * position, and `detectorDescription` is the last hunt's. Edits last until a hunt has started.
 */
export function useStartHuntForm(isVisible: boolean): StartHuntForm {
  const router = useRouter();
  const { siteId: routeSiteId } = useLocalSearchParams<{ siteId?: string }>();
  const { locationService, recordingService, siteService } = useAccount();
  const { resolveSite, findSiteByName } = useSiteIndex();
  const [edits, setEdits] = useState<Partial<StartHuntValues>>({});
  const [phase, setPhase] = useState<'closed' | 'open' | 'started'>('closed');
  if (isVisible && phase === 'closed') {
    setPhase('open');
    if (routeSiteId) setEdits({ ...edits, siteName: undefined });
  }

  const isClosed = phase === 'closed';
  const currentFix = useLocationState(locationService.getCurrentFix);
  const defaults = useMemo(
    () => (isClosed ? null : siteService.getHuntDefaults(currentFix)),
    [currentFix, isClosed, siteService],
  );
  const siteName =
    edits.siteName ?? resolveSite(routeSiteId ?? defaults?.siteId ?? null)?.name ?? '';
  const detectorDescription = edits.detectorDescription ?? defaults?.detectorDescription ?? '';
  const site = findSiteByName(siteName);
  const huntPermission = useHuntPermission(useSitePermission(site)?.permission.id ?? null);

  async function startHunt(): Promise<void> {
    const permission = huntPermission.linkedPermission;
    const huntSite = await siteService.prepareHuntSite(siteName, permission, currentFix);
    await recordingService.startHunt({
      siteId: huntSite?.id,
      siteName: huntSite?.name,
      permissionId: permission?.id,
      detectorDescription,
    });
    setPhase('started');
  }

  function handleClosed(): void {
    if (phase === 'started') {
      setEdits({});
      huntPermission.resetSelection();
    }
    setPhase('closed');
    if (routeSiteId) router.setParams({ siteId: undefined });
  }

  return {
    siteName,
    detectorDescription,
    site,
    isAtSite: site !== null && site.id === defaults?.siteId,
    huntPermission,
    changeValues: (changes) => setEdits({ ...edits, ...changes }),
    startHunt,
    handleClosed,
  };
}
