/** The server under `npm run dev`. Vite serves the console, so nothing needs building first. */
import { join } from 'node:path';
import { LANGUAGES } from '@hitohi/core/enums';
import { createSenders } from '@hitohi/server/delivery/senders';
import { createLog } from '@hitohi/server/log';
import { createServer } from '@hitohi/server/server';
import { readSettings } from '@hitohi/server/settings';
import type { FastifyInstance } from 'fastify';
import { createFakeServer } from './fake/server';
import { REPOSITORY } from './launch/tools';
import { catchUp } from './sample/catchUp';

const settings = readSettings(process.env);
const parts = {
  settings,
  senders: createSenders(settings),
  clock: (): Date => new Date(),
  log: createLog(settings.logLevel),
};

async function inMemory(): Promise<FastifyInstance> {
  const { app, store } = await createFakeServer(parts);
  const language = LANGUAGES.find((code) => process.argv.includes(code));
  await store.write(({ now }, tables) => catchUp(tables, now, language));
  return app;
}

async function onMysql(): Promise<FastifyInstance> {
  const { app } = await createServer({ ...parts, consoleFolder: join(REPOSITORY, 'console') });
  return app;
}

const app = await (process.argv.includes('--fake') ? inMemory() : onMysql());
await app.listen({ host: settings.host, port: settings.port });
