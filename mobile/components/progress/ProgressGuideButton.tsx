import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/IconButton';
import { IconParagraph } from '../ui/IconParagraph';
import { Sheet } from '../ui/Sheet';

const TOPICS = [
  { name: 'hours', icon: 'time-outline' },
  { name: 'finds', icon: 'coin' },
  { name: 'rates', icon: 'trending-up-outline' },
  { name: 'trash', icon: 'leaf-outline' },
  { name: 'ground', icon: 'speedometer-outline' },
] as const;

export function ProgressGuideButton(): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <IconButton
        icon="information-circle-outline"
        iconSize={24}
        label={t('progress.guide.title')}
        onPress={() => setIsSheetVisible(true)}
        className="-mr-3"
      />
      <Sheet
        title={t('progress.guide.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        {TOPICS.map(({ name, icon }) => (
          <IconParagraph
            key={name}
            icon={icon}
            title={t(`progress.guide.${name}.title`)}
            message={t(`progress.guide.${name}.message`)}
          />
        ))}
      </Sheet>
    </>
  );
}
