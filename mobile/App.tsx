import './global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders, type AppDependencies } from './components/layout/AppProviders';

const routeContext = require.context('./app');

export function App({ adapters, services }: AppDependencies): ReactElement {
  return (
    <AppProviders adapters={adapters} services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
