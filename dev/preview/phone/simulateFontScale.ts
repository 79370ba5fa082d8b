import type { ReactNode, Ref } from 'react';
import { Dimensions, Text, TextInput, type TextProps } from 'react-native';

/** What `forwardRef` returns, as react-native-web's text components do. */
interface TextComponent {
  render(props: Omit<TextProps, 'style'> & { style?: unknown }, ref: Ref<unknown>): ReactNode;
}

/**
 * Applies the system's text size, which react-native-web fixes at 1. Chromium honours
 * `text-size-adjust` only while it emulates a mobile device.
 */
export function simulateFontScale(fontScale: number): void {
  function setWindowFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = (props, ref) => {
      const { allowFontScaling = true, maxFontSizeMultiplier } = props;
      const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || fontScale) : 1;
      return render({ ...props, style: [props.style, { textSizeAdjust: `${100 * scale}%` }] }, ref);
    };
  }
}
