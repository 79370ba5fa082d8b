import { COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { mergeClasses } from '../ui/mergeClasses';
import { Pressable } from '../ui/Pressable';

interface ShutterButtonProps {
  isDisabled: boolean;
  isCapturing: boolean;
  onPress: () => void;
}

export function ShutterButton({
  isDisabled,
  isCapturing,
  onPress,
}: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('finds.form.camera.shutter')}
      aria-busy={isCapturing}
      disabled={isDisabled || isCapturing}
      onPress={() => onPress()}
      className={mergeClasses(
        'h-20 w-20 rounded-full border-[3px] border-primary p-1 active:opacity-70',
        isDisabled && 'opacity-40',
      )}
    >
      <View className="flex-1 items-center justify-center rounded-full bg-primary">
        {isCapturing && <ActivityIndicator aria-hidden color={COLORS.background} />}
      </View>
    </Pressable>
  );
}
