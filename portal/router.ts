import { PORTAL_PATH } from '@furrow/core';
import { createBrowserRouter } from 'react-router';

import { RootLayout } from './components/layout/RootLayout';
import { ProGate } from './components/pro/ProGate';
import { LoadingView } from './components/ui/LoadingView';
import { CrashPage, NotFoundPage } from './pages/ErrorPages';
import { FeaturesPage } from './pages/FeaturesPage';
import { OverlayListPage } from './pages/OverlayListPage';
import { VerifyPage } from './pages/VerifyPage';

export const router = createBrowserRouter(
  [
    {
      Component: RootLayout,
      ErrorBoundary: CrashPage,
      HydrateFallback: LoadingView,
      children: [
        {
          Component: ProGate,
          children: [
            { index: true, Component: OverlayListPage },
            {
              path: 'overlays/new',
              lazy: {
                Component: async () => (await import('./pages/NewOverlayPage')).NewOverlayPage,
              },
            },
            {
              path: 'overlays/:id',
              lazy: {
                Component: async () => (await import('./pages/EditOverlayPage')).EditOverlayPage,
              },
            },
          ],
        },
        { path: 'pro', Component: FeaturesPage },
        { path: 'verify', Component: VerifyPage },
        { path: '*', Component: NotFoundPage },
      ],
    },
  ],
  { basename: PORTAL_PATH },
);
