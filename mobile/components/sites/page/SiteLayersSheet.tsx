import type { Site } from '@furrow/core';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ISO_DATE_FORMAT } from '../../../adapters/datePicker/datePicker';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAccount, useAdapters } from '../../../hooks/useServices';
import { BaseStylePicker } from '../../map/layers/BaseStylePicker';
import { DateField } from '../../permissions/DateField';
import type { ModalProps } from '../../ui/ModalFrame';
import { OptionList } from '../../ui/OptionList';
import { SectionHeading } from '../../ui/SectionHeading';
import { Sheet } from '../../ui/Sheet';

export function SiteLayersSheet({
  site,
  ...sheetProps
}: { site: Site } & Pick<ModalProps, 'isVisible' | 'onClose'>): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet {...sheetProps} title={t('sites.page.layers')}>
      <CoverageStartField site={site} />
      <BaseStylePicker />
    </Sheet>
  );
}

function CoverageStartField({ site: { id, coverageStartDate } }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const { clock, DatePicker } = useAdapters();
  const { siteService } = useAccount();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [saveDate] = useAsyncAction('saveCoverageStartDate', (date: string | null) =>
    siteService.updateSite(id, { coverageStartDate: date }),
  );

  function selectRange(range: 'all' | 'sinceDate'): void {
    const today = dayjs(clock.getNowMs()).format(ISO_DATE_FORMAT);
    setIsPickerOpen(range === 'sinceDate');
    void saveDate(range === 'all' ? null : (coverageStartDate ?? today));
  }

  return (
    <View className="gap-2">
      <SectionHeading title={t('sites.coverage.label')} />
      <OptionList
        accessibilityLabel={t('sites.coverage.label')}
        options={[
          { value: 'all', label: t('sites.coverage.allVisits') },
          {
            value: 'sinceDate',
            label: t('sites.coverage.sinceDate'),
            hint: t('sites.coverage.sinceDateHint'),
          },
        ]}
        value={coverageStartDate ? 'sinceDate' : 'all'}
        onChange={selectRange}
      />
      {coverageStartDate ? (
        <View className="gap-2 pt-2">
          <View className="flex-row">
            <DateField
              label={t('sites.coverage.dateLabel')}
              date={coverageStartDate}
              error={undefined}
              isOpen={isPickerOpen}
              onPress={() => setIsPickerOpen(!isPickerOpen)}
            />
          </View>
          {isPickerOpen && (
            <DatePicker
              date={coverageStartDate}
              onChange={saveDate}
              onClose={() => setIsPickerOpen(false)}
            />
          )}
        </View>
      ) : null}
    </View>
  );
}
