import type { ProviderButtonProps } from '@furrow/mobile/adapters/identity/identityProvider';
import { Icon } from '@furrow/mobile/components/ui/Icon';
import type { ReactElement } from 'react';
import { Pressable, Text } from 'react-native';

/** As in the system's button, `height` alone decides the size of the label. */
export function FakeAppleButton({ height, onPress }: ProviderButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-row items-center justify-center gap-2 rounded-full bg-white active:opacity-70"
      style={{ height }}
    >
      <Icon name="logo-apple" color="background" />
      <Text allowFontScaling={false} style={{ fontSize: height / 3, fontWeight: '500' }}>
        Continue with Apple
      </Text>
    </Pressable>
  );
}
