import { createContext, useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';

import { useRequiredContext } from './useServices';

interface ToastDockLayout {
  /** The padding below the content until a toast is shown. */
  bottomInset: number;
  /** The height that the toast takes from the scroll view. 0 without a toast. */
  dockHeight: number;
  maxDockHeight: number;
  hasShownToast: boolean;
}

interface DockedScrollProps {
  onLayout: (event: LayoutChangeEvent) => void;
  contentContainerStyle: ViewStyle;
}

export const ToastDockContext = createContext<ToastDockLayout | null>(null);

export function useToastDock(): ToastDockLayout {
  return useRequiredContext(ToastDockContext, 'ToastDockContext');
}

/**
 * Props for the scroll view or list inside a `Screen`. Its content clears the home bar and the tab
 * bar, and keeps its position when a toast shortens the scroll view and when that toast closes.
 */
export function useDockedScrollProps(contentStyle?: ViewStyle): DockedScrollProps {
  const { bottomInset, dockHeight, maxDockHeight, hasShownToast } = useToastDock();
  const [visibleContentHeight, setVisibleContentHeight] = useState(0);
  // Padding replaces a closed toast, so the maximum scroll offset never decreases.
  const paddingBottom = Math.max(bottomInset, maxDockHeight) - dockHeight;

  return {
    onLayout({ nativeEvent }) {
      if (!hasShownToast) setVisibleContentHeight(nativeEvent.layout.height - bottomInset);
    },
    contentContainerStyle: {
      ...contentStyle,
      flexGrow: 1,
      minHeight: hasShownToast ? visibleContentHeight + paddingBottom : undefined,
      paddingBottom,
    },
  };
}
