import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TAB_BAR_HEIGHT, TAB_BAR_MARGIN, TABS } from '../../constants/tabBar';
import { useSafeBottomInset } from '../../hooks/useBottomInset';
import { useIsHuntInProgress } from '../../hooks/useIsHuntInProgress';
import { playHaptic } from '../../utils/haptics';
import { GlassSurface } from '../ui/GlassSurface';
import { SlidingTrack } from '../ui/SlidingTrack';
import { LogFindButton } from './LogFindButton';
import { TabButton } from './TabButton';

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const bottom = useSafeBottomInset();
  const isHuntInProgress = useIsHuntInProgress();
  const selectedRoute = state.routes[state.index];
  const items = TABS.flatMap((tab) =>
    state.routes.filter((route) => route.name === tab.routeName).map((route) => ({ tab, route })),
  );
  // During a hunt the Map has its own, larger Log find button.
  const isLiveMap = isHuntInProgress && selectedRoute?.name === 'index';

  function selectTab(index: number): void {
    const route = items[index]?.route;
    if (!route) return;
    // `useScrollToTop` listens for this event on the selected tab.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route === selectedRoute || event.defaultPrevented) return;
    playHaptic('selection');
    navigation.navigate(route.name, route.params);
  }

  return (
    <View
      className="absolute flex-row"
      style={{ bottom, left: TAB_BAR_MARGIN, right: TAB_BAR_MARGIN, height: TAB_BAR_HEIGHT }}
    >
      <GlassSurface className="flex-1 rounded-full p-[3px]">
        <SlidingTrack
          segmentCount={items.length}
          selectedIndex={items.findIndex(({ route }) => route === selectedRoute)}
          onDragSelect={selectTab}
        >
          {items.map(({ tab, route }, index) => (
            <TabButton
              key={route.key}
              tab={tab}
              isSelected={route === selectedRoute}
              onPress={() => selectTab(index)}
            />
          ))}
        </SlidingTrack>
      </GlassSurface>
      <LogFindButton isVisible={!isLiveMap} />
    </View>
  );
}
