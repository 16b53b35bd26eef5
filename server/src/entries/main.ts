import { fileURLToPath } from 'node:url';
import { runCommand } from '../command';
import { errorCodeOf } from '../db/errors';
import { createSenders } from '../delivery/senders';
import { createLog } from '../log';
import { createServer } from '../server';
import { readSettings } from '../settings';
import { StartupProblem } from '../startupProblem';

/** As seen from the bundle in `server/dist`. */
const CONSOLE_FOLDER = fileURLToPath(new URL('../../console/dist', import.meta.url));

/** The listeners stay, because npm passes on a Ctrl-C that the terminal has already delivered. */
function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}

await runCommand(async () => {
  const settings = readSettings(process.env);
  const { host, port } = settings;
  const log = createLog(settings.logLevel);
  const { app } = await createServer({
    settings,
    log,
    senders: createSenders(settings),
    clock: () => new Date(),
    consoleFolder: CONSOLE_FOLDER,
  });
  await app.ready();

  const toldToStop = stopSignal();
  await app.listen({ host, port }).catch((error: unknown) => {
    throw new StartupProblem(
      `Cannot listen on ${host}:${port} (${errorCodeOf(error)}). Change HOST or PORT.`,
    );
  });

  await toldToStop;
  log.info('finishing open requests');
  await app.close();
  log.info('stopped');
});
