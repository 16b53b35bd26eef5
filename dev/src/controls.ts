/** The calls that the dev page makes. This file also runs in the browser. */
import * as field from '@hitohi/core/contract/fields';
import type { Route } from '@hitohi/core/contract/route';
import { JobSummary } from '@hitohi/core/entities/job';
import * as v from 'valibot';
import { SIGNALS } from './standIns/signal';

export const PANEL_PATH = '/panel/';
export const FAKE_PATH = '/dev/fake';

export const FAULTS = ['none', 'delay', 'conflict', 'timeout'] as const;
export type Fault = (typeof FAULTS)[number];

const Message = v.object({
  id: v.number(),
  channel: v.picklist(['mail', 'sms', 'push']),
  to: v.string(),
  title: v.nullable(v.string()),
  text: v.string(),
  at: v.string(),
});
export type Message = v.InferOutput<typeof Message>;

const PanelState = v.object({
  fake: v.boolean(),
  phoneAppBuilt: v.boolean(),
  signal: v.picklist(SIGNALS),
  /** What the server has sent, newest first. */
  messages: v.array(Message),
});
export type PanelState = v.InferOutput<typeof PanelState>;

const nothing = v.object({});
const read = { method: 'GET', access: 'public', input: nothing } as const;
const write = { method: 'POST', access: 'public', output: nothing } as const;

export const panelApi = {
  getState: { ...read, path: '/dev/state', output: PanelState },
  setSignal: { ...write, path: '/dev/signal', input: v.pick(PanelState, ['signal']) },
} as const satisfies Record<string, Route>;

export const fakeApi = {
  getState: {
    ...read,
    path: `${FAKE_PATH}/state`,
    output: v.object({
      fault: v.picklist(FAULTS),
      /** Newest first. */
      pending: v.array(v.object({ id: v.string(), workerName: v.string(), job: JobSummary })),
    }),
  },
  setFault: {
    ...write,
    path: `${FAKE_PATH}/fault`,
    input: v.object({ fault: v.picklist(FAULTS) }),
  },
  decide: {
    ...write,
    path: `${FAKE_PATH}/applications/:id`,
    input: v.object({ id: field.id, status: v.picklist(['hired', 'rejected']) }),
  },
} as const satisfies Record<string, Route>;
