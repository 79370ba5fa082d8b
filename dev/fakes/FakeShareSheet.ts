import type {
  ShareMessage,
  ShareResult,
  ShareSheet,
} from '@furrow/mobile/adapters/shareSheet/shareSheet';

type SharedFile = Parameters<ShareSheet['shareFile']>[0];

export class FakeShareSheet implements ShareSheet {
  /** What the user does in the composer. */
  result: ShareResult = 'shared';
  readonly sentMessages: ShareMessage[] = [];
  readonly sharedFiles: SharedFile[] = [];

  async shareMessage(message: ShareMessage): Promise<ShareResult> {
    if (this.result === 'shared') this.sentMessages.push(message);
    return this.result;
  }

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}
