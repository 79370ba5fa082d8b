import type { ReactElement } from 'react';

import { NotificationList } from '../frame/NotificationList';
import { PanelSection } from './PanelSection';

export function NotificationSection(): ReactElement {
  return (
    <PanelSection title="Notifications">
      <NotificationList emptyText="None showing. Turn the GPS signal off during a hunt to get one." />
    </PanelSection>
  );
}
