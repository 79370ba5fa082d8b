/** `other` leaves the choice of app and recipient to the system's share sheet. */
export type ShareTarget = { channel: 'mail' | 'sms'; address: string } | { channel: 'other' };

export interface ShareMessage {
  target: ShareTarget;
  /** An SMS omits it, so `body` must be complete by itself. */
  subject: string;
  body: string;
}

/** Only iOS reports a dismissal. Neither platform reports delivery. */
export type ShareResult = 'shared' | 'dismissed';

/** The phone's own composers and share sheet. The user sends from there. */
export interface ShareSheet {
  /**
   * Opens the share sheet when the phone has no composer for the channel. On iOS the promise can
   * stay pending forever: React Native drops the result when the user cancels in the chosen app.
   */
  shareMessage(message: ShareMessage): Promise<ShareResult>;
  /** `uri` must be a local file. A dismissal resolves like a success. */
  shareFile(file: { uri: string; fileName: string; mimeType: string }): Promise<void>;
}
