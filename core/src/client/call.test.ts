import { afterEach, describe, expect, it, vi } from 'vitest';
import { workerApi } from '../contract/worker';
import { CALL_TIMEOUT_MS, createCaller, encodeCall, type Transport } from './call';

const callHealth = (transport: Transport) =>
  createCaller(transport, () => 'en')(workerApi.health, {});
const answering = (status: number, data: unknown) => callHealth(async () => ({ status, data }));

afterEach(() => vi.useRealTimers());

describe('encoding a call', () => {
  it('keeps typed text inside its own query field, and leaves out what is blank', () => {
    const search = { lat: 35, lng: 139, q: 'a&b=c #', category: [], from: undefined };
    expect(encodeCall(workerApi.searchJobs, search).url).toBe(
      '/jobs?lat=35&lng=139&q=a%26b%3Dc%20%23',
    );
  });

  it('puts named fields in the path and the rest in the body', () => {
    expect(encodeCall(workerApi.applyToJob, { id: 'a/b', confirmed: true })).toEqual({
      url: '/jobs/a%2Fb/apply',
      body: { confirmed: true },
    });
  });
});

describe('an answer', () => {
  it('may hold fields from a newer server', async () => {
    expect(await answering(200, { status: 'ok', uptime: 5 })).toEqual({ status: 'ok' });
  });

  it.each([
    [400, false],
    [409, false],
    [429, true],
    [503, true],
  ])('with status %i is a refusal, worth repeating: %s', async (status, retryable) => {
    const refused = answering(status, { error: { code: 'no', message: 'No.' } });
    await expect(refused).rejects.toMatchObject({ status, message: 'No.', retryable });
  });

  it.each([200, 401, 502])('from a Wi-Fi sign-in page, with %i, is not ours', async (status) => {
    await expect(answering(status, '<html>')).rejects.toMatchObject({
      status: null,
      code: 'unreachable',
    });
  });

  it('that takes ten seconds is given up', async () => {
    vi.useFakeTimers();
    const failure = callHealth(
      ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    ).catch((error) => error);
    await vi.advanceTimersByTimeAsync(CALL_TIMEOUT_MS);
    expect(await failure).toMatchObject({ code: 'timeout', retryable: true });
  });
});
