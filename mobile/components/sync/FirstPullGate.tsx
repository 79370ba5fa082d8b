import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSyncState } from '../../hooks/sync/useSyncState';
import { hasCompletedFirstPull } from '../../services/sync/syncState';
import { Notice } from '../ui/Notice';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const PLACEHOLDER_COUNT = 4;

const LAYOUTS = {
  hunts: { Placeholder: CardPlaceholder, subject: 'huntsAndFinds' },
  finds: { Placeholder: RowPlaceholder, subject: 'huntsAndFinds' },
  permissions: { Placeholder: CardPlaceholder, subject: 'permissions' },
} as const;

/** Holds back an empty state until the first pull has shown that the account is empty. */
export function FirstPullGate({
  layout,
  children,
}: PropsWithChildren<{ layout: keyof typeof LAYOUTS }>): ReactElement {
  const { t } = useTranslation();
  const isPulled = useSyncState(hasCompletedFirstPull);
  const hasFailed = useSyncState(({ failureCode }) => failureCode !== null);
  const { Placeholder, subject } = LAYOUTS[layout];

  if (isPulled || hasFailed) {
    return (
      <View className="grow">
        {!isPulled && (
          <Notice
            tone="neutral"
            icon="cloud-offline-outline"
            title={t('sync.firstPull.title')}
            message={t(`sync.firstPull.${subject}.message`)}
            className="mt-2"
          />
        )}
        {children}
      </View>
    );
  }

  return (
    <View>
      <Text role="status" variant="overline" className="pb-3 pt-2">
        {t(`sync.firstPull.${subject}.loading`)}
      </Text>
      <View className="flex-row flex-wrap gap-3">
        {Array.from({ length: PLACEHOLDER_COUNT }, (_, index) => (
          <Placeholder key={index} />
        ))}
      </View>
    </View>
  );
}

function CardPlaceholder(): ReactElement {
  return (
    <View className="h-[148px] w-full flex-row gap-4 rounded-card border border-divider p-3 pl-5">
      <View className="flex-1 gap-2.5 pb-1 pt-2">
        <Skeleton className="h-3 w-16" />
        <Skeleton className="h-5 w-3/4" />
        <Skeleton className="h-3.5 w-full" />
        <Skeleton className="mt-auto h-7 w-24 rounded-full" />
      </View>
      <Skeleton className="w-[34%] rounded-tile" />
    </View>
  );
}

function RowPlaceholder(): ReactElement {
  return (
    <View className="w-full flex-row items-center gap-3">
      <Skeleton className="h-14 w-14 rounded-2xl" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-1/2" />
        <Skeleton className="h-3 w-3/4" />
      </View>
    </View>
  );
}
