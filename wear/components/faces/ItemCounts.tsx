import { getOutboxCounts, WATCH_ITEM_TYPES } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ITEM_TONES } from '../../constants/colors';
import { useWearState } from '../../hooks/useWearServices';
import { Stack } from '../ui/Stack';
import { WearIcon } from '../ui/WearIcon';
import { WearText } from '../ui/WearText';

export function ItemCounts(): ReactElement {
  const { t } = useTranslation('wear');
  const counts = useWearState(({ outbox }) => getOutboxCounts(outbox));

  return (
    <Stack direction="row" gap={10}>
      {WATCH_ITEM_TYPES.map((type) => {
        const count = counts[`${type}Count`];
        return (
          <Stack key={type} direction="row" gap={3}>
            <WearIcon name={type} size={16} color={ITEM_TONES[type]} />
            <WearText variant="title" aria-label={t(`hunt.${type}Count`, { count })}>
              {count}
            </WearText>
          </Stack>
        );
      })}
    </Stack>
  );
}
