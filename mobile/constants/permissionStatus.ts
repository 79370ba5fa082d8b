export const PERMISSION_STATUS_STYLES = {
  granted: { tone: 'success', icon: 'checkmark' },
  copy: { tone: 'token', icon: 'copy-outline' },
  paper: { tone: 'token', icon: 'document-outline' },
  verbal: { tone: 'token', icon: 'chatbubble-outline' },
  requested: { tone: 'accent', icon: 'time-outline' },
  draft: { tone: 'info', icon: 'create-outline' },
  expired: { tone: 'neutral', icon: 'hourglass-outline' },
  declined: { tone: 'error', icon: 'close' },
  revoked: { tone: 'warning', icon: 'ban-outline' },
} as const;
