import type { ReactElement } from 'react';

import { AppIcon } from '../AppIcon';
import { PHONE_FRAME_NAME } from '../phoneFrameName';
import { useAppProcess } from '../usePreview';
import { LockScreen } from './LockScreen';
import { SystemBars } from './SystemBars';
import { SystemPrompt } from './SystemPrompt';

/** The app runs in a frame, which confines its modals and its window dimensions to the phone. */
export function PhoneScreen(): ReactElement {
  const { status, launchCount, launchRoute, app } = useAppProcess();
  const isInForeground = status === 'foreground';

  return (
    <div className="relative size-full bg-background">
      {status !== 'killed' && (
        <iframe
          key={launchCount}
          name={PHONE_FRAME_NAME}
          title="Furrow on the phone"
          src={launchRoute}
          className={`size-full ${isInForeground ? '' : 'invisible'}`}
        />
      )}
      {isInForeground && !app && (
        <div
          role="status"
          className="absolute inset-0 flex flex-col items-center justify-center gap-4 bg-background"
        >
          <AppIcon sizePx={88} />
          <p className="text-sm text-secondary">Opening Furrow…</p>
        </div>
      )}
      {!isInForeground && <LockScreen />}
      <SystemPrompt />
      <SystemBars />
    </div>
  );
}
