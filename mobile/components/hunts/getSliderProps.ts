import type { ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderOptions {
  label: string;
  /** From 0 to 1. */
  progress: number;
  /** Read in place of `progress`. */
  valueText: string;
  onStep: (direction: 1 | -1) => void;
}

/** The props that make a view a slider for screen readers. */
export function getSliderProps({ label, progress, valueText, onStep }: SliderOptions): ViewProps {
  return {
    accessible: true,
    // `role="slider"` does not give the view the adjustable trait on iOS.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(progress * 100),
    'aria-valuetext': valueText,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
