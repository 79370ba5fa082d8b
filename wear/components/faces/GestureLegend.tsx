import { getOutboxCounts } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ITEM_TONES } from '../../constants/colors';
import { useWearState } from '../../hooks/useWearServices';
import { Stack } from '../ui/Stack';
import { WearIcon } from '../ui/WearIcon';
import { WearText } from '../ui/WearText';

const ITEM_TYPES = ['flag', 'find'] as const;

/** Shows which gesture logs which item. */
export function GestureLegend({ hasCounts }: { hasCounts: boolean }): ReactElement {
  const { t } = useTranslation('wear');
  const counts = useWearState(({ outbox }) => getOutboxCounts(outbox));

  return (
    <Stack direction="row" style={styles.legend}>
      {ITEM_TYPES.map((type) => (
        <Stack key={type} style={styles.column}>
          <Stack direction="row" gap={3}>
            <WearIcon name={type} size={16} color={ITEM_TONES[type]} />
            {hasCounts && (
              <WearText
                variant="title"
                aria-label={t(`hunt.${type}Count`, { count: counts[`${type}Count`] })}
              >
                {counts[`${type}Count`]}
              </WearText>
            )}
          </Stack>
          <WearText variant="caption" color="secondary">
            {t(`hunt.gesture.${type}`)}
          </WearText>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  legend: { alignSelf: 'stretch' },
  column: { minWidth: '38%' },
});
