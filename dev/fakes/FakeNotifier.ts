import type { CancelTimeout, Clock } from '@furrow/mobile/adapters/clock/clock';
import type { LocalNotification, Notifier } from '@furrow/mobile/adapters/notifier/notifier';
import { createStore } from 'zustand/vanilla';

export class FakeNotifier implements Notifier {
  readonly store = createStore<{ shownNotifications: LocalNotification[] }>(() => ({
    shownNotifications: [],
  }));
  private readonly cancelTimeoutById = new Map<string, CancelTimeout>();

  constructor(private readonly clock: Clock) {}

  requestPermission(): Promise<void> {
    return Promise.resolve();
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    const { id, delayMs } = notification;
    const showNotification = (): void =>
      this.store.setState({
        shownNotifications: [...this.getOtherNotifications(id), notification],
      });
    this.cancelTimeoutById.get(id)?.();
    this.cancelTimeoutById.set(id, this.clock.startTimeout(showNotification, delayMs));
  }

  async cancelNotification(id: string): Promise<void> {
    this.cancelTimeoutById.get(id)?.();
    this.store.setState({ shownNotifications: this.getOtherNotifications(id) });
  }

  cancelAllNotifications(): void {
    for (const cancelTimeout of this.cancelTimeoutById.values()) cancelTimeout();
    this.store.setState({ shownNotifications: [] });
  }

  private getOtherNotifications(id: string): LocalNotification[] {
    return this.store.getState().shownNotifications.filter((shown) => shown.id !== id);
  }
}
