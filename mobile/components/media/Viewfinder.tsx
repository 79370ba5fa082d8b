import { RECORD_LIMITS } from '@furrow/core';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CameraHandle } from '../../adapters/camera/camera';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSafeBottomInset } from '../../hooks/useBottomInset';
import { useAdapters } from '../../hooks/useServices';
import { playHaptic } from '../../utils/haptics';
import { FindPhoto } from '../finds/FindPhoto';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { ShutterButton } from './ShutterButton';

/** At 2×, a coin fills the frame from beyond the lens's minimum focus distance. */
const ZOOM_FACTORS = [1, 2];

export interface ViewfinderProps {
  photoKeys: readonly string[];
  canTakePhoto: boolean;
  /** Receives the URI of a temporary file. */
  onCapture: (uri: string) => Promise<void>;
  onClose: () => void;
}

export function Viewfinder({
  photoKeys,
  canTakePhoto,
  onCapture,
  onClose,
  onError,
}: ViewfinderProps & { onError: (error: Error) => void }): ReactElement {
  const { t } = useTranslation();
  const { CameraView } = useAdapters();
  const paddingBottom = useSafeBottomInset();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoomFactor, setZoomFactor] = useState(1);
  const [takePhoto, isCapturing] = useAsyncAction(
    'takePhoto',
    async () => {
      playHaptic('impact');
      if (cameraRef.current) await onCapture(await cameraRef.current.takePhoto());
    },
    t('finds.form.photos.failed'),
  );
  const maxCount = Math.max(RECORD_LIMITS.formPhotoCount, photoKeys.length);
  const lastPhotoKey = photoKeys.at(-1);
  const photoIcon = <Icon name="image-outline" color="placeholder" />;

  return (
    <Screen
      toastPlacement="top"
      header={
        <ScreenHeader
          leading="close"
          onLeadingPress={onClose}
          title={t('finds.form.photos.count', { photoCount: photoKeys.length, maxCount })}
          trailing={
            <IconButton
              icon={isTorchOn ? 'flash' : 'flash-off-outline'}
              color={isTorchOn ? 'accent' : 'foreground'}
              label={isTorchOn ? t('finds.form.camera.torchOff') : t('finds.form.camera.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          }
        />
      }
    >
      <View className="flex-1 overflow-hidden rounded-card bg-surface">
        <CameraView
          ref={cameraRef}
          isTorchOn={isTorchOn}
          zoomFactor={zoomFactor}
          onReady={() => setIsReady(true)}
          onError={onError}
        />
        <View
          role="radiogroup"
          aria-label={t('finds.form.camera.zoom')}
          className="absolute bottom-3 flex-row gap-1 self-center rounded-full bg-surface px-1"
        >
          {ZOOM_FACTORS.map((factor) => (
            <Chip
              key={factor}
              label={t('finds.form.camera.zoomFactor', { factor })}
              isSelected={factor === zoomFactor}
              onPress={() => setZoomFactor(factor)}
            />
          ))}
        </View>
      </View>
      <View className="gap-3 px-4 pt-3" style={{ paddingBottom }}>
        <Text variant="footnote" aria-live="polite" className="text-center">
          {canTakePhoto ? t('finds.form.camera.tip') : t('finds.form.camera.full', { maxCount })}
        </Text>
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <View className="h-14 w-14 items-center justify-center overflow-hidden rounded-row bg-surface">
              {lastPhotoKey ? (
                <FindPhoto photoKey={lastPhotoKey} placeholder={photoIcon} />
              ) : (
                photoIcon
              )}
            </View>
          </View>
          <ShutterButton
            isDisabled={!isReady || !canTakePhoto}
            isCapturing={isCapturing}
            onPress={takePhoto}
          />
          <View className="flex-1 items-end">
            <Button
              label={t('common.done')}
              variant={lastPhotoKey ? 'primary' : 'secondary'}
              isDisabled={isCapturing}
              onPress={onClose}
            />
          </View>
        </View>
      </View>
    </Screen>
  );
}
