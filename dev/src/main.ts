/** `npm run dev`: one address, and behind it the server, the bundlers and the stand-ins. */
import { CONSOLE_PATH } from '@hitohi/core/contract/console';
import { workerApi } from '@hitohi/core/contract/worker';
import { errorCodeOf } from '@hitohi/server/db/errors';
import { StartupProblem } from '@hitohi/server/startupProblem';
import getPort from 'get-port';
import { PANEL_PATH } from './controls';
import { keepRunning, stopEverything, stopOnSignals } from './launch/children';
import {
  browserMetroCommand,
  phoneMetroCommand,
  serverCommand,
  viteCommand,
} from './launch/commands';
import { databaseUrlOf, prepareDatabase } from './launch/database';
import { type Options, readOptions } from './launch/options';
import { servePanel } from './launch/panelRoutes';
import { whenBundled, whenServed } from './launch/readiness';
import { destinationOf, type Ports } from './launch/routing';
import { environmentFor, startCarriers } from './standIns/carriers';
import { type FrontDoor, LOOPBACK, loopbackUrl, openFrontDoor } from './standIns/frontDoor';
import { createStandInSite } from './standIns/site';

const freePort = (): Promise<number> => getPort({ host: LOOPBACK });

async function openDoor({ port, phone }: Options, ports: Ports): Promise<FrontDoor> {
  const host = phone ? '0.0.0.0' : LOOPBACK;
  try {
    return await openFrontDoor({ host, port }, (request) => destinationOf(request, ports));
  } catch (error) {
    const why = errorCodeOf(error) === 'EADDRINUSE' ? 'is taken' : 'cannot be opened';
    const script = process.env.npm_lifecycle_event ?? 'dev';
    throw new StartupProblem(
      `Port ${port} ${why}: choose another with \`npm run ${script} -- --port ${port + 10}\`.`,
    );
  }
}

async function start(): Promise<void> {
  const options = readOptions();
  const phoneMetro = options.phone ? phoneMetroCommand(options.port) : null;
  const ports: Ports = {
    server: await freePort(),
    site: await freePort(),
    panel: await freePort(),
    console: await freePort(),
    metro: await freePort(),
  };
  const door = await openDoor(options, ports);
  if (!options.fake) await prepareDatabase(options);

  const carriers = await startCarriers();
  const progress = { fake: options.fake, phoneAppBuilt: false };
  const site = createStandInSite(carriers.relay);
  servePanel(site, { carriers, door, progress });
  await site.listen({ host: LOOPBACK, port: ports.site });

  const databaseUrl = databaseUrlOf(options);
  const settings = environmentFor(carriers, { publicUrl: door.url, databaseUrl });
  keepRunning(serverCommand(options, { ...settings, PORT: String(ports.server) }));
  keepRunning(viteCommand('dev/panel', ports.panel));
  if (!options.fake) keepRunning(viteCommand('console', ports.console));
  keepRunning(browserMetroCommand(ports.metro));

  await whenServed(door.url + workerApi.health.path);
  await whenServed(door.url + PANEL_PATH);
  if (!options.fake) await whenServed(door.url + CONSOLE_PATH);
  console.log(`\nHitohi is running at ${door.url}\nPress Ctrl-C to stop.\n`);

  if (phoneMetro) keepRunning(phoneMetro);
  await whenBundled(loopbackUrl(ports.metro));
  progress.phoneAppBuilt = true;
}

stopOnSignals();
await start().catch((error: unknown) => {
  console.error(error instanceof StartupProblem ? error.message : error);
  return stopEverything(1);
});
