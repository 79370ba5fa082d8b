import type { ComplianceRegion } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getOutlineStyle } from '../ui/getOutlineStyle';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { SourceLink } from './SourceLink';

interface RegionOptionProps {
  region: ComplianceRegion;
  isSelected: boolean;
  onSelect: (regionId: string) => void;
}

/** A radio button that lists its region's rules while it is selected. */
export function RegionOption({ region, isSelected, onSelect }: RegionOptionProps): ReactElement {
  return (
    <View
      className="rounded-row border border-surface bg-surface"
      style={isSelected ? getOutlineStyle('accent') : undefined}
    >
      <Pressable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(region.id)}
        className="min-h-[50px] flex-row items-center gap-3 px-3.5 py-2.5 active:opacity-70"
      >
        <View className="flex-1">
          <Text variant={isSelected ? 'bodyBold' : 'body'}>{region.name}</Text>
          {region.permitNotice ? (
            <Text variant="caption" color="warning">
              {region.permitNotice}
            </Text>
          ) : null}
        </View>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accent' : 'placeholder'}
        />
      </Pressable>
      {isSelected && <RuleSummary rules={region.rules} />}
    </View>
  );
}

function RuleSummary({ rules }: Pick<ComplianceRegion, 'rules'>): ReactElement {
  const { t } = useTranslation();
  const messages = new Set(rules.map(({ message }) => message));
  const sourceNamesByUrl = new Map(rules.map((rule) => [rule.sourceUrl, rule.sourceName]));
  if (rules.length === 0) messages.add(t('compliance.regionUnsupported.message'));

  return (
    <View className="px-3.5">
      {[...messages].map((message) => (
        <Text key={message} variant="footnote" className="pb-3">
          {message}
        </Text>
      ))}
      {[...sourceNamesByUrl].map(([url, sourceName]) => (
        <SourceLink key={url} url={url} label={t('compliance.picker.source', { sourceName })} />
      ))}
    </View>
  );
}
