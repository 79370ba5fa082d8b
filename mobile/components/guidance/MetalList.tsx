import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../ui/Text';

const METAL_DISCS = {
  gold: { symbol: 'Au', classes: 'bg-accent' },
  silver: { symbol: 'Ag', classes: 'bg-primary' },
  copper: { symbol: 'Cu', classes: 'bg-relic' },
  iron: { symbol: 'Fe', classes: 'bg-error' },
  lead: { symbol: 'Pb', classes: 'bg-secondary' },
};

export type Metal = keyof typeof METAL_DISCS;

export function MetalList({ metals }: { metals: Metal[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-4 rounded-tile bg-surface p-4">
      {metals.map((metal) => (
        <View key={metal} accessible className="flex-row gap-3">
          <View
            aria-hidden
            className={`h-11 w-11 rounded-full p-[3px] ${METAL_DISCS[metal].classes}`}
          >
            <View className="flex-1 items-center justify-center rounded-full border border-background/30">
              <Text variant="labelBold" color="background" maxFontSizeMultiplier={1.2}>
                {METAL_DISCS[metal].symbol}
              </Text>
            </View>
          </View>
          <View className="flex-1">
            <Text variant="bodyBold">{t(`guidance.metals.${metal}.name`)}</Text>
            <Text variant="footnote">{t(`guidance.metals.${metal}.advice`)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
