import '@fontsource/m-plus-1p/400.css';
import '@fontsource/m-plus-1p/700.css';
import './styles.css';
import { queryClient } from '@hitohi/console/src/data/api';
import { QueryClientProvider } from '@tanstack/react-query';
import { invariant } from 'es-toolkit';
import { createRoot } from 'react-dom/client';
import { DevPage } from './DevPage';

const root = document.getElementById('root');
invariant(root, 'index.html has no #root');

createRoot(root).render(
  <QueryClientProvider client={queryClient}>
    <DevPage />
  </QueryClientProvider>,
);
