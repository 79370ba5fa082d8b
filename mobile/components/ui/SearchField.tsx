import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { mergeClasses } from './mergeClasses';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the field's accessibility label. */
  placeholder: string;
  autoFocus?: boolean;
  className?: string;
}

export function SearchField({ className, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      className={mergeClasses(
        'flex-row items-center rounded-full border border-surface bg-surface pl-4',
        isFocused && 'border-placeholder',
        className,
      )}
    >
      <Icon name="search-outline" color="secondary" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="px-3"
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="secondary"
          iconSize={20}
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
