import type { Site } from '@furrow/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissionEntries } from '../../../hooks/permissions/usePermissionEntries';
import { useSiteActions } from '../../../hooks/sites/useSiteActions';
import { useSitePermission } from '../../../hooks/sites/useSitePermission';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useModalFlow } from '../../../hooks/useModalFlow';
import { getPermissionTitle } from '../../../utils/permissions/permissionTexts';
import { describeSitePermission } from '../../../utils/sites/siteTexts';
import { NewPermissionButtons } from '../../permissions/NewPermissionButtons';
import { OptionList } from '../../ui/OptionList';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

/** It opens when it mounts. */
export function SitePermissionSheet({
  site,
  onClose,
}: {
  site: Site;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const flow = useModalFlow('list', onClose);
  const entries = usePermissionEntries();
  const linkedEntry = useSitePermission(site);
  const isCovered = useSitePermission({ ...site, permissionId: null }) !== undefined;
  const isLargeText = useIsLargeText();
  const { linkPermission } = useSiteActions(site);
  const options = entries.map((entry) => ({
    value: entry.permission.id,
    label: getPermissionTitle(entry.permission),
    hint: describeSitePermission(entry),
  }));

  function selectPermission(permissionId: string | null): void {
    linkPermission(entries.find(({ permission }) => permission.id === permissionId)?.permission);
    flow.endFlow();
  }

  const buttons = (
    <NewPermissionButtons
      siteId={site.id}
      onOpenForm={(route) => flow.endFlow(() => router.push(route))}
    />
  );

  return (
    <Sheet
      {...flow.getModalProps('list')}
      title={t('sites.permission.title')}
      subtitle={site.name}
      footer={!isLargeText && buttons}
      onClose={() => flow.endFlow()}
    >
      {options.length > 0 ? (
        <OptionList
          accessibilityLabel={t('sites.permission.title')}
          options={
            isCovered ? options : [...options, { value: null, label: t('sites.permission.unlink') }]
          }
          value={linkedEntry?.permission.id ?? null}
          onChange={selectPermission}
        />
      ) : (
        <Text color="secondary">{t('sites.permission.empty')}</Text>
      )}
      {isLargeText && buttons}
    </Sheet>
  );
}
