import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProBadge } from '../../components/billing/ProBadge';
import { RegionOption } from '../../components/compliance/RegionOption';
import { MessageScreen } from '../../components/layout/MessageScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Button } from '../../components/ui/Button';
import { SettingsRow } from '../../components/ui/SettingsRow';
import { Text } from '../../components/ui/Text';
import { useProAccess } from '../../hooks/billing/useProAccess';
import { useRegionPicker } from '../../hooks/compliance/useRegionPicker';
import { OTHER_REGION_ID } from '../../services/compliance/complianceResult';

export default function RegionScreen(): ReactElement {
  const { t } = useTranslation();
  const { findId } = useLocalSearchParams<{ findId?: string }>();
  const { regions, isLoading, selectedRegionId, selectRegion, refreshRules } =
    useRegionPicker(findId);
  const { hasPro, openPaywall } = useProAccess();
  const header = <ScreenHeader title={t('compliance.title')} />;

  if (!regions) {
    const state = isLoading ? 'loading' : 'unavailable';
    return (
      <MessageScreen
        header={header}
        illustration="offlineMap"
        title={t(`compliance.picker.${state}.title`)}
        message={t(`compliance.picker.${state}.message`)}
      >
        <Button label={t('common.tryAgain')} isLoading={isLoading} onPress={refreshRules} />
      </MessageScreen>
    );
  }

  const heading = t(`compliance.picker.${findId ? 'findHeading' : 'heading'}`);
  const otherRegion = {
    id: OTHER_REGION_ID,
    name: t('compliance.picker.other'),
    permitNotice: null,
    maxDepthCm: null,
    rules: [],
  };

  return (
    <ScrollScreen header={header}>
      <View className="gap-1">
        <Text role="heading" variant="title">
          {heading}
        </Text>
        <Text variant="footnote">
          {t(`compliance.picker.${findId ? 'findIntroduction' : 'introduction'}`)}
        </Text>
      </View>
      {!hasPro && (
        <SettingsRow
          icon="shield-checkmark-outline"
          label={t('compliance.picker.upgrade')}
          trailing={<ProBadge />}
          onPress={openPaywall}
        />
      )}
      <View role="radiogroup" aria-label={heading} className="gap-2">
        {[...regions, otherRegion].map((region) => (
          <RegionOption
            key={region.id}
            region={region}
            isSelected={region.id === selectedRegionId}
            onSelect={selectRegion}
          />
        ))}
      </View>
      <Text variant="caption">{t('compliance.picker.disclaimer')}</Text>
    </ScrollScreen>
  );
}
