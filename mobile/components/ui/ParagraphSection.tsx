import type { Tone } from '@furrow/theme';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { SettingsSection } from '../more/SettingsSection';
import { IconParagraph } from './IconParagraph';

interface ParagraphSectionProps {
  title: string;
  tone: Tone;
  paragraphs: ComponentProps<typeof IconParagraph>[];
}

export function ParagraphSection({ title, tone, paragraphs }: ParagraphSectionProps): ReactElement {
  return (
    <SettingsSection title={title}>
      <View className="gap-4 rounded-row bg-surface px-3.5 py-4">
        {paragraphs.map((paragraph) => (
          <IconParagraph key={paragraph.title} {...paragraph} tone={tone} />
        ))}
      </View>
    </SettingsSection>
  );
}
