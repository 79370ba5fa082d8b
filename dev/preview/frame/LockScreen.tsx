import type { ReactElement } from 'react';

import { PanelButton } from '../panel/PanelButton';
import { useAppProcess, useFormattedTime, usePreview } from '../usePreview';
import { NotificationList } from './NotificationList';
import { DATE_FORMAT, TIME_FORMAT } from './timeFormats';

export function LockScreen(): ReactElement {
  const { control } = usePreview();
  const isKilled = useAppProcess().status === 'killed';
  const date = useFormattedTime(DATE_FORMAT);
  const time = useFormattedTime(TIME_FORMAT);

  return (
    <section
      aria-label="Lock screen"
      className="absolute inset-0 flex flex-col items-center bg-background bg-gradient-to-b from-accent/25 to-60% px-4 pb-16 pt-24 text-center"
    >
      <p className="font-medium text-lg text-secondary">{date}</p>
      <p className="font-display text-[84px] tabular-nums leading-none">{time}</p>
      <div className="flex w-full flex-1 items-end justify-center pb-6">
        <NotificationList
          emptyText={isKilled ? 'Furrow is not running.' : 'Furrow is running in the background.'}
        />
      </div>
      <PanelButton
        label="Open Furrow"
        isPrimary
        onClick={() => (isKilled ? control.relaunchApp() : control.setIsInForeground(true))}
      />
    </section>
  );
}
