import { WearSession } from '../../../modules/wear-session';
import type { WearLocationProvider } from '../locationProvider';

export const nativeLocationProvider: WearLocationProvider = {
  hasPermission: () => WearSession.hasLocationPermission(),
  requestPermission: () => WearSession.requestLocationPermission(),
  startUpdates: ({ title, text }) => WearSession.startLocationService(title, text),
  stopUpdates: () => WearSession.stopLocationService(),

  onFix(listener) {
    const subscription = WearSession.addListener('onLocationFix', listener);
    return () => subscription.remove();
  },
};
