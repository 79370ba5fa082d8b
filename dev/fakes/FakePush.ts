import type { PushMessage } from '@furrow/core';
import type { Push } from '@furrow/mobile/adapters/push/push';
import { createEmitter } from '@furrow/mobile/utils/createEmitter';

export class FakePush implements Push {
  /** Null while the app is not registered. */
  registeredToken: string | null = null;
  private readonly messageEmitter = createEmitter<PushMessage>();

  register(sessionToken: string): () => void {
    this.registeredToken = sessionToken;
    return () => {
      this.registeredToken = null;
    };
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    return this.messageEmitter.addListener(listener);
  }

  /** The message is lost unless the app is registered. */
  sendMessage(message: PushMessage): void {
    if (this.registeredToken !== null) this.messageEmitter.emitEvent(message);
  }
}
