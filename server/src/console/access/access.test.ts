import { subscribe } from 'node:diagnostics_channel';
import { consoleApi } from '@hitohi/core/contract/console';
import { workerApi } from '@hitohi/core/contract/worker';
import { afterAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../../__fixtures__/testServer';
import { coordinatorSessions } from '../../db/schema/coordinators';
import { codeIn } from '../../delivery/__fixtures__/inbox';
import { consoleCaller, signInCoordinator } from '../__fixtures__/coordinator';
import { SESSION_COOKIE } from './routes';

const served = new Set<string>();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => void served.add(`${method} ${url}`)),
);

const ORIGIN = 'https://jobs.aoba.example';
const server = await startTestServer({
  environment: { PUBLIC_URL: ORIGIN, TRUST_PROXY: 'loopback' },
});
afterAll(server.stop);

const routes = Object.values(consoleApi);
const visitor = consoleCaller(server);

function send({ method, path }, headers = {}, body = {}) {
  return fetch(server.url + path.replace(/:\w+/g, 'any'), {
    method,
    ...(method === 'GET' || method === 'DELETE'
      ? { headers }
      : {
          headers: { ...headers, 'Content-Type': 'application/json' },
          body: JSON.stringify(body),
        }),
  });
}

async function codeFor(email: string, ask = () => visitor(consoleApi.requestCode, { email })) {
  const arrival = server.mailbox.next(({ to }) => to === email);
  await ask();
  return codeIn(await arrival);
}

describe('every route', async () => {
  const worker = await server.signIn();
  const removed = await signInCoordinator(server);
  const junior = await signInCoordinator(server, { role: 'coordinator' });
  const { call } = await signInCoordinator(server);
  await call(consoleApi.removeCoordinator, { id: removed.coordinator.id });

  it('is in the contract, and only the two that sign in are public', () => {
    const underApi = [...served].filter((route) => /^(?!HEAD)\S+ \/console\/api/.test(route));
    expect(underApi.sort()).toEqual(routes.map(({ method, path }) => `${method} ${path}`).sort());
    expect(routes.filter(({ access }) => access === 'public')).toEqual([
      consoleApi.requestCode,
      consoleApi.verifyCode,
    ]);
  });

  it.each(routes.filter(({ access }) => access !== 'public'))(
    'refuses a visitor, a worker and a removed coordinator: $method $path',
    async (route) => {
      const outsiders = [
        {},
        { Authorization: `Bearer ${worker.token}` },
        { Cookie: `${SESSION_COOKIE}=${worker.token}` },
        removed.headers,
      ];
      for (const headers of outsiders) {
        expect((await send(route, { Origin: ORIGIN, ...headers })).status).toBe(401);
      }
    },
  );

  it.each(routes.filter(({ access }) => access === 'administrator'))(
    'keeps an administrator’s call from other coordinators: $method $path',
    async (route) => {
      const { error } = await (await send(route, junior.headers)).json();
      expect(error.code).toBe('not_an_administrator');
    },
  );

  it('refuses a change that comes from another origin, or names none', async () => {
    const { Cookie } = junior.headers;
    for (const route of routes.filter(({ method }) => method !== 'GET')) {
      for (const headers of [{ Cookie }, { Cookie, Origin: 'https://blog.aoba.example' }]) {
        const { error } = await (await send(route, headers)).json();
        expect(error.code, route.path).toBe('wrong_origin');
      }
    }
  });
});

describe('signing in', () => {
  it('turns a mailed code into a guarded cookie, of which only a hash is stored', async () => {
    const { coordinator } = await signInCoordinator(server);
    const typed = {
      email: coordinator.email.toUpperCase(),
      code: await codeFor(coordinator.email),
    };
    const answer = await send(consoleApi.verifyCode, { Origin: ORIGIN }, typed);

    const [Cookie, ...attributes] = answer.headers.get('set-cookie').split('; ');
    expect(attributes).toEqual(
      expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict', 'Path=/console']),
    );
    expect(await consoleCaller(server, { Cookie })(consoleApi.getSession, {})).toEqual({
      coordinator,
    });

    const [, token] = Cookie.split('=');
    expect(JSON.stringify(await server.db.select().from(coordinatorSessions))).not.toContain(token);
    await expect(server.caller(token)(workerApi.getProfile, {})).rejects.toMatchObject({
      status: 401,
    });
  });

  it('lets in nobody who is not a coordinator, even with the right code', async () => {
    const { email } = (await server.signIn()).worker;
    await expect(
      visitor(consoleApi.verifyCode, { email, code: await codeFor(email) }),
    ).rejects.toMatchObject({ code: 'not_a_coordinator' });
  });

  it('does not take a code that was sent for the phone app', async () => {
    const { email } = (await signInCoordinator(server)).coordinator;
    const code = await codeFor(email, () =>
      server.caller()(workerApi.requestCode, { identifier: email }),
    );
    await expect(visitor(consoleApi.verifyCode, { email, code })).rejects.toMatchObject({
      status: 400,
    });
  });

  it('ends at sign-out, and after a week', async () => {
    const [leaving, staying] = [await signInCoordinator(server), await signInCoordinator(server)];
    await leaving.call(consoleApi.signOut, {});
    expect((await send(consoleApi.getSession, leaving.headers)).status).toBe(401);
    expect((await send(consoleApi.getSession, staying.headers)).status).toBe(200);
    server.clock.advance({ weeks: 1 });
    expect((await send(consoleApi.getSession, staying.headers)).status).toBe(401);
  });
});

describe('the web app', () => {
  it.each(['/console', '/console/', '/console/workers/W.1?tab=jobs'])(
    'opens at %s under a strict content policy',
    async (path) => {
      const { status, headers } = await fetch(server.url + path);
      expect([status, headers.get('content-type')]).toEqual([200, 'text/html; charset=utf-8']);
      expect(headers.get('content-security-policy')).toContain("default-src 'none'");
      expect(headers.get('content-security-policy')).not.toContain('unsafe');
    },
  );

  it.each(['/console/api/nothing', '/console/assets/gone.js'])(
    'answers 404 at %s',
    async (path) => {
      const answer = await fetch(server.url + path);
      expect([answer.status, (await answer.json()).error.code]).toEqual([404, 'not_found']);
    },
  );
});
