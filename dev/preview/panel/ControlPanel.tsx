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

const GROUPS = [
  { id: 'hunt', title: 'Hunt', sections: [FieldSection, ClockSection] },
  {
    id: 'devices',
    title: 'Devices',
    sections: [PhoneSection, WatchSection, AccessSection, NotificationSection],
  },
  {
    id: 'account',
    title: 'Account',
    sections: [UserSection, ProSection, PortalSection],
  },
  { id: 'messages', title: 'Messages', sections: [MailSection, ShareSection] },
];

export function ControlPanel(): ReactElement {
  return (
    <aside aria-label="Preview controls" className="flex flex-col gap-3">
      <nav
        aria-label="Groups of controls"
        className="top-3 flex rounded-full border border-hairline bg-surface p-1 shadow-lg shadow-background min-[840px]:sticky min-[840px]:z-10"
      >
        {GROUPS.map(({ id, title }) => (
          <a
            key={id}
            href={`#${id}`}
            className="grid min-h-12 grow place-items-center rounded-full font-bold text-sm hover:bg-selection active:opacity-70 [@media(pointer:fine)]:min-h-9"
          >
            {title}
          </a>
        ))}
      </nav>
      {GROUPS.map(({ id, sections }) => (
        <div key={id} id={id} className="flex scroll-mt-[70px] flex-col gap-3">
          {sections.map((Section, index) => (
            <Section key={index} />
          ))}
        </div>
      ))}
    </aside>
  );
}
