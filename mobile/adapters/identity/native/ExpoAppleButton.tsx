import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';

import type { ProviderButtonProps } from '../identityProvider';

export function ExpoAppleButton({ height, onPress }: ProviderButtonProps): ReactElement {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={height / 2}
      style={{ width: '100%', height }}
      onPress={onPress}
    />
  );
}
