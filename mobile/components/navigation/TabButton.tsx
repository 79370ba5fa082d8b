import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { TABS } from '../../constants/tabBar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t(tab.labelKey);
  const color = isSelected ? 'white' : 'secondary';

  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      // The label barely scales, so iOS shows it enlarged on a long press, as its own tabs do.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="flex-1 items-center justify-center active:opacity-70"
    >
      <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size={23} color={color} />
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        className="text-[11px] leading-[15px]"
      >
        {label}
      </Text>
    </Pressable>
  );
}
