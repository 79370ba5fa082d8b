import { getOutboxCounts } from '@furrow/core';
import { useTranslation } from 'react-i18next';

import { useWearState } from './useWearServices';

export function useTotalsText(): string {
  const { t } = useTranslation('wear');
  const { flagCount, findCount } = useWearState(({ outbox }) => getOutboxCounts(outbox));

  return t('hunt.totals', {
    flags: t('hunt.flagCount', { count: flagCount }),
    finds: t('hunt.findCount', { count: findCount }),
  });
}
