import { countPlannedItems, needsDateOrder, type ImportPlan } from '@furrow/core/import';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportFlow } from '../../../hooks/import/useImportFlow';
import { i18n } from '../../../i18n/i18n';
import type { ImportPreview } from '../../../services/import/importService';
import { formatPlanDates, listCountTexts } from '../../../utils/import/importTexts';
import { joinCaption } from '../../../utils/measureFormatters';
import { ScreenHeader } from '../../layout/ScreenHeader';
import { ScrollScreen } from '../../layout/ScrollScreen';
import { SettingsSection } from '../../more/SettingsSection';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { ColumnList } from './ColumnList';
import { DateOrderQuestion } from './DateOrderQuestion';
import { MissingDates } from './MissingDates';
import { PlanNotices } from './PlanNotices';
import { PreviewMap } from './PreviewMap';

const PIN_ENTITIES = ['find', 'flag'] as const;

interface PreviewPageProps {
  preview: ImportPreview;
  flow: ImportFlow;
}

function getOpenQuestion(plan: ImportPlan): string | null {
  if (needsDateOrder(plan)) return i18n.t('import.preview.needsDateOrder');
  return plan.undatedHunts.some(({ date }) => !date)
    ? i18n.t('import.preview.needsHuntDate')
    : null;
}

export function PreviewPage({ preview, flow }: PreviewPageProps): ReactElement {
  const { t } = useTranslation();
  const { fileName, source, plan } = preview;
  const [mainCount, ...otherCounts] = listCountTexts(countPlannedItems(plan));
  const dates = useMemo(() => formatPlanDates(plan), [plan]);
  const header = (
    <ScreenHeader title={t('import.title')} leading="close" onLeadingPress={flow.resetFlow} />
  );
  const columnList = plan.tableFormat && <ColumnList format={plan.tableFormat} flow={flow} />;

  if (!mainCount) {
    const cause = plan.repeatCount > 0 ? 'repeated' : 'unusable';
    return (
      <ScrollScreen
        header={header}
        footer={<Button label={t('import.preview.chooseAnother')} onPress={flow.chooseFile} />}
      >
        <EmptyState
          illustration="noResults"
          title={t(`import.preview.${cause}.title`)}
          message={t(`import.preview.${cause}.message`, { fileName })}
        />
        <PlanNotices plan={{ ...plan, repeatCount: 0, warnings: [] }} />
        {cause === 'unusable' && columnList}
      </ScrollScreen>
    );
  }

  const openQuestion = getOpenQuestion(plan);
  const confirmLabel =
    otherCounts.length > 0
      ? t('import.preview.confirmAll')
      : t('import.preview.confirm', { counts: mainCount });
  const footer = (
    <Button
      label={openQuestion ?? confirmLabel}
      isDisabled={openQuestion !== null}
      isLoading={flow.isPlanning}
      onPress={() => flow.saveImport(preview)}
    />
  );

  return (
    <ScrollScreen header={header} footer={footer} contentClassName="gap-3">
      <View aria-live="polite" className="gap-0.5 pb-1">
        <Text role="heading" variant="largeTitle">
          {mainCount}
        </Text>
        {otherCounts.length > 0 && (
          <Text variant="bodyBold">
            {t('import.preview.alsoAdds', { counts: otherCounts.join(', ') })}
          </Text>
        )}
        <Text variant="footnote">{joinCaption([fileName, dates])}</Text>
      </View>
      <PreviewMap plan={plan} />
      {plan.tableFormat && <DateOrderQuestion format={plan.tableFormat} flow={flow} />}
      {!needsDateOrder(plan) && <MissingDates plan={plan} flow={flow} />}
      <PlanNotices plan={plan} />
      {source.type === 'geo' && source.items.finds.length > 0 && (
        <SettingsSection title={t('import.preview.pinsAs')}>
          <SegmentedControl
            accessibilityLabel={t('import.preview.pinsAs')}
            options={PIN_ENTITIES.map((value) => ({
              value,
              label: t(`import.preview.pinEntities.${value}`),
            }))}
            value={flow.choices.pinEntity ?? 'find'}
            onChange={(pinEntity) => flow.changeChoices({ pinEntity })}
          />
        </SettingsSection>
      )}
      {columnList}
    </ScrollScreen>
  );
}
