import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsInForeground } from '../../hooks/useIsInForeground';
import { useAccount } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { i18n } from '../../i18n/i18n';

/** Announces each new `findNumberSuffix` in turn, so that the user can correct the bag's label. */
export function FindNumberToasts(): null {
  const { findService, stores } = useAccount();
  const toastStore = useToast();
  const isInForeground = useIsInForeground();
  const hasToast = useStore(toastStore, ({ toast }) => Boolean(toast));
  const findId = useStore(findService.suffixStore, (state) => state.unannouncedFindIds[0]);

  useEffect(() => {
    if (!isInForeground || hasToast || !findId) return;
    const { findNumber, findNumberSuffix } = stores.find.getState().getById(findId) ?? {};
    if (findNumber && findNumberSuffix) {
      toastStore.showToast({
        kind: 'info',
        message: i18n.t('finds.sharedNumber.message', { findNumber, findNumberSuffix }),
        action: {
          label: i18n.t('finds.sharedNumber.view'),
          onPress: () => router.navigate(`/find/${findId}`),
        },
      });
    }
    void findService.markSuffixAnnounced(findId);
  }, [findId, findService, hasToast, isInForeground, stores, toastStore]);

  return null;
}
