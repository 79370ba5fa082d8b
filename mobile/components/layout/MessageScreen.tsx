import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useDockedScrollProps } from '../../hooks/useToastDock';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { Screen } from './Screen';

/** A screen that holds only an `EmptyState`. */
export function MessageScreen({
  header,
  ...emptyStateProps
}: EmptyStateProps & { header?: ReactNode }): ReactElement {
  return (
    <Screen header={header}>
      <MessageBody {...emptyStateProps} />
    </Screen>
  );
}

function MessageBody(emptyStateProps: EmptyStateProps): ReactElement {
  const scrollProps = useDockedScrollProps();
  return (
    <ScrollView {...scrollProps} alwaysBounceVertical={false}>
      <EmptyState className="px-4" {...emptyStateProps} />
    </ScrollView>
  );
}
