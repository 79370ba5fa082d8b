import type { CancelTimeout, Clock } from '@furrow/mobile/adapters/clock/clock';
import type { LocalNotification, Notifier } from '@furrow/mobile/adapters/notifier/notifier';
import { createEmitter } from '@furrow/mobile/utils/createEmitter';
import { createStore } from 'zustand/vanilla';

export class FakeNotifier implements Notifier {
  readonly store = createStore<{ shownNotifications: LocalNotification[] }>(() => ({
    shownNotifications: [],
  }));
  private readonly cancelTimeoutById = new Map<string, CancelTimeout>();
  private readonly pressEmitter = createEmitter<LocalNotification['route']>();
  readonly onNotificationPress = this.pressEmitter.addListener;

  constructor(private readonly clock: Clock) {}

  requestPermission(): Promise<void> {
    return Promise.resolve();
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    const { id, atMs } = notification;
    const delayMs = atMs - this.clock.getNowMs();
    const showNotification = (): void =>
      this.store.setState({
        shownNotifications: [...this.getOtherNotifications(id), notification],
      });
    this.cancelTimeoutById.get(id)?.();
    if (delayMs <= 0) showNotification();
    else this.cancelTimeoutById.set(id, this.clock.startTimeout(showNotification, delayMs));
  }

  async cancelNotification(id: string): Promise<void> {
    this.cancelTimeoutById.get(id)?.();
    this.store.setState({ shownNotifications: this.getOtherNotifications(id) });
  }

  pressNotification({ id, route }: LocalNotification): void {
    this.store.setState({ shownNotifications: this.getOtherNotifications(id) });
    this.pressEmitter.emitEvent(route);
  }

  cancelAllNotifications(): void {
    for (const cancelTimeout of this.cancelTimeoutById.values()) cancelTimeout();
    this.store.setState({ shownNotifications: [] });
  }

  private getOtherNotifications(id: string): LocalNotification[] {
    return this.store.getState().shownNotifications.filter((shown) => shown.id !== id);
  }
}
