import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAP_CONTROL_MAX_FONT_SCALE } from '../../constants/mapCard';
import { useToast } from '../../hooks/useToast';
import { TextInput } from '../ui/TextInput';

const MAX_TEXT_LENGTH = 80;

interface PositionInputProps {
  /** Called when the field loses the focus, as it does on submit. Returns false when `text` is not a position. */
  onPlace: (text: string) => boolean;
}

export function PositionInput({ onPlace }: PositionInputProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [text, setText] = useState('');

  function placePin(): void {
    if (text.trim() === '') return;
    if (onPlace(text)) setText('');
    else showToast({ kind: 'error', message: t('finds.pin.unreadable') });
  }

  return (
    <View className="flex-1 flex-row rounded-full border border-hairline bg-glass">
      <TextInput
        aria-label={t('finds.pin.typedLabel')}
        placeholder={t('finds.pin.typedPlaceholder')}
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={MAP_CONTROL_MAX_FONT_SCALE}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        value={text}
        onChangeText={setText}
        onBlur={placePin}
        className="pl-4 pr-1"
      />
    </View>
  );
}
