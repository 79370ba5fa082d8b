import type { LocationFix } from '@furrow/core';
import type { LocationAccess } from '@furrow/mobile/adapters/location/locationProvider';

import { FakeLocationProvider } from '../../fakes/FakeLocationProvider';
import { getCurrentFix } from '../host/gpsReceiver';
import type { HostState } from '../host/hostState';
import type { PreviewHost } from '../host/previewHost';

const FULL_ACCESS: LocationAccess = {
  permission: 'always',
  canAskAgain: true,
  isPrecise: true,
  isServiceEnabled: true,
};

const ACCESS_BY_SETTING: Record<HostState['locationAccess'], LocationAccess> = {
  always: FULL_ACCESS,
  undetermined: { ...FULL_ACCESS, permission: 'undetermined' },
  whileInUse: { ...FULL_ACCESS, permission: 'whileInUse' },
  approximate: { ...FULL_ACCESS, permission: 'whileInUse', isPrecise: false },
  denied: { ...FULL_ACCESS, permission: 'denied', canAskAgain: false },
  switchedOff: { ...FULL_ACCESS, isServiceEnabled: false },
};

/** Takes its access from the host's settings, and asks for it with system prompts. */
export class PreviewLocationProvider extends FakeLocationProvider {
  constructor(
    private readonly host: PreviewHost,
    exitSignal: AbortSignal,
  ) {
    super();
    const applyState = (state: HostState): void => {
      this.access = ACCESS_BY_SETTING[state.locationAccess];
      this.isBackgroundTaskRegistered = state.isLocationTaskRegistered;
    };
    applyState(host.store.getState());
    exitSignal.addEventListener('abort', host.store.subscribe(applyState));
  }

  override async requestWhileInUsePermission(): Promise<void> {
    if (this.access.permission !== 'undetermined') return;
    await this.host.systemPrompts.showPrompt({
      title: 'Allow “Furrow” to use your location?',
      message: 'Furrow uses it to draw your trail and mark your findspots.',
      options: [
        { label: 'Allow while using app', changes: { locationAccess: 'whileInUse' } },
        { label: 'Allow approximate location', changes: { locationAccess: 'approximate' } },
        { label: 'Don’t allow', changes: { locationAccess: 'denied' } },
      ],
    });
  }

  override async requestAlwaysPermission(): Promise<void> {
    if (this.host.store.getState().locationAccess !== 'whileInUse') return;
    await this.host.systemPrompts.showPrompt({
      title: 'Allow “Furrow” to use your location when you are not using the app?',
      message: 'Your trail keeps recording with the phone in your pocket.',
      options: [
        { label: 'Change to always allow', changes: { locationAccess: 'always' } },
        { label: 'Keep only while using', changes: {} },
      ],
    });
  }

  override async startBackgroundUpdates(): Promise<void> {
    await super.startBackgroundUpdates();
    this.host.store.setState({ isLocationTaskRegistered: true });
  }

  override async stopBackgroundUpdates(): Promise<void> {
    this.host.store.setState({ isLocationTaskRegistered: false });
  }

  /** Reports the current position at once, so that it is known even while the clock is stopped. */
  override async watchPosition(listener: (fix: LocationFix) => void): Promise<() => void> {
    const stopWatching = await super.watchPosition(listener);
    const fix = getCurrentFix(this.host.store.getState());
    if (fix) listener(fix);
    return stopWatching;
  }
}
