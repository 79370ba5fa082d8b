import type { ServiceAdapters } from '@furrow/mobile/adapters/adapters';
import type { Services } from '@furrow/mobile/services/createServices';

import { getTestEmail } from '../host/hostState';
import type { PreviewHost } from '../host/previewHost';
import { loadSampleUser } from './loadSampleUser';

/** Signs `user` in through the dev server's test login, if `isSignInPending`. */
export async function signInTestUser(
  { store, devServer }: PreviewHost,
  adapters: ServiceAdapters,
  { onboardingService, sessionService }: Services,
): Promise<void> {
  const { user, emailTag, isSignInPending, isSamplePreloaded } = store.getState();
  if (user === 'firstLaunch' || !isSignInPending) return;

  await onboardingService.completeOnboarding();
  if (user !== 'signedOut') {
    const hasSampleData = user === 'sample';
    const session = await devServer.createSession({
      email: getTestEmail(user, emailTag),
      hasSampleData,
    });
    if (hasSampleData && isSamplePreloaded) await loadSampleUser(adapters, session.user.id);
    await sessionService.loadAccount();
    await sessionService.startSession(session);
  }
  store.setState({ isSignInPending: false });
}
