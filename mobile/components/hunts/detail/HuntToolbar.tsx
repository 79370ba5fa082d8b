import type { Hunt } from '@furrow/core';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHuntDetailLayout } from '../../../hooks/hunts/useHuntDetailLayout';
import { useGoBack } from '../../../hooks/useGoBack';
import { ShareSummaryFlow } from '../../permissions/sharing/ShareSummaryFlow';
import { IconButton } from '../../ui/IconButton';
import { HuntMenu } from './HuntMenu';

/** The buttons that float over the top of the map. */
export function HuntToolbar({ hunt, children }: PropsWithChildren<{ hunt: Hunt }>): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { toolbarTop } = useHuntDetailLayout();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isSharing, setIsSharing] = useState(false);

  return (
    <>
      <View className="absolute left-3" style={{ top: toolbarTop }}>
        <IconButton icon="chevron-back" variant="glass" label={t('common.back')} onPress={goBack} />
      </View>
      <View className="absolute right-3 flex-row gap-2" style={{ top: toolbarTop }}>
        {children}
        <IconButton
          icon="ellipsis-horizontal"
          variant="glass"
          label={t('hunts.menu.open')}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {isMenuOpen && (
        <HuntMenu
          hunt={hunt}
          onShare={() => setIsSharing(true)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {isSharing && <ShareSummaryFlow hunt={hunt} onClose={() => setIsSharing(false)} />}
    </>
  );
}
