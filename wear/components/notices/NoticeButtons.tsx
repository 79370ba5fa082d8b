import { COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWearServices, useWearState } from '../../hooks/useWearServices';
import type { SavedNotice } from '../../store/wearStore';
import { EdgeButton } from '../input/EdgeButton';
import { FaceButton } from '../input/FaceButton';
import { Stack } from '../ui/Stack';
import { WearIcon } from '../ui/WearIcon';
import { WearText } from '../ui/WearText';

function SavedButtons({ item, closedFlag, nearbyFlag }: SavedNotice): ReactElement {
  const { t } = useTranslation('wear');
  const { removeItem, setFlagOutcome } = useWearServices().itemService;
  const outcome = item.type === 'trash' ? 'trash' : 'find';

  return (
    <>
      {nearbyFlag && (
        <FaceButton style={styles.closeFlag} onPress={() => setFlagOutcome(nearbyFlag, outcome)}>
          <Stack direction="row" gap={4}>
            <WearIcon name="flag" size={15} color="background" />
            <WearText variant="label" color="background">
              {t('notice.closeFlag', { number: nearbyFlag.flagNumber })}
            </WearText>
          </Stack>
        </FaceButton>
      )}
      <EdgeButton
        icon="arrow-undo"
        label={t('notice.undo')}
        onPress={() => removeItem(item.id, closedFlag)}
      />
    </>
  );
}

export function NoticeButtons(): ReactElement | null {
  const { t } = useTranslation('wear');
  const { huntService, itemService, noticeService, retryFailedSave } = useWearServices();
  const notice = useWearState((state) => state.notice);

  switch (notice?.type) {
    case 'saved':
      return <SavedButtons key={notice.item.id} {...notice} />;
    case 'flagClosed':
      return (
        <EdgeButton
          icon="arrow-undo"
          label={t('notice.undo')}
          onPress={() => itemService.setFlagOutcome(notice.flag, null)}
        />
      );
    case 'saveFailed':
      return <EdgeButton icon="refresh" label={t('notice.retry')} onPress={retryFailedSave} />;
    case 'kept':
      return (
        <EdgeButton
          icon="checkmark"
          label={t('ok')}
          onPress={() => noticeService.setNotice(null)}
        />
      );
    case 'noHunt':
      return <EdgeButton icon="play" label={t('hunt.start')} onPress={huntService.startHunt} />;
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  closeFlag: {
    top: '47%',
    left: '12%',
    width: '76%',
    height: '25%',
    borderRadius: 100,
    backgroundColor: COLORS.flag,
  },
});
