import type { Boundary, Permission, Site } from '@furrow/core';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../useAsyncAction';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

interface SiteActions {
  saveBoundary: (boundary: Boundary, onSaved: () => void) => void;
  linkPermission: (permission: Permission | undefined) => void;
  mergeSite: (target: Site) => void;
  deleteSite: () => void;
}

export function useSiteActions(site: Site): SiteActions {
  const { t } = useTranslation();
  const { siteService } = useAccount();
  const { showToast } = useToast();

  const [saveBoundary] = useAsyncAction(
    'saveSiteBoundary',
    async (boundary: Boundary, onSaved: () => void) => {
      await siteService.updateSite(site.id, { boundary });
      onSaved();
    },
  );
  const [linkPermission] = useAsyncAction('linkPermission', (permission: Permission | undefined) =>
    siteService.linkPermission(site.id, permission ?? null, null),
  );
  const [runUndo] = useAsyncAction('undoSiteMerge', (undoMerge: () => Promise<void>) =>
    undoMerge(),
  );
  const [mergeSite] = useAsyncAction('mergeSites', async (target: Site) => {
    const undoMerge = await siteService.mergeSites(site.id, target.id);
    const action = { label: t('common.undo'), onPress: () => void runUndo(undoMerge) };
    showToast({ message: t('sites.merge.done'), action });
  });
  const [deleteSite] = useAsyncAction(
    'deleteSite',
    async () => {
      await siteService.deleteSite(site.id);
      showToast({ message: t('sites.deletion.done') });
    },
    t('sites.deletion.failed'),
  );

  return { saveBoundary, linkPermission, mergeSite, deleteSite };
}
