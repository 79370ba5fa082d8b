import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncState } from '../../hooks/sync/useSyncState';
import { getRemoteFileCount } from '../../services/sync/syncState';
import { formatNumber } from '../../utils/measureFormatters';
import { Notice } from '../ui/Notice';

/** What the account holds and this phone does not show. */
export function SyncNotices(): ReactElement {
  const { t } = useTranslation();
  const newerRecordCount = useSyncState((state) => state.newerRecordCount);
  const isLowOnSpace = useSyncState((state) => state.isLowOnSpace);
  const deferredFileCount = useSyncState((state) => state.deferredFileCount);
  const remoteFileCount = useSyncState(getRemoteFileCount);
  const notices = [
    {
      key: 'newerRecords',
      tone: 'warning',
      icon: 'arrow-up-circle-outline',
      count: newerRecordCount,
    },
    isLowOnSpace
      ? ({
          key: 'lowSpace',
          tone: 'warning',
          icon: 'phone-portrait-outline',
          count: remoteFileCount,
        } as const)
      : ({
          key: 'deferredFiles',
          tone: 'neutral',
          icon: 'cloud-download-outline',
          count: deferredFileCount,
        } as const),
  ] as const;

  return (
    <>
      {notices
        .filter(({ count }) => count > 0)
        .map(({ key, tone, icon, count }) => (
          <Notice
            key={key}
            tone={tone}
            icon={icon}
            title={t(`sync.notices.${key}.title`, { count, amount: formatNumber(count) })}
            message={t(`sync.notices.${key}.message`, { count, amount: formatNumber(count) })}
            className="mt-3"
          />
        ))}
    </>
  );
}
