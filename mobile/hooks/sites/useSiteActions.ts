import type { Boundary, Permission, Site } from '@furrow/core';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../useAsyncAction';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

interface SiteActions {
  saveBoundary: (boundary: Boundary | null, onSaved: () => void) => void;
  linkPermission: (permission: Permission | undefined) => void;
  mergeSite: (target: Site) => void;
  deleteSite: () => void;
}

export function useSiteActions(site: Site): SiteActions {
  const { t } = useTranslation();
  const { siteService } = useAccount();
  const { showToast } = useToast();

  const [runUndo] = useAsyncAction('undoSiteEdit', (undoEdit: () => Promise<void>) => undoEdit());

  function showUndoToast(message: string, undoEdit: () => Promise<void>): void {
    showToast({
      message,
      action: { label: t('common.undo'), onPress: () => void runUndo(undoEdit) },
    });
  }

  const [saveBoundary] = useAsyncAction(
    'saveSiteBoundary',
    async (boundary: Boundary | null, onSaved: () => void) => {
      const { recordCount, undoLinks } = await siteService.saveBoundary(site.id, boundary);
      onSaved();
      if (recordCount > 0) showUndoToast(t('sites.page.linked', { count: recordCount }), undoLinks);
    },
  );
  const [linkPermission] = useAsyncAction('linkPermission', (permission: Permission | undefined) =>
    siteService.linkPermission(site.id, permission ?? null, null),
  );
  const [mergeSite] = useAsyncAction('mergeSites', async (target: Site) =>
    showUndoToast(t('sites.merge.done'), await siteService.mergeSites(site.id, target.id)),
  );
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
