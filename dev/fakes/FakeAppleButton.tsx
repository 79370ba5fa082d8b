import type { ProviderButtonProps } from '@furrow/mobile/adapters/identity/identityProvider';
import { Icon } from '@furrow/mobile/components/ui/Icon';
import type { ReactElement } from 'react';
import { Pressable, Text } from 'react-native';

export function FakeAppleButton({ height, onPress }: ProviderButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-row items-center justify-center gap-2 rounded-full bg-white active:opacity-70"
      style={{ height }}
    >
      <Icon name="logo-apple" color="background" />
      <Text style={{ fontSize: 17, fontWeight: '500' }}>Continue with Apple</Text>
    </Pressable>
  );
}
