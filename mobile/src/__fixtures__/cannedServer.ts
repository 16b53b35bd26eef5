import type { JobHit } from '@hitohi/core/entities/job';
import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import { aWorker } from '../data/__fixtures__/worker';

interface CannedServer {
  /** By path. A path that has none cannot be reached. */
  replies: Record<string, unknown>;
  requests: () => AxiosRequestConfig[];
  push: (event: object) => void;
}

/** Answers axios and the socket in process, since a phone's Jest preset has no network. */
export function startCannedServer(jobs: JobHit[]): CannedServer {
  const worker = aWorker();
  const replies: CannedServer['replies'] = {
    '/agency': { name: 'Agency', phone: '03-5555-0100', registrationUrl: 'https://hitohi.invalid' },
    '/auth/code': { channel: 'sms' },
    '/auth/verify': { registered: true, token: 'session-token', worker },
    '/me': { worker },
    '/jobs': { jobs, truncated: false },
    '/applications': { applications: [] },
    '/notices': { notices: [], next: null, unread: 0 },
  };
  const adapter = jest.fn<AxiosAdapter>((config) => {
    const data = replies[config.url?.split('?')[0] ?? ''];
    return Promise.resolve({ status: 200, statusText: 'OK', headers: {}, config, data });
  });
  axios.defaults.adapter = adapter;

  const listeners = new Map<string, (event: { data: string }) => void>();
  const socket = { addEventListener: listeners.set.bind(listeners), send() {}, close() {} };
  Object.assign(globalThis, { WebSocket: jest.fn(() => socket) });

  return {
    replies,
    requests: () => adapter.mock.calls.map(([request]) => request),
    push: (event) => act(() => listeners.get('message')?.({ data: JSON.stringify(event) })),
  };
}
