import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { Screen } from './Screen';

/** A screen that holds only an `EmptyState`. It needs none of the root layout's providers. */
export function MessageScreen({
  header,
  ...emptyStateProps
}: EmptyStateProps & { header?: ReactNode }): ReactElement {
  const paddingBottom = useBottomInset();
  return (
    <Screen header={header}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      >
        <EmptyState {...emptyStateProps} />
      </ScrollView>
    </Screen>
  );
}
