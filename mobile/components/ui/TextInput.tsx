import { COLORS } from '@furrow/theme';
import type { ComponentPropsWithRef, ReactElement } from 'react';
import { Platform, TextInput as NativeTextInput } from 'react-native';

import { mergeClasses } from './mergeClasses';

export type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput>;

/** The themed input without a frame. Screens use `TextField` or `SearchField`. */
export function TextInput({ className, ...inputProps }: TextInputProps): ReactElement {
  return (
    <NativeTextInput
      keyboardAppearance="dark"
      placeholderTextColor={COLORS.placeholder}
      // Android would make this highlight opaque. It takes the accent from the app's theme.
      selectionColor={Platform.select({ ios: COLORS.accent })}
      maxFontSizeMultiplier={2}
      // `text-base` would add a line height, which moves the text off center on iOS.
      className={mergeClasses(
        'min-h-12 min-w-0 flex-1 font-regular text-[16px] text-foreground outline-none',
        className,
      )}
      {...inputProps}
    />
  );
}
