import { expect, test } from 'vitest';

import { FakeIdentityProvider } from '../../../../../dev/fakes/FakeIdentityProvider';
import { generateTestEmail } from '../../../../../dev/server/testLogin';
import { RATE_LIMITS } from '../../../../../server/http/rateLimits';
import { relaunchPhone, setUpSignInServer } from '../../../../test-utils/signInApps';
import { getSignInProblem } from '../signInFailure';

const {
  server,
  serverClock,
  createSignedOutPhone,
  createSignedInPhone,
  isTokenValid,
  requestLink,
} = await setUpSignInServer({ rateLimits: { ...RATE_LIMITS, pendingLinksPerMailbox: 1 } });

async function requestLinkRemotely(email = generateTestEmail()) {
  return requestLink(await createSignedOutPhone(), email);
}

test('signs in by a link that was requested before a relaunch', async () => {
  const email = generateTestEmail();
  const phone = await createSignedOutPhone();
  const token = await requestLink(phone, email);
  const relaunchedPhone = await relaunchPhone(phone);

  await relaunchedPhone.authService.openLink(token);

  expect(relaunchedPhone.session).toMatchObject({ status: 'signedIn', user: { email } });
});

test.each(['google', 'apple'])('signs in with %s', async (name) => {
  const phone = await createSignedOutPhone();
  const provider = new FakeIdentityProvider(name, phone.adapters.apiClient, async () =>
    generateTestEmail(),
  );

  await phone.authService.submitProof(await provider.requestProof(), 'signIn');

  expect(phone.session).toMatchObject({ status: 'signedIn', user: { authProvider: name } });
});

test('asks before using a link for another address than the requested one', async () => {
  const phone = await createSignedOutPhone();
  await requestLink(phone, generateTestEmail());

  await phone.authService.openLink(await requestLinkRemotely());

  expect(phone.attempt.status).toBe('unconfirmed');
  expect(phone.session.status).toBe('signedOut');
});

test('completes onboarding with a sign-in', async () => {
  const phone = await createSignedOutPhone();
  await phone.authService.openLink(await requestLinkRemotely());

  await phone.authService.confirmAttempt();

  expect(await phone.onboardingService.isCompleted()).toBe(true);
});

test('keeps recording when a link of another account arrives', async () => {
  const phone = await createSignedInPhone();
  await phone.account.recordingService.startHunt();

  await phone.authService.openLink(await requestLinkRemotely());

  expect(phone.attempt.status).toBe('unconfirmed');
  expect(phone.account.recordingService.store.getState().status).toBe('recording');
});

test('switches accounts after a confirmation', async () => {
  const email = generateTestEmail();
  const phone = await createSignedInPhone();
  await phone.authService.openLink(await requestLinkRemotely(email));

  await phone.authService.confirmAttempt();

  expect(phone.session.user.email).toBe(email);
});

test('revokes the session of a declined link', async () => {
  const phone = await createSignedInPhone();
  await phone.authService.openLink(await requestLinkRemotely());
  const { sessionToken } = phone.attempt.session;

  await phone.authService.discardAttempt();

  await expect.poll(() => isTokenValid(sessionToken)).toBe(false);
});

test('accepts a link of the open account without asking', async () => {
  const phone = await createSignedInPhone();

  await phone.authService.openLink(await requestLinkRemotely(phone.session.user.email));

  expect(phone.attempt.status).toBe('signedIn');
});

test('reports an expired link', async () => {
  const phone = await createSignedOutPhone();
  const token = await requestLink(phone, generateTestEmail());
  serverClock.advanceBy(15 * 60_000);

  await phone.authService.openLink(token);

  expect(phone.attempt.problem.failure).toBe('linkExpired');
});

test('stays signed in when a used link is opened again', async () => {
  const phone = await createSignedOutPhone();
  const token = await requestLink(phone, generateTestEmail());
  await phone.authService.openLink(token);

  await phone.authService.openLink(token);

  expect(phone.attempt.problem.failure).toBe('linkUsed');
  expect(phone.session.status).toBe('signedIn');
});

test('reports an invalid link', async () => {
  const phone = await createSignedOutPhone();

  await phone.authService.openLink('truncated');

  expect(phone.attempt.problem.failure).toBe('linkInvalid');
});

test('retries a link that was opened offline', async () => {
  const phone = await createSignedOutPhone();
  const token = await requestLink(phone, generateTestEmail());
  phone.adapters.connectivity.setIsOnline(false);
  await phone.authService.openLink(token);
  phone.adapters.connectivity.setIsOnline(true);

  await phone.authService.submitProof(phone.attempt.proof, phone.attempt.intent);

  expect(phone.session.status).toBe('signedIn');
});

test('reports how long to wait after too many links', async () => {
  const email = generateTestEmail();
  const phone = await createSignedOutPhone();
  await requestLink(phone, email);

  const problem = await requestLink(phone, email).catch(getSignInProblem);

  expect(problem).toEqual({ failure: 'rateLimited', retryAfterMinutes: 1 });
});

async function submitUnhostedGoogleProof(phone, email) {
  const credential = await server.google.issueCredential(email, { hd: undefined });
  await phone.authService.submitProof({ provider: 'google', ...credential }, 'signIn');
}

test('offers a link for a mailbox that Google does not host', async () => {
  const email = generateTestEmail();
  const phone = await createSignedOutPhone();

  await submitUnhostedGoogleProof(phone, email);

  expect(phone.attempt).toEqual({
    status: 'linkRequired',
    linkRequest: { email, intent: 'signIn' },
  });
});

test('opens the same account with Google once a link has confirmed its address', async () => {
  const email = generateTestEmail();
  const [phone, nextPhone] = [await createSignedOutPhone(), await createSignedOutPhone()];
  await submitUnhostedGoogleProof(phone, email);
  await phone.authService.openLink(await requestLink(phone, email));

  await submitUnhostedGoogleProof(nextPhone, email);

  expect(nextPhone.session).toMatchObject({ status: 'signedIn', user: phone.session.user });
});
