import { COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useScale } from '../../hooks/useScale';
import { useWearState } from '../../hooks/useWearServices';
import { selectRecentFinds } from '../../store/selectors';
import { formatTimeOfDay } from '../../utils/formatTime';
import { Stack } from '../ui/Stack';
import { WearText } from '../ui/WearText';

/** The time and bag number of each recent find, newest first. */
export function FindNumberList({ maxRowCount }: { maxRowCount?: number }): ReactElement | null {
  const { t } = useTranslation('wear');
  const finds = useWearState(selectRecentFinds);
  const scale = useScale();
  const rowStyle = {
    minHeight: 28 * scale,
    paddingHorizontal: 12 * scale,
    borderRadius: 14 * scale,
  };

  if (finds.length === 0) return null;

  return (
    <Stack gap={4} aria-live="polite" style={styles.list}>
      <WearText variant="label" role="heading">
        {t('bags.title')}
      </WearText>
      {finds.slice(0, maxRowCount).map(({ id, atMs, findNumber }) => (
        <Stack key={id} accessible direction="row" style={[styles.row, rowStyle]}>
          <WearText variant="body" color="secondary">
            {formatTimeOfDay(atMs)}
          </WearText>
          {findNumber === null ? (
            <WearText variant="body" color="warning">
              {t('bags.pending')}
            </WearText>
          ) : (
            <WearText variant="title" color="accent">
              {t('bags.number', { findNumber })}
            </WearText>
          )}
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  list: { width: '88%', marginTop: 4 },
  row: { alignSelf: 'stretch', justifyContent: 'space-between', backgroundColor: COLORS.hairline },
});
