import { networkInterfaces } from 'node:os';
import { StartupProblem } from '@hitohi/server/startupProblem';
import { LOOPBACK } from '../standIns/frontDoor';
import type { Command } from './children';
import type { Options } from './options';
import { EXPO_CLI, HEADLESS_EXPO, OFFLINE_EXPO, VITE_CLI } from './tools';

/** It starts again whenever its source changes. */
export function serverCommand(
  { fake, sample }: Options,
  settings: Record<string, string>,
): Command {
  const entry = ['dev/src/server.ts', ...(fake ? ['--fake', sample] : [])];
  return {
    name: 'The server',
    folder: '.',
    args: ['--watch', '--watch-preserve-output', '--import', 'tsx', ...entry],
    env: { LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn', HOST: LOOPBACK, ...settings },
    stdio: ['ignore', 'inherit', 'inherit'],
  };
}

export function viteCommand(folder: string, port: number): Command {
  return {
    name: `Vite in ${folder}`,
    folder,
    args: [VITE_CLI, '--host', LOOPBACK, '--port', String(port), '--strictPort'],
    env: { NODE_ENV: 'development' },
  };
}

/** Without `--localhost`, Metro listens on every interface. */
export function browserMetroCommand(port: number): Command {
  return {
    name: 'Metro',
    folder: 'dev/phone',
    args: [EXPO_CLI, 'start', '--localhost', '--port', String(port)],
    env: { ...HEADLESS_EXPO, NODE_ENV: 'development' },
  };
}

/** It has the terminal, where it shows its QR code and takes keys. */
export function phoneMetroCommand(apiPort: number): Command {
  const host =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((link) => link?.family === 'IPv4' && !link.internal)?.address;
  if (!host) throw new StartupProblem("This computer is on no network: join the phone's Wi-Fi.");
  return {
    name: 'Metro for the phone',
    folder: 'mobile',
    args: [EXPO_CLI, 'start', '--lan', '--port', String(apiPort + 1)],
    env: {
      ...OFFLINE_EXPO,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      HITOHI_VARIANT: 'development',
      HITOHI_API_URL: `http://${host}:${apiPort}`,
    },
    stdio: 'inherit',
  };
}
