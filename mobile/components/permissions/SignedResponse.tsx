import { isAnswerCopy } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PERMISSION_STATUS_STYLES } from '../../constants/permissionStatus';
import { useAdapters } from '../../hooks/useServices';
import type { PermissionEntry } from '../../utils/permissions/permissionList';
import { formatLocalTime } from '../../utils/timeFormatters';
import { GlowCard } from '../ui/GlowCard';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ANSWER_ICONS = { granted: 'ribbon-outline', declined: 'close-circle-outline' } as const;

export function SignedResponse({ entry }: { entry: PermissionEntry }): ReactElement | null {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const { answer, respondedAt, signatureName } = entry.permission;
  if (!answer || !respondedAt) return null;

  const isCopy = isAnswerCopy(entry.permission);
  const hasLapsed = answer === 'granted' && ['expired', 'revoked'].includes(entry.status);
  const tone = hasLapsed || isCopy ? 'neutral' : PERMISSION_STATUS_STYLES[answer].tone;
  const utcOffsetMinutes = clock.getUtcOffsetMinutes(Date.parse(respondedAt));

  return (
    <GlowCard tone={tone} className="flex-row items-center gap-3 py-4">
      <View accessible className="flex-1 gap-0.5">
        <Text variant="overline">
          {t(isCopy ? `permissions.response.copy.${answer}` : `permissions.response.${answer}`)}
        </Text>
        <Text variant="heading">{signatureName}</Text>
        <Text variant="footnote" color="foreground">
          {formatLocalTime(respondedAt, utcOffsetMinutes, 'dateTime')}
        </Text>
        {isCopy && <Text variant="footnote">{t('permissions.response.copy.hint')}</Text>}
        {hasLapsed && <Text variant="labelBold">{t('permissions.response.lapsed')}</Text>}
      </View>
      {!isCopy && <Icon name={ANSWER_ICONS[answer]} size={32} color={tone} />}
    </GlowCard>
  );
}
