import type { Point } from '@hitohi/core/rules/geo';
import type { Permission } from './permission';

export type Fix =
  /** An approximate position may be a few kilometres off. */
  | { status: 'granted' | 'approximate'; point: Point }
  | { status: 'denied' | 'services_off' | 'timeout'; point: null };

export interface Locator {
  /** Asks for foreground location only. */
  requestPermission: () => Promise<Permission>;
  /** One position. It never prompts or rejects, and gives up after five seconds. */
  getFix: () => Promise<Fix>;
}
