import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { SectionHeading } from '../ui/SectionHeading';

export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="gap-2">
      <SectionHeading title={title} className="py-1" />
      {children}
    </View>
  );
}
