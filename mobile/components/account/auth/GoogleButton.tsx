import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ProviderButtonProps } from '../../../adapters/identity/identityProvider';
import { GOOGLE_LABEL_STYLE, GOOGLE_LOGO_PATH_BY_COLOR } from '../../../constants/googleBrand';
import { Pressable } from '../../ui/Pressable';

/** Google's light pill button. Its label uses the system font, as Apple's button does. */
export function GoogleButton({ height, onPress }: ProviderButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-row items-center justify-center gap-3 rounded-[32px] bg-white px-4 py-2 active:opacity-70"
      style={{ minHeight: height }}
    >
      <View aria-hidden>
        <Svg width={20} height={20} viewBox="0 0 48 48">
          {Object.entries(GOOGLE_LOGO_PATH_BY_COLOR).map(([color, path]) => (
            <Path key={color} d={path} fill={color} />
          ))}
        </Svg>
      </View>
      <Text maxFontSizeMultiplier={2} className="shrink text-center" style={GOOGLE_LABEL_STYLE}>
        {t('account.auth.providers.continueWithGoogle')}
      </Text>
    </Pressable>
  );
}
