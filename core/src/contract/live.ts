/** The messages of the WebSocket at `/live`, each a JSON text frame. */
import * as v from 'valibot';
import { Application } from '../entities/application';
import { JobPosting } from '../entities/job';
import { Notice } from '../entities/notice';
import { Worker } from '../entities/worker';
import * as field from './fields';
import { areaFields } from './search';

export const LIVE_PATH = '/live';

/** The server pings this often. A client that hears nothing for much longer has lost the socket. */
export const HEARTBEAT_MS = 15_000;

/** The close code for a token that is not, or no longer, signed in. */
export const CLOSE_SIGNED_OUT = 4401;

// After any other close, a client connects again. The reason beside the code says what was wrong.
export const CLOSE_BAD_MESSAGE = 4400;
export const CLOSE_NO_HELLO = 4408;
export const CLOSE_TOO_MANY_MESSAGES = 4429;
export const CLOSE_UNAVAILABLE = 4503;

/** What a client is looking at: an area, one job, or both. Each watch replaces the one before. */
export const Watch = v.object({
  lat: v.optional(areaFields.lat),
  lng: v.optional(areaFields.lng),
  radius: areaFields.radius,
  jobId: v.nullish(field.id),
});
export type Watch = v.InferOutput<typeof Watch>;

export const ClientMessage = v.variant('type', [
  v.object({ type: v.literal('hello'), token: v.string() }),
  v.object({ type: v.literal('watch'), ...Watch.entries }),
]);
export type ClientMessage = v.InferOutput<typeof ClientMessage>;

/** A client skips a message that it cannot parse, so that a newer server can add kinds. */
export const LiveEvent = v.variant('type', [
  v.object({ type: v.literal('ready') }),
  v.object({ type: v.literal('ping') }),
  /** Changes were missed, or are too many to send: load everything again. */
  v.object({ type: v.literal('resync') }),
  v.object({ type: v.literal('job'), job: JobPosting }),
  v.object({ type: v.literal('job_removed'), jobId: v.string() }),
  v.object({ type: v.literal('application'), application: Application }),
  v.object({ type: v.literal('notice'), notice: Notice }),
  v.object({ type: v.literal('worker'), worker: Worker }),
]);
export type LiveEvent = v.InferOutput<typeof LiveEvent>;
