import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WATCH_LINK_STYLES } from '../../constants/watchItems';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAdapters, useServices } from '../../hooks/useServices';
import { useWatchLink } from '../../hooks/watch/useWatchLink';
import { formatLocalTime } from '../../utils/timeFormatters';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { WatchHeadline } from './WatchHeadline';

function useContactText(): string | null {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const { status, lastContactAtMs } = useWatchLink();
  if (status === 'linked') return t('watch.inContact');
  if (lastContactAtMs === null) return null;

  const utcOffsetMinutes = clock.getUtcOffsetMinutes(lastContactAtMs);
  return t('watch.lastContact', {
    day: formatLocalTime(lastContactAtMs, utcOffsetMinutes, 'day'),
    time: formatLocalTime(lastContactAtMs, utcOffsetMinutes, 'time'),
  });
}

export function LinkSummary(): ReactElement {
  const { t } = useTranslation();
  const { watchService } = useServices();
  const { status } = useWatchLink();
  const contactText = useContactText();
  const [refreshLink, isRefreshing] = useAsyncAction('refreshLink', watchService.refreshLink);
  const { icon, tone } = WATCH_LINK_STYLES[status];
  const needsSetup = ['checking', 'notPaired', 'appNotInstalled'].includes(status);

  return (
    <View className="items-center gap-3">
      <WatchHeadline
        icon={icon}
        tone={tone}
        title={t(`watch.link.${status}.title`)}
        message={t(`watch.link.${status}.message`)}
      />
      {contactText && (
        <View className="max-w-full flex-row items-center gap-1.5 rounded-card bg-surface px-3 py-1.5">
          <Icon
            name={status === 'linked' ? 'radio-outline' : 'time-outline'}
            size={16}
            color={tone}
          />
          <Text variant="label" className="shrink">
            {contactText}
          </Text>
        </View>
      )}
      {needsSetup && (
        <Button
          label={t('watch.checkAgain')}
          variant="secondary"
          size="compact"
          icon="refresh"
          isLoading={isRefreshing}
          onPress={refreshLink}
        />
      )}
    </View>
  );
}
