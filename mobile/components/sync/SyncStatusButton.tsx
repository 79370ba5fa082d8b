import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAP_CARD_MAX_FONT_SCALE } from '../../constants/mapCard';
import { SYNC_STATUS_STYLES } from '../../constants/syncStatus';
import { useSyncState } from '../../hooks/sync/useSyncState';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getSyncStatus } from '../../services/sync/syncState';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

// Negative margins keep a 48-point target in the map card's row of small labels.
const VARIANTS = {
  header: { classes: 'justify-center gap-1.5 px-1', iconSize: 18, textVariant: 'footnote' },
  card: { classes: '-my-4 gap-1', iconSize: 14, textVariant: 'caption' },
  icon: { classes: '-m-4 justify-center', iconSize: 16, textVariant: null },
} as const;

export function SyncStatusButton({ variant }: { variant: keyof typeof VARIANTS }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const status = useSyncState(getSyncStatus);
  const { icon, tone } = SYNC_STATUS_STYLES[status];
  const { classes, iconSize, textVariant } = VARIANTS[variant];
  const isTextHidden = useIsLargeText() && variant === 'header';
  const label = t(`sync.statuses.${status}`);

  return (
    <Pressable
      role="button"
      aria-label={t('sync.statusButton', { status: label })}
      onPress={() => router.navigate('/sync')}
      className={`min-h-12 min-w-12 shrink flex-row items-center active:opacity-60 ${classes}`}
    >
      <Icon name={icon} size={isTextHidden ? 24 : iconSize} color={tone} />
      {textVariant && !isTextHidden && (
        <Text
          variant={textVariant}
          color={status === 'failed' ? 'error' : 'secondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAP_CARD_MAX_FONT_SCALE}
          className="shrink"
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}
