import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TAB_BAR_HEIGHT, TAB_BAR_MARGIN, TABS } from '../../constants/tabBar';
import { useIsHuntInProgress } from '../../hooks/hunts/live/useIsHuntInProgress';
import { useSafeBottomInset } from '../../hooks/useBottomInset';
import { GlassSurface } from '../ui/GlassSurface';
import { SlidingTrack } from '../ui/SlidingTrack';
import { LogFindButton } from './LogFindButton';
import { TabItem } from './TabItem';

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const bottom = useSafeBottomInset();
  const isHuntInProgress = useIsHuntInProgress();
  const selectedRoute = state.routes[state.index];
  const items = TABS.flatMap((tab) =>
    state.routes.filter((route) => route.name === tab.routeName).map((route) => ({ tab, route })),
  );
  const segments = items.map(({ tab, route }) => ({
    label: t(tab.labelKey),
    content: <TabItem tab={tab} isSelected={route === selectedRoute} />,
  }));
  // During a hunt the Map has its own, larger Log find button.
  const isLiveMap = isHuntInProgress && selectedRoute?.name === 'index';

  function selectTab(index: number): void {
    const route = items[index]?.route;
    if (!route) return;
    // `useScrollToTop` listens for this event on the selected tab.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route === selectedRoute || event.defaultPrevented) return;
    navigation.navigate(route.name, route.params);
  }

  return (
    <View
      className="absolute flex-row"
      style={{ bottom, left: TAB_BAR_MARGIN, right: TAB_BAR_MARGIN, height: TAB_BAR_HEIGHT }}
    >
      <GlassSurface className="flex-1 rounded-full p-[3px]">
        <SlidingTrack
          segments={segments}
          selectedIndex={items.findIndex(({ route }) => route === selectedRoute)}
          onSelect={selectTab}
        />
      </GlassSurface>
      <LogFindButton isVisible={!isLiveMap} />
    </View>
  );
}
