import { useCallback, useSyncExternalStore, type ReactElement } from 'react';

import { getTestEmail, type TestUser } from '../host/hostState';
import { useAppProcess, useHostState, usePreview } from '../usePreview';
import { EraseButton } from './EraseButton';
import { OptionGroup } from './OptionGroup';
import { PanelButton } from './PanelButton';
import { PanelSection } from './PanelSection';

const USER_OPTIONS = [
  { value: 'sample', label: 'Sample user' },
  { value: 'new', label: 'New user' },
] as const;

/** While the app is not running, this is the address of the last test login. */
function useSignedInEmail(emailTag: string): string | null {
  const user = useHostState((state) => state.user);
  const sessionStore = useAppProcess().app?.services.sessionService.store;
  const session = useSyncExternalStore(
    useCallback(
      (listener) => sessionStore?.subscribe(listener) ?? (() => undefined),
      [sessionStore],
    ),
    () => sessionStore?.getState(),
  );
  if (session) return session.status === 'signedIn' ? session.user.email : null;
  return user === 'new' || user === 'sample' ? getTestEmail(user, emailTag) : null;
}

export function UserSection(): ReactElement {
  const { control } = usePreview();
  const emailTag = useHostState((state) => state.emailTag);
  const email = useSignedInEmail(emailTag);
  const selectedOption = USER_OPTIONS.find(({ value }) => getTestEmail(value, emailTag) === email);

  return (
    <PanelSection title="User" status={email ?? 'Signed out'}>
      <OptionGroup<TestUser | undefined>
        label="Test login"
        isLabelHidden
        options={USER_OPTIONS}
        value={selectedOption?.value}
        onChange={(user) => user && control.switchUser(user)}
      />
      <div className="flex flex-wrap gap-2">
        <PanelButton label="Expire the session" onClick={control.expireSession} />
        <EraseButton
          label="Lose the phone"
          warning="This erases the phone. Signing in again brings back what was synced."
          confirmLabel="Erase the phone"
          onConfirm={control.erasePhone}
        />
        <EraseButton
          label="Reset to first launch"
          warning="This erases the phone and starts both test users afresh."
          confirmLabel="Erase and reset"
          onConfirm={control.resetToFirstLaunch}
        />
      </div>
    </PanelSection>
  );
}
