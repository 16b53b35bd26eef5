import {
  CLOSE_BAD_MESSAGE,
  CLOSE_NO_HELLO,
  CLOSE_SIGNED_OUT,
  CLOSE_TOO_MANY_MESSAGES,
  CLOSE_UNAVAILABLE,
} from '@hitohi/core/contract/live';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { TOKYO_STATION } from '../db/__fixtures__/rows';
import { createApp } from '../http/app';
import { createLog } from '../log';
import { posting } from '../search/__fixtures__/postings';
import { listen, openSocket } from './__fixtures__/client';
import { createLiveHub } from './hub';
import { SOCKET_LIMITS, type SocketLimits } from './limits';
import type { LiveParts } from './protocol';
import { serveLive } from './routes';

const TOKEN = 'signed-in';
const REMOVED = { type: 'job_removed', jobId: 'job' } as const;

async function serve(limits: Partial<SocketLimits> = {}, parts: Partial<LiveParts> = {}) {
  const hub = createLiveHub();
  const app = createApp({ log: createLog('silent') });
  await serveLive(app, {
    hub,
    isHealthy: () => true,
    authenticate: async (token) => (token === TOKEN ? { workerId: 'w', sessionId: 's' } : null),
    limits: { ...SOCKET_LIMITS, ...limits },
    ...parts,
  });
  onTestFinished(() => app.close());
  return { app, hub, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
}

describe('saying hello', () => {
  it('closes on a token that is not signed in', async () => {
    const { url } = await serve();
    await expect(listen(url, 'unknown')).rejects.toThrow(String(CLOSE_SIGNED_OUT));
  });

  it.each([
    ['the feed is down', { isHealthy: () => false }],
    ['the token cannot be looked up', { authenticate: () => Promise.reject(new Error('down')) }],
  ])('signs nobody out while %s', async (_, parts) => {
    const { url } = await serve({}, parts);
    await expect(listen(url, TOKEN)).rejects.toThrow(String(CLOSE_UNAVAILABLE));
  });

  it('keeps a watch that was sent without waiting for ready', async () => {
    const { url, hub } = await serve();
    const client = await openSocket(url);
    client.send({ type: 'hello', token: TOKEN });
    await client.watch({ ...TOKYO_STATION, radius: 1 });
    await expect.poll(() => client.heard('ready')).toHaveLength(1);

    hub.tellWatchers('job', [TOKYO_STATION], REMOVED);
    await expect.poll(() => client.heard('job_removed')).toEqual([REMOVED]);
  });
});

describe('a bad message', () => {
  it.each([
    ['{', 'Send a JSON object as text.'],
    ['null', 'Send a JSON object as text.'],
    [Buffer.from('{}'), 'Send a JSON object as text.'],
    ['{"type":"shout"}', 'Missing or not valid: type.'],
    ['{"type":"watch","lat":91,"lng":0,"radius":2}', 'Missing or not valid: lat, radius.'],
    ['{"type":"watch","lat":35}', 'Give both lat and lng, or neither.'],
    ['{"type":"hello","token":"again"}', 'Say hello only once.'],
  ])('%s closes with its reason', async (frame, reason) => {
    const client = await listen((await serve()).url, TOKEN);
    client.socket.send(frame);
    expect(await client.closed).toEqual({ code: CLOSE_BAD_MESSAGE, reason });
  });

  it('of any shape, in place of hello, gets a clear close', async () => {
    const { url } = await serve();
    const value = fc.jsonValue({ maxDepth: 1 });
    const fields = { token: value, lat: value, lng: value, radius: value, jobId: value };
    const shaped = fc.record(
      { type: fc.constantFrom('hello', 'watch'), ...fields },
      { requiredKeys: ['type'] },
    );
    const frames = fc.oneof(
      fc.json(),
      fc.string(),
      shaped.map((message) => JSON.stringify(message)),
    );
    const isRefused = fc.asyncProperty(frames, async (frame) => {
      const client = await openSocket(url);
      client.socket.send(frame);
      const { code, reason } = await client.closed;
      expect([CLOSE_BAD_MESSAGE, CLOSE_SIGNED_OUT]).toContain(code);
      expect(reason).not.toBe('');
    });
    await fc.assert(isRefused, { seed: 7, numRuns: 150 });
  });
});

describe('a socket is dropped when it', () => {
  it('never says hello', async () => {
    const client = await openSocket((await serve({ helloMs: 20 })).url);
    expect((await client.closed).code).toBe(CLOSE_NO_HELLO);
  });

  it('sends too long a message', async () => {
    const client = await listen((await serve()).url, TOKEN);
    client.send({ type: 'watch', jobId: 'x'.repeat(SOCKET_LIMITS.messageBytes) });
    expect((await client.closed).code).toBe(1009);
  });

  it('sends too many messages', async () => {
    const client = await listen((await serve()).url, TOKEN);
    for (let sent = 0; sent < SOCKET_LIMITS.messagesPerHeartbeat; sent++) {
      client.send({ type: 'watch' });
    }
    expect((await client.closed).code).toBe(CLOSE_TOO_MANY_MESSAGES);
  });

  it('never reads', async () => {
    const { url, hub } = await serve({ heartbeatMs: 600_000 });
    const { socket } = await listen(url, TOKEN, { jobId: 'job' });
    onTestFinished(() => socket.terminate());
    socket.pause();

    const job = posting({ workDate: '2027-01-09', description: 'x'.repeat(500_000) });
    const sizeAfterMore = () => {
      hub.tellWatchers('job', [], { type: 'job', job });
      return hub.size();
    };
    await expect.poll(sizeAfterMore).toBe(0);
  });

  it('stops answering the heartbeat', async () => {
    const { url, hub } = await serve({ heartbeatMs: 400 });
    const { socket, heard } = await listen(url, TOKEN);
    onTestFinished(() => socket.terminate());
    await expect.poll(() => heard('ping').length).toBeGreaterThan(1);
    expect(hub.size()).toBe(1);

    socket.pause();
    await expect.poll(hub.size).toBe(0);
  });
});

it('sends its clients elsewhere at the heartbeat once it has no news to give', async () => {
  let isHealthy = true;
  const { url } = await serve({ heartbeatMs: 400 }, { isHealthy: () => isHealthy });
  const client = await listen(url, TOKEN);
  isHealthy = false;
  expect((await client.closed).code).toBe(CLOSE_UNAVAILABLE);
});

it('stops with sockets open, a silent one included', async () => {
  const { app, url, hub } = await serve();
  const [awake, silent] = [await listen(url, TOKEN), await listen(url, TOKEN)];
  onTestFinished(() => silent.socket.terminate());
  silent.socket.pause();

  await app.close();
  expect((await awake.closed).code).not.toBe(CLOSE_SIGNED_OUT);
  await expect.poll(hub.size).toBe(0);
});
