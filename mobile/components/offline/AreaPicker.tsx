import { estimateDownload, findExceededOfflineLimit, OFFLINE_DETAIL_ZOOMS } from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAP_CONTROL_MAX_FONT_SCALE } from '../../constants/mapCard';
import { useAreaPicker } from '../../hooks/offline/useAreaPicker';
import { useOfflineAreas } from '../../hooks/offline/useOfflineAreas';
import { useSafeBottomInset } from '../../hooks/useBottomInset';
import { useFormatters } from '../../hooks/useFormatters';
import { useAccount } from '../../hooks/useServices';
import { suggestAreaName } from '../../services/offline/suggestAreaName';
import { joinCaption } from '../../utils/measureFormatters';
import { describeLimit, formatDimensions, formatEstimate } from '../../utils/offline/areaTexts';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/SegmentedControl';
import { MaxFontScaleContext, Text } from '../ui/Text';
import { AreaNameSheet } from './AreaNameSheet';
import { AreaPickerMap } from './AreaPickerMap';
import { UsageMeters } from './UsageMeters';

export function AreaPicker(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const formatters = useFormatters();
  const paddingBottom = useSafeBottomInset();
  // Read once, so that `limit` excludes the newly created area while this screen closes.
  const [areas] = useState(useOfflineAreas());
  const picker = useAreaPicker();
  const [sheet, setSheet] = useState({
    isVisible: false,
    suggestedName: '',
    region: picker.region,
  });
  const { region } = picker;
  const limit = findExceededOfflineLimit(areas, region);

  function openNameSheet(): void {
    setSheet({ isVisible: true, suggestedName: suggestAreaName(account, region.bbox), region });
  }

  return (
    <Screen toastPlacement="top" header={<ScreenHeader title={t('offline.picker.title')} />}>
      <MaxFontScaleContext value={MAP_CONTROL_MAX_FONT_SCALE}>
        <AreaPickerMap picker={picker} refusal={limit && describeLimit(limit, areas)} />
        <View className="gap-3 px-4 pt-3" style={{ paddingBottom }}>
          {/* Wrapping would resize the map, which changes `region` and this text in a loop. */}
          <View className="items-center">
            <Text variant="title" isTabular numberOfLines={1}>
              {formatEstimate(estimateDownload(region).sizeBytes)}
            </Text>
            <Text variant="footnote" isTabular numberOfLines={1}>
              {joinCaption([
                formatDimensions(region.bbox, formatters),
                t('offline.zoomRange', { minZoom: region.minZoom, maxZoom: region.maxZoom }),
              ])}
            </Text>
          </View>
          <UsageMeters areas={areas} region={region} />
          <SegmentedControl
            accessibilityLabel={t('offline.picker.detail.label')}
            options={[
              { value: OFFLINE_DETAIL_ZOOMS.overview, label: t('offline.picker.detail.overview') },
              { value: OFFLINE_DETAIL_ZOOMS.full, label: t('offline.picker.detail.full') },
            ]}
            value={region.maxZoom}
            onChange={picker.setMaxZoom}
          />
          <Button
            label={t('offline.picker.next')}
            isDisabled={limit !== null}
            onPress={openNameSheet}
          />
        </View>
      </MaxFontScaleContext>
      <AreaNameSheet {...sheet} onClose={() => setSheet({ ...sheet, isVisible: false })} />
    </Screen>
  );
}
