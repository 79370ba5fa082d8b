import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TrackFile } from '../../../hooks/hunts/useTrackFile';
import { MessageScreen } from '../../layout/MessageScreen';
import { Screen } from '../../layout/Screen';
import { ScreenHeader } from '../../layout/ScreenHeader';
import { Button } from '../../ui/Button';
import { Skeleton } from '../../ui/Skeleton';

/** The trim screen while its track is being read or downloaded, or after that has failed. */
export function TrimPlaceholder({ trackFile }: { trackFile: TrackFile<unknown> }): ReactElement {
  const { t } = useTranslation();
  const { status, fetchStatus, reloadTrack } = trackFile;
  const header = <ScreenHeader leading="close" title={t('hunts.trim.action')} />;

  if (status === 'missing') {
    return (
      <MessageScreen
        header={header}
        illustration="offlineMap"
        title={t('hunts.track.missingTitle')}
        message={t('hunts.trim.missingTrack', { hint: t(`sync.fetchHints.${fetchStatus}`) })}
      />
    );
  }
  if (status === 'failed') {
    return (
      <MessageScreen
        header={header}
        illustration="error"
        title={t('hunts.track.failedTitle')}
        message={t('hunts.trim.unreadableTrack')}
      >
        <Button label={t('common.tryAgain')} onPress={reloadTrack} />
      </MessageScreen>
    );
  }
  return (
    <Screen header={header} footer={<Skeleton className="h-[52px] rounded-full" />}>
      <View className="flex-1 gap-3 p-4 pt-0">
        <Skeleton className="flex-1 rounded-card" />
        <Skeleton className="h-6 w-56" />
        <Skeleton className="h-16 rounded-row" />
        <Skeleton className="h-10" />
      </View>
    </Screen>
  );
}
