import type { ServiceAdapters } from '../../adapters/adapters';
import type { LocationService } from '../location/locationService';
import { createDeviceState } from '../storage/storedState';

export const ONBOARDING_STEPS = ['privacy', 'location', 'background', 'camera'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export interface OnboardingService {
  isCompleted(): Promise<boolean>;
  completeOnboarding(): Promise<void>;
  /** Shows the system prompt that belongs to `step`, if it has one. */
  requestPermission(step: OnboardingStep): Promise<void>;
  /** Resolves to the next step. After the last one it stores the completion and resolves to null. */
  finishStep(step: OnboardingStep): Promise<OnboardingStep | null>;
}

export function createOnboardingService(
  { keyValueStore, cameraPermission }: ServiceAdapters,
  locationService: LocationService,
): OnboardingService {
  const storedCompletion = createDeviceState(keyValueStore, 'isOnboardingCompleted');

  const completeOnboarding = (): Promise<void> => storedCompletion.writeState(true);

  return {
    completeOnboarding,
    isCompleted: storedCompletion.loadState,

    async requestPermission(step) {
      if (step === 'location') await locationService.requestWhileInUsePermission();
      if (step === 'background') await locationService.requestAlwaysPermission();
      if (step === 'camera') await cameraPermission.requestAccess();
    },

    async finishStep(step) {
      switch (step) {
        case 'privacy':
          return 'location';
        case 'location': {
          // Both platforms offer "always" only as an upgrade from "while in use".
          const { permission } = await locationService.refreshAccess();
          return permission === 'whileInUse' ? 'background' : 'camera';
        }
        case 'background':
          return 'camera';
        case 'camera':
          await completeOnboarding();
          return null;
      }
    },
  };
}
