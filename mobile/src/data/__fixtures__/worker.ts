import type { Worker } from '@hitohi/core/entities/worker';

export function aWorker(id = 'worker'): Worker {
  return {
    id,
    registrationNumber: '000101',
    authSubject: null,
    displayName: 'Aoi Tanaka',
    language: 'en',
    homeLat: null,
    homeLng: null,
    homeLabel: null,
    pushToken: null,
    mutedNotices: [],
    weeklyPayEligible: true,
    suspended: false,
    birthDate: null,
    hoursCap: null,
    createdAt: '2026-04-01T00:00:00.000Z',
  };
}
