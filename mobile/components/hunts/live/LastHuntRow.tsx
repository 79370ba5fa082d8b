import type { Hunt } from '@furrow/core';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../hooks/useServices';
import { joinCaption } from '../../../utils/measureFormatters';
import { formatVisitDate } from '../../../utils/sites/siteTexts';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { HuntLink } from './HuntLink';

export function LastHuntRow({ hunt }: { hunt: Hunt }): ReactElement {
  const { t } = useTranslation();
  const day = formatVisitDate(hunt, useAdapters().clock.getNowMs());

  return (
    <HuntLink
      huntId={hunt.id}
      className="mt-1.5 min-h-12 flex-row items-center gap-2 border-t border-divider pl-[18px] pr-4"
    >
      <Text variant="footnote">{t('hunts.live.idle.lastHunt')}</Text>
      <Text variant="label" numberOfLines={1} className="flex-1 text-right">
        {joinCaption([day, hunt.siteName])}
      </Text>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </HuntLink>
  );
}
