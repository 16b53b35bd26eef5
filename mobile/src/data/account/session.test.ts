import { CLOSE_SIGNED_OUT } from '@hitohi/core/contract/live';
import { workerApi } from '@hitohi/core/contract/worker';
import { describe, expect, it, vi } from 'vitest';
import { signedInPhone } from '../__fixtures__/phone';
import { ok, refusal } from '../__fixtures__/scriptedServer';

const SIGN_OUT = 'POST /auth/sign-out';
const failedCall = (account) => expect(account.call(workerApi.getProfile, {})).rejects.toThrow();

describe('a sign-in', () => {
  it('comes back after a restart without a word to the server', async () => {
    const { phone, server } = await signedInPhone();
    await phone.launch();
    expect(phone.account.worker.displayName).toBe('Aoi Tanaka');
    expect(server.heard('')).toEqual([]);
  });

  it.each([
    ['no answer', 'lost'],
    ['a 403', refusal(403)],
    ['a 503', refusal(503)],
    ["a Wi-Fi sign-in page's 401", { status: 401, body: 'Log in to the hotel network' }],
  ])('outlasts %s', async (_, answer) => {
    const { phone, server } = await signedInPhone();
    server.on('GET /me', () => answer);
    await failedCall(phone.account);
    expect(phone.account).not.toBeNull();
  });

  it('outlasts a 401 for the token before it', async () => {
    const { phone, server } = await signedInPhone();
    const earlier = phone.account;
    await phone.app.session.signOut();
    await phone.signIn('worker', 'fresh');
    server.on('GET /me', () => refusal(401));
    await failedCall(earlier);
    expect([phone.account?.worker.id, phone.token]).toEqual(['worker', 'fresh']);
  });

  it.each([
    ['worker', 1],
    ['other', 0],
  ])('ends on a 401, after which "%s" finds %i draft', async (next, drafts) => {
    const { phone, server } = await signedInPhone();
    phone.app.session.drafts.set('weekly-pay', { amount: '3000' });
    server.on('GET /me', () => refusal(401));
    await failedCall(phone.account);
    expect(phone.app.session.store.getState()).toEqual({ account: null, expired: true });
    expect(phone.token).toBeNull();

    await phone.signIn(next);
    expect(phone.app.session.drafts.size).toBe(drafts);
  });

  it('ends when the server closes the socket for that reason', async () => {
    const { phone, server } = await signedInPhone();
    phone.app.connectivity.setState({ foreground: true });
    await expect.poll(() => server.sockets.size).toBe(1);
    server.sockets.forEach((socket) => socket.close(CLOSE_SIGNED_OUT));
    await expect.poll(() => phone.account).toBeNull();
  });
});

describe('signing out', () => {
  it('leaves nothing of the worker on the phone, and no socket', async () => {
    const { phone, server } = await signedInPhone();
    server.on(SIGN_OUT, () => ok({}));
    phone.app.connectivity.setState({ foreground: true });
    await expect.poll(() => server.sockets.size).toBe(1);
    await phone.account.cache.write('notices', ['You are hired']);
    phone.app.queries.setQueryData(['notices'], ['You are hired']);

    await phone.app.session.signOut();
    expect([...phone.disk]).toEqual([]);
    expect(phone.app.queries.getQueryCache().getAll()).toEqual([]);
    await expect.poll(() => [phone.token, server.sockets.size]).toEqual([null, 0]);
  });

  it('works offline, and reaches the server later so that push stops', async () => {
    const { phone, server } = await signedInPhone();
    await phone.app.session.signOut();
    await expect.poll(() => server.heard(SIGN_OUT)).toHaveLength(1);
    await phone.launch();
    expect(phone.account).toBeNull();

    server.on(SIGN_OUT, () => ok({}));
    phone.app.connectivity.setState({ foreground: true });
    await expect.poll(() => phone.token).toBeNull();
    expect(server.heard(SIGN_OUT)[1].headers.authorization).toBe('Bearer token-of-worker');
  });
});

describe('a keychain', () => {
  it('that outlives a reinstall signs nobody in, and its token is ended', async () => {
    const { phone, server } = await signedInPhone();
    server.on(SIGN_OUT, () => ok({}));
    phone.disk.clear();
    await phone.launch();
    expect(phone.account).toBeNull();

    phone.app.connectivity.setState({ foreground: true });
    await expect.poll(() => phone.token).toBeNull();
    expect(server.heard(SIGN_OUT)).toHaveLength(1);
  });

  it("that takes no new token never lends the last worker's to the next", async () => {
    const { phone } = await signedInPhone();
    await phone.app.session.signOut();
    vi.spyOn(phone.tokenStore, 'write').mockRejectedValue(new Error('Locked'));
    await expect(phone.signIn('other')).rejects.toThrow('Locked');

    await phone.launch();
    expect([phone.token, phone.account?.worker.id]).toEqual(['token-of-worker', undefined]);
  });

  it("that has lost its token leaves none of that worker's cache to the next", async () => {
    const { phone } = await signedInPhone();
    await phone.account.cache.write('notices', ['You are hired']);
    phone.token = null;
    await phone.launch();
    await phone.signIn('other');
    expect([...phone.disk.keys()]).toEqual(['hitohi/profile/worker']);
  });
});
