import { COLORS } from '@furrow/theme';
import { DarkTheme, type Theme } from 'expo-router';

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: COLORS.accent,
    background: COLORS.background,
    card: COLORS.background,
    text: COLORS.foreground,
    border: COLORS.divider,
    notification: COLORS.error,
  },
};
