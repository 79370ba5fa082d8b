import type { Permission } from '@furrow/core';
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsInForeground } from '../../hooks/useIsInForeground';
import { useAccount } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { i18n } from '../../i18n/i18n';
import type { ToastOptions } from '../../store/toastStore';

function buildViewAction(route: Href): ToastOptions['action'] {
  return { label: i18n.t('permissions.answers.view'), onPress: () => router.navigate(route) };
}

function buildToast(answers: readonly Permission[]): ToastOptions {
  const [permission] = answers;
  if (!permission || answers.length > 1) {
    const message = i18n.t('permissions.answers.several', { count: answers.length });
    return { kind: 'info', message, action: buildViewAction('/permissions') };
  }
  const { id, ownerName, siteName } = permission;
  const answer = permission.status === 'granted' ? 'granted' : 'declined';
  return {
    kind: answer === 'granted' ? 'success' : 'info',
    message: i18n.t(`permissions.answers.${answer}`, { ownerName, siteName }),
    action: buildViewAction(`/permissions/${id}`),
  };
}

/** Announces each answer once. It waits for the foreground, and never replaces a toast's Undo. */
export function AnswerToasts(): null {
  const { permissionService } = useAccount();
  const toastStore = useToast();
  const isInForeground = useIsInForeground();
  const hasActionToast = useStore(toastStore, ({ toast }) => toast?.action !== undefined);
  const { unannouncedAnswers } = useStore(permissionService.answerStore);

  useEffect(() => {
    if (!isInForeground || hasActionToast || unannouncedAnswers.length === 0) return;
    toastStore.showToast(buildToast(unannouncedAnswers));
    for (const { id } of unannouncedAnswers) void permissionService.markAnswerAnnounced(id);
  }, [hasActionToast, isInForeground, permissionService, toastStore, unannouncedAnswers]);

  return null;
}
