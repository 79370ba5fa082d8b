import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';

export function HuntNotes({ notes }: { notes: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!notes) return null;
  return (
    <View className="gap-1">
      <SectionHeading title={t('hunts.form.notes')} />
      <Text selectable variant="footnote" color="foreground">
        {notes}
      </Text>
    </View>
  );
}
