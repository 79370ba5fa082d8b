import { UNIT_SYMBOLS } from '@furrow/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { usePreferences } from '../../../hooks/usePreferences';
import { useAccount } from '../../../hooks/useServices';
import { computeMapScale } from '../../../utils/map/mapScale';
import { Text } from '../../ui/Text';

/** Memoized, because its parent renders on every fix. */
export const ScaleBar = memo(function ScaleBar({ top }: { top: number }): ReactElement | null {
  const { t } = useTranslation();
  const { unitSystem } = usePreferences();
  const scale = useStore(
    useAccount().liveCameraStore,
    useShallow(({ camera }) => camera && computeMapScale(camera, unitSystem)),
  );
  if (!scale) return null;

  const length = `${scale.length} ${UNIT_SYMBOLS[scale.unit]}`;
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.scale', { length })}
      className="pointer-events-none absolute left-3 flex-row items-center gap-2 rounded-full bg-background/70 px-2.5 py-1"
      style={{ top }}
    >
      <View
        className="h-1.5 border-x-2 border-b-2 border-white"
        style={{ width: scale.widthPoints }}
      />
      <Text variant="caption" color="foreground" maxFontSizeMultiplier={1.3} className="font-bold">
        {length}
      </Text>
    </View>
  );
});
