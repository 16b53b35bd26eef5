import { consoleApi } from '@hitohi/core/contract/console';
import type { ConsoleRouter } from '../router';
import type { Streams } from './streams';

export function serveLive(router: ConsoleRouter, streams: Streams): void {
  router.serve(consoleApi.watchChanges, async ({ caller, reply }) => {
    await reply
      .type('text/event-stream')
      .header('X-Accel-Buffering', 'no')
      .send(streams.open(caller.sessionId));
    return {};
  });
}
