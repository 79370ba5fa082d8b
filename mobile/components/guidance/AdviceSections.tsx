import { FONT_SIZES } from '@furrow/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getOutlineStyle } from '../ui/getOutlineStyle';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ARTICLES, type ArticleId } from './guidanceArticles';

/** In display order. An article has some of them. */
const SECTIONS = [
  { id: 'field', icon: 'footsteps-outline', bullet: 'checkmark', isWarning: false },
  { id: 'home', icon: 'home-outline', bullet: 'checkmark', isWarning: false },
  { id: 'dryBox', icon: 'file-tray-stacked-outline', bullet: 'checkmark', isWarning: false },
  { id: 'contacts', icon: 'call-outline', bullet: 'checkmark', isWarning: false },
  { id: 'never', icon: 'ban-outline', bullet: 'close', isWarning: true },
  { id: 'ordnance', icon: 'alert-circle-outline', bullet: 'arrow-forward', isWarning: true },
  { id: 'remains', icon: 'body-outline', bullet: 'arrow-forward', isWarning: false },
  { id: 'lead', icon: 'hand-left-outline', bullet: 'arrow-forward', isWarning: false },
] as const;

type Advice = Partial<Record<(typeof SECTIONS)[number]['id'], readonly string[]>>;

export function AdviceSections({ articleId }: { articleId: ArticleId }): ReactElement[] {
  const { t } = useTranslation();
  const lineHeight = FONT_SIZES.base.lineHeight * Math.min(useWindowDimensions().fontScale, 2);
  const advice: Advice = t(`guidance.articles.${articleId}`, { returnObjects: true }).advice;

  return SECTIONS.filter(({ id }) => id in advice).map(({ id, icon, bullet, isWarning }) => {
    const tone = isWarning ? 'error' : ARTICLES[articleId].tone;
    return (
      <View
        key={id}
        className="gap-3 rounded-tile border border-surface bg-surface p-4"
        style={isWarning ? getOutlineStyle(tone) : undefined}
      >
        <View className="flex-row items-center gap-3">
          <Icon name={icon} size={22} color={tone} />
          <Text role="heading" variant="heading" className="flex-1">
            {t(`guidance.sections.${id}`)}
          </Text>
        </View>
        {advice[id]?.map((sentence) => (
          <View key={sentence} className="flex-row gap-3">
            <View className="w-[22px] items-center justify-center" style={{ height: lineHeight }}>
              <Icon name={bullet} size={16} color={tone} />
            </View>
            <Text className="flex-1">{sentence}</Text>
          </View>
        ))}
      </View>
    );
  });
}
