import fastifyStatic from '@fastify/static';
import { CONSOLE_PATH } from '@hitohi/core/contract/console';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { answerNotFound } from '../http/failures';

function sendPage(_: FastifyRequest, reply: FastifyReply): FastifyReply {
  return reply.sendFile('index.html');
}

/** Serves the built web app. Any address that is not a file or a call opens its one page. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, { root, serve: false });

  app.get(CONSOLE_PATH, sendPage);
  app.get<{ Params: { '*': string } }>(`${CONSOLE_PATH}/*`, (request, reply) => {
    const path = request.params['*'];
    if (/^api(\/|$)/.test(path)) return answerNotFound(request, reply);
    // An asset's name holds a hash of its content.
    if (path.startsWith('assets/')) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    if (path === 'licences.txt') return reply.sendFile(path);
    return sendPage(request, reply);
  });
}
