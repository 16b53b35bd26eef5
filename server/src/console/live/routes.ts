import { consoleApi } from '@hitohi/core/contract/console';
import type { ConsoleRouter } from '../router';
import type { Streams } from './streams';

export function serveLive(router: ConsoleRouter, streams: Streams): void {
  router.serve(consoleApi.watchChanges, async ({ caller, reply }) => {
    await reply
      .type('text/event-stream')
      .headers({ 'X-Accel-Buffering': 'no', Connection: 'close' })
      .send(streams.open(caller.sessionId));
    return {};
  });
}
