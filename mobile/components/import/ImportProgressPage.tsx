import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollScreen } from '../layout/ScrollScreen';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { ImportCard } from './ImportCard';

interface ImportProgressPageProps {
  status: 'reading' | 'saving';
  fileName: string;
  percent: number;
  onCancel: () => void;
}

export function ImportProgressPage({
  status,
  fileName,
  percent,
  onCancel,
}: ImportProgressPageProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`import.${status}.title`);
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('import.title')} leading="close" onLeadingPress={onCancel} />}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <ImportCard title={title} message={t(`import.${status}.message`)}>
        <View className="gap-2 rounded-row bg-glass px-4 py-3">
          <View className="flex-row gap-3">
            <Text variant="label" numberOfLines={1} className="flex-1">
              {fileName}
            </Text>
            <Text variant="labelBold" isTabular>
              {t('import.percent', { percent })}
            </Text>
          </View>
          <ProgressBar fraction={percent / 100} accessibilityLabel={title} />
        </View>
      </ImportCard>
    </ScrollScreen>
  );
}
