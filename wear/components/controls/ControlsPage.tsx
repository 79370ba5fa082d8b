import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useWearServices, useWearState } from '../../hooks/useWearServices';
import { selectUndoableItem } from '../../store/selectors';
import { formatTimeOfDay } from '../../utils/formatTime';
import { FindNumberList } from '../notices/FindNumberList';
import { Stack } from '../ui/Stack';
import { WearButton } from '../ui/WearButton';
import { WearIcon } from '../ui/WearIcon';
import { WearText } from '../ui/WearText';
import { ControlRow } from './ControlRow';
import { LogButton } from './LogButton';

export function ControlsPage({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('wear');
  const { gestureService, itemService, locationService, exitApp } = useWearServices();
  const undoableItem = useWearState(selectUndoableItem);
  const isLocationDenied = useWearState(({ gpsStatus }) => gpsStatus === 'denied');
  const undoDetail = undoableItem
    ? t(`itemAt.${undoableItem.type}`, { time: formatTimeOfDay(undoableItem.at) })
    : undefined;

  /** The face shows each action's result. */
  function closeAfter(action: () => unknown): () => void {
    return () => {
      action();
      onClose();
    };
  }

  return (
    <ScrollView contentContainerStyle={styles.content} showsVerticalScrollIndicator={false}>
      <WearButton onPress={onClose}>
        <Stack direction="row" gap={2}>
          <WearIcon name="chevron-back" size={13} color="secondary" />
          <WearText variant="label" color="secondary">
            {t('controls.back')}
          </WearText>
        </Stack>
      </WearButton>
      <Stack gap={6}>
        <Stack direction="row" gap={8}>
          <LogButton type="flag" onPress={closeAfter(() => itemService.logItem('flag'))} />
          <LogButton type="find" onPress={closeAfter(() => itemService.logItem('find'))} />
        </Stack>
        {isLocationDenied && (
          <ControlRow
            icon="locate"
            tone="success"
            label={t('controls.allowLocation')}
            detail={t('controls.allowLocationHint')}
            onPress={closeAfter(locationService.requestPermission)}
          />
        )}
        <ControlRow
          icon="arrow-undo"
          tone="neutral"
          label={t('controls.undoLast')}
          detail={undoDetail}
          isDisabled={!undoableItem}
          onPress={closeAfter(itemService.undoLastItem)}
        />
        <ControlRow
          icon="water"
          tone="info"
          label={t('controls.rainLock')}
          onPress={closeAfter(gestureService.lockInput)}
        />
        <ControlRow
          icon="power"
          tone="error"
          label={t('controls.exit')}
          detail={t('controls.exitHint')}
          onPress={closeAfter(exitApp)}
        />
        <FindNumberList />
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The last row can scroll up to where a round display is wide enough for it.
  content: { paddingHorizontal: '8%', paddingBottom: '24%' },
});
