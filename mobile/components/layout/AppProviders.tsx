import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Adapters } from '../../adapters/adapters';
import { AdaptersContext, ServicesContext } from '../../hooks/useServices';
import { i18n } from '../../i18n/i18n';
import type { Services } from '../../services/createServices';

export interface AppDependencies {
  adapters: Adapters;
  services: Services;
}

export function AppProviders({
  adapters,
  services,
  children,
}: PropsWithChildren<AppDependencies>): ReactElement {
  return (
    <I18nextProvider i18n={i18n}>
      <AdaptersContext value={adapters}>
        <ServicesContext value={services}>{children}</ServicesContext>
      </AdaptersContext>
    </I18nextProvider>
  );
}
