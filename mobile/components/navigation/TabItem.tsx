import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TABS } from '../../constants/tabBar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface TabItemProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
}

export function TabItem({ tab, isSelected }: TabItemProps): ReactElement {
  const { t } = useTranslation();
  const color = isSelected ? 'white' : 'secondary';

  return (
    <>
      <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size={23} color={color} />
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        className="text-[11px] leading-[15px]"
      >
        {t(tab.labelKey)}
      </Text>
    </>
  );
}
