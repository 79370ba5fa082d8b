import type { Site } from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHuntDetailLayout } from '../../../hooks/hunts/useHuntDetailLayout';
import { useGoBack } from '../../../hooks/useGoBack';
import { IconButton } from '../../ui/IconButton';
import { SiteLayersSheet } from './SiteLayersSheet';
import { SiteMenu } from './SiteMenu';
import { SitePermissionSheet } from './SitePermissionSheet';

interface SiteToolbarProps {
  site: Site;
  hasMap: boolean;
  onDraw: () => void;
}

/** The buttons that float over the top of the map. */
export function SiteToolbar({ site, hasMap, onDraw }: SiteToolbarProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { toolbarTop } = useHuntDetailLayout();
  const [openSheet, setOpenSheet] = useState<'layers' | 'menu' | 'permission' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <View className="absolute left-3" style={{ top: toolbarTop }}>
        <IconButton icon="chevron-back" variant="glass" label={t('common.back')} onPress={goBack} />
      </View>
      <View className="absolute right-3 flex-row gap-2" style={{ top: toolbarTop }}>
        {hasMap && (
          <IconButton
            icon="layers-outline"
            variant="glass"
            label={t('sites.page.layers')}
            onPress={() => setOpenSheet('layers')}
          />
        )}
        <IconButton
          icon="ellipsis-horizontal"
          variant="glass"
          label={t('sites.menu.open')}
          onPress={() => setOpenSheet('menu')}
        />
      </View>
      <SiteLayersSheet site={site} isVisible={openSheet === 'layers'} onClose={closeSheet} />
      {openSheet === 'menu' && (
        <SiteMenu
          site={site}
          onDraw={onDraw}
          onChoosePermission={() => setOpenSheet('permission')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'permission' && <SitePermissionSheet site={site} onClose={closeSheet} />}
    </>
  );
}
