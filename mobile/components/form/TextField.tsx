import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { mergeClasses } from '../ui/mergeClasses';
import { Text } from '../ui/Text';
import { TextInput, type TextInputProps } from '../ui/TextInput';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps extends FieldFrameProps, TextInputProps {
  /** Displayed after the value, such as "cm". */
  unit?: string;
}

export function TextField({
  label,
  detail,
  hint,
  error,
  unit,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const multilineClasses = useIsLargeText() ? 'max-h-64 min-h-44 py-3' : 'max-h-56 min-h-28 py-3';

  return (
    <FieldFrame label={label} detail={detail} hint={hint} error={error} className={className}>
      <View
        className={mergeClasses(
          'flex-row items-center rounded-row border-[1.5px] border-surface bg-surface',
          isFocused && 'border-primary',
          error && 'border-error',
        )}
      >
        <TextInput
          aria-label={unit ? `${label} (${unit})` : label}
          accessibilityHint={error ?? hint}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={mergeClasses('px-3', inputProps.multiline && multilineClasses)}
          {...inputProps}
        />
        {unit ? (
          <Text aria-hidden className="pr-3 text-secondary">
            {unit}
          </Text>
        ) : null}
      </View>
    </FieldFrame>
  );
}
