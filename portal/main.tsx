import './configureZod';
import './styles.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { RouterProvider } from 'react-router/dom';

import { queryClient } from './api/queryClient';
import { i18n } from './i18n/i18n';
import { router } from './router';

const container = document.getElementById('root');
if (!container) throw new Error('Cannot render the portal: #root is missing');

createRoot(container).render(
  <I18nextProvider i18n={i18n}>
    <QueryClientProvider client={queryClient}>
      <RouterProvider router={router} />
    </QueryClientProvider>
  </I18nextProvider>,
);
