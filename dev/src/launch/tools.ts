import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);

export const REPOSITORY = fileURLToPath(new URL('../../..', import.meta.url));

// Node runs these itself, with no npm or shell in between to swallow a signal.
export const EXPO_CLI = require.resolve('expo/bin/cli');
export const VITE_CLI = join(require.resolve('vite/package.json'), '../bin/vite.js');

export const OFFLINE_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** It also opens no browser or debugger, and does not announce itself on the network. */
export const HEADLESS_EXPO = { ...OFFLINE_EXPO, EXPO_UNSTABLE_HEADLESS: '1' };
