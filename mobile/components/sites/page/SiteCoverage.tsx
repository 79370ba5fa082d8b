import type { SiteSummary } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSearchedArea } from '../../../hooks/sites/useSearchedArea';
import { usePreferences } from '../../../hooks/usePreferences';
import { describeCoverage } from '../../../utils/sites/siteTexts';
import { ProgressBar } from '../../ui/ProgressBar';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';

export function SiteCoverage({ summary }: { summary: SiteSummary }): ReactElement {
  const { t } = useTranslation();
  const { unitSystem } = usePreferences();
  const searchedM2 = useSearchedArea(summary);

  if (typeof searchedM2 !== 'number') {
    return (
      <View className="gap-1.5">
        {summary.site.boundary && <Skeleton className="h-1.5" />}
        <Text variant="footnote">{t(`sites.coverage.${searchedM2}`)}</Text>
      </View>
    );
  }

  const texts = describeCoverage(summary.site, searchedM2, unitSystem);
  return (
    <View className="gap-1.5">
      {texts.fraction !== null && (
        <ProgressBar
          color="searched"
          fraction={texts.fraction}
          accessibilityLabel={t('sites.coverage.label')}
        />
      )}
      <View className="flex-row flex-wrap justify-between gap-x-1.5">
        <Text variant="labelBold" className="shrink">
          {texts.summary}
        </Text>
        {texts.remainder ? (
          <Text variant="footnote" className="shrink">
            {texts.remainder}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
