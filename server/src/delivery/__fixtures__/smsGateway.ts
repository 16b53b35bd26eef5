import { fastify } from 'fastify';
import type { Sms } from '../messages';
import { createReception, type Inbox } from './inbox';

const PATH = '/cgi-bin/sendsms';
const ACCOUNT = { username: 'hitohi', password: 'gateway-password', from: 'Hitohi' };

/** Answers as Kannel's `sendsms` does, and garbles Japanese where Kannel would. */
export async function startSmsGateway(): Promise<Inbox<Sms>> {
  const reception = createReception<Sms>();
  const app = fastify({ forceCloseConnections: true });
  app.get<{ Querystring: Record<string, string> }>(PATH, async ({ query }, reply) => {
    const { username, password, from, to, text = '', coding, charset } = query;
    if (username !== ACCOUNT.username || password !== ACCOUNT.password) {
      return reply.status(403).send('Authorization failed for sendsms');
    }
    if (!from || !to) return reply.status(400).send('Missing sender or receiver, rejected');
    if (!(await reception.admits())) return reply.status(503).send('Temporal failure, try again');

    const isUnicode = coding === '2' && charset === 'UTF-8';
    reception.take({ to, text: isUnicode ? text : text.replace(/\P{ASCII}/gu, '?') });
    return reply.status(202).send('0: Accepted for delivery');
  });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const account = new URLSearchParams(ACCOUNT).toString();
  return reception.open(`${origin}${PATH}?${account}`, () => app.close());
}
