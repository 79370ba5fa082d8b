import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Adapters } from '../../adapters/adapters';
import { AdaptersContext, ServicesContext } from '../../hooks/useServices';
import { TapGuardContext } from '../../hooks/useTapGuard';
import { ToastStoreContext } from '../../hooks/useToast';
import { i18n } from '../../i18n/i18n';
import type { Services } from '../../services/createServices';
import { createTapGuardStore } from '../../store/tapGuardStore';
import { createToastStore } from '../../store/toastStore';

export interface AppDependencies {
  adapters: Adapters;
  services: Services;
}

export function AppProviders({
  adapters,
  services,
  children,
}: PropsWithChildren<AppDependencies>): ReactElement {
  const [toastStore] = useState(() => createToastStore(adapters.uiClock));
  const [tapGuardStore] = useState(createTapGuardStore);

  return (
    <I18nextProvider i18n={i18n}>
      <AdaptersContext value={adapters}>
        <ServicesContext value={services}>
          <ToastStoreContext value={toastStore}>
            <TapGuardContext value={tapGuardStore}>{children}</TapGuardContext>
          </ToastStoreContext>
        </ServicesContext>
      </AdaptersContext>
    </I18nextProvider>
  );
}
