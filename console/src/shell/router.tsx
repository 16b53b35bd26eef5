import { CONSOLE_PATH } from '@hitohi/core/contract/console';
import type { ComponentType } from 'react';
import { createBrowserRouter, Navigate, type RouteObject } from 'react-router';
import { Loading } from '../components/States';
import { Crashed, NotFound } from './DeadEnds';
import { Gate } from './Gate';

/** A folder of `pages/` with a `route.ts` opens at its own name, and at `name/:id` for a record. */
const pages = Object.entries(
  import.meta.glob<{ Component: ComponentType }>('../pages/*/route.ts'),
).map(([file, lazy]): RouteObject => ({ path: `${file.split('/').at(-2)}/:id?`, lazy }));

export const router = createBrowserRouter(
  [
    {
      Component: Gate,
      ErrorBoundary: Crashed,
      children: [
        {
          // A page that crashes leaves the top bar standing.
          ErrorBoundary: Crashed,
          HydrateFallback: Loading,
          children: [
            { index: true, element: <Navigate to="/today" replace /> },
            ...pages,
            { path: '*', Component: NotFound },
          ],
        },
      ],
    },
  ],
  { basename: CONSOLE_PATH },
);
