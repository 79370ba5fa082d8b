import {
  checkPermissionsAt,
  getPermissionWarning,
  type PermissionWarning,
  type Position,
  type PositionCheck,
} from '@furrow/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { i18n } from '../../i18n/i18n';
import type { RecordingStore } from '../../store/recordingStore';
import type { AccountContext } from '../accountContext';

const NOTIFICATION_ID = 'permission-warning';

/** Decides the live hunt's permission warning, for the phone and the watch. */
export interface PermissionMonitor {
  /** A `warning` lasts until it is dismissed, its cause ends or the hunt does. */
  store: StoreApi<{ warning: PermissionWarning | null }>;
  /** For the watch's positions, oldest first. The phone's trusted fixes need no call. */
  checkPositions(huntId: string, positions: readonly Position[]): void;
  dismissWarning(): void;
}

function getWarningKey({ permission, reason }: PermissionWarning): string {
  return `${permission.id}/${reason}`;
}

export function createPermissionMonitor(
  { adapters, closeSignal, errorLog, locationService, stores }: AccountContext,
  recordingStore: RecordingStore,
): PermissionMonitor {
  const { clock, device, notifier } = adapters;
  const store = createStore<{ warning: PermissionWarning | null }>(() => ({ warning: null }));
  /** The hunt's first position inside each invalid permission, by the permission's id. */
  const entryPositions = new Map<string, Position>();
  const dismissedKeys = new Set<string>();
  let lastPermittedPosition: Position | null = null;

  function checkPosition(position: Position): PositionCheck {
    return checkPermissionsAt(stores.permission.getState().getAll(), position, clock.getNowMs());
  }

  /** Needs no boundary. A valid permission on the hunt's ground, such as a renewal, suppresses it. */
  function getLinkedWarning(): PermissionWarning | null {
    const { huntId } = recordingStore.getState();
    const permissionId = huntId && stores.hunt.getState().getById(huntId)?.permissionId;
    const permission = permissionId && stores.permission.getState().getById(permissionId);
    if (!permission) return null;
    if (lastPermittedPosition && checkPosition(lastPermittedPosition).suggestion) return null;
    return getPermissionWarning(permission, clock.getNowMs());
  }

  async function updateNotification(warning: PermissionWarning | null): Promise<void> {
    if (!warning || device.isInForeground()) return notifier.cancelNotification(NOTIFICATION_ID);
    const { siteName, ownerName } = warning.permission;
    return notifier.scheduleNotification({
      id: NOTIFICATION_ID,
      channel: 'recording',
      title: i18n.t(`permissions.hunt.warningTitles.${warning.reason}`),
      body: i18n.t('permissions.hunt.liveWarning', { siteName, ownerName }),
      atMs: clock.getNowMs(),
      route: '/',
    });
  }

  function publishWarning(): void {
    const entryWarnings = [...entryPositions.values()].map((entry) => checkPosition(entry).warning);
    const warning =
      [...entryWarnings.reverse(), getLinkedWarning()].find(
        (candidate) => candidate && !dismissedKeys.has(getWarningKey(candidate)),
      ) ?? null;
    if (shallow(warning, store.getState().warning)) return;
    store.setState({ warning });
    updateNotification(warning).catch((error: unknown) =>
      errorLog.logError('notifyPermissionWarning', error),
    );
  }

  function checkPositions(huntId: string | null, positions: readonly Position[]): void {
    const recording = recordingStore.getState();
    const isSearching = huntId && huntId === recording.huntId && recording.status !== 'paused';
    for (const position of isSearching ? positions : []) {
      const { suggestion, warning } = checkPosition(position);
      if (suggestion) lastPermittedPosition = position;
      if (warning && !entryPositions.has(warning.permission.id)) {
        entryPositions.set(warning.permission.id, position);
      }
    }
    publishWarning();
  }

  function checkCurrentFix(): void {
    const fix = locationService.getCurrentFix();
    checkPositions(recordingStore.getState().huntId, fix ? [fix] : []);
  }

  const unsubscribeFunctions = [
    locationService.store.subscribe(checkCurrentFix),
    stores.permission.subscribe(checkCurrentFix),
    recordingStore.subscribe(({ huntId }, previous) => {
      if (huntId === previous.huntId) return;
      entryPositions.clear();
      dismissedKeys.clear();
      lastPermittedPosition = null;
      checkCurrentFix();
    }),
  ];
  closeSignal.addEventListener('abort', () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  });
  checkCurrentFix();

  return {
    store,
    checkPositions,
    dismissWarning() {
      const { warning } = store.getState();
      if (warning) dismissedKeys.add(getWarningKey(warning));
      publishWarning();
    },
  };
}
