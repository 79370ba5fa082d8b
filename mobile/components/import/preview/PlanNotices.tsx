import type { ImportPlan, ImportProblem, ItemLabel } from '@furrow/core/import';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useSyncState } from '../../../hooks/sync/useSyncState';
import { hasCompletedFirstPull } from '../../../services/sync/syncState';
import { describeLinks, describeProblem, formatItemLabel } from '../../../utils/import/importTexts';
import { formatNumber } from '../../../utils/measureFormatters';
import { getOutlineStyle } from '../../ui/getOutlineStyle';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Pressable } from '../../ui/Pressable';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

const NOTICE_ICONS = {
  skipped: 'remove-circle-outline',
  warnings: 'alert-circle-outline',
  unplaced: 'information-circle-outline',
} as const;

interface ItemsNoticeProps {
  name: keyof typeof NOTICE_ICONS;
  items: readonly (ItemLabel | ImportProblem)[];
}

export function PlanNotices({ plan }: { plan: ImportPlan }): ReactElement {
  const { t } = useTranslation();
  const count = plan.repeatCount;
  const isPulled = useSyncState(hasCompletedFirstPull);
  const linksMessage = describeLinks(plan);
  return (
    <>
      {linksMessage ? <Notice tone="success" icon="link-outline" message={linksMessage} /> : null}
      {!isPulled && <Notice icon="cloud-offline-outline" message={t('import.notices.notSynced')} />}
      {count > 0 && (
        <Notice
          tone="info"
          icon="copy-outline"
          message={t('import.notices.repeats', { count, amount: formatNumber(count) })}
        />
      )}
      <ItemsNotice name="skipped" items={plan.skippedItems} />
      <ItemsNotice name="warnings" items={plan.warnings} />
      <ItemsNotice name="unplaced" items={plan.unplacedItems} />
      {plan.records.permission.length > 0 && (
        <Notice tone="info" icon="document-text-outline" message={t('import.preview.unsigned')} />
      )}
    </>
  );
}

function ItemsNotice({ name, items }: ItemsNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const count = items.length;
  if (count === 0) return null;

  return (
    <View>
      <Pressable
        role="button"
        onPress={() => setIsOpen(true)}
        className="min-h-[52px] flex-row items-center gap-3 rounded-row border bg-surface px-3.5 py-3 active:opacity-70"
        style={getOutlineStyle('warning')}
      >
        <Icon name={NOTICE_ICONS[name]} size={22} color="warning" />
        <Text variant="footnote" color="foreground" className="flex-1">
          <Text variant="labelBold">
            {t(`import.notices.${name}.title`, { count, amount: formatNumber(count) })}
          </Text>{' '}
          {t(`import.notices.${name}.message`, { count })}
        </Text>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Pressable>
      <Sheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t(`import.notices.${name}.sheetTitle`)}
        isScrollable={false}
      >
        <FlatList
          data={items}
          renderItem={({ item }) => (
            <View accessible className="gap-0.5 rounded-row bg-surface px-3.5 py-3">
              <Text variant="bodyBold" numberOfLines={2}>
                {formatItemLabel(item)}
              </Text>
              {'reason' in item && <Text variant="footnote">{describeProblem(item)}</Text>}
            </View>
          )}
          alwaysBounceVertical={false}
          className="grow-0"
          contentContainerClassName="gap-2"
        />
      </Sheet>
    </View>
  );
}
