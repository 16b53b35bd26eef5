import '@fontsource/m-plus-1p/400.css';
import '@fontsource/m-plus-1p/700.css';
import './styles.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { invariant } from 'es-toolkit';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { Toasts } from './components/Toasts';
import { queryClient } from './data/api';
import { router } from './shell/router';

const root = document.getElementById('root');
invariant(root, 'index.html has no #root');

createRoot(root).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <Toasts>
        <RouterProvider router={router} />
      </Toasts>
    </QueryClientProvider>
  </StrictMode>,
);
