import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecordCounts } from '../../hooks/useRecordCounts';
import { useAdapters } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { getAccountName } from '../../utils/account/authTexts';
import { formatNumber } from '../../utils/measureFormatters';
import { formatLocalTime } from '../../utils/timeFormatters';
import { Logo } from '../illustrations/Logo';
import { GlowCard } from '../ui/GlowCard';
import { Stat } from '../ui/Stat';
import { Text } from '../ui/Text';
import { AddressText } from './AddressText';

const STAT_NAMES = ['hunts', 'finds', 'photos'] as const;

export function AccountCard(): ReactElement | null {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const { user } = useSession();
  const counts = useRecordCounts();
  if (!user) return null;

  const createdAtMs = Date.parse(user.createdAt);
  const month = formatLocalTime(createdAtMs, clock.getUtcOffsetMinutes(createdAtMs), 'month');

  return (
    <GlowCard tone="accent" className="gap-5 pt-6">
      <View className="gap-1">
        <View className="mb-2 size-[72px] items-center justify-center self-center rounded-full border border-hairline bg-surface">
          <Logo size={42} />
        </View>
        <AddressText address={getAccountName(user)} />
        <Text variant="footnote" className="text-center">
          {t('account.caption', { month })}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2 border-t border-hairline pt-4">
        {STAT_NAMES.map((name) => (
          <Stat
            key={name}
            label={t(`account.stats.${name}`)}
            value={formatNumber(counts[name])}
            size="medium"
            isCentered
            className="min-w-[30%] grow"
          />
        ))}
      </View>
    </GlowCard>
  );
}
