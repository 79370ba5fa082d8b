import type { ReactElement } from 'react';

import { WatchSection } from '../watch/WatchSection';
import { AccessSection } from './AccessSection';
import { ClockSection } from './ClockSection';
import { FieldSection } from './FieldSection';
import { MailSection } from './MailSection';
import { NotificationSection } from './NotificationSection';
import { PhoneSection } from './PhoneSection';
import { PortalSection } from './PortalSection';
import { ProSection } from './ProSection';
import { ShareSection } from './ShareSection';
import { UserSection } from './UserSection';

export function ControlPanel(): ReactElement {
  return (
    <aside aria-label="Preview controls" className="flex flex-col gap-3">
      <UserSection />
      <PortalSection />
      <MailSection />
      <FieldSection />
      <ClockSection />
      <WatchSection />
      <PhoneSection />
      <AccessSection />
      <ProSection />
      <ShareSection />
      <NotificationSection />
    </aside>
  );
}
