import type { ServiceAdapters } from '@furrow/mobile/adapters/adapters';
import type { Services } from '@furrow/mobile/services/createServices';
import { createOnboardingService } from '@furrow/mobile/services/onboarding/onboardingService';

import { buildFakeSession } from '../../fakes/buildFakeSession';
import { SAMPLE_USER_ID } from '../../sampleData/sampleManifest';
import type { World } from '../world/world';
import { loadSampleUser } from './loadSampleUser';

const POLL_INTERVAL_MS = 50;

/** Signs the world's user in. On a first launch it waits until onboarding has been completed. */
export async function handInSession(
  { store }: World,
  adapters: ServiceAdapters,
  { sessionService }: Services,
): Promise<void> {
  const { user } = store.getState();
  const onboardingService = createOnboardingService(adapters);
  if (user !== 'firstLaunch') await onboardingService.finishStep('camera');
  while (!(await onboardingService.isCompleted())) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }

  if (user === 'sample') await loadSampleUser(adapters);
  await sessionService.loadAccount();
  const session = user === 'sample' ? buildFakeSession(SAMPLE_USER_ID) : buildFakeSession();
  await sessionService.startSession(session);
  store.setState({ isSignInPending: false });
}
