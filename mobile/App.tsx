import './global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Adapters } from './adapters/adapters';
import { AdaptersContext, ServicesContext } from './hooks/useServices';
import { i18n } from './i18n/i18n';
import type { Services } from './services/createServices';

const routeContext = require.context('./app');

interface AppProps {
  adapters: Adapters;
  services: Services;
}

export function App({ adapters, services }: AppProps): ReactElement {
  return (
    <I18nextProvider i18n={i18n}>
      <AdaptersContext value={adapters}>
        <ServicesContext value={services}>
          <ExpoRoot context={routeContext} />
        </ServicesContext>
      </AdaptersContext>
    </I18nextProvider>
  );
}
