/** Each status has its own icon, so that none depends on color alone. */
export const SYNC_STATUS_STYLES = {
  synced: { icon: 'cloud-done-outline', tone: 'success' },
  syncing: { icon: 'sync-outline', tone: 'info' },
  waiting: { icon: 'time-outline', tone: 'accent' },
  offline: { icon: 'cloud-offline-outline', tone: 'neutral' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
} as const;
