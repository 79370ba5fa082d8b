import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { StateIllustration, type StateIllustrationName } from '../illustrations/StateIllustration';
import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

export interface EmptyStateProps {
  illustration: StateIllustrationName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
  className?: string;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
  className,
}: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View
      className={mergeClasses(
        'grow items-center justify-center py-6',
        !isLargeText && 'px-4',
        className,
      )}
    >
      <StateIllustration name={illustration} />
      <Text role="heading" variant="heading" className="mt-2 max-w-full text-center">
        {title}
      </Text>
      <Text className="mt-2 w-full max-w-80 text-center text-secondary">{message}</Text>
      {children ? (
        <View
          className={mergeClasses('mt-6 max-w-full gap-2', isLargeText ? 'min-w-56' : 'min-w-44')}
        >
          {children}
        </View>
      ) : null}
    </View>
  );
}
